import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { syncToDisk } from '../backup/copy-files';
import type { Services } from '../services';

// The files folder holds COMPANY_ID/GENERATED_NAME. A file has its name only once it is whole, and then never
// changes, so a backup can copy the folder at any time.

const ARRIVING = '.part';

export function pathOfFile({ filesFolder }: Services, companyId: string, storedAs: string): string {
  return join(filesFolder, companyId, storedAs);
}

/** Resolves once both the content and the name would survive a power cut. */
export async function writeDurably(path: string, content: AsyncIterable<Buffer>): Promise<void> {
  const folder = dirname(path);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(path + ARRIVING, content, { flag: 'wx', mode: 0o600 });
  await syncToDisk(path + ARRIVING);
  await rename(path + ARRIVING, path);
  await Promise.all([syncToDisk(folder), syncToDisk(dirname(folder))]);
}

export async function removeFile(path: string): Promise<void> {
  await Promise.all([path, path + ARRIVING].map((name) => rm(name, { force: true })));
}
