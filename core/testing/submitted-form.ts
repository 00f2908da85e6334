import {
  decide,
  describeRound,
  newFlow,
  noticesFor,
  passTask,
  pendingApprovalOf,
  pendingApprovals,
  renumber,
  rerouteTasks,
  submit,
} from '..';
import { directoryOf } from './fixtures';

export const manager = { approverType: 'manager', rule: 'any' };
export const role = (name, rule = 'any') => ({ approverType: 'role', approverRef: name, rule });
export const user = (id) => ({ approverType: 'user', approverRef: id, rule: 'any' });
export const gone = { status: 'deactivated' };
export const awayTo = (delegateId) => ({ away: { from: '2027-01-05', to: '2027-01-05', delegateId } });

/** Ann's form, submitted, in a company whose people the test can change. */
export function submitted(route, people, { departments = {}, confidential = false, fields = [], values = {} } = {}) {
  const staff = { ann: {}, ...people };
  const template = { fields, confidential, route: renumber(route) };
  const form = {
    flow: newFlow('r', 'ann'),
    now: '2027-01-05T09:00:00.000Z',
    notices: [],
    staff,
    holders: () => pendingApprovals(form.flow).map(({ approverId }) => approverId),
    states: () => describeRound(form.flow).map(({ state }) => state),
    run(action, ...command) {
      const directory = directoryOf(staff, departments);
      const context = {
        template,
        directory,
        applicant: directory.people.get('ann'),
        now: form.now,
        today: '2027-01-05',
      };
      const outcome = action(form.flow, ...command, context);
      return Object.assign(form, { flow: outcome.flow, notices: noticesFor(form.flow, outcome, context) });
    },
    taskOf: (id) => pendingApprovalOf(form.flow, id).id,
    approve: (actorId) => form.run(decide, { actorId, approvalId: form.taskOf(actorId), decision: 'approved' }),
    pass: (actorId, toId) => form.run(passTask, { actorId, approvalId: form.taskOf(actorId), toId }),
    change(id, details) {
      staff[id] = { ...staff[id], ...details };
      return form.run(rerouteTasks);
    },
  };
  return form.run(submit, { actorId: 'ann', values, currency: 'USD' });
}
