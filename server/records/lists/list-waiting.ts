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
import { pageAt } from './page';

/** Replaces all that could tell one confidential template from another. A serial number starts with its category. */
const CONFIDENTIAL_FORM = {
  serialNo: undefined,
  title: 'Confidential form',
  category: 'admin',
  icon: 'lock',
  stepName: 'Review',
} satisfies Partial<WaitingForm>;

/** For admins: where forms wait and with whom, without their values or applicants. */
export async function listWaiting(
  services: Services,
  { db, user, directory }: Caller,
  { cursor = '', limit }: Parsed<'GET /records/waiting', 'query'>,
): Promise<Page<WaitingForm>> {
  const rows = await db
    .selectFrom('records')
    .select('waitingPosition')
    .where('waitingPosition', '>', cursor)
    .orderBy('waitingPosition')
    .limit(limit + 1)
    .execute();
  const positions = rows.flatMap(({ waitingPosition }) => waitingPosition ?? []);

  return pageAt(services, db, positions, limit, ({ row, flow, template }) => ({
    id: flow.id,
    serialNo: row.serialNo ?? undefined,
    title: template.name,
    category: template.category,
    icon: template.icon,
    currentStep: flow.currentStep,
    stepName: openSteps(flow)[0]?.name ?? '',
    waitingSince: waitingSince(flow) ?? row.updatedAt,
    tasks: pendingApprovals(flow).map(({ id, approverId }) => ({
      approvalId: id,
      holder: directory.refTo(approverId),
      deactivated: !directory.present(approverId),
    })),
    vacant: findVacantStep(flow) !== undefined,
    neededRole: findNeededRole(flow, routingOf(flow, template, directory)),
    confidential: template.confidential,
    canReassign: flow.applicantId !== user.id,
    ...(template.confidential && CONFIDENTIAL_FORM),
  }));
}
