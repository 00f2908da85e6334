import { verbOf } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import type { ReactElement } from 'react';

import { ApplicantBar } from './applicant-bar';
import { DecisionBar } from './decision-bar';
import { NextForm } from './next-form';
import type { Popup } from './popup';
import { QueueStrip } from './queue-strip';
import { TaskChangedNotice } from './task-changed-notice';
import type { Queue, Run } from './use-queue';
import type { Task } from './use-task';

interface DetailFooterProps {
  record: FormRecord;
  task: Task;
  run: Run | undefined;
  queue: Queue;
  open: (popup: Popup) => void;
  showTop: () => void;
}

/** The main actions of an approver, or else of the applicant. */
export function DetailFooter({ record, task, run, queue, open, showTop }: DetailFooterProps): ReactElement {
  const { offered, replacement, acceptReplacement, end } = task;

  function lookAgain(): void {
    acceptReplacement();
    showTop();
  }

  if (replacement) return <TaskChangedNotice {...replacement} onAccept={lookAgain} />;
  if (offered) {
    return (
      <>
        {run && <QueueStrip run={run} queue={queue} />}
        <DecisionBar
          key={offered.id}
          task={offered}
          verb={verbOf(record, offered)}
          onAskReason={(kind) => open({ kind, task: offered })}
        />
      </>
    );
  }
  if (end ?? run) return <NextForm end={end ?? 'gone'} queue={queue} />;
  return <ApplicantBar record={record} onWithdraw={() => open({ kind: 'withdraw' })} />;
}
