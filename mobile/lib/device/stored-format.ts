/** Takes a value of one version to the next. Each declares the earlier shape that it reads. */
type Upgrade = (earlier: never) => unknown;

interface Envelope {
  storedVersion: number;
  value: unknown;
}

interface StoredFormat<Value> {
  serialize: (value: Value) => string;
  /** Gives nothing for what is missing, damaged, or was written by a later release. */
  parse: (json: string | null) => Value | undefined;
}

/**
 * Gives what the device stores a version. Version 1 is what release 0.1.0 stored, with no envelope, and each upgrade
 * makes one more. To change a released shape, add an upgrade to the end of the list.
 */
export function storedFormat<Value>(upgrades: readonly Upgrade[] = []): StoredFormat<Value> {
  const currentVersion = upgrades.length + 1;
  return {
    serialize: (value) => JSON.stringify({ storedVersion: currentVersion, value } satisfies Envelope),
    parse(json) {
      try {
        const stored = JSON.parse(json ?? '') as Partial<Envelope> | null;
        const version = stored?.storedVersion ?? 1;
        if (version > currentVersion) return undefined;
        let value = stored?.storedVersion ? stored.value : stored;
        for (const upgrade of upgrades.slice(version - 1)) value = upgrade(value as never);
        return value as Value;
      } catch {
        return undefined;
      }
    },
  };
}
