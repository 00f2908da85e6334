import { randomUUID } from 'node:crypto';
import { NOBODY } from '@form-approval/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import {
  decideOn,
  managerStep,
  publishForm,
  reread,
  saveDraft,
  startServer,
  submitForm,
  templateWith,
} from '../testing';

const server = await startServer();
// It is 07:30 on Tuesday 2 March in Taipei.
server.clock.set('2027-03-01T23:30:00Z');
const company = await server.addCompany({ timeZone: 'Asia/Taipei' });
const { admin } = company;
const ann = await company.addPerson('Ann');

const calculated = (key, type, formula) => ({ key, type, computed: { op: 'formula', formula } });
const refusalOf = async (template, values) =>
  ann.refusal('POST /records/:id/submit', { params: await saveDraft(ann, template, values) });

test('a check reads the company’s day, and a false one refuses the submit with its message and keeps the draft', async () => {
  const checks = [{ formula: '{day} <= TODAY()', message: 'That day has not come yet.', field: 'day' }];
  const template = await publishForm(admin, { fields: [{ key: 'day', type: 'date' }], checks });
  expect((await submitForm(ann, template, { day: '2027-03-02' })).status).toBe('in_review');

  const draft = await saveDraft(ann, template, { day: '2027-03-03' });
  expect(await ann.refusal('POST /records/:id/submit', { params: draft })).toMatchObject({
    status: 422,
    fields: { day: 'That day has not come yet.' },
  });
  expect(await reread(ann, draft)).toMatchObject({ status: 'draft', values: draft.values });
});

test('the server works out values and "required if" itself, whatever the client claims', async () => {
  const fields = [
    { key: 'km', type: 'number' },
    calculated('due', 'money', '{km} * 0.45'),
    { key: 'why', type: 'text', requiredIf: { field: 'due', op: 'gt', value: 100 } },
  ];
  const template = await publishForm(admin, { fields });
  expect((await refusalOf(template, { km: 500, due: '1.00' })).fields).toEqual({ why: 'This field is required.' });
  expect((await submitForm(ann, template, { km: 10, due: '900.00' })).values).toEqual({ km: 10, due: '4.50' });
});

test('a step follows the applicant’s department, and an unknown condition keeps it', async () => {
  const sales = await admin.call('POST /departments', { body: { name: 'Sales' } });
  const north = await admin.call('POST /departments', { body: { name: 'North', parentId: sales.id } });
  const sam = await company.addPerson('Sam', { departmentId: north.id, managerId: admin.id });
  expect((await sam.call('GET /me')).departmentIds.slice(0, 2)).toEqual([north.id, sales.id]);

  const when = {
    all: [{ applicantIn: { ...NOBODY, departmentIds: [sales.id] } }, { formula: '900 / {nights} > 200' }],
  };
  const template = await publishForm(admin, {
    fields: [{ key: 'nights', type: 'number' }],
    route: [managerStep, { ...managerStep, when }],
  });
  const lastStep = async (applicant, nights) => (await submitForm(applicant, template, { nights })).steps[1].state;
  expect([await lastStep(sam, 2), await lastStep(sam, 0), await lastStep(sam, 9), await lastStep(ann, 0)]).toEqual([
    'upcoming',
    'upcoming',
    'left_out',
    'left_out',
  ]);
  const preview = await ann.call('POST /templates/:id/route-preview', { params: template, body: { values: {} } });
  expect(preview.steps).toHaveLength(1);

  const stranger = { applicantIn: { ...NOBODY, departmentIds: [randomUUID()] } };
  const body = templateWith({ route: [{ ...managerStep, when: { any: [stranger] } }] });
  expect(Object.keys((await admin.refusal('PUT /templates/:id', { params: template, body })).fields)).toEqual([
    'route.0.when',
  ]);
});

test('Publish refuses a bad formula in place, and the working copy keeps it', async () => {
  const params = { id: randomUUID() };
  const fields = [calculated('a', 'number', '1 + {gone}'), calculated('b', 'number', '('.repeat(5000))];
  await admin.call('PUT /templates/:id', { params, body: templateWith({ fields }) });
  expect((await admin.refusal('POST /templates/:id/publish', { params })).fields).toEqual({
    'fields.0.computed': 'There is no field called “gone”. See character 5.',
    'fields.1.computed': 'Use at most 1,000 characters. See character 1001.',
  });
  expect((await admin.call('GET /templates/:id/working-copy', { params })).fields).toMatchObject(fields);
});

test.each([
  [{ workdays: [] }, 'workdays'],
  [{ workdays: [0] }, 'workdays.0'],
  [{ workHours: { from: '17:00', to: '09:00' } }, 'workHours'],
  [{ workHours: { from: '09:00', to: '24:01' } }, 'workHours.to'],
  [{ holidays: ['2027-02-30'] }, 'holidays.0'],
])('the calendar %j is refused', async (body, key) => {
  expect(Object.keys((await admin.refusal('PATCH /company', { body })).fields)).toEqual([key]);
});

test('a submitted round keeps its values when the day and the calendar change, and the next round follows them', async () => {
  const fields = [
    { key: 'leave', type: 'daterange' },
    calculated('days', 'number', 'WORKDAYS({leave.start}, {leave.end})'),
    calculated('notice', 'number', 'DAYS(TODAY(), {leave.start})'),
    { key: 'cover', type: 'text', showIf: { formula: 'WORKDAYS({leave.start}, {leave.end}) > 4' } },
  ];
  const template = await publishForm(admin, { fields, browseScope: { ...NOBODY, roles: ['admin'] } });
  const typed = { leave: { start: '2027-03-08', end: '2027-03-14' }, cover: 'Sam' };
  const record = await submitForm(ann, template, typed);

  const workHours = { from: '00:00', to: '24:00' };
  await admin.call('PATCH /company', { body: { workdays: [4, 3, 2, 1], workHours } });
  await admin.call('PATCH /company', { body: { holidays: ['2027-03-10', '2027-03-10'] } });
  expect((await ann.call('GET /me')).company).toMatchObject({
    workdays: [1, 2, 3, 4],
    workHours,
    holidays: ['2027-03-10'],
    settingsConfirmed: false,
  });
  server.clock.advance({ hours: 17 });

  const first = { ...typed, days: 5, notice: 7 };
  expect((await reread(admin, record)).values).toEqual(first);
  const csv = await (await admin.send('GET /records/export', { query: { templateId: template.id } })).text();
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([{ days: '5', notice: '7', cover: 'Sam' }]);

  await decideOn(record, admin, 'returned');
  const again = await submitForm(ann, template, first, { id: record.id });
  expect([again.earlierRounds[0].values, again.values]).toEqual([first, { leave: typed.leave, days: 3, notice: 6 }]);
});
