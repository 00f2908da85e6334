import type { FormRecord, Page, RecordSummary } from '@form-approval/core/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';

import { hasCode } from '@/lib/api/api-error';
import { storedFormat } from '@/lib/device/stored-format';

import { queryClient } from './query-client';
import { upgradeCachedAnswer, type CachedAnswer } from './upgrade-cached-answer';

const PREFIX = 'cache/';
/** In characters. The whole storage holds 2.5 million in Safari, and drafts need their share. */
const BUDGET = 1_200_000;
const LARGEST_ENTRY = 600_000;
/** Without these a new form cannot be started offline, so they are the last to go. */
const ESSENTIAL = ['GET /templates', 'GET /templates/summaries', 'GET /users'];

for (const name of ESSENTIAL) queryClient.setQueryDefaults([name], { gcTime: Infinity });

const format = storedFormat<CachedAnswer>([upgradeCachedAnswer]);

/** What the storage holds, with the least recently written first. */
const stored = new Map<string, { length: number; essential: boolean }>();
let stopSaving: (() => void) | undefined;

function track(key: string, json: string, queryKey: QueryKey): void {
  stored.delete(key);
  stored.set(key, { length: json.length, essential: ESSENTIAL.includes(String(queryKey[0])) });
}

async function remove(keys: string[]): Promise<void> {
  for (const key of keys) stored.delete(key);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

function overBudget(): string[] {
  const entries = [...stored].sort(([, a], [, b]) => Number(a.essential) - Number(b.essential));
  let total = entries.reduce((sum, [, { length }]) => sum + length, 0);
  const evicted = [];
  for (const [key, { length }] of entries) {
    if (total <= BUDGET) break;
    total -= length;
    evicted.push(key);
  }
  return evicted;
}

/** Searches are as many as keystrokes, and the answer to a POST is no copy of anything. */
function isWorthKeeping({ queryKey, meta }: Query): boolean {
  const [name, input] = queryKey as [unknown, { query?: { q?: string } } | undefined];
  return String(name).startsWith('GET ') && !input?.query?.q && meta?.persist !== false;
}

const isOwner = (owner: string, userId: string): boolean => owner.endsWith(`/${userId}`);

/** An approver may lose the right to a confidential form while their device is offline, so it is never stored there. */
function isOthersSecret(owner: string, [name]: QueryKey, data: unknown): boolean {
  if (name !== 'GET /records/:id') return false;
  const { template, applicantId } = data as Partial<FormRecord>;
  return !!template?.confidential && !isOwner(owner, String(applicantId));
}

/** A row names the applicant and shows some of the values, so the same goes for lists. */
function withoutOthersSecrets(owner: string, [name]: QueryKey, answer: unknown): unknown {
  if (name !== 'GET /records') return answer;
  const page = answer as Page<RecordSummary>;
  return { ...page, items: page.items.filter((row) => !row.confidential || isOwner(owner, row.applicant.id)) };
}

async function save(owner: string, key: string, { queryKey, state }: Query): Promise<void> {
  const kept = (answer: unknown): unknown => withoutOthersSecrets(owner, queryKey, answer);
  const { pages, pageParams } = state.data as Partial<InfiniteData<unknown>>;
  const data =
    pages && pageParams ? { pages: pages.slice(0, 1).map(kept), pageParams: pageParams.slice(0, 1) } : kept(state.data);
  const json = format.serialize({ queryKey, data, updatedAt: state.dataUpdatedAt });
  if (json.length > LARGEST_ENTRY) return remove([key]);
  track(key, json, queryKey);
  await Promise.all([remove(overBudget()), AsyncStorage.setItem(key, json)]);
}

async function cacheKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}

/** Fills the query cache with what this owner's device holds, then keeps a copy of each answer as it arrives. */
export async function openQueryStorage(owner: string): Promise<void> {
  const prefix = `${PREFIX}${owner}/`;
  const keys = await cacheKeys();
  await remove(keys.filter((key) => !key.startsWith(prefix)));
  const pairs = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix)));
  const entries = pairs.flatMap(([key, json]) => {
    const answer = format.parse(json);
    return json && answer && !isOthersSecret(owner, answer.queryKey, answer.data) ? { key, json, ...answer } : [];
  });
  for (const { key, json, queryKey, data, updatedAt } of entries.sort((a, b) => a.updatedAt - b.updatedAt)) {
    track(key, json, queryKey);
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  // An upgrade may have changed an answer's key. Its old copy stays until there is one under the new key.
  const superseded = entries.filter(({ key, queryKey }) => {
    const currentKey = prefix + hashKey(queryKey);
    return key !== currentKey && stored.has(currentKey);
  });
  await remove([...superseded.map(({ key }) => key), ...keys.filter((key) => !stored.has(key))]);

  stopSaving?.();
  stopSaving = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    const key = prefix + query.queryHash;
    const action = event.type === 'updated' ? event.action : undefined;
    const isRefused = action?.type === 'error' && hasCode(action.error, 'not_found', 'forbidden');
    // The next failure may be only a lost connection, and a screen would then show the copy again.
    if (isRefused) query.setState({ data: undefined });
    // A copy that cannot be written or removed costs only its use offline.
    if ((event.type === 'removed' || isRefused) && stored.has(key)) remove([key]).catch(() => undefined);
    if (
      action?.type === 'success' &&
      isWorthKeeping(query) &&
      !isOthersSecret(owner, query.queryKey, query.state.data)
    ) {
      save(owner, key, query).catch(() => stored.delete(key));
    }
  });
}

/** Forgets every answer, in memory and on the device. */
export async function closeQueryStorage(): Promise<void> {
  stopSaving?.();
  stopSaving = undefined;
  queryClient.clear();
  await remove(await cacheKeys());
}

/** For what must not be lost, such as a draft. If the storage is full, cached answers make way. */
export async function writeWithPriority(key: string, value: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, value);
  } catch {
    await remove(await cacheKeys());
    await AsyncStorage.setItem(key, value);
  }
}
