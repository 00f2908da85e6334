import { get, set } from 'idb-keyval';

import type { templateStorage as onPhone } from './template-storage';

const KEY = 'templates';

export const templateStorage: typeof onPhone = { read: () => get<string>(KEY), write: (json) => set(KEY, json) };
