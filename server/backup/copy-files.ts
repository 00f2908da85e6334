import { existsSync } from 'node:fs';
import { copyFile, mkdir, opendir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { syncToDisk } from '../file-store/files';

/** A running server deletes files, with their drafts, at any moment. */
function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function copyWhole(from: string, to: string): Promise<void> {
  const unfinished = `${to}.unfinished`;
  await copyFile(from, unfinished);
  await syncToDisk(unfinished);
  await rename(unfinished, to);
}

/** Copies the files that `to` lacks. A stored file never changes, so one of the same name is the same file. */
export async function copyMissingFiles(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true });
  for await (const entry of (await opendir(from).catch(ignoreMissing)) ?? []) {
    // Hidden entries, such as the running servers' marks, are not stored files.
    if (entry.name.startsWith('.')) continue;
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) await copyMissingFiles(source, target);
    else if (!existsSync(target)) await copyWhole(source, target).catch(ignoreMissing);
  }
  await syncToDisk(to);
}
