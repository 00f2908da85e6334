import { wordsOfCode } from '../text';
import { withFallback } from '../with-fallback';

export const RECORD_STATUSES = [
  'draft',
  'submitted',
  'in_review',
  'approved',
  'rejected',
  'returned',
  'withdrawn',
] as const;
export const SEGMENTS = ['draft', 'in_progress', 'done', 'returned'] as const;
export const DECISIONS = ['approved', 'rejected', 'returned'] as const;

/**
 * Why someone may not keep a task. `excluded` means that the form is confidential, and is now kept from them.
 * `has_approved` means that they have approved another step, and this one needs a different person.
 */
export const LAPSE_REASONS = ['deactivated', 'role_lost', 'excluded', 'has_approved'] as const;

/** Why a task changed hands. `back` means that a delegated task went back to its owner. */
export const MOVE_REASONS = ['passed', 'delegated', 'back', 'admin', ...LAPSE_REASONS] as const;

/** Whether an added approver is asked before or after the decision of whoever added them. */
export const ADDED_WHEN = ['before', 'after'] as const;

export const RECORD_ACTIONS = [
  'edit',
  'delete',
  'submit',
  'resubmit',
  'withdraw',
  'remind',
  'copy',
  'approve',
  'reject',
  'return',
  'pass',
  'comment',
  'add_approver',
  'remove_approver',
  'set_aside',
] as const;

export const STEP_STATES = [
  ...DECISIONS,
  'withdrawn',
  'current',
  'upcoming',
  /** The applicant was the only approver. */
  'skipped',
  /** The step's condition was false. */
  'left_out',
  'not_reached',
  /** It was open when a step alongside ended the round. */
  'stopped',
] as const;

export const NOTIFICATION_TYPES = [
  'approval_requested',
  'reminder',
  ...DECISIONS,
  'commented',
  'approver_needed',
  'copied',
] as const;

export type RecordStatus = (typeof RECORD_STATUSES)[number];
export type Segment = (typeof SEGMENTS)[number];
export type Decision = (typeof DECISIONS)[number];
export type LapseReason = (typeof LAPSE_REASONS)[number];
export type AddedWhen = (typeof ADDED_WHEN)[number];
export type RecordAction = (typeof RECORD_ACTIONS)[number];
export type StepState = (typeof STEP_STATES)[number];
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const SEGMENT_OF: Record<RecordStatus, Segment> = {
  draft: 'draft',
  submitted: 'in_progress',
  in_review: 'in_progress',
  approved: 'done',
  rejected: 'done',
  withdrawn: 'done',
  returned: 'returned',
};

export const RECORD_STATUS_LABELS = withFallback<RecordStatus, string>(
  {
    draft: 'Draft',
    submitted: 'Submitted',
    in_review: 'In review',
    approved: 'Approved',
    rejected: 'Rejected',
    returned: 'Returned',
    withdrawn: 'Withdrawn',
  },
  wordsOfCode,
);
