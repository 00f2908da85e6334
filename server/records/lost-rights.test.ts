import { NOBODY } from '@form-approval/core';
import { expect, test } from 'vitest';
import {
  decisionOn,
  holdersOf,
  listedIds,
  publishForm,
  reread,
  roleStep,
  startServer,
  submitForm,
  upload,
} from '../testing';
import { openStream } from '../testing/event-stream';

const server = await startServer();
const byFinance = { route: [roleStep('finance')], browseScope: { ...NOBODY, roles: ['finance'] } };
const toDoOf = (person) => listedIds(person, { view: 'todo', limit: 100 });

async function office() {
  const company = await server.addCompany();
  const { admin } = company;
  const [ann, director] = [await company.addPerson('Ann'), await company.addPerson('Director')];
  const hireFay = () => company.addPerson('Fay', { roles: ['finance'], managerId: director.id });
  const change = ({ id }, body) => admin.call('PATCH /users/:id', { params: { id }, body });
  return { admin, ann, director, hireFay, change, template: await publishForm(admin, byFinance) };
}

test("a stand-in's tasks go to the role's first holder, and on when an import gives the role to another", async () => {
  const { admin, ann, director, hireFay, template } = await office();
  const record = await submitForm(ann, template);
  expect(holdersOf(record)).toEqual([admin.id]);
  const fay = await hireFay();
  expect([await toDoOf(admin), await toDoOf(fay)]).toEqual([[], [record.id]]);

  const list = 'Name,Email,Roles\nFay,fay@example.com,sales\nDirector,director@example.com,finance';
  await admin.call('POST /users/import', { body: upload('staff.csv', list) });
  expect([await toDoOf(fay), await toDoOf(director)]).toEqual([[], [record.id]]);
  const moved = await reread(ann, record);
  await server.runDueJobs();
  expect(await reread(ann, record)).toEqual(moved);
});

test('jobs finish a large hand-over, and its former holder decides nothing meanwhile', async () => {
  const { ann, director, hireFay, change, template } = await office();
  const fay = await hireFay();
  await Promise.all(Array.from({ length: 60 }, () => submitForm(ann, template)));
  await change(fay, { roles: [] });

  const [id] = await toDoOf(fay);
  const notYetMoved = await reread(fay, { id });
  expect(notYetMoved.actions).toEqual(['comment']);
  expect((await fay.refusal('POST /records/:id/decision', decisionOn(notYetMoved, fay))).status).toBe(409);

  await server.runDueJobs();
  expect(await toDoOf(fay)).toEqual([]);
  expect(await toDoOf(director)).toHaveLength(60);
  expect((await director.call('GET /notifications', { query: { limit: 100 } })).items).toHaveLength(60);
});

test('losing a right to browse, by any means, ends the stream so that the app fetches its lists again', async () => {
  const { admin, ann, director, hireFay, change, template } = await office();
  const fay = await hireFay();
  const department = (body) => admin.call('POST /departments', { body });
  const accounts = await department({ name: 'Accounts' });
  const payroll = await department({ name: 'Payroll', parentId: accounts.id });
  const browseScope = { departmentIds: [accounts.id], userIds: [director.id], roles: ['finance'] };
  await publishForm(admin, { browseScope }, template.id);
  const record = await submitForm(ann, template);

  async function expectToLose(person, act) {
    expect(await listedIds(person, { view: 'browse' })).toEqual([record.id]);
    const stream = await openStream(person, '/api/events');
    await act();
    expect(await stream.ended).toBe('clean');
    expect(await listedIds(person, { view: 'browse' })).toEqual([]);
  }
  await expectToLose(fay, () => change(fay, { roles: [] }));
  await change(fay, { departmentId: payroll.id });
  const body = { parentId: admin.user.departmentId };
  await expectToLose(fay, () => admin.call('PATCH /departments/:id', { params: payroll, body }));
  await expectToLose(director, () => publishForm(admin, {}, template.id));
});
