import type { Approval } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import type { ReactElement } from 'react';

import { applyAction } from '@/components/records/apply-action';
import { personName } from '@/components/timeline/progress-words';
import { ActionDialog } from '@/components/ui/action-dialog';
import { api } from '@/lib/api';

import { AddApproverDialog } from './add-approver-dialog';
import { DecisionDialog } from './decision-dialog';
import { MoreSheet } from './more-sheet';
import { PassDialog } from './pass-dialog';
import type { Popup } from './popup';

interface DetailPopupProps {
  record: FormRecord;
  offered: Approval | undefined;
  popup: Popup;
  onChange: (popup: Popup | undefined) => void;
}

export function DetailPopup({ record, offered, popup, onChange }: DetailPopupProps): ReactElement {
  const { id } = record;
  const close = (): void => onChange(undefined);
  switch (popup.kind) {
    case 'more':
      return <MoreSheet record={record} task={offered} onReplace={onChange} />;
    case 'withdraw':
      return (
        <ActionDialog
          title="Withdraw this form?"
          message="It leaves the approvers' To Do and cannot be sent again. You can still use it as a new form."
          confirmLabel="Withdraw"
          destructive
          action={() => applyAction(id, api('POST /records/:id/withdraw', { params: { id } }))}
          isDone={record.status === 'withdrawn'}
          onClose={close}
        />
      );
    case 'pass':
      return <PassDialog record={record} task={popup.task} onClose={close} />;
    case 'add_approver':
      return <AddApproverDialog record={record} task={popup.task} onClose={close} />;
    case 'remove_approver': {
      const body = { approvalId: popup.task.id };
      return (
        <ActionDialog
          title={`Take ${personName({ record }, popup.task.approverId)} off this step?`}
          message="It no longer waits for them. If they are the last, the form goes on at once."
          confirmLabel="Take off"
          action={() => applyAction(id, api('POST /records/:id/remove-approver', { params: { id }, body }))}
          isDone={record.timeline.some(
            (event) => event.type === 'approver_removed' && event.approvalId === body.approvalId,
          )}
          onClose={close}
        />
      );
    }
    default:
      return <DecisionDialog record={record} task={popup.task} decision={popup.kind} onClose={close} />;
  }
}
