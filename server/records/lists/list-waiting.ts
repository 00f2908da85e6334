import {
  findNeededRole,
  findVacantStep,
  openSteps,
  pendingApprovals,
  routingOf,
  type Template,
} from '@form-approval/core';
import type { Page, Parsed, WaitingForm } from '@form-approval/core/api';
import type { Services } from '../../services';
import type { Caller } from '../../sessions/authenticate';
import { LISTED_HOLDERS, type FlowSummary } from '../flow-summary';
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

const COLUMNS = [
  'id',
  'templateId',
  'templateVersion',
  'applicantId',
  'serialNo',
  'updatedAt',
  'waitingPosition',
  'summary',
] as const;

/** Where a form waits, and with whom. */
type Wait = Pick<FlowSummary, 'currentStep' | 'stepName' | 'tasks'> &
  Partial<Pick<WaitingForm, 'vacant' | 'neededRole'>>;

/** What a summary does not hold: every task, and why a form is stuck. */
async function loadWholeWait({ db, directory }: Caller, id: string, template: Template): Promise<Wait> {
  const flow = flowFrom(
    await db.selectFrom('records').select(['flow', 'version']).where('id', '=', id).executeTakeFirstOrThrow(),
  );
  const vacantStep = findVacantStep(flow);
  const step = vacantStep ?? openSteps(flow)[0];
  return {
    currentStep: step?.order ?? flow.currentStep,
    stepName: step?.name,
    tasks: pendingApprovals(flow),
    vacant: vacantStep !== undefined,
    neededRole: findNeededRole(flow, routingOf(flow, template, directory)),
  };
}

/** Those who have left come first, since theirs are the tasks to move. */
function firstFew(tasks: WaitingForm['tasks']): WaitingForm['tasks'] {
  return tasks.toSorted((a, b) => Number(b.deactivated) - Number(a.deactivated)).slice(0, LISTED_HOLDERS);
}

/** For admins: where forms wait and with whom, without their values or applicants. */
export async function listWaiting(
  services: Services,
  caller: Caller,
  { cursor = '', limit, stuck, brief, id }: Parsed<'GET /records/waiting', 'query'>,
): Promise<Page<WaitingForm>> {
  const { db, user, directory } = caller;
  const isBrief = brief === 'true';
  const waiting = db
    .selectFrom('records')
    .select('waitingPosition')
    .where('waitingPosition', '>', cursor)
    .where('waitingPosition', '<', stuck === 'true' ? STUCK + END : END)
    .orderBy('waitingPosition')
    .limit(limit + 1);
  const rows = await (id === undefined ? waiting : waiting.where('id', '=', id)).execute();
  const positions = rows.flatMap(({ waitingPosition }) => waitingPosition ?? []);

  const items: WaitingForm[] = [];
  for (const row of await rowsAt(db, positions.slice(0, limit), COLUMNS)) {
    const summary = JSON.parse(row.summary) as FlowSummary;
    const template = await services.templates.version(db, row.templateId, row.templateVersion);
    const isSummaryEnough = isBrief && !row.waitingPosition?.startsWith(STUCK);
    const wait: Wait = isSummaryEnough ? summary : await loadWholeWait(caller, row.id, template);
    const tasks = wait.tasks.map(({ id: approvalId, approverId }) => ({
      approvalId,
      holder: directory.refTo(approverId),
      deactivated: !directory.present(approverId),
    }));
    items.push({
      id: row.id,
      serialNo: row.serialNo ?? undefined,
      title: template.name,
      category: template.category,
      icon: template.icon,
      currentStep: wait.currentStep,
      stepName: wait.stepName ?? '',
      waitingSince: summary.waitingSince ?? row.updatedAt,
      tasks: isBrief ? firstFew(tasks) : tasks,
      taskCount: summary.holderCount,
      vacant: wait.vacant ?? false,
      neededRole: wait.neededRole,
      confidential: template.confidential,
      canReassign: row.applicantId !== user.id,
      ...(template.confidential && CONFIDENTIAL_FORM),
    });
  }
  return { items, nextCursor: nextCursorOf(positions, limit) };
}
