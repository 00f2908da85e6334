import {
  isSetAside,
  openSteps,
  pendingApprovals,
  stepsOfRound,
  waitingSince,
  type Approval,
  type Flow,
  type StepState,
} from '@form-approval/core';
import type { RecordRow } from '../db/tables/forms';

export const LISTED_HOLDERS = 3;

/** What a list row shows of a flow. It is stored, so a new key must be optional or come with a migration. */
export interface FlowSummary extends Pick<Flow, 'round' | 'currentStep' | 'submittedAt' | 'closedAt'> {
  currency?: string;
  applicantName?: string;
  steps: StepState[];
  stepName?: string;
  /** The first few that wait. */
  tasks: Pick<Approval, 'id' | 'approverId'>[];
  holderCount: number;
  waitingSince?: string;
  setAside?: boolean;
}

function summarizeFlow(flow: Flow): FlowSummary {
  const { round, currentStep, submittedAt, closedAt, snapshot } = flow;
  const tasks = pendingApprovals(flow);
  return {
    round,
    currentStep,
    submittedAt,
    closedAt,
    currency: snapshot?.currency ?? flow.draftCurrency,
    applicantName: snapshot?.names[flow.applicantId],
    steps: stepsOfRound(flow).flatMap(({ state }) => (state === 'left_out' ? [] : state)),
    stepName: openSteps(flow)[0]?.name,
    tasks: tasks.slice(0, LISTED_HOLDERS).map(({ id, approverId }) => ({ id, approverId })),
    holderCount: tasks.length,
    waitingSince: waitingSince(flow),
    setAside: isSetAside(flow) || undefined,
  };
}

/** A flow is always written together with its summary. */
export function flowColumns(flow: Flow): Pick<RecordRow, 'flow' | 'summary' | 'setAside'> {
  return {
    setAside: isSetAside(flow) ? 1 : null,
    flow: JSON.stringify({ ...flow, version: undefined }),
    summary: JSON.stringify(summarizeFlow(flow)),
  };
}
