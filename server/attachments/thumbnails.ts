import { readFile } from 'node:fs/promises';
import type { AttachmentRow } from '../db/tables/attachments';
import { pathOfFile, pathOfThumbnail, removeFile, writeDurably } from '../file-store/files';
import type { Services } from '../services';
import { CompanyQueues } from '../support/company-queues';
import { drawThumbnail } from './thumbnail-process';

const PICTURE_TYPES = /^image\/(jpeg|png|apng|gif|webp|avif)$/;

const queues = new CompanyQueues(1);

/** A picture's thumbnail, made when it is first asked for. Other files, and huge or broken pictures, have none. */
export async function thumbnailOf(
  services: Services,
  companyId: string,
  { mime, storedAs }: AttachmentRow,
): Promise<Buffer | undefined> {
  if (!PICTURE_TYPES.test(mime)) return undefined;
  const picture = pathOfFile(services, companyId, storedAs);
  const readStored = (): Promise<Buffer> => readFile(pathOfThumbnail(picture));
  // Another reader of the same form may have had it made during the wait.
  const content = await readStored().catch(() =>
    queues.run(companyId, () => readStored().catch(() => makeThumbnail(picture))),
  );
  return content.length > 0 ? content : undefined;
}

/** An empty thumbnail is stored too, so that a picture which cannot be drawn is tried only once. */
async function makeThumbnail(picture: string): Promise<Buffer> {
  const content = await drawThumbnail(picture);
  const path = pathOfThumbnail(picture);
  // The disk may be full, or another server may be writing the same file. The reader is served either way.
  await writeDurably(path, content).catch(() => removeFile(path));
  return content;
}
