import { pendingApprovals, stepsOfRound, waitingSince, type Directory, type KeyValue } from '@form-approval/core';
import type { RecordSummary } from '@form-approval/core/api';
import type { ListedRecord } from './page';

export function summarize({ row, flow, template }: ListedRecord, directory: Directory): RecordSummary {
  const { id, status, round, currentStep, submittedAt, closedAt, applicantId, snapshot } = flow;
  return {
    id,
    status,
    round,
    currentStep,
    submittedAt,
    closedAt,
    templateId: template.id,
    title: template.name,
    category: template.category,
    icon: template.icon,
    serialNo: row.serialNo ?? undefined,
    urgent: row.urgent === 1,
    revision: row.revision,
    updatedAt: row.updatedAt,
    keyValues: JSON.parse(row.keyValues) as KeyValue[],
    currency: snapshot?.currency,
    applicant: { id: applicantId, name: snapshot?.names[applicantId] ?? directory.refTo(applicantId).name },
    steps: stepsOfRound(flow)
      .map(({ state }) => state)
      .filter((state) => state !== 'left_out'),
    holders: pendingApprovals(flow).map(({ approverId }) => directory.refTo(approverId)),
    waitingSince: waitingSince(flow),
    seq: flow.timeline.length,
  };
}
