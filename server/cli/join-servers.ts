import { existsSync, rmSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../services';
import { CommandError } from './command-error';

/**
 * Joins the database's servers, or refuses where they could not work as one. Each leaves a mark in its files folder
 * before it joins, so a running server whose mark is not there uses another folder.
 */
export async function joinServers({ store, filesFolder }: Services): Promise<void> {
  if (store.serverId === undefined) return store.startServing();

  const marks = join(filesFolder, '.servers');
  const ownMark = join(marks, store.serverId);
  await mkdir(marks, { recursive: true });
  await writeFile(ownMark, '');
  process.once('exit', () => rmSync(ownMark, { force: true }));
  await store.startServing();

  const unmarked = (await store.listServers()).filter((id) => !existsSync(join(marks, id)));
  // A server that has stopped just now has taken its mark with it.
  if (unmarked.length > 0 && (await store.listServers()).some((id) => unmarked.includes(id))) {
    throw new CommandError(
      `Another server on this database keeps its files in another folder than ${filesFolder}, so each would miss the ` +
        "other's attachments. Give every server the same --data folder, or share its files folder between machines.",
    );
  }
}
