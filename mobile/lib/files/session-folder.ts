import { Directory, File, Paths } from 'expo-file-system';

/** Downloads and shared copies. It is emptied when the session ends. */
export function sessionFolder(): Directory {
  return new Directory(Paths.cache, 'attachments');
}

/** A file in a folder that is made if need be. */
export function placeIn(folder: Directory, name: string): File {
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, name);
}

export function writeFile(file: File, content: string | ArrayBuffer): File {
  file.create({ overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  return file;
}
