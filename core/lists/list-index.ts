import { findSameText } from '../text';
import { columnNamesOf } from './items';
import type { ListCell, ListItem } from './schema';

/** A list's items, ready to be asked about by name. */
export class ListIndex {
  readonly items: readonly ListItem[];
  readonly columnNames: readonly string[];
  private readonly names: readonly string[];
  private readonly byName = new Map<string, ListItem>();

  constructor(items: readonly ListItem[]) {
    this.items = items;
    this.columnNames = columnNamesOf(items);
    this.names = items.map(({ name }) => name);
    for (const item of items) this.byName.set(item.name, item);
  }

  find(name: string): ListItem | undefined {
    return this.byName.get(name);
  }

  offers(name: string): boolean {
    return this.byName.get(name)?.active === true;
  }

  /** Whether a condition that names this text can ever be true. */
  holdsText(text: string): boolean {
    return this.byName.has(text) || findSameText(this.names, text) !== undefined;
  }

  lookUp(name: string, column: string): ListCell | undefined {
    const { columns = {} } = this.byName.get(name) ?? {};
    const spelled = Object.hasOwn(columns, column) ? column : findSameText(this.columnNames, column);
    return spelled !== undefined && Object.hasOwn(columns, spelled) ? columns[spelled] : undefined;
  }
}

/** The lists that are at hand, by id. */
export type Lists = ReadonlyMap<string, ListIndex>;
