import { checkReason, isBlankText, verbOf, type Approval, type Decision } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { TextField } from '@/components/ui/text-field';
import { useLostReply } from '@/hooks/use-lost-reply';

import { useUnsentWords } from './unsent-words';
import { useDecide } from './use-decide';

const WORDING: Record<Decision, Record<'title' | 'message' | 'confirmLabel', string>> = {
  approved: { title: 'Approve with a comment', message: 'The comment shows on the timeline.', confirmLabel: 'Approve' },
  rejected: {
    title: 'Reject this form?',
    message: 'It closes for good, and the applicant sees your reason.',
    confirmLabel: 'Reject',
  },
  returned: {
    title: 'Return for changes?',
    message: 'The applicant can edit it and send it again from step 1.',
    confirmLabel: 'Return',
  },
};

interface DecisionDialogProps {
  record: FormRecord;
  task: Approval;
  decision: Decision;
  onClose: () => void;
}

/** Asks for the words that go with a decision. They are kept until they are sent, even if the dialog is closed. */
export function DecisionDialog({ record, task, decision, onClose }: DecisionDialogProps): ReactElement {
  const needsReason = decision !== 'approved';
  // A reason against a form serves to reject or return it, and must never go out with an approval.
  const { text, setText, markSent } = useUnsentWords(task.recordId, needsReason ? 'reason' : 'approval');
  const { decide } = useDecide(task);
  const verb = !needsReason && verbOf(record, task);
  const [tried, setTried] = useState(false);

  function finish(): void {
    markSent();
    onClose();
  }

  const sending = useMutation({ mutationFn: (comment: string) => decide(decision, comment), onSuccess: finish });
  const problem = needsReason || !isBlankText(text) ? checkReason(text) : undefined;
  const isDecided = record.approvals.some((approval) => approval.id === task.id && approval.decision === decision);
  useLostReply(sending.error, isDecided, finish);

  function confirm(): void {
    setTried(true);
    if (!problem) sending.mutate(text);
  }

  return (
    <ConfirmDialog
      {...WORDING[decision]}
      {...(verb && { confirmLabel: verb })}
      visible
      holdsInput
      destructive={decision === 'rejected'}
      loading={sending.isPending}
      onConfirm={confirm}
      onClose={onClose}
    >
      <TextField
        label={needsReason ? 'Reason' : 'Comment'}
        required={needsReason}
        multiline
        autoFocus
        value={text}
        error={tried ? problem : undefined}
        onChangeText={setText}
      />
      <ErrorNotice error={sending.error} />
    </ConfirmDialog>
  );
}
