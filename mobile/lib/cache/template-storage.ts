import { File, Paths } from 'expo-file-system';

const file = (): File => new File(Paths.cache, 'templates.json');

/** Holds the kept templates as one text. They would crowd the drafts out of AsyncStorage, which is small. */
export const templateStorage = {
  read: (): Promise<string | undefined> => (file().exists ? file().text() : Promise.resolve(undefined)),

  write(json: string): Promise<void> {
    file().create({ overwrite: true });
    file().write(json);
    return Promise.resolve();
  },
};
