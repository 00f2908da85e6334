import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from './query-client';
import { closeQueryStorage, openQueryStorage, writeWithPriority } from './query-storage';

const TEMPLATES = ['GET /templates', {}];
const record = (id: number) => ['GET /records/:id', { params: { id } }];

/** What a new start of the app would find for this owner. */
async function restartAs(owner: string) {
  const device = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await closeQueryStorage();
  await AsyncStorage.multiSet(device as [string, string][]);
  await openQueryStorage(owner);
}

beforeEach(() => openQueryStorage('acme/emma'));
afterEach(closeQueryStorage);

test('a full cache drops its oldest records, and keeps the templates', async () => {
  queryClient.setQueryData(TEMPLATES, { items: ['Leave request'] });
  for (let id = 1; id <= 20; id++) queryClient.setQueryData(record(id), { text: 'x'.repeat(100_000) });
  await restartAs('acme/emma');

  expect(queryClient.getQueryData(TEMPLATES)).toEqual({ items: ['Leave request'] });
  expect(queryClient.getQueryData(record(1))).toBeUndefined();
  expect(queryClient.getQueryData(record(20))).toBeDefined();
});

test("another user's start neither sees the cache nor leaves it on the device", async () => {
  queryClient.setQueryData(record(1), { text: 'private' });
  await restartAs('acme/fiona');

  expect(queryClient.getQueryData(record(1))).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the cache makes way for a draft when the storage is full', async () => {
  queryClient.setQueryData(record(1), { text: 'cached' });
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The storage is full.'));
  await writeWithPriority('draft', 'typed');

  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([['draft', 'typed']]);
});
