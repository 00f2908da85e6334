import { NOBODY } from '@form-approval/core';
import { describe, expect, test } from 'vitest';
import { copyDatabase } from '../../db';
import {
  decideOn,
  decisionOn,
  listedIds,
  publishForm,
  roleStep,
  saveDraft,
  startServer,
  submitForm,
  userStep,
} from '../../testing';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;
const [ann, boss, viewer, omar] = await Promise.all(
  ['Ann', 'Boss', 'Viewer', 'Omar Haddad'].map((name) => company.addPerson(name)),
);
const fields = [
  { key: 'note', type: 'text' },
  { key: 'amount', type: 'money' },
  { key: 'km', type: 'number' },
  { key: 'guest', type: 'user' },
  { key: 'lines', type: 'table', columns: [{ key: 'what', label: 'What', type: 'text', order: 1 }] },
];
const details = { fields, route: [userStep(boss)] };
const template = await publishForm(admin, { ...details, browseScope: { ...NOBODY, userIds: [viewer.id] } });
const unlisted = await publishForm(admin, { fields, route: [userStep(admin)] });
const values = {
  note: 'Café in Lisbon, INV-2027-00412 and PO77881. 去上海出差 ホテルのガイド 서울출장 ค่าโรงแรม Командировка فندق',
  amount: '1234.50',
  km: 87.5,
  guest: omar.id,
  lines: [{ what: 'Printer toner' }],
};
const claim = await submitForm(ann, template, values);
await submitForm(omar, unlisted, values);
const other = await server.addCompany();
await submitForm(await other.addPerson('Eve'), await publishForm(other.admin, { fields }), { note: values.note });

// So many later forms that the claim lies beyond the first scan, and is found through the index.
const taxis = [];
for (let count = 0; count < 135; count++) {
  server.clock.advance({ seconds: 1 });
  taxis.unshift((await decideOn(await submitForm(ann, template, { note: 'Taxi' }), boss)).id);
}

describe('a search of the values', () => {
  const FOUND = ['lisbon', 'LISB', 'lisbon cafe', 'INV-2027-00412', '00412', 'po77881', '77881', 'toner', 'haddad'];
  const AMOUNTS = ['1,234.50', '1234.5', '1.234,50', '1 234,50', '$1,234', '87.50'];
  const SCRIPTS = ['上海', '上海出差', '差', 'ガイド', 'ﾎﾃﾙ', '출장', 'โรงแรม', 'командировка', 'فندق'];
  const MISSED = [
    'isbon',
    'lisbon taxi',
    '1,234.51',
    '234.50',
    '海上',
    'カイト',
    '"*',
    "':* | !",
    'lisbon OR taxi',
    '_',
  ];

  test.each([...FOUND, ...AMOUNTS, ...SCRIPTS])('finds %s', async (q) => {
    expect(await listedIds(viewer, { view: 'browse', q })).toEqual([claim.id]);
    expect(await listedIds(ann, { view: 'mine', q })).toEqual([claim.id]);
    expect(await listedIds(boss, { view: 'todo', q })).toEqual([claim.id]);
  });

  test.each(MISSED)('finds nothing for %s', async (q) => {
    expect(await listedIds(viewer, { view: 'browse', q })).toEqual([]);
    expect(await listedIds(boss, { view: 'todo', q })).toEqual([]);
  });

  test('keeps to the other filters, and to the view', async () => {
    for (const filter of [{ status: 'approved' }, { to: '2020-01-01' }, { templateId: unlisted.id }]) {
      expect(await listedIds(viewer, { view: 'browse', q: 'lisbon', ...filter })).toEqual([]);
    }
    expect(await listedIds(ann, { view: 'mine', segment: 'done', q: 'lisbon' })).toEqual([]);
    expect(await listedIds(boss, { view: 'handled', q: 'lisbon' })).toEqual([]);
    expect(await listedIds(ann, { view: 'browse', q: 'lisbon' })).toEqual([]);
  });

  test('pages through a common word, and an export holds what the list does', async () => {
    const query = { view: 'browse', q: 'taxi', limit: 100 };
    const { items, nextCursor: cursor } = await viewer.call('GET /records', { query });
    expect([...items.map(({ id }) => id), ...(await listedIds(viewer, { ...query, cursor }))]).toEqual(taxis);
    const exported = await viewer.call('GET /records/export/count', { query: { templateId: template.id, q: 'taxi' } });
    expect(exported.count).toBe(taxis.length);
  });

  test('works in a copy of the database', async () => {
    const copy = await startServer();
    await server.services.store.snapshot((source) =>
      copy.services.store.writeUnscoped((target) => copyDatabase(source, target)),
    );
    expect(await listedIds(viewer.on(copy), { view: 'browse', q: '上海' })).toEqual([claim.id]);
  });

  test('never finds unsubmitted edits, and follows a resubmit', async () => {
    const found = (q) =>
      Promise.all([listedIds(viewer, { view: 'browse', q }), listedIds(boss, { view: 'handled', q })]);
    await decideOn(claim, boss, 'returned');
    await saveDraft(ann, template, { note: 'Porto' });
    await saveDraft(ann, template, { note: 'Porto' }, { id: claim.id });
    expect([await found('porto'), await found('lisbon')].map((lists) => lists.flat())).toEqual([
      [],
      [claim.id, claim.id],
    ]);
    await submitForm(ann, template, { note: 'Porto' }, { id: claim.id });
    expect([await found('lisbon'), await found('porto')].map((lists) => lists.flat())).toEqual([
      [],
      [claim.id, claim.id],
    ]);
  });
});

describe('Handled', () => {
  test('lists once what someone has decided or passed on, but not what a colleague decided first', async () => {
    const [fay, fred, dan] = await Promise.all([
      company.addPerson('Fay', { roles: ['finance'] }),
      company.addPerson('Fred', { roles: ['finance'] }),
      company.addPerson('Dan'),
    ]);
    const forFinance = await publishForm(admin, { route: [roleStep('finance')] });
    const twice = await decideOn(await submitForm(ann, forFinance), fay, 'returned');
    await decideOn(await submitForm(ann, forFinance, { amount: '5' }, { id: twice.id }), fay);
    server.clock.advance({ seconds: 1 });
    const passed = await submitForm(omar, forFinance);
    await fay.call('POST /records/:id/pass', {
      params: passed,
      body: { ...decisionOn(passed, fay).body, toId: dan.id },
    });

    const handled = (person, filter = {}) => listedIds(person, { view: 'handled', ...filter });
    expect([await handled(fay), await handled(fred), await handled(dan)]).toEqual([[passed.id, twice.id], [], []]);
    for (const filter of [{ status: 'in_review' }, { q: 'omar' }, { q: passed.serialNo }, { limit: 1 }]) {
      expect(await handled(fay, filter)).toEqual([passed.id]);
    }
  });

  test('gives no sign of a confidential form to someone who may no longer read it', async () => {
    const hana = await company.addPerson('Hana', { roles: ['hr'] });
    const ordinary = await publishForm(admin, { fields, route: [roleStep('hr')] });
    const grievance = await publishForm(admin, { fields, route: [roleStep('hr')], confidential: true });
    const ids = [];
    for (const form of [ordinary, grievance, grievance, grievance]) {
      server.clock.advance({ seconds: 1 });
      ids.unshift((await decideOn(await submitForm(ann, form, { note: 'Bullying' }), hana)).id);
    }
    expect(await listedIds(hana, { view: 'handled', q: 'bullying' })).toEqual(ids);

    await admin.call('PATCH /users/:id', { params: hana, body: { removeRoles: ['hr'] } });
    for (const q of [undefined, 'bullying', 'ann']) {
      const page = await hana.call('GET /records', { query: { view: 'handled', q, limit: 1 } });
      expect(page).toMatchObject({ items: [{ id: ids.at(-1) }], nextCursor: null });
    }
  });
});
