// The shared lists that the device keeps, so that their forms can be filled in with no network.
import { ListIndex, listIdsOf, type Field, type Lists, type SharedList } from '@form-approval/core';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { create } from 'zustand';

import { api } from '@/lib/api';
import { storedFormat } from '@/lib/device/stored-format';
import { currentOwner } from '@/stores/session';

import { bulkStorage } from './bulk-storage';
import { apiQuery } from './queries';
import { queryClient } from './query-client';

type KeptList = Pick<SharedList, 'id' | 'digest' | 'items'>;

const LOADING_KEY = 'shared lists';

const format = storedFormat<KeptList & { owner: string }>();

export const listsQuery = apiQuery('GET /lists');

export const useKeptLists = create<{ lists: Lists }>(() => ({ lists: new Map() }));

const digests = new Map<string, string>();
/** By the list's id, so that each is read from the device once. */
const readings = new Map<string, Promise<void>>();

function hold({ id, digest, items }: KeptList): void {
  digests.set(id, digest);
  useKeptLists.setState(({ lists }) => ({ lists: new Map(lists).set(id, new ListIndex(items)) }));
}

async function readFromDevice(id: string): Promise<void> {
  const kept = format.parse((await bulkStorage.read(`list-${id}`).catch(() => undefined)) ?? null);
  if (kept?.owner === currentOwner() && !digests.has(id)) hold(kept);
}

export async function keepList({ id, digest, items }: KeptList): Promise<void> {
  if (digests.get(id) === digest) return;
  hold({ id, digest, items });
  const json = format.serialize({ id, digest, items, owner: currentOwner() });
  // A list that cannot be kept costs only its use offline.
  await bulkStorage.write(`list-${id}`, json).catch(() => undefined);
}

/** Puts these lists at hand: the device's copies at once, then the server's where they differ. */
export async function loadLists(ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  for (const id of ids) if (!readings.has(id)) readings.set(id, readFromDevice(id));
  await Promise.all(readings.values());

  const { items: summaries } = await queryClient.query({ ...listsQuery, staleTime: 0 });
  const outdated = summaries.filter(({ id, digest }) => ids.includes(id) && digests.get(id) !== digest);
  await Promise.all(outdated.map(async ({ id }) => keepList(await api('GET /lists/:id', { params: { id } }))));
}

/** A query that loads these lists, and again when the app or its network comes back. */
export function loadingLists(ids: readonly string[]): UseQueryOptions<null> {
  return { queryKey: [LOADING_KEY, ids], queryFn: () => loadLists(ids).then(() => null), enabled: ids.length > 0 };
}

/** Brings the lists that these fields choose from up to date, and gives all that are at hand. */
export function useListsFor(fields: readonly Field[]): Lists {
  useQuery({ ...loadingLists(listIdsOf(fields)), notifyOnChangeProps: [] });
  return useKeptLists(({ lists }) => lists);
}

/** Looks for changes to the lists that are on screen. */
export function refreshOpenLists(): void {
  void queryClient.invalidateQueries({ queryKey: [LOADING_KEY] });
}

export function forgetKeptLists(): void {
  digests.clear();
  readings.clear();
  useKeptLists.setState({ lists: new Map() });
}
