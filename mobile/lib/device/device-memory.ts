import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeWithPriority } from '@/lib/cache/query-storage';

import { onOtherTabWrite } from './other-tabs';
import { storedFormat } from './stored-format';

export interface DeviceMemory<Value> {
  read: () => Promise<Value>;
  /** Changes run one after another, so none is lost. */
  update: (change: (value: Value) => Value) => Promise<Value>;
}

/**
 * A small value that outlasts the app's process. If the storage fails, it lasts for as long as the process.
 * `follow` is given what another browser tab makes of it. A value whose shape has changed names its `format`.
 */
export function deviceMemory<Value>(
  key: string,
  initial: Value,
  follow?: (value: Value) => void,
  format = storedFormat<Value>(),
): DeviceMemory<Value> {
  let current: Promise<Value> | undefined;
  const read = (): Promise<Value> =>
    (current ??= AsyncStorage.getItem(key)
      .then((json) => format.parse(json) ?? initial)
      .catch(() => initial));
  const update: DeviceMemory<Value>['update'] = (change) =>
    (current = read().then(async (before) => {
      const value = change(before);
      if (value !== before) await writeWithPriority(key, format.serialize(value)).catch(() => undefined);
      return value;
    }));
  onOtherTabWrite(key, () => {
    current = undefined;
    void read().then(follow);
  });
  return { read, update };
}
