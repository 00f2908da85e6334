import { sql } from 'kysely';
import type { Schema } from '../../schema';

export async function createTables(schema: Schema): Promise<void> {
  // The large columns come last, so that SQLite reads a list row without them.
  await schema.table(
    'records',
    {
      id: 'text',
      templateId: 'text',
      templateVersion: 'integer',
      applicantId: 'text',
      serialNo: 'text?',
      urgent: 'integer',
      revision: 'integer',
      version: 'integer',
      commentCount: 'integer',
      createdAt: 'text',
      updatedAt: 'text',
      position: 'text',
      browsable: 'integer',
      departmentId: 'text?',
      setAside: 'integer?',
      status: 'text',
      segment: 'text',
      waitingPosition: 'text?',
      closedPosition: 'text?',
      approvedInMs: 'integer?',
      summary: 'text',
      keyValues: 'text',
      flow: 'text',
      edits: 'text?',
      submitted: 'text?',
    },
    { key: ['id'], wideRows: true },
  );
  await schema.table(
    'earlierRounds',
    { recordId: 'text', round: 'integer', submitted: 'text' },
    { key: ['recordId', 'round'], wideRows: true },
  );
  await schema.table(
    'comments',
    { recordId: 'text', seq: 'integer', id: 'text', authorId: 'text', event: 'text' },
    { key: ['recordId', 'seq'], wideRows: true },
  );
  await schema.table(
    'taskViews',
    { recordId: 'text', approvalId: 'text', seq: 'integer', event: 'text' },
    { key: ['recordId', 'approvalId'], wideRows: true },
  );
  await schema.table(
    'participants',
    { userId: 'text', part: 'text', position: 'text', partPosition: 'text', applicantId: 'text' },
    { key: ['userId', 'part', 'position'] },
  );
}

export async function createIndexes(schema: Schema): Promise<void> {
  const index = (name: string, columns: string[], where?: string): Promise<void> =>
    schema.index(`records_${name}`, 'records', columns, where ? { where: sql.raw(where) } : {});
  // Columns after `position` let a filter be answered from the index alone.
  await index('by_applicant', ['applicantId', 'segment', 'position', 'templateId', 'status', 'browsable']);
  await index('by_template', ['templateId', 'position', 'serialNo', 'applicantId'], 'browsable = 1');
  await index('by_status', ['templateId', 'status', 'position', 'applicantId', 'departmentId'], 'browsable = 1');
  // Planners would take this index for its order, and scan every record for a rare template. So it has a condition that
  // always holds, and serves only the query that repeats it.
  await index(
    'by_position',
    ['position', 'templateId', 'status', 'applicantId', 'departmentId'],
    'browsable = 1 and "templateVersion" > 0',
  );
  await index('by_department', ['departmentId', 'templateId', 'position'], 'browsable = 1');
  await index(
    'by_closing',
    ['templateId', 'closedPosition', 'status', 'applicantId', 'departmentId'],
    'browsable = 1 and "closedPosition" is not null',
  );
  await index('by_serial', ['serialNo', 'position', 'templateId', 'browsable'], '"serialNo" is not null');
  await index('waiting', ['waitingPosition'], '"waitingPosition" is not null');
  await index('approved', ['templateId', 'updatedAt', 'approvedInMs'], '"approvedInMs" is not null');
  await index('confidential', ['status', 'position'], 'browsable = 0 and "serialNo" is not null');
  await schema.index('participants_in_order', 'participants', ['userId', 'part', 'partPosition', 'applicantId']);
  await schema.index('comments_by_author', 'comments', ['recordId', 'authorId', 'seq', 'id']);
}
