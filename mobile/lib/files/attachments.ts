import { download } from '@/lib/api';
import { shareFile } from '@/lib/share-file';

import { deviceFiles } from './device-files';
import type { FileInfo } from './file-info';

/** Where the file is on this device. If it is not here yet, it is fetched. */
export async function attachmentUri(id: string, info: FileInfo): Promise<string> {
  const uri = await deviceFiles.uriOf(id);
  return uri ?? deviceFiles.hold(id, await download('GET /attachments/:id', { params: { id } }), info);
}

/** Hands the file, under its own name, to whichever app can open it. */
export async function shareAttachment(id: string, info: FileInfo): Promise<void> {
  const content = await deviceFiles.read(await attachmentUri(id, info));
  await shareFile({ name: info.fileName, mime: info.mime, content });
}
