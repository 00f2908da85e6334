import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { placeIn, sessionFolder } from './files/session-folder';

export interface SharedFile {
  name: string;
  mime: string;
  content: string | ArrayBuffer;
}

/** Opens the share sheet on the file that `write` makes. */
export async function shareWritten(
  { name, mime }: Omit<SharedFile, 'content'>,
  write: (file: File) => unknown,
): Promise<void> {
  const file = placeIn(sessionFolder(), name.replace(/[\\/:*?"<>|%#]/g, '_'));
  await write(file);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

/** Hands a file to the user: the share sheet on a phone, a download on the web. */
export function shareFile({ content, ...label }: SharedFile): Promise<void> {
  return shareWritten(label, (file) => {
    file.create({ overwrite: true });
    file.write(typeof content === 'string' ? content : new Uint8Array(content));
  });
}
