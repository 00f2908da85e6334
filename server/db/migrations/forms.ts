import { sql } from 'kysely';
import type { Migration } from '../schema';

export const forms: Migration = async (schema) => {
  await schema.table(
    'templates',
    { id: 'text', status: 'text', version: 'integer', revision: 'integer', updatedAt: 'text', workingCopy: 'text?' },
    { key: ['id'] },
  );
  await schema.table(
    'templateVersions',
    { templateId: 'text', version: 'integer', publishedAt: 'text', definition: 'text' },
    { key: ['templateId', 'version'], wideRows: true },
  );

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
      createdAt: 'text',
      updatedAt: 'text',
      position: 'text',
      browsable: 'integer',
      status: 'text',
      segment: 'text',
      waitingPosition: 'text?',
      approvedInMs: 'integer?',
      keyValues: 'text',
      flow: 'text',
      edits: 'text?',
      rounds: 'text',
    },
    { key: ['id'], wideRows: true },
  );

  // Columns after `position` let a filter be answered from the index alone.
  const browsable = { where: sql<boolean>`browsable = 1` };
  const byApplicant = ['applicantId', 'segment', 'position', 'templateId', 'status', 'browsable'];
  await schema.index('records_by_applicant', 'records', byApplicant);
  await schema.index(
    'records_by_template',
    'records',
    ['templateId', 'position', 'serialNo', 'applicantId'],
    browsable,
  );
  await schema.index('records_by_status', 'records', ['templateId', 'status', 'position', 'applicantId'], browsable);
  await schema.index('records_waiting', 'records', ['waitingPosition'], { where: sql`"waitingPosition" is not null` });
  await schema.index('records_approved', 'records', ['templateId', 'updatedAt', 'approvedInMs'], {
    where: sql`"approvedInMs" is not null`,
  });

  await schema.table(
    'tasks',
    { approverId: 'text', position: 'text', recordId: 'text' },
    { key: ['approverId', 'position'] },
  );
  await schema.table('serialCounters', { series: 'text', count: 'integer' }, { key: ['series'] });
  await schema.index('users_away', 'users', ['id'], { where: sql`away is not null` });
};
