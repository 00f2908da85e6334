import { NOBODY } from '@form-approval/core';
import { expect, test } from 'vitest';
import {
  decideOn,
  holdersOf,
  listedIds,
  publishForm,
  reread,
  roleStep,
  startServer,
  submitForm,
  upload,
  userStep,
} from '../testing';
import { openStream } from '../testing/event-stream';

const server = await startServer();

async function twoSites() {
  const company = await server.addCompany();
  const { admin } = company;
  const department = (name, parentId) => admin.call('POST /departments', { body: { name, parentId } });
  const [north, south] = [await department('North'), await department('South')];
  const plant = await department('Plant', north.id);
  const financeFor = (name, site) =>
    company.addPerson(name, { roles: ['finance'], roleScopes: { finance: [site.id] } });
  return {
    admin,
    north,
    south,
    plant,
    ann: await company.addPerson('Ann', { departmentId: plant.id }),
    sam: await company.addPerson('Sam', { departmentId: south.id }),
    nora: await financeFor('Nora', north),
    sue: await financeFor('Sue', south),
    change: ({ id }, body) => admin.attempt('PATCH /users/:id', { params: { id }, body }),
  };
}

test('neither an empty list nor an import makes a site’s holder one for everyone', async () => {
  const { admin, nora, north, change } = await twoSites();
  for (const roleScopes of [{ finance: [] }, { finance: ['nowhere'] }, { hr: [north.id] }, { employee: [north.id] }]) {
    expect(await change(nora, { roleScopes })).toMatchObject({
      status: 422,
      body: { fields: { roleScopes: expect.any(String) } },
    });
  }
  await admin.call('POST /users/import', {
    body: upload('staff.csv', 'Name,Email,Roles\nNora N,nora@example.com,finance;hr'),
  });
  const { body } = await change(nora, { roles: ['finance', 'constructor'] });
  expect(body).toMatchObject({ name: 'Nora N', roleScopes: { finance: [north.id] } });
  expect((await change(nora, { removeRoles: ['finance'] })).body).not.toHaveProperty('roleScopes');
});

test('Set-up names the staffed departments that a role has no holder for', async () => {
  const { admin, nora, sue, change } = await twoSites();
  const gaps = async () => (await admin.call('GET /setup')).rolesWithGaps;
  await change(sue, { removeRoles: ['finance'] });
  const [{ role, departments }] = await gaps();
  expect([role, departments.includes('South'), departments.includes('Plant')]).toEqual(['finance', true, false]);
  await change(nora, { roleScopes: {} });
  expect(await gaps()).toEqual([]);
});

test('a form goes to its own site’s holder, and follows a change of holder or of site', async () => {
  const { admin, ann, sam, nora, sue, north, south, plant, change } = await twoSites();
  const template = await publishForm(admin, { route: [roleStep('finance')] });
  const records = [await submitForm(ann, template), await submitForm(sam, template)];
  expect(records.map(holdersOf)).toEqual([[nora.id], [sue.id]]);

  await admin.call('PATCH /departments/:id', { params: plant, body: { parentId: south.id } });
  expect(holdersOf(await reread(ann, records[0]))).toEqual([sue.id]);
  await change(nora, { roleScopes: {} });
  await change(sue, { roleScopes: { finance: [north.id] } });
  expect(holdersOf(await reread(sam, records[1]))).toEqual([nora.id]);
});

test('a site’s holder browses, searches, exports, opens and follows only the forms sent from there', async () => {
  const { admin, ann, sam, nora, south, change } = await twoSites();
  const details = { fields: [{ key: 'city', type: 'text' }], route: [userStep(admin)] };
  const [byRole, alsoByRole, byName] = await Promise.all(
    [{ roles: ['finance'] }, { roles: ['finance'] }, { roles: ['finance'], userIds: [nora.id] }].map((scope) =>
      publishForm(admin, { ...details, browseScope: { ...NOBODY, ...scope } }),
    ),
  );
  const send = (person, template) => submitForm(person, template, { city: 'Lisbon' });
  const [ours, theirs] = [await send(ann, byRole), await send(sam, byRole)];
  const approved = await decideOn(await send(ann, alsoByRole), admin);
  await decideOn(await send(sam, alsoByRole), admin);
  const shared = await send(sam, byName);
  await change(ann, { departmentId: south.id });

  for (const [filter, expected] of [
    [{}, [ours, approved, shared]],
    [{ q: 'Lisbon' }, [ours, approved, shared]],
    [{ q: 'FIN-' }, [ours, approved, shared]],
    [{ q: 'Sam' }, [shared]],
    [{ q: theirs.serialNo }, []],
    [{ status: 'in_review' }, [ours, shared]],
    [{ status: 'approved' }, [approved]],
    [{ closedFrom: '2020-01-01' }, [approved]],
    [{ templateId: byRole.id }, [ours]],
  ]) {
    const found = await listedIds(nora, { view: 'browse', ...filter });
    expect(found.sort(), JSON.stringify(filter)).toEqual(expected.map(({ id }) => id).sort());
  }
  const csv = await nora.call('GET /records/export', { query: { templateId: byRole.id } });
  expect([csv.includes(ours.serialNo), csv.includes(theirs.serialNo)]).toEqual([true, false]);
  for (const name of ['GET /records/:id', 'GET /records/:id/events']) {
    expect(await nora.refusal(name, { params: theirs })).toMatchObject({ status: 404 });
  }

  const stream = await openStream(nora, `/api/records/${ours.id}/events`);
  await change(nora, { roleScopes: { finance: [south.id] } });
  await decideOn(ours, admin);
  expect(await stream.ended).toBe('clean');
  expect(stream.messages.map(({ type }) => type)).not.toContain('approved');
});
