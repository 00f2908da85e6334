export interface ListRow {
  id: string;
  name: string;
  revision: number;
  updatedAt: string;
  itemCount: number;
  /** JSON. */
  columnNames: string;
  /** A hash of `items`. */
  digest: string;
  /** JSON. */
  items: string;
}

export interface ListTables {
  lists: ListRow;
}
