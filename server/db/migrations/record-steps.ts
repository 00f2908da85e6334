import { withSteps, type Flow } from '@form-approval/core';
import type { Migration } from '../schema';
import { templateReader, type OnTemplate } from './template-reader';

interface Row extends OnTemplate {
  id: string;
  flow: string;
}

/** Gives each stored round its steps. */
export const recordSteps: Migration = (schema) => {
  const templateOf = templateReader();
  return schema.backfill<Row>(
    'records',
    { key: ['id'], read: ['templateId', 'templateVersion', 'flow'] },
    async (rows, db) => {
      const changed = [];
      for (const row of rows) {
        const { route } = await templateOf(db, row);
        const flow = withSteps(JSON.parse(row.flow) as Omit<Flow, 'steps'>, route);
        changed.push({ id: row.id, flow: JSON.stringify(flow) });
      }
      await db.updateAll('records', ['id'], changed);
    },
  );
};
