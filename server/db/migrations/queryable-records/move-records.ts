import { companyDay } from '../../../support/company-day';
import { entryWords } from '../../../support/search-words';
import type { BackfillDb, BackfillOptions } from '../../backfill';
import type { PlainRow } from '../../bulk-sql';
import { newJobRow } from '../../new-job-row';
import type { Schema } from '../../schema';
import { convertFlow, type NewFlow } from './convert-flow';
import {
  loadCompany,
  valuesOfTypes,
  type OldCompany,
  type OldEvent,
  type OldFlow,
  type OldRecordRow,
  type OldTemplate,
  type OldValues,
} from './old-data';

const TABLES = ['records', 'earlierRounds', 'comments', 'participants', 'searchEntries'] as const;
const OLD_COLUMNS = `id templateId templateVersion applicantId serialNo urgent revision createdAt updatedAt browsable
  status segment waitingPosition approvedInMs keyValues flow edits rounds`.split(/\s+/) as (keyof OldRecordRow)[];
const LISTED_HOLDERS = 3;

type NewRows = Record<(typeof TABLES)[number], PlainRow[]>;

export function moveRecords(schema: Schema, oldTable: string): Promise<void> {
  let company: OldCompany | undefined;
  const options: BackfillOptions<OldRecordRow> = { key: ['position'], read: OLD_COLUMNS, label: 'records' };
  return schema.backfill(oldTable, options, async (records, db) => {
    if (company?.id !== db.companyId) company = await loadCompany(db);
    const converted: NewRows[] = [];
    for (const record of records) converted.push(convertRecord(record, await company.templateOf(record), company));
    for (const table of TABLES)
      await db.insertAll(
        table,
        converted.flatMap((rows) => rows[table]),
      );

    const confidential = records.filter(({ browsable, serialNo }) => browsable === 0 && serialNo !== null);
    for (const status of new Set(confidential.map(({ status }) => status))) await addReroutingJob(db, status);
  });
}

function convertRecord(
  { companyId: _, rounds: roundsJson, ...record }: OldRecordRow,
  template: OldTemplate,
  company: OldCompany,
): NewRows {
  const { id: recordId, position, applicantId } = record;
  const rounds = JSON.parse(roundsJson) as OldValues[];
  const flow = convertFlow(JSON.parse(record.flow) as OldFlow, rounds, template, company);
  const { timeline } = flow;
  const submitted = rounds.pop();
  const comments = timeline.filter(({ type }) => type === 'commented');
  // Of someone's several decisions, the map keeps the last.
  const handledAt = new Map(timeline.filter(isHandling).map(({ actorId = '', at }) => [actorId, at]));
  const positionAt = (instant: string): string =>
    companyDay(company, new Date(instant)).replaceAll('-', '') +
    Date.parse(instant).toString(36).padStart(9, '0') +
    position;

  return {
    records: [
      {
        ...record,
        departmentId: flow.snapshot?.departmentId ?? null,
        closedPosition: flow.closedAt ? positionAt(flow.closedAt) : null,
        version: timeline.length,
        commentCount: comments.length,
        summary: summaryOf(flow),
        flow: JSON.stringify({ ...flow, timeline: timeline.filter(({ type }) => type !== 'commented') }),
        submitted: submitted ? JSON.stringify(submitted) : null,
      },
    ],
    earlierRounds: rounds.map((values, index) => ({ recordId, round: index + 1, submitted: JSON.stringify(values) })),
    comments: comments.map((event) => ({
      recordId,
      seq: event.seq,
      id: event.commentId ?? '',
      authorId: event.actorId ?? '',
      event: JSON.stringify(event),
    })),
    participants: Array.from(handledAt, ([userId, at]) => ({
      userId,
      part: 'handled',
      position,
      partPosition: positionAt(at),
      applicantId,
    })),
    searchEntries: submitted
      ? [
          {
            position,
            words: entryWords([flow.snapshot?.names[applicantId] ?? '', ...searchTexts(submitted, template, company)]),
          },
        ]
      : [],
  };
}

function isHandling({ type, reason }: Pick<OldEvent, 'type' | 'reason'>): boolean {
  return ['approved', 'rejected', 'returned'].includes(type) || reason === 'passed';
}

function summaryOf(flow: NewFlow): string {
  const { round, currentStep, submittedAt, closedAt, snapshot } = flow;
  const steps = flow.steps.filter((step) => step.round === round && step.state !== 'left_out');
  const tasks = flow.approvals.filter(({ decision }) => decision === 'pending');
  const open = steps.find(({ state }) => state === 'current');
  return JSON.stringify({
    round,
    currentStep,
    submittedAt,
    closedAt,
    currency: snapshot?.currency ?? flow.draftCurrency,
    applicantName: snapshot?.names[flow.applicantId],
    steps: steps.map(({ state }) => state),
    stepName: open?.name,
    tasks: tasks.slice(0, LISTED_HOLDERS).map(({ id, approverId }) => ({ id, approverId })),
    holderCount: tasks.length,
    waitingSince: open?.openedAt,
  });
}

function searchTexts(values: OldValues, { fields }: OldTemplate, { people }: OldCompany): string[] {
  const of = (...types: string[]): unknown[] => valuesOfTypes(fields, values, types);
  return [
    ...of('text', 'select', 'number', 'money', 'date').map(String),
    ...of('multiselect', 'daterange').flatMap((value) => Object.values(value as Record<string, string>)),
    ...of('user').map((id) => people.get(String(id))?.name ?? ''),
  ];
}

/** The job takes confidential forms from those who may no longer have them. */
async function addReroutingJob(db: BackfillDb, status: string): Promise<void> {
  const batch = { selection: { kind: 'confidential', status } };
  await db
    .insertInto('jobs')
    .values({ ...newJobRow('reroute-tasks', batch, { now: new Date(), key: `upgrade ${status}` }) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
