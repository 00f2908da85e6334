import type { WaitingForm } from '@form-approval/core/api';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { useMarkRead } from '@/components/notifications/use-notifications';
import { MoveTaskDialog } from '@/components/records/move-task-dialog';
import { WaitingCard, type WaitingTask } from '@/components/records/waiting-card';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { api } from '@/lib/api';
import { POLL_MS } from '@/lib/api/event-stream';
import { apiPages } from '@/lib/cache/queries';
import { refreshRecordLists } from '@/lib/cache/record-cache';
import { useMe } from '@/stores/session';

/** Every action in the company can change this list, so asking is cheaper than being told of each. */
const REFRESH_MS = 3000;

interface Move {
  form: WaitingForm;
  task: WaitingTask | undefined;
}

async function reassign({ form, task }: Move, toId: string): Promise<void> {
  const body = { approvalId: task?.approvalId, toId };
  await api('POST /records/:id/reassign', { params: { id: form.id }, body }).finally(refreshRecordLists);
}

function isHeldBy(forms: WaitingForm[] | undefined, formId: string, personId: string): boolean {
  return !!forms?.find(({ id }) => id === formId)?.tasks.some(({ holder }) => holder.id === personId);
}

export default function WaitingScreen(): ReactElement {
  const { user } = useMe();
  const waiting = useInfiniteQuery({
    ...apiPages('GET /records/waiting', { query: { brief: 'true' } }),
    refetchInterval: ({ state }) => (state.error ? POLL_MS : REFRESH_MS),
  });
  const forms = waiting.data?.pages.flatMap(({ items }) => items);
  const [move, setMove] = useState<Move>();

  // A notification that a form needs an approver leads here, which counts as reading it.
  const { notifiedOf } = useLocalSearchParams<{ notifiedOf?: string }>();
  const { mutate: markRead } = useMarkRead();
  useEffect(() => {
    if (notifiedOf) markRead(notifiedOf);
  }, [notifiedOf, markRead]);

  return (
    <Screen scroll={false} header={<Header title="Waiting forms" subtitle="Stuck first, then the longest wait" />}>
      <PagedList
        query={waiting}
        renderItem={(form) => <WaitingCard form={form} onReassign={(task) => setMove({ form, task })} />}
        empty={<EmptyState icon="task-alt" message="No form is waiting." />}
      />
      {move && (
        <MoveTaskDialog
          title="Reassign this step"
          message={`${move.form.title}, step ${move.form.currentStep}. The move shows on the form's timeline.`}
          confirmLabel="Reassign"
          excludeIds={[user.id, ...move.form.tasks.map(({ holder }) => holder.id)]}
          move={(toId) => reassign(move, toId)}
          hasMovedTo={(toId) => isHeldBy(forms, move.form.id, toId)}
          onMoved={() => showToast('The form has been reassigned.')}
          onClose={() => setMove(undefined)}
        />
      )}
    </Screen>
  );
}
