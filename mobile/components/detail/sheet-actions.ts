import { tasksAddedBy, type Approval, type RecordAction } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

import { startFromRecord } from '@/components/drafts/open-draft';
import { personName } from '@/components/timeline/progress-words';
import type { IconName } from '@/components/ui/icon';
import { showToast } from '@/components/ui/toast';

import type { Popup } from './popup';
import { printRecord } from './print/print-record';

interface SheetAction {
  icon: IconName;
  label: string;
  /** It is listed only while the server allows the user this. */
  allowedBy?: RecordAction;
  /** Gives the dialog that carries it out, or nothing if it needs a task that the user has not. It needs a connection. */
  dialogFor?: (task: Approval | undefined) => Popup | undefined;
  /** What it does on the device, once the sheet has closed. */
  run?: (record: FormRecord) => void;
}

/** The action sheet of Form Detail, from the top. */
const SHEET_ACTIONS: SheetAction[] = [
  { icon: 'rate-review', label: 'Approve with a comment', dialogFor: (task) => task && { kind: 'approved', task } },
  {
    icon: 'swap-horiz',
    label: 'Pass to a colleague',
    allowedBy: 'pass',
    dialogFor: (task) => task && { kind: 'pass', task },
  },
  {
    icon: 'person-add',
    label: 'Add an approver',
    allowedBy: 'add_approver',
    dialogFor: (task) => task && { kind: 'add_approver', task },
  },
  { icon: 'content-copy', label: 'Use as a new form', allowedBy: 'copy', run: startFromRecord },
  {
    icon: 'print',
    label: 'Print or save as PDF',
    run: (record) => void printRecord(record).catch(() => showToast('The form was not printed.', { tone: 'warning' })),
  },
];

export function sheetActionsFor(record: FormRecord, userId: string, task: Approval | undefined): SheetAction[] {
  const { actions } = record;
  const takeBacks = tasksAddedBy(record, userId).map((added): SheetAction => ({
    icon: 'person-off',
    label: `Take ${personName({ record }, added.approverId)} off this step`,
    allowedBy: 'remove_approver',
    dialogFor: () => ({ kind: 'remove_approver', task: added }),
  }));
  return [...takeBacks, ...SHEET_ACTIONS].filter(
    ({ allowedBy, dialogFor }) => (!allowedBy || actions.includes(allowedBy)) && (!dialogFor || dialogFor(task)),
  );
}
