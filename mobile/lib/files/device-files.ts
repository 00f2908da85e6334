import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '@/lib/ids';
import { currentOwner } from '@/stores/session';

import { downloadTo } from './download-to';
import type { FileInfo } from './file-info';
import { placeIn, sessionFolder, writeFile } from './session-folder';

/**
 * Drafts' files are documents, which the system never clears to make room. A draft names them by id alone, since iOS
 * moves the folder when the app is updated. plugins/exclude-drafts-from-backup.js keeps it out of iCloud.
 */
function keptFolder(): Directory {
  return new Directory(Paths.document, 'drafts', currentOwner());
}

function find(id: string): File | undefined {
  return [new File(keptFolder(), id), new File(sessionFolder(), id)].find((file) => file.exists);
}

/** The files that this device holds for the signed-in user, by attachment id. */
export const deviceFiles = {
  async sizeOf(uri: string): Promise<number> {
    return new File(uri).size;
  },

  /** Keeps a copy until it is released. */
  async keep(id: string, uri: string): Promise<void> {
    await new File(uri).copy(placeIn(keptFolder(), id));
  },

  /** Gives the address of a file that lasts until `dropTemporary`. */
  writeTemporary(content: ArrayBuffer, _mime: string): string {
    return writeFile(placeIn(sessionFolder(), newId()), content).uri;
  },

  /** Removes a copy that was made for the app. A `content://` address on Android is the user's own file. */
  async dropTemporary(uri: string): Promise<void> {
    if (uri.startsWith('file:')) new File(uri).delete();
  },

  /** Fetches a path from the server's root, and holds the file until the session ends. Gives its address. */
  async download(id: string, path: string, _info: Pick<FileInfo, 'mime'>): Promise<string> {
    const file = placeIn(sessionFolder(), id);
    await downloadTo(file, path);
    return file.uri;
  },

  async uriOf(id: string): Promise<string | undefined> {
    return find(id)?.uri;
  },

  async read(uri: string): Promise<ArrayBuffer> {
    return (await new File(uri).bytes()).buffer;
  },

  async readAsDataUri(uri: string, mime: string): Promise<string> {
    return `data:${mime};base64,${await new File(uri).base64()}`;
  },

  /** React Native streams such a part from disk. The real name travels in a field of its own. */
  async uploadPart(uri: string, { mime }: FileInfo): Promise<Blob> {
    return { uri, name: 'file', type: mime } as unknown as Blob;
  },

  async keptIds(): Promise<string[]> {
    const folder = keptFolder();
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  /** The files become mere downloads, so a form that was just submitted need not fetch its own photos. */
  async release(ids: readonly string[]): Promise<void> {
    const kept = ids.map((id) => new File(keptFolder(), id)).filter((file) => file.exists);
    await Promise.all(kept.map((file) => file.move(placeIn(sessionFolder(), file.name), { overwrite: true })));
  },

  forgetDownloads(): void {
    // The document picker leaves its copies here, such as an imported list of staff.
    const pickedFolder = new Directory(Paths.cache, 'DocumentPicker');
    for (const folder of [sessionFolder(), pickedFolder]) if (folder.exists) folder.delete();
  },
};
