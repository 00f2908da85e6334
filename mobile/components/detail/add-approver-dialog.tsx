import type { AddedWhen, Approval } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { useState, type ReactElement } from 'react';

import { MoveTaskDialog } from '@/components/records/move-task-dialog';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { api } from '@/lib/api';

import { colleaguesFor } from './colleagues-for';
import { usePostUnsentComment } from './unsent-comment';
import { useUnsentWords } from './unsent-words';

const TIMES = [
  { value: 'before', label: 'Before me' },
  { value: 'after', label: 'After me' },
] as const;

const EFFECTS: Record<AddedWhen, string> = {
  before: 'It comes back to you once they approve.',
  after: 'It goes to them once you approve.',
};

interface AddApproverDialogProps {
  record: FormRecord;
  task: Approval;
  onClose: () => void;
}

export function AddApproverDialog({ record, task, onClose }: AddApproverDialogProps): ReactElement {
  const { id } = record;
  const [when, setWhen] = useState<AddedWhen>('before');
  const { text, setText, markSent } = useUnsentWords(id, 'pass');
  const { act } = usePostUnsentComment(id);

  async function add(userId: string): Promise<void> {
    const body = { approvalId: task.id, userId, when, comment: text };
    await act(() => api('POST /records/:id/add-approver', { params: { id }, body }));
  }

  const wasAdded = (userId: string): boolean =>
    record.approvals.some(
      ({ added, decision }) => added?.approvalId === task.id && added.userId === userId && decision !== 'cancelled',
    );

  function onAdded(): void {
    markSent();
    if (when === 'after') showToast(`Added. ${EFFECTS.after}`);
  }

  return (
    <MoveTaskDialog
      title="Add an approver"
      message="This step then needs their approval too."
      confirmLabel="Add"
      {...colleaguesFor(record, task)}
      move={add}
      hasMovedTo={wasAdded}
      onMoved={onAdded}
      onClose={onClose}
    >
      <ChoiceChips
        label="Ask them"
        help={EFFECTS[when]}
        options={TIMES}
        value={when}
        onChange={(chosen) => setWhen(chosen ?? when)}
      />
      <TextField label="Note" multiline value={text} onChangeText={setText} />
    </MoveTaskDialog>
  );
}
