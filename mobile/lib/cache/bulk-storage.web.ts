import { delMany, get, keys, set } from 'idb-keyval';

import type { bulkStorage as onPhone } from './bulk-storage';

const PREFIX = 'kept/';

export const bulkStorage: typeof onPhone = {
  read: (name) => get<string>(PREFIX + name),
  write: (name, text) => set(PREFIX + name, text),
  erase: async () => delMany((await keys<string>()).filter((key) => key.startsWith(PREFIX))),
};
