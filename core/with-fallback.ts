/**
 * A table that answers for any key. A newer server may send a status or a type that an installed app has no entry for,
 * and the app must still show it. The compiler still asks for an entry for each key that is known.
 */
export function withFallback<Key extends string, Entry>(
  table: Record<Key, Entry>,
  fallback: (key: string) => Entry,
): Record<Key, Entry> {
  return new Proxy(table, {
    get: (known, key) => (typeof key === 'string' && !(key in known) ? fallback(key) : known[key as Key]),
  });
}
