import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeWithPriority } from '@/lib/cache/query-storage';

import { onOtherTabWrite } from './other-tabs';

export interface DeviceMemory<Value> {
  read: () => Promise<Value>;
  /** Changes run one after another, so none is lost. */
  update: (change: (value: Value) => Value) => Promise<Value>;
}

/**
 * A small value that outlasts the app's process. If the storage fails, it lasts for as long as the process.
 * `follow` is given what another browser tab makes of it.
 */
export function deviceMemory<Value>(key: string, initial: Value, follow?: (value: Value) => void): DeviceMemory<Value> {
  let current: Promise<Value> | undefined;
  const read = (): Promise<Value> =>
    (current ??= AsyncStorage.getItem(key)
      .then((json) => (json ? (JSON.parse(json) as Value) : initial))
      .catch(() => initial));
  const update: DeviceMemory<Value>['update'] = (change) =>
    (current = read().then(async (before) => {
      const value = change(before);
      if (value !== before) await writeWithPriority(key, JSON.stringify(value)).catch(() => undefined);
      return value;
    }));
  onOtherTabWrite(key, () => {
    current = undefined;
    void read().then(follow);
  });
  return { read, update };
}
