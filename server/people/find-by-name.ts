import { foldForSearch, type Directory } from '@form-approval/core';

interface NameIndex {
  /** Every name, each after a line break. One text is searched many times faster than 10,000 small ones. */
  lines: string;
  idsByLineStart: Map<number, string>;
}

const indexes = new WeakMap<Directory, NameIndex>();

function nameIndexOf(directory: Directory): NameIndex {
  let index = indexes.get(directory);
  if (!index) {
    index = { lines: '', idsByLineStart: new Map() };
    for (const { id, name } of directory.people.values()) {
      index.idsByLineStart.set(index.lines.length, id);
      index.lines += `\n${foldForSearch(name).replaceAll('\n', ' ')}`;
    }
    indexes.set(directory, index);
  }
  return index;
}

/** The ids of everyone, leavers too, whose name holds each of the words. */
export function findIdsByName(directory: Directory, text: string): string[] {
  const { lines, idsByLineStart } = nameIndexOf(directory);
  const [first = '', ...others] = foldForSearch(text).split(/\s+/);
  const ids: string[] = [];
  for (let at = lines.indexOf(first); at >= 0;) {
    const [start, end] = [lines.lastIndexOf('\n', at), lines.indexOf('\n', at + 1)];
    const name = lines.slice(start, end < 0 ? undefined : end);
    const id = idsByLineStart.get(start);
    if (id && others.every((word) => name.includes(word))) ids.push(id);
    at = end < 0 ? end : lines.indexOf(first, end);
  }
  return ids;
}
