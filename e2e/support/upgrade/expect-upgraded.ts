import type { FormRecord } from '@form-approval/core/api';
import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { companyDay } from '../../../server/support/company-day';
import { Client } from '../../../server/testing/client';
import { PASSWORD, signIn } from '../company';
import type { Server } from '../server';
import { unintendedChanges } from './compare-answers';
import { clientOf, type OldAnswers } from './old-data';

/** The old data on today's server, with its people and forms by name. */
class Upgraded {
  readonly #clientsById = new Map<string, Client>();

  constructor(
    readonly server: Server,
    readonly old: OldAnswers,
  ) {
    for (const [who, { id }] of Object.entries(old.people)) this.#clientsById.set(id, this.as(who));
  }

  as(who: string): Client {
    return clientOf(this.server, this.old, who);
  }

  idOf(name: string): string {
    return (this.old.people[name] ?? this.old.forms[name])?.id ?? '';
  }

  /** As its applicant sees it. */
  read(form: string): Promise<FormRecord> {
    const applicant = this.as(this.old.forms[form]?.applicant ?? '');
    return applicant.call('GET /records/:id', { params: { id: this.idOf(form) } });
  }

  async acceptInvitation(): Promise<void> {
    const body = { ...this.old.invitation, password: PASSWORD };
    const { user, token } = await this.server.api.call('POST /auth/register', { body });
    this.#clientsById.set(user.id, new Client(this.server.url, token));
  }

  /** Submits the form if it is with its applicant, then has each holder find it in To Do and approve it. */
  async finish(form: string): Promise<FormRecord> {
    let record = await this.read(form);
    const { id, templateId, values, round, status } = record;
    if (status === 'draft' || status === 'returned') {
      const applicant = this.#client(record.applicantId);
      await applicant.call('POST /records', { body: { id, templateId, values } });
      record = await applicant.call('POST /records/:id/submit', { params: { id }, body: { round: round + 1 } });
    }
    for (;;) {
      const task = record.approvals.find(({ decision }) => decision === 'pending');
      if (!task) return record;
      const holder = this.#client(task.approverId);
      const toDo = await holder.call('GET /records', { query: { view: 'todo' } });
      expect(
        toDo.items.map((row) => row.id),
        `${form} in To Do`,
      ).toContain(id);
      const body = { approvalId: task.id, decision: 'approved' } as const;
      record = await holder.call('POST /records/:id/decision', { params: { id }, body });
    }
  }

  #client(userId: string): Client {
    const client = this.#clientsById.get(userId);
    if (!client) throw new Error(`A form waits for ${userId}, who cannot sign in.`);
    return client;
  }
}

async function expectFormsToFinish(upgraded: Upgraded): Promise<void> {
  await upgraded.acceptInvitation();
  const toId = upgraded.idOf('auditor');
  await upgraded
    .as('secondAdmin')
    .call('POST /records/:id/reassign', { params: { id: upgraded.idOf('vacant') }, body: { toId } });
  await upgraded
    .as('ada')
    .call('PATCH /users/:id', { params: { id: upgraded.idOf('hana') }, body: { roles: ['hr', 'legal'] } });
  await expect
    .poll(async () => (await upgraded.read('confidentialWithAdmin')).approvals.at(-1)?.decision)
    .toBe('pending');

  const traveller = upgraded.as('traveller');
  await traveller.call('PATCH /me', { body: { away: null } });
  await expect.poll(() => traveller.call('GET /records/counts')).toMatchObject({ todo: 1 });

  for (const form of Object.keys(upgraded.old.forms)) {
    const ending = form === 'rejected' || form === 'withdrawn' ? form : 'approved';
    expect((await upgraded.finish(form)).status, form).toBe(ending);
  }
}

async function expectNamesToBeKept(upgraded: Upgraded): Promise<void> {
  const signed = await upgraded.read('approved');
  expect(signed.snapshot).toMatchObject({
    currency: 'CHF',
    departmentName: 'Sales 業務部',
    applicantEmail: 'emma.employee@example.com',
    names: { [upgraded.idOf('xavier')]: 'Xavier Executive' },
  });
  for (const who of ['emma', 'marco', 'xavier']) {
    const body = { name: `Successor of ${who}` };
    await upgraded.as('ada').call('PATCH /users/:id', { params: { id: upgraded.idOf(who) }, body });
  }
  expect(await upgraded.read('approved')).toEqual(signed);
}

async function expectSharedKeyToExportApart(upgraded: Upgraded): Promise<void> {
  const { templateId } = await upgraded.read('firstUseOfKey');
  const file = await upgraded.as('fiona').send('GET /records/export', { query: { templateId } });
  expect(parse(await file.text(), { columns: true })).toMatchObject([
    { 'VAT 20%': '20', 'VAT 5%': '' },
    { 'VAT 20%': '', 'VAT 5%': '5' },
  ]);
}

async function expectToBeFoundByClosingDay(upgraded: Upgraded): Promise<void> {
  const { id, closedAt = '' } = await upgraded.read('approved');
  const day = companyDay((await upgraded.as('marco').call('GET /me')).company, new Date(closedAt));
  const query = { view: 'handled', closedFrom: day, closedTo: day } as const;
  const { items } = await upgraded.as('marco').call('GET /records', { query });
  expect(items.map((row) => row.id)).toContain(id);
  expect(items.filter((row) => !row.closedAt)).toEqual([]);
}

/** Checks a server that has been started on the old data. */
export async function expectUpgraded(server: Server, old: OldAnswers): Promise<void> {
  expect(await unintendedChanges(server, old)).toEqual([]);
  for (const person of Object.values(old.people)) await signIn(server.url, { ...person, password: PASSWORD });
  const upgraded = new Upgraded(server, old);
  await expectSharedKeyToExportApart(upgraded);
  await expectToBeFoundByClosingDay(upgraded);
  await expectNamesToBeKept(upgraded);
  await expectFormsToFinish(upgraded);
}
