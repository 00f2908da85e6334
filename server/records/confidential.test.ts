import { expect, test, vi } from 'vitest';
import { decideOn, holdersOf, listedIds, reread, startServer, submitForm, upload } from '../testing';
import { openStream, preferring } from '../testing/event-stream';

const server = await startServer();
const ANSWERS = { subject: 'Other', date: '2027-01-05', account: 'It happened.', outcome: 'An apology' };

async function office() {
  const company = await server.addCompany();
  const { admin } = company;
  const team = await admin.call('POST /departments', { body: { name: 'Team' } });
  const boss = await company.addPerson('Boss');
  const ann = await company.addPerson('Annika', { managerId: boss.id, departmentId: team.id });
  const template = (await ann.call('GET /templates', { query: {} })).items.find(({ name }) => name === 'Grievance');
  const answersAbout = (people) => ({ ...ANSWERS, about: people.map(({ id }) => ({ person: id })) });
  return {
    admin,
    boss,
    ann,
    hire: (name, role, rest = {}) => company.addPerson(name, { roles: [role], ...rest }),
    change: ({ id }, body) => admin.call('PATCH /users/:id', { params: { id }, body }),
    file: (about = [], rest = {}) => submitForm(ann, template, answersAbout(about), rest),
    preview: (about = [], recordId = undefined) =>
      ann.call('POST /templates/:id/route-preview', {
        params: template,
        body: { values: answersAbout(about), recordId },
      }),
  };
}

async function expectKeptFrom(person, { id }) {
  expect((await person.refusal('GET /records/:id', { params: { id } })).status).toBe(404);
  expect(await listedIds(person, { view: 'todo' })).toEqual([]);
  expect(JSON.stringify(await person.call('GET /notifications'))).not.toMatch(/Grievance|Annika/);
}

test('a grievance is kept from a manager in HR and from the first admin, and the preview agrees with the submit', async () => {
  const { admin, boss, hire, change, file, preview } = await office();
  await expect(file()).rejects.toThrow('No approver for step 1; contact your administrator.');
  await change(boss, { roles: ['hr'] });
  expect((await preview()).problem).toBe('No approver for step 1; contact your administrator.');

  const [hana, lena] = [await hire('Hana', 'hr'), await hire('Lena', 'legal')];
  expect((await preview()).steps[0].approvers).toMatchObject([{ name: 'Hana' }]);
  expect((await preview([hana])).steps[0].approvers).toMatchObject([{ name: 'Lena' }]);
  const record = await file([hana]);
  expect(holdersOf(record)).toEqual([lena.id]);
  for (const outsider of [admin, boss, hana]) await expectKeptFrom(outsider, record);
});

test('the only holder of HR reaches Legal or nobody, and an admin only by really holding the role', async () => {
  const { admin, ann, change, file } = await office();
  await change(ann, { roles: ['hr'] });
  await expect(file()).rejects.toThrow('No approver for step 1');
  await change(admin, { addRoles: ['legal'] });
  expect(holdersOf(await file())).toEqual([admin.id]);
});

test('as its holders leave, it waits, admins learn only the role, and an import sets it going', async () => {
  const { admin, ann, hire, change, file } = await office();
  const director = await hire('Director', 'executive');
  const [hana, hugo] = [await hire('Hana', 'hr', { managerId: director.id }), await hire('Hugo', 'hr')];
  const record = await file();
  const inbox = await openStream(preferring(admin, 'list-updates'), '/api/events');
  await change(hana, { status: 'deactivated' });
  expect(holdersOf(await reread(ann, record))).toEqual([hugo.id]);
  await change(hugo, { roles: [] });
  for (const outsider of [admin, director, hugo]) await expectKeptFrom(outsider, record);

  const waiting = await admin.call('GET /records/waiting');
  const notifications = await admin.call('GET /notifications');
  expect(waiting.items).toMatchObject([{ title: 'Confidential form', neededRole: 'hr', vacant: true, tasks: [] }]);
  expect(notifications.items).toMatchObject([{ type: 'approver_needed', title: 'HR needs a holder', actorName: '' }]);
  await vi.waitFor(() => expect(inbox.messages).toMatchObject([{ notification: notifications.items[0] }]), 20_000);
  expect(JSON.stringify([waiting, notifications, inbox.messages])).not.toMatch(
    new RegExp(`Grievance|personnel|PER-|record-voice|Annika|${ann.id}|${record.templateId}`),
  );

  await admin.call('POST /users/import', { body: upload('staff.csv', 'Name,Email,Roles\nHugo,hugo@example.com,hr') });
  expect((await admin.call('GET /notifications')).items).toEqual([]);
  await vi.waitFor(() => expect(inbox.messages.at(-1)).toMatchObject({ type: 'assigned' }), 20_000);
  expect(JSON.stringify(inbox.messages)).not.toMatch(/Grievance|Annika/);
  inbox.close();
  expect((await decideOn(await reread(hugo, record), hugo)).status).toBe('approved');
});

test('a reassignment leaves neither the template nor the serial number in the audit trail', async () => {
  const { admin, hire, file } = await office();
  const [, lena] = [await hire('Hana', 'hr'), await hire('Lena', 'legal')];
  const record = await file();
  const body = { approvalId: record.approvals[0].id, toId: lena.id };
  await admin.call('POST /records/:id/reassign', { params: record, body });
  const [entry] = (await admin.call('GET /audit')).items;
  expect(entry.summary).toBe('Reassigned a confidential form to Lena.');
  expect(JSON.stringify(entry)).not.toContain(record.serialNo);
});

test('a resubmit that names its handler takes the form, its stream and its notifications from them', async () => {
  const { ann, hire, file, preview } = await office();
  const [hana, lena] = [await hire('Hana', 'hr'), await hire('Lena', 'legal')];
  const { id } = await decideOn(await file(), hana, 'returned');
  const stream = await openStream(hana, `/api/records/${id}/events`);
  const record = await file([hana], { id });
  await ann.call('POST /records/:id/comments', { params: { id }, body: { body: 'One more thing' } });
  expect(holdersOf(record)).toEqual([lena.id]);
  await expectKeptFrom(hana, record);
  expect([await stream.ended, stream.messages]).toEqual(['clean', []]);

  await decideOn(record, lena, 'returned');
  expect((await preview([], id)).steps[0].approvers).toMatchObject([{ name: 'Lena' }]);
});

test("a holder who becomes the applicant's manager or department head loses the form", async () => {
  const { admin, ann, hire, change, file } = await office();
  const [hana, hugo, lena] = [await hire('Hana', 'hr'), await hire('Hugo', 'hr'), await hire('Lena', 'legal')];
  const record = await file();
  await change(ann, { managerId: hana.id });
  await admin.call('PATCH /departments/:id', { params: { id: ann.user.departmentId }, body: { headId: hugo.id } });
  expect(holdersOf(await reread(ann, record))).toEqual([lena.id]);
  for (const superior of [hana, hugo]) await expectKeptFrom(superior, record);
});
