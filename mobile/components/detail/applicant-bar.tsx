import { isClosed, nextReminderAt } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { startFromRecord } from '@/components/drafts/open-draft';
import { applyAction } from '@/components/records/apply-action';
import { useSetAside } from '@/components/records/use-set-aside';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConnectHint } from '@/components/ui/connect-hint';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { api } from '@/lib/api';
import { describeError } from '@/lib/api/api-error';
import { describeMoment } from '@/lib/format/time-words';

interface ApplicantBarProps {
  record: FormRecord;
  onWithdraw: () => void;
}

export function ApplicantBar({ record, onWithdraw }: ApplicantBarProps): ReactElement {
  if (record.actions.includes('resubmit')) return <WhileReturned record={record} />;
  if (isClosed(record)) {
    return <Button label="Start again from a copy" variant="tinted" onPress={() => startFromRecord(record)} />;
  }
  return <WhileInReview record={record} onWithdraw={onWithdraw} />;
}

function WhileReturned({ record: { id, actions } }: { record: FormRecord }): ReactElement {
  const online = useOnline();
  const settingAside = useSetAside(id);
  // Back to Form Fill if that is where the user came from, and otherwise in place of this screen.
  const edit = (): void => router.dismissTo(`/fill/${id}`);
  return (
    <ButtonRow>
      {actions.includes('set_aside') && (
        <Button
          label="Set aside"
          size="large"
          variant="grey"
          disabled={!online}
          loading={settingAside.isPending}
          onPress={() => settingAside.mutate()}
        />
      )}
      <Button label="Edit and resubmit" size="large" icon="edit" onPress={edit} />
    </ButtonRow>
  );
}

function WhileInReview({ record, onWithdraw }: ApplicantBarProps): ReactElement {
  const { id, actions } = record;
  const online = useOnline();
  const now = useNow();
  const reminding = useMutation({
    mutationFn: () => applyAction(id, api('POST /records/:id/remind', { params: { id } })),
    onSuccess: () => showToast('Reminder sent.'),
    onError: (error) => showToast(describeError(error), { tone: 'danger', title: 'No reminder sent' }),
  });
  // The hour runs out with no event, so the server's list of actions can be behind.
  const canRemind = actions.includes('remind') || now >= nextReminderAt(record);
  return (
    <>
      <ConnectHint />
      {online && !canRemind && (
        <Text variant="small" color="muted" centered>
          You can remind again {describeMoment(nextReminderAt(record), now)}.
        </Text>
      )}
      <ButtonRow>
        {actions.includes('withdraw') && (
          <Button label="Withdraw" variant="grey" disabled={!online} onPress={onWithdraw} />
        )}
        <Button
          label="Remind"
          variant="tinted"
          icon="notifications-none"
          disabled={!online || !canRemind}
          loading={reminding.isPending}
          onPress={() => reminding.mutate()}
        />
      </ButtonRow>
    </>
  );
}
