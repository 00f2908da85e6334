import { lastAnswersIn, moveToVersion, RECORD_STATUSES } from '@form-approval/core';
import type { Reply } from '@form-approval/core/api';
import type { Services } from '../../services';
import type { Caller } from '../../sessions/authenticate';
import { getTemplate } from '../../templates/find-templates';
import { findRecord } from '../stored-record';
import { latestFormIds } from './own-forms';

const SENT = RECORD_STATUSES.filter((status) => status !== 'draft');

/** The answers are moved to the template's current version, as a draft's are. */
export async function findLastAnswers(
  services: Services,
  caller: Caller,
  templateId: string,
): Promise<Reply<'GET /templates/:id/last-answers'>> {
  const { db, user } = caller;
  const template = await getTemplate(services, caller, templateId);
  const [id] = await latestFormIds(db, { applicantId: user.id, templateId, statuses: SENT, count: 1 });
  const last = id === undefined ? undefined : await findRecord(services, db, id);
  if (!last?.submitted) return { values: {}, names: {} };

  const { values } = moveToVersion(last.template, template, last.submitted);
  return {
    values: lastAnswersIn(template.fields, values),
    names: last.flow.snapshot?.names ?? {},
  };
}
