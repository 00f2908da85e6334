import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Services } from '../services';

// The files folder holds COMPANY_ID/GENERATED_NAME. A file has its name only once it is whole, and then never
// changes, so a backup can copy the folder at any time.

const ARRIVING = '.part';

export function pathOfFile(
  { filesFolder }: Pick<Services, 'filesFolder'>,
  companyId: string,
  storedAs: string,
): string {
  return join(filesFolder, companyId, storedAs);
}

/** A picture's thumbnail lies beside it, and is made again whenever it is missing. */
export function pathOfThumbnail(path: string): string {
  return `${path}.thumbnail`;
}

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** Resolves once both the content and the name would survive a power cut. */
export async function writeDurably(path: string, content: Buffer | AsyncIterable<Buffer>): Promise<void> {
  const folder = dirname(path);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(path + ARRIVING, content, { flag: 'wx', mode: 0o600 });
  await syncToDisk(path + ARRIVING);
  await rename(path + ARRIVING, path);
  await Promise.all([syncToDisk(folder), syncToDisk(dirname(folder))]);
}

/** Removes a file and its thumbnail, whole or half written. */
export async function removeFile(path: string): Promise<void> {
  const names = [path, pathOfThumbnail(path)].flatMap((name) => [name, name + ARRIVING]);
  await Promise.all(names.map((name) => rm(name, { force: true })));
}
