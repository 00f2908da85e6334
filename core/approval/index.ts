export * from './add-approver';
export { routingOf } from './approvers';
export * from './attention';
export { choosingFieldOf } from './chosen-approvers';
export * from './comments';
export * from './decide';
export { findExcludedPeople } from './eligibility';
export * from './estimate';
export { explainStep } from './explain-step';
export * from './flow';
export { rolesToPassTo } from './move-task';
export * from './notices';
export * from './pass-task';
export { findLeftOutSteps, findNeededRole, planNextRound, planUpcomingSteps, type PlannedStep } from './plan-route';
export { allowedActions, nextReminderAt, requireAction, requireActor } from './policy';
export * from './progress';
export { rerouteTasks } from './reroute';
export type * from './schema';
export type { EventOfType, RecordEvent } from './schema-events';
export * from './serial';
export * from './set-aside';
export { keptNames } from './snapshot';
export { stepTurnOf } from './step-values';
export {
  findVacantStep,
  liveApprovalsOn,
  managerLabel,
  openSteps,
  stepAt,
  stepsOfRound,
  verbOf,
  waitingSince,
} from './steps';
export * from './submit';
export type { FlowContext, Outcome } from './transition';
export { withSteps } from './upgrade-flow';
export * from './vocabulary';
export * from './withdraw';
