import type { Approval, Decision } from '@form-approval/core';

/** A dialog keeps the task that it was opened for, so it can never decide a later one. */
export type Popup =
  | { kind: 'more' }
  | { kind: 'withdraw' }
  | { kind: Decision | 'pass' | 'add_approver' | 'remove_approver'; task: Approval };
