/** What a clock or a calendar showed, with no zone: `yyyy-MM-dd`, `HH:mm`, or both with a space between. */
export interface MomentCell {
  type: 'date' | 'time' | 'datetime';
  text: string;
}

/** One cell of a file that is being written. A string is always text, whatever it looks like. */
export type Cell = string | number | MomentCell;

export const plainCell = (cell: Cell): string | number => (typeof cell === 'object' ? cell.text : cell);
