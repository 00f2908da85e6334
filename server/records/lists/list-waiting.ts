import {
  findNeededRole,
  findVacantStep,
  openSteps,
  pendingApprovals,
  routingOf,
  waitingSince,
} from '@form-approval/core';
import type { Page, Parsed, WaitingForm } from '@form-approval/core/api';
import type { Services } from '../../services';
import type { Caller } from '../../sessions/authenticate';
import { END, STUCK } from '../positions';
import { flowFrom } from '../stored-record';
import { nextCursorOf, rowsAt } from './page';

/** Replaces all that could tell one confidential template from another. A serial number starts with its category. */
const CONFIDENTIAL_FORM = {
  serialNo: undefined,
  title: 'Confidential form',
  category: 'admin',
  icon: 'lock',
  stepName: 'Review',
} satisfies Partial<WaitingForm>;

const COLUMNS = ['id', 'templateId', 'templateVersion', 'serialNo', 'updatedAt', 'version', 'flow'] as const;

/** For admins: where forms wait and with whom, without their values or applicants. */
export async function listWaiting(
  services: Services,
  { db, user, directory }: Caller,
  { cursor = '', limit, stuck }: Parsed<'GET /records/waiting', 'query'>,
): Promise<Page<WaitingForm>> {
  const rows = await db
    .selectFrom('records')
    .select('waitingPosition')
    .where('waitingPosition', '>', cursor)
    .where('waitingPosition', '<', stuck === 'true' ? STUCK + END : END)
    .orderBy('waitingPosition')
    .limit(limit + 1)
    .execute();
  const positions = rows.flatMap(({ waitingPosition }) => waitingPosition ?? []);

  // An admin may move any one of a form's tasks, so this list alone reads the flows.
  const items: WaitingForm[] = [];
  for (const row of await rowsAt(db, positions.slice(0, limit), COLUMNS)) {
    const flow = flowFrom(row);
    const template = await services.templates.version(db, row.templateId, row.templateVersion);
    const vacantStep = findVacantStep(flow);
    const step = vacantStep ?? openSteps(flow)[0];
    items.push({
      id: flow.id,
      serialNo: row.serialNo ?? undefined,
      title: template.name,
      category: template.category,
      icon: template.icon,
      currentStep: step?.order ?? flow.currentStep,
      stepName: step?.name ?? '',
      waitingSince: waitingSince(flow) ?? row.updatedAt,
      tasks: pendingApprovals(flow).map(({ id, approverId }) => ({
        approvalId: id,
        holder: directory.refTo(approverId),
        deactivated: !directory.present(approverId),
      })),
      vacant: vacantStep !== undefined,
      neededRole: findNeededRole(flow, routingOf(flow, template, directory)),
      confidential: template.confidential,
      canReassign: flow.applicantId !== user.id,
      ...(template.confidential && CONFIDENTIAL_FORM),
    });
  }
  return { items, nextCursor: nextCursorOf(positions, limit) };
}
