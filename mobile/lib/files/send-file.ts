import { withoutPosition } from '@form-approval/core/pictures';

import { deviceFiles } from './device-files';
import type { FileInfo } from './file-info';

/**
 * Hands a file to `send` as a part of a request, or gives false if this device lacks it. A picture goes without its
 * position, which one that release 0.1.0 kept or uploaded still has.
 *
 * @throws RangeError for a damaged picture.
 */
export async function sendFile(id: string, info: FileInfo, send: (part: Blob) => Promise<unknown>): Promise<boolean> {
  const uri = await deviceFiles.uriOf(id);
  if (!uri) return false;
  const picture = withoutPosition(new Uint8Array(await deviceFiles.read(uri)));
  const cleanUri = picture && deviceFiles.writeTemporary(picture.buffer, info.mime);
  try {
    await send(await deviceFiles.uploadPart(cleanUri ?? uri, info));
    return true;
  } finally {
    // The end of a session may have taken it away already.
    if (cleanUri) await deviceFiles.dropTemporary(cleanUri).catch(() => undefined);
  }
}
