import { expect, test } from 'vitest';
import { publishForm, startServer, submitForm, upload, userStep } from '../testing';

const server = await startServer();

test('a staff number has no @, and is unique in its company whatever its case', async () => {
  const [{ admin }, other] = [await server.addCompany(), await server.addCompany()];
  const ana = { name: 'Ana', email: 'ana@example.com', staffNo: ' E-17 ', jobTitle: 'Welder' };
  const { user } = await admin.call('POST /users', { body: ana });
  expect(user).toMatchObject({ staffNo: 'E-17', jobTitle: 'Welder' });
  await other.admin.call('POST /users', { body: ana });

  const bo = { name: 'Bo', email: 'bo@example.com' };
  const problemWith = async (staffNo) => (await admin.refusal('POST /users', { body: { ...bo, staffNo } })).fields;
  expect(await problemWith('e-17')).toEqual({ staffNo: 'Ana already has this staff number.' });
  expect(await problemWith('bo@17')).toEqual({ staffNo: 'A staff number cannot have an @ in it.' });

  await admin.call('PATCH /users/:id', { params: user, body: { staffNo: 'e-17' } });
  const cleared = await admin.call('PATCH /users/:id', { params: user, body: { staffNo: null } });
  expect([cleared.staffNo, cleared.jobTitle]).toEqual([undefined, 'Welder']);
  expect((await admin.call('POST /users', { body: { ...bo, staffNo: 'E-17' } })).user.staffNo).toBe('E-17');
});

test('a staff list sets and swaps staff numbers, but never gives one to two people', async () => {
  const { admin } = await server.addCompany();
  const send = (...rows) =>
    admin.attempt('POST /users/import', {
      query: {},
      body: upload('staff.csv', ['Name,Email,Employee #,Job Title,Employee ID', ...rows].join('\n')),
    });
  const first = await send('Ana,ana@example.com,007,Welder,x', 'Bo,bo@example.com,a8,,y');
  expect(first.body).toMatchObject({ created: 2, ignoredColumns: ['Employee ID'] });
  expect((await send('Cy,cy@example.com,A8')).status).toBe(422);
  expect((await send('Cy,cy@example.com,c9', 'Di,di@example.com,C9')).status).toBe(422);
  expect((await send('Cy,cy@example.com,A8', 'Bo,bo@example.com')).status).toBe(422);

  await send('Ana,ana@example.com,a8', 'Bo,bo@example.com,007');
  const { items } = await admin
    .on(await startServer({ sharing: server }))
    .call('GET /users', { query: { status: 'invited' } });
  expect(items.map(({ staffNo, jobTitle }) => [staffNo, jobTitle])).toEqual([
    ['a8', 'Welder'],
    ['007', undefined],
  ]);
});

test('an export has the staff number and job title that the applicant had at the time', async () => {
  const company = await server.addCompany();
  const { admin } = company;
  const ana = await company.addPerson('Ana');
  const browseScope = { departmentIds: [], userIds: [admin.id], roles: [] };
  const template = await publishForm(admin, { route: [userStep(admin)], browseScope });
  await admin.call('PATCH /users/:id', { params: ana, body: { staffNo: '007', jobTitle: 'Welder' } });
  await submitForm(ana, template);
  await admin.call('PATCH /users/:id', { params: ana, body: { jobTitle: 'Foreman' } });

  const { body } = await admin.attempt('GET /records/export', { query: { templateId: template.id } });
  expect(String(body)).toMatch(/Applicant staff number,Applicant job title\r?\n.*,'007,Welder\r?\n/);
});
