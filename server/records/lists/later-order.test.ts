import { NOBODY } from '@form-approval/core';
import { expect, test } from 'vitest';
import { decideOn, listedIds, publishForm, startServer, submitForm, userStep } from '../../testing';

const server = await startServer();
server.clock.set('2027-01-30T09:00:00Z');

async function setUp() {
  const company = await server.addCompany({ timeZone: 'Asia/Taipei' });
  const [ann, fay] = [await company.addPerson('Ann'), await company.addPerson('Fay')];
  const scope = { ...NOBODY, userIds: [fay.id] };
  const form = { fields: [{ key: 'note', type: 'text' }], route: [userStep(fay)], browseScope: scope, copyTo: scope };
  const templates = [await publishForm(company.admin, form), await publishForm(company.admin, form)];
  let count = 0;
  const soon = (action) => (server.clock.advance({ seconds: 1 }), action());
  return {
    ann,
    fay,
    templates,
    submit: (note = 'Taxi') => soon(() => submitForm(ann, templates[count++ % 2], { note })),
    decide: (record, decision?) => soon(() => decideOn(record, fay, decision)),
  };
}

test("a form is in the month of its closing, by the company's clock, in every view", async () => {
  const { ann, fay, templates, submit, decide } = await setUp();
  const [late, rejected, early, returned] = [await submit('Hotel'), await submit(), await submit(), await submit()];
  await submit();
  await decide(returned, 'returned');
  server.clock.set('2027-01-31T15:59:00Z');
  await decide(early);
  server.clock.set('2027-01-31T16:00:00Z');
  await decide(rejected, 'rejected');
  const fresh = await decide(await submit());
  await decide(late);

  const january = { closedFrom: '2027-01-01', closedTo: '2027-01-31' };
  const february = { closedFrom: '2027-02-01', closedTo: '2027-02-28' };
  for (const view of ['browse', 'handled', 'copied', 'mine']) {
    const list = (filter) => listedIds(view === 'mine' ? ann : fay, { view, ...filter });
    expect(await list(january), view).toEqual([early.id]);
    expect(await list({ closedTo: '2027-01-31' }), view).toEqual([early.id]);
    expect(await list({ ...february, from: '2027-02-01' }), view).toEqual([fresh.id]);
    for (const filter of [{ q: 'hotel' }, { q: late.serialNo }, { status: 'approved', to: '2027-01-31', q: 'ann' }]) {
      expect(await list({ ...february, ...filter }), view).toEqual([late.id]);
    }
  }
  expect(await listedIds(fay, { view: 'browse', ...february })).toEqual([late.id, fresh.id, rejected.id]);
  expect(await listedIds(fay, { view: 'todo', ...january })).toEqual([]);

  const exported = async (month) => {
    const response = await fay.send('GET /records/export', { query: { templateId: templates[0].id, ...month } });
    return (await response.text()).match(/[A-Z]+-\d{8}-\d+/g);
  };
  expect([await exported(january), await exported(february)]).toEqual([[early.serialNo], [late.serialNo]]);
});

test('Handled starts with what was decided last, a second decision on one form included', async () => {
  const { ann, fay, templates, submit, decide } = await setUp();
  const [first, second, third] = [await submit(), await submit(), await submit()];
  await decide(first, 'returned');
  await decide(third);
  await decide(second);
  expect(await listedIds(fay, { view: 'handled' })).toEqual([second.id, third.id, first.id]);
  await decide(await submitForm(ann, templates[0], { note: 'Again' }, { id: first.id }));
  expect(await listedIds(fay, { view: 'handled' })).toEqual([first.id, second.id, third.id]);
});

test('a search pages through these lists in their own order, also where the index finds the words', async () => {
  const { fay, submit, decide } = await setUp();
  const rare = [await submit('Lisbon'), await submit('Lisbon'), await submit('Lisbon')];
  for (const record of rare.toReversed()) await decide(record);
  await Promise.all(Array.from({ length: 130 }, async () => decide(await submit())));

  for (const filter of [{ view: 'handled' }, { view: 'copied' }, { view: 'browse', closedFrom: '2027-01-01' }]) {
    const page = (cursor?) => fay.call('GET /records', { query: { ...filter, q: 'lisbon', limit: 2, cursor } });
    const first = await page();
    const second = await page(first.nextCursor);
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(rare.map(({ id }) => id));
    expect(second.nextCursor).toBeNull();
  }
});
