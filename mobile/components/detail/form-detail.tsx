import type { Approval, Decision } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { ChangesAppear } from '@/components/timeline/appear';
import { EarlierRound } from '@/components/timeline/earlier-round';
import { ProgressCard } from '@/components/timeline/progress-card';
import { Timeline } from '@/components/timeline/timeline';
import { ActionDialog } from '@/components/ui/action-dialog';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useAttendance } from '@/hooks/use-attendance';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { useMotion } from '@/hooks/use-motion';
import { useNow } from '@/hooks/use-now';
import { useTask } from '@/hooks/use-task';
import { api } from '@/lib/api';
import type { StreamState } from '@/lib/event-stream';
import { applyAction } from '@/lib/record-actions';
import { useMe } from '@/stores/session';

import { APPLICANT_BAR_ACTIONS, ApplicantBar } from './applicant-bar';
import { Comments } from './comments';
import { DecisionBar } from './decision-bar';
import { DecisionDialog } from './decision-dialog';
import { LookAgain } from './look-again';
import { MoreSheet } from './more-sheet';
import { NextForm } from './next-form';
import { PassDialog } from './pass-dialog';
import { SubmittedValues } from './submitted-values';

/** A dialog keeps the task that it was opened for, so it can never decide a later one. */
type Popup = { kind: 'more' | 'withdraw'; task?: undefined } | { kind: Decision | 'pass'; task: Approval };

interface FormDetailProps {
  record: FormRecord;
  stream: StreamState | undefined;
  /** Shown on top, such as why this copy may be out of date. */
  notice: ReactNode;
}

export function FormDetail({ record, stream, notice }: FormDetailProps): ReactElement {
  const { id, round, actions } = record;
  const userId = useMe().user.id;
  const reading = { record, userId, now: useNow() };
  const { offered, replacement, acceptReplacement, decided, decide } = useTask(record, userId);
  const [popup, setPopup] = useState<Popup>();
  const keyboardOpen = useKeyboardOpen();
  const animated = useMotion();
  const page = useRef<ScrollView>(null);
  useAttendance(record, userId);

  const close = (): void => setPopup(undefined);
  const showComments = (): void => page.current?.scrollToEnd({ animated });

  function lookAgain(): void {
    acceptReplacement();
    page.current?.scrollTo({ y: 0, animated });
  }

  function footer(): ReactNode {
    if (replacement) return <LookAgain {...replacement} onAccept={lookAgain} />;
    if (offered) {
      return (
        <DecisionBar
          key={offered.id}
          approve={() => decide(offered, 'approved')}
          onAskReason={(kind) => setPopup({ kind, task: offered })}
        />
      );
    }
    if (decided) return <NextForm recordId={id} decided={decided} />;
    const hasBar = APPLICANT_BAR_ACTIONS.some((action) => actions.includes(action));
    return hasBar && <ApplicantBar record={record} onWithdraw={() => setPopup({ kind: 'withdraw' })} />;
  }

  const header = (
    <Header
      title={record.template.name}
      subtitle={record.serialNo}
      actions={
        <>
          <IconButton
            icon={record.comments.length > 0 ? 'chat' : 'chat-bubble-outline'}
            label="Go to comments"
            onPress={showComments}
          />
          <IconButton icon="more-horiz" label="More actions" onPress={() => setPopup({ kind: 'more' })} />
        </>
      }
    />
  );
  // The applicant comes to see where the form is, and everyone else to see what it says.
  const isApplicant = record.applicantId === userId;
  const values = <SubmittedValues reading={reading} />;

  return (
    // With the keyboard open, Approve would sit right under the comment's send button.
    <Screen header={header} footer={!keyboardOpen && footer()} scrollRef={page}>
      <ChangesAppear>
        {notice}
        <ProgressCard reading={reading} stream={stream} />
        {!isApplicant && values}
        <Section title={round > 1 ? `Progress, round ${round}` : 'Progress'}>
          <Timeline reading={reading} round={round} />
          {record.earlierRounds
            .filter((earlier) => earlier.round < round)
            .reverse()
            .map((earlier) => (
              <EarlierRound key={earlier.round} reading={reading} {...earlier} />
            ))}
        </Section>
        {isApplicant && values}
        <Comments reading={reading} scrollToEnd={showComments} />
      </ChangesAppear>

      {popup?.kind === 'more' && (
        <MoreSheet record={record} onTask={offered && ((kind) => setPopup({ kind, task: offered }))} onClose={close} />
      )}
      {popup?.kind === 'withdraw' && (
        <ActionDialog
          title="Withdraw this form?"
          message="It leaves the approvers' To Do and cannot be sent again. You can still use it as a new form."
          confirmLabel="Withdraw"
          destructive
          action={() => applyAction(id, api('POST /records/:id/withdraw', { params: { id } }))}
          onClose={close}
        />
      )}
      {popup?.task &&
        (popup.kind === 'pass' ? (
          <PassDialog record={record} task={popup.task} onClose={close} />
        ) : (
          <DecisionDialog
            recordId={id}
            decision={popup.kind}
            send={decide.bind(null, popup.task, popup.kind)}
            onClose={close}
          />
        ))}
    </Screen>
  );
}
