import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

import type { Task } from './use-task';

type TaskChangedNoticeProps = NonNullable<Task['replacement']> & { onAccept: () => void };

/** Stands in for the decision buttons when the task behind them is no longer the one that the user saw. */
export function TaskChangedNotice({ task, isNewRound, onAccept }: TaskChangedNoticeProps): ReactElement {
  return (
    <>
      {isNewRound ? (
        <Notice
          tone="warning"
          title="This form has changed"
          message="It was returned and resubmitted. Look at it again before you decide."
        />
      ) : (
        <Notice title={`Step ${task.step} is now with you`} message="Each step is decided separately." />
      )}
      <Button
        label={isNewRound ? 'Review changes' : `Review step ${task.step}`}
        size="large"
        variant="tinted"
        onPress={onAccept}
      />
    </>
  );
}
