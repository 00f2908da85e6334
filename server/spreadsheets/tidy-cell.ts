import { storableText } from '../http';

export function tidyCell(cell: string): string {
  return storableText(cell).normalize().replaceAll('\u200b', '').replace(/\s+/g, ' ').trim();
}
