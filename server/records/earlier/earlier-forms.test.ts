import { hash, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  decideOn,
  publishForm,
  saveDraft,
  startServer,
  submitForm,
  templateWith,
  upload,
  userStep,
} from '../../testing';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;
const [ann, bo, boss] = [
  await company.addPerson('Ann'),
  await company.addPerson('Bo'),
  await company.addPerson('Boss'),
];

const route = [userStep(boss)];
const publish = (...fields) => publishForm(admin, { fields, route });
const column = (key, type, rest = {}) => ({ key, label: key, type, order: 1, ...rest });
const warningsFor = async (person, { id }, body) =>
  (await person.call('POST /templates/:id/warnings', { params: { id }, body })).warnings;

test("dates that overlap the applicant's own standing form give a warning, and can still be submitted", async () => {
  const template = await publish({ key: 'dates', type: 'daterange' });
  const march = (start, end) => ({ dates: { start: `2027-03-${start}`, end: `2027-03-${end}` } });
  const first = await submitForm(ann, template, march(10, 12));

  expect(await warningsFor(ann, template, { values: march(12, 15) })).toEqual([
    { field: 'dates', recordId: first.id, message: `These dates overlap ${first.serialNo} (in review).` },
  ]);
  expect(await warningsFor(ann, template, { values: march(13, 15) })).toEqual([]);
  expect(await warningsFor(bo, template, { values: march(10, 12), recordId: first.id })).toEqual([]);
  expect(await warningsFor(ann, template, { values: march(10, 12), recordId: first.id })).toEqual([]);

  const second = await submitForm(ann, template, march(12, 15));
  const seenByBoss = async () => (await boss.call('GET /records/:id/warnings', { params: { id: second.id } })).warnings;
  expect(await seenByBoss()).toMatchObject([{ recordId: first.id }]);
  await decideOn(first, boss, 'rejected');
  expect(await seenByBoss()).toEqual([]);
});

test('a receipt is known by its file, or by its day and amount, and only to those who may read the first claim', async () => {
  const columns = [column('day', 'date'), column('cost', 'money'), column('receipt', 'attachment')];
  const template = await publish({ key: 'items', type: 'table', columns });
  async function claim(person, cost) {
    const { id } = await saveDraft(person, template, {});
    const body = upload('taxi.txt', 'Taxi, 12.50', { recordId: id, fieldKey: 'items.receipt' });
    const file = await person.call('POST /attachments', { body });
    return submitForm(person, template, { items: [{ day: '2027-01-04', cost, receipt: [file.id] }] }, { id });
  }
  const first = await claim(ann, '12.50');

  const again = {
    values: {
      items: [
        { day: '2027-01-05', cost: '12.50', receipt: ['new'] },
        { day: '2027-01-04', cost: '12.5' },
      ],
    },
    digests: { new: hash('sha256', 'Taxi, 12.50') },
  };
  expect((await warningsFor(ann, template, again)).map(({ field }) => field)).toEqual([
    'items.1.cost',
    'items.0.receipt',
  ]);
  expect(await warningsFor(bo, template, again)).toEqual([]);

  const params = { id: (await claim(bo, '13.00')).id };
  expect(await bo.call('GET /records/:id/warnings', { params })).toEqual({ warnings: [] });
  expect((await boss.call('GET /records/:id/warnings', { params })).warnings).toMatchObject([{ recordId: first.id }]);
  expect((await ann.refusal('GET /records/:id/warnings', { params })).status).toBe(404);
});

test('the same number in another currency is another amount', async () => {
  const cost = column('cost', 'money', { currencyField: 'currency' });
  const template = await publish(
    { key: 'currency', type: 'select', options: ['EUR', 'CHF'] },
    { key: 'items', type: 'table', columns: [column('day', 'date'), cost, column('receipt', 'attachment')] },
  );
  const twenty = (currency) => ({ currency, items: [{ day: '2027-01-04', cost: '20.00' }] });
  await submitForm(ann, template, twenty('EUR'));
  expect(await warningsFor(ann, template, { values: twenty('CHF') })).toEqual([]);
  expect(await warningsFor(ann, template, { values: twenty('EUR') })).toMatchObject([{ field: 'items.0.cost' }]);
});

test("last answers are the caller's own latest, and the server fills in no default", async () => {
  const template = await publish(
    { key: 'plate', type: 'text', default: { from: 'last' } },
    { key: 'day', type: 'date', default: { from: 'today' } },
  );
  const lastOf = async (person) =>
    (await person.call('GET /templates/:id/last-answers', { params: { id: template.id } })).values;
  await submitForm(ann, template, { plate: 'AB 123', day: '2027-01-04' });
  await saveDraft(ann, template, { plate: 'Unsent' });
  expect([await lastOf(ann), await lastOf(bo)]).toEqual([{ plate: 'AB 123' }, {}]);
  expect((await submitForm(ann, template, {})).values).toEqual({});
});

test('a checklist is submitted with exactly its lines', async () => {
  const lines = [{ item: 'Horn' }, { item: 'Brakes' }];
  const columns = [column('item', 'text'), column('ok', 'checkbox')];
  const template = await publish({ key: 'checks', type: 'table', fixedRows: true, default: { value: lines }, columns });
  for (const checks of [undefined, lines.slice(1), lines.toReversed(), [...lines, { item: 'Radio' }], [lines[0], {}]]) {
    const { id } = await saveDraft(ann, template, { checks });
    const { fields } = await ann.refusal('POST /records/:id/submit', { params: { id }, body: { round: 1 } });
    expect(fields).toEqual({ checks: 'This checklist has 2 lines. None can be added, changed or removed.' });
  }
  const checks = lines.map((line) => ({ ...line, ok: true }));
  expect((await submitForm(ann, template, { checks })).values).toEqual({ checks });
});

test('a bad default is refused at Publish, in place, and the working copy is kept', async () => {
  const params = { id: randomUUID() };
  const fields: any = [
    { key: 'count', type: 'number', default: { from: 'today' } },
    { key: 'who', type: 'user', default: { value: 'a stranger' } },
  ];
  await admin.call('PUT /templates/:id', { params, body: templateWith({ fields, route }) });
  const refusal = await admin.refusal('POST /templates/:id/publish', { params });
  expect(Object.keys(refusal.fields)).toEqual(['fields.0.default', 'fields.1.default']);
  expect(await admin.call('GET /templates/:id/working-copy', { params })).toMatchObject({ fields });
});
