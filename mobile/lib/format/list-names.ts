import { countOf } from '@form-approval/core';

/** "Ana", "Ana and Ben", "Ana or 4 others". */
export function listNames(names: readonly string[], joiner: 'and' | 'or' = 'and'): string {
  const [first = '', ...others] = names;
  return others.length > 1 ? `${first} ${joiner} ${countOf(others.length, 'other')}` : names.join(` ${joiner} `);
}
