import { randomUUID } from 'node:crypto';
import { NOBODY } from '@form-approval/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import {
  decideOn,
  listedIds,
  publishForm,
  reread,
  saveDraft,
  startServer,
  submitForm,
  templateWith,
  userStep,
} from '../../testing';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;
const [ann, bob, boss, clerk] = await Promise.all(
  ['Ann', 'Bob', 'Boss', 'Clerk'].map((name) => company.addPerson(name)),
);
const tripForm = await publishForm(admin, { name: 'Trip', route: [userStep(boss)] });
const about = { key: 'about', label: 'About', type: 'record', required: false, order: 1 } as const;
const claimForm = await publishForm(admin, {
  name: 'Claim',
  fields: [about, { key: 'lines', type: 'table', columns: [{ ...about, templateIds: [tripForm.id] }] }],
  route: [userStep(clerk)],
  browseScope: { ...NOBODY, userIds: [clerk.id] },
});

const relatedTo = (reader, { id }) => reader.call('GET /records/:id/related', { params: { id } });

async function refusalOf(applicant, values, rest = {}) {
  const { id, round } = await saveDraft(applicant, claimForm, values, rest);
  const refusal = await applicant.refusal('POST /records/:id/submit', { params: { id }, body: { round: round + 1 } });
  expect(refusal.status).toBe(422);
  expect((await reread(applicant, { id })).values).toEqual(values);
  return refusal.fields;
}

test('a reader sees the related form’s template, number and status, and gains no right to it', async () => {
  const trip = await submitForm(ann, tripForm);
  const claim = await submitForm(ann, claimForm, { about: trip.id.toUpperCase() });
  await decideOn(trip, boss);

  const named = { id: trip.id, title: 'Trip', serialNo: trip.serialNo, status: 'approved' };
  expect(await relatedTo(clerk, claim)).toEqual({ earlier: [{ ...named, canOpen: false }], later: [] });
  expect((await relatedTo(ann, claim)).earlier).toEqual([{ ...named, canOpen: true }]);
  for (const name of ['GET /records/:id', 'GET /records/:id/related'] as const) {
    expect(await clerk.refusal(name, { params: trip })).toMatchObject({ status: 404 });
  }

  expect((await relatedTo(ann, trip)).later).toMatchObject([{ id: claim.id, title: 'Claim' }]);
  expect((await relatedTo(boss, trip)).later).toEqual([]);
  expect(await listedIds(clerk, { view: 'browse', q: 'trip' })).toContain(claim.id);
});

test('someone else’s form, another company’s and one that does not exist are refused alike', async () => {
  const other = await server.addCompany();
  const foreign = await submitForm(await other.addPerson('Fay'), await publishForm(other.admin));
  for (const { id } of [await submitForm(bob, tripForm), foreign, { id: randomUUID() }]) {
    expect(await refusalOf(ann, { about: id })).toEqual({ about: 'Choose a form that you can see.' });
    const draft = await saveDraft(ann, claimForm, { about: id });
    expect(await relatedTo(ann, draft)).toEqual({ earlier: [], later: [] });
    expect(draft.people).not.toHaveProperty(id);
  }
});

test('a returned form cannot name itself, a draft, or a form of another template than its field asks for', async () => {
  const [returned, otherClaim] = [await submitForm(ann, claimForm, {}), await submitForm(ann, claimForm, {})];
  await decideOn(returned, clerk, 'returned');
  const draft = await saveDraft(ann, tripForm);
  const values = { about: returned.id, lines: [{ about: draft.id }, { about: otherClaim.id }] };
  expect(await refusalOf(ann, values, { id: returned.id })).toEqual({
    about: 'A form cannot be related to itself.',
    'lines.0.about': 'Choose a form that has been submitted.',
    'lines.1.about': 'This kind of form cannot be chosen here.',
  });
});

test('a resubmit moves the link, and two forms that name each other open and export', async () => {
  const trip = await submitForm(ann, tripForm);
  const first = await submitForm(ann, claimForm, { about: trip.id });
  const second = await submitForm(ann, claimForm, { about: first.id });
  await decideOn(first, clerk, 'returned');
  await submitForm(ann, claimForm, { about: second.id }, { id: first.id });

  expect((await relatedTo(ann, trip)).later).toEqual([]);
  expect(await relatedTo(clerk, first)).toMatchObject({ earlier: [{ id: second.id }], later: [{ id: second.id }] });
  const csv = await (await clerk.send('GET /records/export', { query: { templateId: claimForm.id } })).text();
  expect(parse(csv, { bom: true, columns: true }).slice(0, 2)).toMatchObject([
    { About: `Claim ${first.serialNo}` },
    { About: `Claim ${second.serialNo}` },
  ]);
});

test('a confidential form’s template is kept from the readers of a form that names it', async () => {
  const grievance = await publishForm(admin, { name: 'Grievance', confidential: true, route: [userStep(boss)] });
  const claim = await submitForm(ann, claimForm, { about: (await submitForm(ann, grievance)).id });
  expect(JSON.stringify([await reread(clerk, claim), await relatedTo(clerk, claim)])).not.toContain('Grievance');
  expect((await relatedTo(ann, claim)).earlier).toMatchObject([{ title: 'Grievance' }]);
});

test('a field cannot ask for a template that the company has never published', async () => {
  const params = { id: randomUUID() };
  const publishAsking = async (templateIds) => {
    await admin.call('PUT /templates/:id', { params, body: templateWith({ fields: [{ ...about, templateIds }] }) });
    return admin.attempt('POST /templates/:id/publish', { params });
  };
  expect((await publishAsking([randomUUID()])).body.fields).toHaveProperty(['fields.0.templateIds']);
  expect((await publishAsking([params.id, tripForm.id])).status).toBe(200);
});
