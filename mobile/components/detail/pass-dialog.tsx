import type { Approval } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import type { ReactElement } from 'react';

import { MoveTaskDialog } from '@/components/records/move-task-dialog';
import { TextField } from '@/components/ui/text-field';
import { api } from '@/lib/api';

import { colleaguesFor } from './colleagues-for';
import { usePostUnsentComment } from './unsent-comment';
import { useUnsentWords } from './unsent-words';

interface PassDialogProps {
  record: FormRecord;
  task: Approval;
  onClose: () => void;
}

export function PassDialog({ record, task, onClose }: PassDialogProps): ReactElement {
  const { id } = record;
  const { text, setText, markSent } = useUnsentWords(id, 'pass');
  const { act } = usePostUnsentComment(id);

  async function pass(toId: string): Promise<void> {
    const body = { approvalId: task.id, toId, comment: text };
    await act(() => api('POST /records/:id/pass', { params: { id }, body }));
  }

  const wasPassedTo = (toId: string): boolean =>
    record.timeline.some((event) => event.type === 'reassigned' && event.approvalId === task.id && event.toId === toId);

  return (
    <MoveTaskDialog
      title="Pass to a colleague"
      message="They decide this step in your place."
      confirmLabel="Pass on"
      {...colleaguesFor(record, task)}
      move={pass}
      hasMovedTo={wasPassedTo}
      onMoved={markSent}
      onClose={onClose}
    >
      <TextField label="Note" multiline value={text} onChangeText={setText} />
    </MoveTaskDialog>
  );
}
