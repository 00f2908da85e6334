import { Directory, File, Paths } from 'expo-file-system';

import { placeIn, writeFile } from '@/lib/files/session-folder';

const folder = (): Directory => new Directory(Paths.cache, 'kept');

/** Holds the kept templates and lists. They would crowd the drafts out of AsyncStorage, which is small. */
export const bulkStorage = {
  async read(name: string): Promise<string | undefined> {
    const file = new File(folder(), name);
    return file.exists ? file.text() : undefined;
  },

  async write(name: string, text: string): Promise<void> {
    writeFile(placeIn(folder(), name), text);
  },

  async erase(): Promise<void> {
    if (folder().exists) folder().delete();
  },
};
