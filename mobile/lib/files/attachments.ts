import { apiPath } from '@/lib/api';

import { deviceFiles } from './device-files';
import type { FileInfo } from './file-info';
import type { SharedFile } from './share-file';

const pathOf = (id: string): string => apiPath('GET /attachments/:id', { id });

/** Where the file is on this device. If it is not here yet, it is fetched. */
export async function attachmentUri(id: string, info: FileInfo): Promise<string> {
  return (await deviceFiles.uriOf(id)) ?? deviceFiles.download(id, pathOf(id), info);
}

/** The picture itself if this device has it, and otherwise the server's thumbnail of it. */
export async function thumbnailUri(id: string): Promise<string> {
  const thumbnailId = `${id}.thumbnail`;
  const uri = (await deviceFiles.uriOf(thumbnailId)) ?? (await deviceFiles.uriOf(id));
  return uri ?? deviceFiles.download(thumbnailId, `${pathOf(id)}?size=thumbnail`, { mime: 'image/webp' });
}

/** The file under its own name, ready to be handed to another app. */
export function readAttachment(id: string, info: FileInfo): SharedFile {
  const content = attachmentUri(id, info).then((uri) => deviceFiles.read(uri));
  return { name: info.fileName, mime: info.mime, content };
}
