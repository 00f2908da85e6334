import { describeRound, pendingApprovals, waitingSince, type Directory, type KeyValue } from '@form-approval/core';
import type { RecordSummary } from '@form-approval/core/api';
import type { ListedRecord } from './page';

export function summarize({ row, flow, template }: ListedRecord, directory: Directory): RecordSummary {
  const { id, status, round, currentStep, submittedAt, closedAt, applicantId, snapshot } = flow;
  const steps = round === 0 ? [] : describeRound(flow, template.route);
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
    steps: steps.map(({ state }) => state).filter((state) => state !== 'left_out'),
    holders: pendingApprovals(flow).map(({ approverId }) => directory.refTo(approverId)),
    waitingSince: waitingSince(flow),
    seq: flow.timeline.length,
  };
}
