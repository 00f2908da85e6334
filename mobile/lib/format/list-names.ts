import { countOf } from '@form-approval/core';

/** "Ana", "Ana and Ben", "Ana or 4 others". With a `total`, the first two names are enough. */
export function listNames(names: readonly string[], joiner: 'and' | 'or' = 'and', total = names.length): string {
  const [first = ''] = names;
  return total > 2 ? `${first} ${joiner} ${countOf(total - 1, 'other')}` : names.join(` ${joiner} `);
}
