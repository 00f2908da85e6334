import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { decideOn, listedIds, publishForm, reread, roleStep, saveDraft, startServer, submitForm } from '../testing';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;
const ann = await company.addPerson('Ann');
const template = await publishForm(admin);
const submitOf = ({ id }, body = {}) => ['POST /records/:id/submit', { params: { id }, body }] as const;

describe('drafts', () => {
  test('may be invalid, are refused at submit with the fields, and stay as they were', async () => {
    const values = { amount: { typed: '1,2,3', problem: 'malformed' }, stray: 1 };
    const draft = await saveDraft(ann, template, values);
    expect(await ann.refusal(...submitOf(draft))).toMatchObject({
      status: 422,
      fields: { amount: 'Enter a number.', stray: 'The form has no such field.' },
    });
    expect(await reread(ann, draft)).toMatchObject({ status: 'draft', round: 0, values });
  });

  test('a save or a submit that builds on a stale revision is refused', async () => {
    const draft = await saveDraft(ann, template, { amount: '1' }, { revision: 0 });
    await saveDraft(ann, template, { amount: '2' }, { id: draft.id, revision: 1 });
    const body = { id: draft.id, templateId: template.id, values: { amount: '3' }, revision: 1 };
    expect(await ann.refusal('POST /records', { body })).toMatchObject({ status: 409, error: 'stale_revision' });
    expect((await ann.refusal(...submitOf(draft, { revision: 1 }))).error).toBe('stale_revision');
    expect(await reread(ann, draft)).toMatchObject({ revision: 2, values: { amount: '2' } });
  });

  test('are private, never change template, and can be deleted by their owner', async () => {
    const { id } = await saveDraft(ann, template);
    expect((await admin.refusal('GET /records/:id', { params: { id } })).status).toBe(404);
    expect((await admin.refusal('DELETE /records/:id', { params: { id } })).status).toBe(404);
    expect((await admin.refusal('POST /records', { body: { id, templateId: template.id, values: {} } })).status).toBe(
      404,
    );
    const other = await publishForm(admin);
    expect((await ann.refusal('POST /records', { body: { id, templateId: other.id, values: {} } })).status).toBe(422);

    await ann.call('DELETE /records/:id', { params: { id } });
    expect(await listedIds(ann, { segment: 'draft' })).not.toContain(id);
  });

  test("edits to a returned form are the applicant's alone until resubmitted", async () => {
    const { id } = await decideOn(await submitForm(ann, template), admin, 'returned');
    await saveDraft(ann, template, { amount: '7.00' }, { id });
    expect((await reread(ann, { id })).values).toEqual({ amount: '7.00' });
    expect(JSON.stringify(await reread(admin, { id }))).not.toContain('"7.00"');
  });
});

describe('submitting', () => {
  test('saving and submitting again after a lost reply gives the first result', async () => {
    const rest = { id: randomUUID(), revision: 0, templateVersion: 1, urgent: true };
    const send = async () => {
      await saveDraft(ann, template, { amount: '5' }, rest);
      return ann.call(...submitOf(rest, { round: 1, revision: 1 }));
    };
    const [first, second] = await Promise.all([send(), send()]);
    expect([second, await send()]).toEqual([first, first]);

    await decideOn(first, admin, 'returned');
    expect(await ann.call(...submitOf(rest, { round: 1 }))).toMatchObject({ status: 'returned', round: 1 });
  });

  test('the server drops hidden values, works out totals itself and refuses people of another company', async () => {
    const form = await publishForm(admin, {
      fields: [
        { key: 'when', type: 'daterange' },
        { key: 'days', type: 'number', computed: { op: 'days', field: 'when' } },
        { key: 'cover', type: 'user', showIf: { field: 'days', op: 'gt', value: 2 } },
      ],
    });
    const stranger = (await server.addCompany()).admin;
    const short = { when: { start: '2027-01-04', end: '2027-01-05' }, days: 99, cover: stranger.id };
    expect((await submitForm(ann, form, short)).values).toEqual({ when: short.when, days: 2 });

    const long = await saveDraft(ann, form, { ...short, when: { start: '2027-01-04', end: '2027-01-08' } });
    expect(long.people).toEqual({ [ann.id]: 'Ann' });
    expect((await ann.refusal(...submitOf(long))).fields).toEqual({ cover: expect.any(String) });
  });

  test('a step with nobody blocks the submit, shows in the preview, and uses no serial number', async () => {
    const form = await publishForm(admin, { category: 'production', route: [roleStep('hr'), roleStep('nurse')] });
    const message = 'No approver for step 2; contact your administrator.';
    expect(await ann.call('POST /templates/:id/route-preview', { params: form, body: { values: {} } })).toMatchObject({
      steps: [
        { order: 1, approvers: [{ id: admin.id, name: 'Admin' }] },
        { order: 2, approvers: [] },
      ],
      problem: message,
    });
    const draft = await saveDraft(ann, form);
    expect(await ann.refusal(...submitOf(draft))).toEqual({ status: 422, error: 'no_approver', message });
    await company.addPerson('Nora', { roles: ['nurse'] });
    expect((await ann.call(...submitOf(draft))).serialNo).toMatch(/^PRO-\d{8}-0001$/);
  });
});

test("serial numbers run on by the company's day, with no gap or repeat, under load and across a restart", async () => {
  const first = await startServer();
  first.clock.set('2027-01-05T17:00:00Z');
  const offices = [];
  for (const [timeZone, day] of [
    ['Asia/Taipei', '20270106'],
    ['America/Los_Angeles', '20270105'],
  ]) {
    const office = await first.addCompany({ timeZone });
    const templates = [await publishForm(office.admin), await publishForm(office.admin)];
    offices.push({ day, templates, applicant: await office.addPerson('Ann') });
  }
  const rush = (running, count) =>
    Promise.all(
      offices.map(({ applicant, templates }) =>
        Promise.all(
          Array.from({ length: count }, (_, index) => submitForm(applicant.on(running), templates[index % 2])),
        ),
      ),
    );

  const before = await rush(first, 25);
  await first.stop();
  const after = await rush(await startServer({ sharing: first }), 5);
  offices.forEach(({ day }, index) => {
    expect([...before[index], ...after[index]].map(({ serialNo }) => serialNo).sort()).toEqual(
      Array.from({ length: 30 }, (_, count) => `FIN-${day}-${String(count + 1).padStart(4, '0')}`),
    );
  });
});
