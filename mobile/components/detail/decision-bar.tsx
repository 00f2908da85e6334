import type { Approval } from '@form-approval/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConnectHint } from '@/components/ui/connect-hint';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Text } from '@/components/ui/text';
import { hideToasts, showToast } from '@/components/ui/toast';
import { useOnline } from '@/hooks/use-online';
import { describeError, fieldErrors, isUnreachable } from '@/lib/api/api-error';

import { useDecide } from './use-decide';

/** Longer than the gap in a double tap, and shorter than anyone takes to read a form. */
const ARMING_MS = 400;

interface DecisionBarProps {
  task: Approval;
  /** The step's own words for Approve. */
  verb: string | undefined;
  onAskReason: (decision: 'rejected' | 'returned') => void;
}

/** Approve is one tap, so it ignores a tap that was meant for whatever stood in its place a moment ago. */
export function DecisionBar({ task, verb, onAskReason }: DecisionBarProps): ReactElement {
  const online = useOnline();
  const [armed, setArmed] = useState(false);
  const { hasComment, decide } = useDecide(task);
  const approving = useMutation({
    mutationFn: () => decide('approved'),
    // An earlier “Not approved” would otherwise stay over the approved form, or over the next one.
    onMutate: hideToasts,
    // A refusal takes this bar away with it. A problem with a field shows at that field.
    onError(error) {
      if (isUnreachable(error) || Object.keys(fieldErrors(error)).length > 0) return;
      showToast(describeError(error), { tone: 'danger', title: 'Not approved' });
    },
  });
  const isBusy = !online || approving.isPending;

  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);

  const approve = (
    <Button
      label={verb || 'Approve'}
      size="large"
      disabled={!online || !armed}
      loading={approving.isPending}
      onPress={() => approving.mutate()}
      style={online && styles.undimmed}
    />
  );
  return (
    <>
      <ConnectHint />
      {online && hasComment && (
        <Text variant="small" color="muted" centered>
          Your comment will be sent with your decision.
        </Text>
      )}
      {online && isUnreachable(approving.error) && (
        <ErrorNotice error={approving.error} onRetry={() => approving.mutate()} />
      )}
      <ButtonRow>
        <Button
          label="Reject"
          size="large"
          variant="dangerTinted"
          disabled={isBusy}
          onPress={() => onAskReason('rejected')}
        />
        <Button label="Return" size="large" variant="grey" disabled={isBusy} onPress={() => onAskReason('returned')} />
        {!verb && approve}
      </ButtonRow>
      {/* A step's own words seldom fit in a third of the width. */}
      {!!verb && approve}
    </>
  );
}

const styles = StyleSheet.create({ undimmed: { opacity: 1 } });
