import axios from 'axios';

import { createCompany, publishTemplate, signIn } from '@/testing';

import { eraseKeptTemplates, findTemplate } from './kept-templates';
import { inBatches, likelyTemplates } from './likely-templates';
import { queryClient } from './query-client';
import { bulkStorage } from './bulk-storage';
import { templatesQuery } from './templates';

const sized = (sizes: Record<string, number>): any[] => Object.entries(sizes).map(([id, size]) => ({ id, size }));
const idsOf = (templates) => templates.map(({ id }) => id);

test('recent forms are kept whatever the others need, and then the smallest', () => {
  const listed = sized({ huge: 2_000_000, large: 1_000_000, small: 1000, used: 2_000_000, tiny: 100 });
  const likely = likelyTemplates(listed, ['retired', 'used']);
  expect(idsOf(likely)).toEqual(['used', 'tiny', 'small', 'large']);
  expect(inBatches(likely).map(idsOf)).toEqual([['used'], ['tiny', 'small'], ['large']]);
});

test('the list of whole templates that release 0.1.0 cached still lists and starts its forms', async () => {
  const { admin, employee } = await createCompany();
  // The server has no template of this id, so only the device's copy can answer.
  const cached = { ...(await publishTemplate(admin)), id: 'only-on-the-device' };
  await signIn(employee);
  queryClient.setQueryData(['GET /templates', {}], { items: [cached], nextCursor: null });

  expect(await findTemplate(cached.id)).toEqual(cached);
  expect(queryClient.getQueryData(templatesQuery.queryKey)?.items).toMatchObject([
    { id: cached.id, name: cached.name },
  ]);
  expect(await bulkStorage.read('templates')).toContain(cached.id);

  await eraseKeptTemplates();
  expect(await bulkStorage.read('templates')).toBeUndefined();
});

test('a phone sends back the tag of a list that it has, and reads the 304 as that list', async () => {
  const { admin, employee } = await createCompany();
  await signIn(employee);
  const received = jest.fn((response) => response);
  axios.interceptors.response.use(received);
  const first = await queryClient.query(templatesQuery);
  expect(await queryClient.query(templatesQuery)).toEqual(first);
  expect(received.mock.lastCall![0].statusText).toBe('Not Modified');

  await publishTemplate(admin);
  expect((await queryClient.query(templatesQuery)).items).toHaveLength(first.items.length + 1);
});
