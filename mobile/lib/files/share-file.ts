import { viewDocument } from '@react-native-documents/viewer';
import { Directory, type File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { safeFileName } from './safe-file-name';
import { placeIn, sessionFolder, writeFile } from './session-folder';

export interface SharedFile {
  name: string;
  mime: string;
  content: string | ArrayBuffer | Promise<ArrayBuffer>;
}

/** Other apps show a file's own name. The folder keeps such names apart from the downloads, which go by id. */
function namedFile(name: string): File {
  return placeIn(new Directory(sessionFolder(), 'named'), safeFileName(name));
}

/** Opens the share sheet on the file that `write` makes. */
export async function shareWritten(
  { name, mime }: Omit<SharedFile, 'content'>,
  write: (file: File) => unknown,
): Promise<void> {
  const file = namedFile(name);
  await write(file);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

/** Hands a file to the user: the share sheet on a phone, a download on the web. */
export function shareFile({ content, ...label }: SharedFile): Promise<void> {
  return shareWritten(label, async (file) => writeFile(file, await content));
}

/** Opens a file for reading, in Quick Look on iOS or the user's own viewer on Android. One that has none is shared. */
export async function openFile(shared: SharedFile): Promise<void> {
  const { uri } = writeFile(namedFile(shared.name), await shared.content);
  await viewDocument({ uri, mimeType: shared.mime, headerTitle: shared.name }).catch(() => shareFile(shared));
}
