import type { Approval } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import type { ReactElement } from 'react';

import { ActionDialog } from '@/components/ui/action-dialog';
import { api } from '@/lib/api';

import { DecisionDialog } from './decision-dialog';
import { MoreSheet } from './more-sheet';
import { PassDialog } from './pass-dialog';
import type { Popup } from './popup';
import { applyAction } from './record-actions';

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
          onClose={close}
        />
      );
    case 'pass':
      return <PassDialog record={record} task={popup.task} onClose={close} />;
    default:
      return <DecisionDialog record={record} task={popup.task} decision={popup.kind} onClose={close} />;
  }
}
