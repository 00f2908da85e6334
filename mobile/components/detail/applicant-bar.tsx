import type { RecordAction } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConnectHint } from '@/components/ui/connect-hint';
import { showToast } from '@/components/ui/toast';
import { useOnline } from '@/hooks/use-online';
import { api } from '@/lib/api';
import { describeError } from '@/lib/api-error';
import { applyAction } from '@/lib/record-actions';

export const APPLICANT_BAR_ACTIONS: readonly RecordAction[] = ['resubmit', 'withdraw', 'remind'];

export function ApplicantBar({ record, onWithdraw }: { record: FormRecord; onWithdraw: () => void }): ReactElement {
  const { id, actions } = record;
  const online = useOnline();
  const reminding = useMutation({
    mutationFn: () => applyAction(id, api('POST /records/:id/remind', { params: { id } })),
    onSuccess: () => showToast('Reminder sent. You can send another in an hour.'),
    onError: (error) => showToast(describeError(error), { tone: 'danger' }),
  });
  if (actions.includes('resubmit')) {
    // Back to Form Fill if that is where the user came from, and otherwise in place of this screen.
    return (
      <Button label="Edit and resubmit" size="large" icon="edit" onPress={() => router.dismissTo(`/fill/${id}`)} />
    );
  }
  return (
    <>
      <ConnectHint />
      <ButtonRow>
        {actions.includes('withdraw') && (
          <Button label="Withdraw" variant="grey" disabled={!online} onPress={onWithdraw} />
        )}
        {actions.includes('remind') && (
          <Button
            label="Remind"
            variant="tinted"
            icon="notifications-none"
            disabled={!online}
            loading={reminding.isPending}
            onPress={() => reminding.mutate()}
          />
        )}
      </ButtonRow>
    </>
  );
}
