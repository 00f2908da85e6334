import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { EndpointName, FormRecord, Reply } from '@form-approval/core/api';
import { upload, type Input } from '../../server/testing/client';
import type { Person, TestCompany } from './company';
import { publishTemplate, PURCHASE, PURCHASE_VALUES } from './forms';

const OUTAGE_STATUSES = [502, 503, 504];
const RETRY_MS = 50;
const GIVE_UP_MS = 60_000;
const WHOLE_TIMELINE = ['submitted', 'step_opened', 'approved', 'step_opened', 'approved'];

/** Each form's file is its own, so a file that was swapped or cut short shows. */
const fileOf = (recordId: string): string => recordId.repeat(500);

/**
 * Clients that take forms with a file through two approvals, and repeat a call for as long as the service is out.
 * Each call builds on the one acknowledged before it, so a lost write shows as a refusal or in `verify`.
 */
export class WriteLoad {
  /** The forms whose last approval has been acknowledged. */
  readonly approved: string[] = [];
  acknowledgedCalls = 0;
  retriedCalls = 0;
  readonly #company: TestCompany;
  readonly #templateId: string;
  readonly #clients: Promise<PromiseSettledResult<void>[]>;
  #isStopping = false;

  private constructor(company: TestCompany, templateId: string, clients: number) {
    this.#company = company;
    this.#templateId = templateId;
    this.#clients = Promise.allSettled(Array.from({ length: clients }, () => this.#runClient()));
  }

  static async start(company: TestCompany, clients: number): Promise<WriteLoad> {
    const quote = { key: 'quote', label: 'Quote', type: 'attachment', required: true } as const;
    const template = await publishTemplate(company.admin, { fields: [...PURCHASE.fields, quote] });
    return new WriteLoad(company, template.id, clients);
  }

  /** Resolves once `count` more forms have been approved. */
  async progress(count: number): Promise<void> {
    const goal = this.approved.length + count;
    while (this.approved.length < goal && !this.#isStopping) await sleep(5);
    if (this.#isStopping) await this.finish();
  }

  /** Lets each client finish its form. Throws if any call was refused. */
  async finish(): Promise<void> {
    this.#isStopping = true;
    for (const client of await this.#clients) if (client.status === 'rejected') throw client.reason;
  }

  /** Checks that every form is there, whole and once, with its file, its serial number and its notifications. */
  async verify(): Promise<void> {
    const { employee, manager, finance } = this.#company;
    const serials: string[] = [];
    for (const id of this.approved) serials.push(String((await verifyForm(employee, id)).serialNo));

    const counters = new Map<string, number>();
    for (const serial of serials.sort((a, b) => a.localeCompare(b, 'en', { numeric: true }))) {
      const [, day = '', number] = serial.split('-');
      counters.set(day, (counters.get(day) ?? 0) + 1);
      assert.equal(Number(number), counters.get(day), `${serial} repeats a number or follows a gap`);
    }
    for (const approver of [manager, finance]) {
      assert.deepEqual((await notifiedRecords(approver)).sort(), this.approved.toSorted());
      assert.equal((await approver.api.call('GET /records/counts')).todo, 0);
    }
  }

  async #runClient(): Promise<void> {
    try {
      while (!this.#isStopping) this.approved.push(await this.#approveOneForm());
    } finally {
      this.#isStopping = true;
    }
  }

  async #approveOneForm(): Promise<string> {
    const { employee, manager, finance } = this.#company;
    const [id, fileId] = [randomUUID(), randomUUID()];
    const values = { ...PURCHASE_VALUES, quote: [fileId] };
    await this.#insist(employee, 'POST /records', { body: { id, templateId: this.#templateId, values, revision: 0 } });
    const file = upload('quote.txt', fileOf(id), { recordId: id, fieldKey: 'quote', id: fileId });
    await this.#insist(employee, 'POST /attachments', { body: file });

    let record = await this.#insist(employee, 'POST /records/:id/submit', { params: { id }, body: { round: 1 } });
    for (const approver of [manager, finance]) {
      const approvalId = String(record.approvals.find(({ approverId }) => approverId === approver.id)?.id);
      const body = { approvalId, decision: 'approved' } as const;
      record = await this.#insist(approver, 'POST /records/:id/decision', { params: { id }, body });
    }
    return id;
  }

  async #insist<Name extends EndpointName>({ api }: Person, name: Name, input: Input<Name>): Promise<Reply<Name>> {
    for (const deadline = Date.now() + GIVE_UP_MS; Date.now() < deadline;) {
      const signal = AbortSignal.timeout(GIVE_UP_MS);
      const answer = await api.attempt(name, { ...input, signal }).catch(() => null);
      if (answer && !OUTAGE_STATUSES.includes(answer.status)) {
        assert(answer.status < 300, `${name} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
        this.acknowledgedCalls += 1;
        return answer.body as Reply<Name>;
      }
      this.retriedCalls += 1;
      await sleep(RETRY_MS);
    }
    throw new Error(`${name} did not work again within ${GIVE_UP_MS} ms.`);
  }
}

/** Checks one approved form of a `WriteLoad`. */
export async function verifyForm({ api }: Person, id: string): Promise<FormRecord> {
  const record = await api.call('GET /records/:id', { params: { id } });
  const files = await Promise.all(record.attachments.map(async ({ url }) => (await api.fetch(url)).text()));
  assert.deepEqual(
    {
      status: record.status,
      decisions: record.approvals.map(({ decision }) => decision),
      timeline: record.timeline.map(({ seq, type }) => [seq, type]),
      filesMatch: files.map((file) => file === fileOf(id)),
    },
    {
      status: 'approved',
      decisions: ['approved', 'approved'],
      timeline: WHOLE_TIMELINE.map((type, index) => [index + 1, type]),
      filesMatch: [true],
    },
  );
  return record;
}

async function notifiedRecords({ api }: Person): Promise<string[]> {
  const recordIds: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.call('GET /notifications', { query: { limit: 100, cursor } });
    recordIds.push(...page.items.map(({ recordId }) => recordId));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return recordIds;
}
