import { shareAsync } from 'expo-sharing';

import { placeIn, sessionFolder } from './files/session-folder';

export interface SharedFile {
  name: string;
  mime: string;
  content: string | ArrayBuffer;
}

/** Hands a file to the user: the share sheet on a phone, a download on the web. */
export async function shareFile({ name, mime, content }: SharedFile): Promise<void> {
  const file = placeIn(sessionFolder(), name.replace(/[\\/:*?"<>|%#]/g, '_'));
  file.create({ overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}
