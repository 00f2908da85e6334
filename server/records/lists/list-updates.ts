import type { Template } from '@form-approval/core';
import type { ListUpdate } from '@form-approval/core/api';
import type { Services } from '../../services';
import { findCurrent, mayBrowseRecord } from '../../templates/find-templates';
import { countRecords } from './count-records';
import { loadListedRecords } from './listed-records';

/**
 * Reads where these records stand in the lists of these people, with the same few queries however many they are. Ask the
 * result only about someone who has taken part in the record.
 */
export async function loadListUpdates(
  services: Services,
  companyId: string,
  { userIds, recordIds }: Record<'userIds' | 'recordIds', string[]>,
): Promise<(userId: string, recordId: string) => ListUpdate> {
  const db = services.store.read(companyId);
  const directory = await services.directories.of(db);
  const [listed, countsOf, tasks] = await Promise.all([
    loadListedRecords(services, db, directory, recordIds),
    countRecords(db, userIds),
    db
      .selectFrom('tasks')
      .select(['approverId', 'recordId', 'position'])
      .where(db.isAmong('approverId', userIds))
      .where(db.isAmong('recordId', recordIds))
      .execute(),
  ]);
  const taskPositions = new Map(tasks.map(({ approverId, recordId, position }) => [approverId + recordId, position]));
  const templates = new Map<string, Template | undefined>();
  for (const templateId of new Set(Array.from(listed.values(), ({ row }) => row.templateId))) {
    templates.set(templateId, await findCurrent(services, db, templateId));
  }

  return (userId, recordId) => {
    const [record, user, counts] = [listed.get(recordId), directory.present(userId), countsOf(userId)];
    if (!record || !user || record.isKeptFrom(userId)) return { positions: {}, counts };
    const { row, position, browsable, departmentId } = record;
    const isApplicant = row.applicant.id === userId;
    // Someone else may have used the id of a deleted draft again.
    if (row.status === 'draft' && !isApplicant) return { positions: {}, counts };
    const template = templates.get(row.templateId);
    const positions = {
      todo: taskPositions.get(userId + recordId),
      mine: isApplicant ? position : undefined,
      browse: browsable && template && mayBrowseRecord(template, departmentId, user, directory) ? position : undefined,
    };
    return { row, positions, counts };
  };
}
