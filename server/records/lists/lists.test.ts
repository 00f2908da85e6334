import { EVERYONE, NOBODY } from '@form-approval/core';
import { describe, expect, test } from 'vitest';
import { decideOn, listedIds, publishForm, saveDraft, startServer, submitForm, upload, userStep } from '../../testing';

const server = await startServer();
server.clock.set('2027-01-04T12:00:00Z');
const company = await server.addCompany({ timeZone: 'Asia/Taipei' });
const { admin } = company;
const [ann, zoe, boss] = [
  await company.addPerson('Ann Lee'),
  await company.addPerson('Zoë Ito', { email: 'zoe@example.com' }),
  await company.addPerson('Boss'),
];
const viewer = await company.addPerson('Viewer');
const onlyFor = ({ id }) => ({ ...NOBODY, userIds: [id] });
const route = [userStep(boss)];

async function everyPage(reader, query) {
  const ids = [];
  for (let cursor; cursor !== null;) {
    const page = await reader.call('GET /records', { query: { ...query, cursor, limit: 4 } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

const templates = [];
for (const category of ['finance', 'finance', 'personnel']) {
  templates.push(await publishForm(admin, { category, route, browseScope: onlyFor(viewer) }));
}
const unlisted = await publishForm(admin, { category: 'admin', route: [userStep(ann)] });
const max = await company.addPerson('Max Lee');
const records = [];
for (let index = 0; index < 40; index++) {
  server.clock.advance({ hours: 2 });
  if (index % 6 === 0) await submitForm(max, unlisted);
  const template = templates[index < 12 ? 0 : index % 3];
  const submitted = await submitForm(
    index % 5 ? ann : zoe,
    template,
    { amount: `${index}` },
    { urgent: index % 7 === 0 },
  );
  const decision = ['approved', 'rejected', 'returned'][index % 4];
  records.unshift(decision ? await decideOn(submitted, boss, decision) : submitted);
}
const draft = await saveDraft(ann, templates[0]);
// So many people match "Lee" that the search scans records in place of reading each person's.
const lees = Array.from({ length: 70 }, (_, index) => `Lee ${index},lee${index}@example.com`);
await admin.call('POST /users/import', { body: upload('staff.csv', ['name,email', ...lees].join('\n')) });

const idsWhere = (wanted) => records.filter(wanted).map(({ id }) => id);
const sameSeriesAs =
  ({ serialNo }) =>
  (record) =>
    record.serialNo.startsWith(serialNo.slice(0, 12));
const onDay = (day) => (record) => record.serialNo.includes(`-${day}-`);

describe('Browse pages through exactly the matching records, newest first', () => {
  test.each([
    ['no filter', {}, () => true],
    ['a template', { templateId: templates[1].id }, (record) => record.templateId === templates[1].id],
    ['a status', { status: 'rejected' }, (record) => record.status === 'rejected'],
    ["a day in the company's time zone", { from: '2027-01-06', to: '2027-01-06' }, onDay('20270106')],
    ['a whole serial number', { q: records[9].serialNo.toLowerCase() }, (record) => record === records[9]],
    ["a day's serial numbers", { q: records[9].serialNo.slice(0, 12) }, sameSeriesAs(records[9])],
    ['the start of one', { q: 'PER-2027' }, (record) => record.serialNo.startsWith('PER')],
    ['a name without its accent', { q: 'zoe' }, (record) => record.applicantId === zoe.id],
    ['the words of a name in any order', { q: 'Lee ANN' }, (record) => record.applicantId === ann.id],
    ['an accent alone', { q: '\u0301' }, () => true],
    [
      'a common name',
      { q: 'lee', status: 'approved' },
      (record) => record.applicantId === ann.id && record.status === 'approved',
    ],
  ])('with %s', async (_name, filter, wanted) => {
    expect(idsWhere(wanted)).not.toEqual([]);
    expect(await everyPage(viewer, { view: 'browse', ...filter })).toEqual(idsWhere(wanted));
  });

  test('and finds nothing for text that would be a pattern in SQL, or among drafts', async () => {
    for (const filter of [
      { q: '%' },
      { q: "' or 1=1 --" },
      { q: 'ann ito' },
      { status: 'draft' },
      { status: 'draft', q: 'ann' },
    ]) {
      expect(await listedIds(viewer, { view: 'browse', ...filter })).toEqual([]);
    }
  });
});

test('To Do is urgent first and then longest waiting, and its rows carry the key values', async () => {
  const waiting = records.filter(({ status }) => status === 'in_review').reverse();
  const expected = [...waiting.filter(({ urgent }) => urgent), ...waiting.filter(({ urgent }) => !urgent)];
  expect(await everyPage(boss, { view: 'todo' })).toEqual(expected.map(({ id }) => id));
  expect((await boss.call('GET /records', { query: { view: 'todo', q: 'zoe' } })).items[0]).toMatchObject({
    applicant: { name: 'Zoë Ito' },
    keyValues: [{ type: 'money', value: '35.00' }],
    holders: [{ name: 'Boss' }],
    steps: ['current'],
  });
  expect((await boss.call('GET /records/counts')).todo).toBe(10);
});

test('My Forms holds only my own, by segment', async () => {
  const mine = (...statuses) => idsWhere((record) => record.applicantId === ann.id && statuses.includes(record.status));
  expect(await everyPage(ann, { segment: 'draft' })).toEqual([draft.id]);
  expect(await everyPage(ann, { segment: 'in_progress' })).toEqual(mine('in_review'));
  expect(await everyPage(ann, { segment: 'done' })).toEqual(mine('approved', 'rejected'));
  expect(await everyPage(ann, {})).toEqual([draft.id, ...idsWhere(({ applicantId }) => applicantId === ann.id)]);
  expect((await ann.call('GET /records/counts')).returned).toBe(mine('returned').length);
});

describe('who sees a record', () => {
  const statusFor = async (reader, { id }) => (await reader.attempt('GET /records/:id', { params: { id } })).status;

  test('a viewer reads but cannot act, and an admin or a colleague sees nothing', async () => {
    const record = records.find(({ status, applicantId }) => status === 'in_review' && applicantId === ann.id);
    expect((await viewer.call('GET /records/:id', { params: record })).actions).toEqual([]);
    expect((await viewer.refusal('POST /records/:id/comments', { params: record, body: { body: 'Hi' } })).status).toBe(
      403,
    );
    expect([await statusFor(admin, record), await statusFor(zoe, record), await statusFor(viewer, draft)]).toEqual([
      404, 404, 404,
    ]);
    expect(await listedIds(admin, { view: 'browse', templateId: record.templateId })).toEqual([]);
  });

  test('the current browse scope decides, but a confidential record stays hidden whatever a later version says', async () => {
    const reader = await company.addPerson('Reader');
    const template = await publishForm(admin, { confidential: true, browseScope: EVERYONE });
    const secret = await submitForm(zoe, template);
    await publishForm(admin, { browseScope: onlyFor(reader) }, template.id);
    const open = await submitForm(zoe, template);
    expect([await statusFor(reader, secret), await statusFor(reader, open)]).toEqual([404, 200]);
    for (const q of [undefined, 'zoe']) expect(await listedIds(reader, { view: 'browse', q })).toEqual([open.id]);

    await publishForm(admin, {}, template.id);
    expect(await statusFor(reader, open)).toBe(404);
  });
});
