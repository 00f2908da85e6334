import type { FormRecord } from '@form-approval/core/api';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { useFormScrolling } from '@/components/fill/use-form-scrolling';
import { ChangesAppear } from '@/components/timeline/appear';
import { EarlierRound } from '@/components/timeline/earlier-round';
import { ProgressCard } from '@/components/timeline/progress-card';
import { Timeline } from '@/components/timeline/timeline';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { space } from '@/constants/theme';
import { useMotion } from '@/hooks/use-motion';
import { useNow } from '@/hooks/use-now';
import type { StreamState } from '@/lib/api/event-stream';
import { useMe } from '@/stores/session';

import { Comments } from './comments';
import { DetailFooter } from './detail-footer';
import { DetailPopup } from './detail-popup';
import { LaterForms } from './later-forms';
import type { Popup } from './popup';
import { RepeatWarnings } from './repeat-warnings';
import { StepFields, StepFieldsNotice } from './step-fields';
import { StepFormContext, useStepForm } from './step-form';
import { SubmittedValues } from './submitted-values';
import { useKeyboardOpen } from './use-keyboard-open';
import { useMarkRecordSeen } from './use-mark-record-seen';
import { useQueue, type RunProps } from './use-queue';
import { useTask } from './use-task';

interface FormDetailProps extends RunProps {
  record: FormRecord;
  stream: StreamState | undefined;
  /** Shown on top, such as why this copy may be out of date. */
  notice: ReactNode;
  /** The comment notification that led here. Each new one brings the thread into sight. */
  commentNews: string | undefined;
}

export function FormDetail({ record, stream, notice, commentNews, run, onGoOn }: FormDetailProps): ReactElement {
  const { round, commentCount } = record;
  const userId = useMe().user.id;
  const view = { record, userId, now: useNow() };
  const task = useTask(record, userId);
  const queue = useQueue(record, task, { run, onGoOn });
  const [popup, setPopup] = useState<Popup>();
  const keyboardOpen = useKeyboardOpen();
  const animated = useMotion();
  const page = useRef<ScrollView>(null);
  const body = useRef<View>(null);
  const scrolling = useFormScrolling(page, body);
  const stepForm = useStepForm(record, task.offered);
  useMarkRecordSeen(record, userId);

  const showTop = (): void => page.current?.scrollTo({ y: 0, animated });
  const showComments = (): void => page.current?.scrollToEnd({ animated });

  // A frame later, when the page has its height. A cached copy may not hold the comment yet.
  useEffect(() => {
    if (!commentNews) return;
    const frame = requestAnimationFrame(() => page.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [commentNews, commentCount]);

  const header = (
    <Header
      title={record.template.name}
      subtitle={record.serialNo}
      actions={
        <>
          <IconButton
            icon={commentCount > 0 ? 'chat' : 'chat-bubble-outline'}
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
  const values = <SubmittedValues view={view} />;
  const hasActions = isApplicant ? record.status !== 'approved' : task.isApprover || run !== undefined;
  // With the keyboard open, Approve would sit right under the comment's send button.
  const footer = !keyboardOpen && hasActions && (
    <DetailFooter record={record} task={task} run={run} queue={queue} open={setPopup} showTop={showTop} />
  );

  return (
    <StepFormContext value={stepForm}>
      <Screen header={header} footer={footer} scrollRef={page} onScroll={scrolling.onScroll}>
        <View ref={body} collapsable={false} onLayout={scrolling.onLayout} style={styles.body}>
          <ChangesAppear fromStart={run !== undefined}>
            {notice}
            <ProgressCard view={view} stream={stream} onShowComments={showComments} />
            <RepeatWarnings record={record} />
            {stepForm && <StepFieldsNotice store={stepForm.store} />}
            {!isApplicant && values}
            {stepForm && <StepFields key={stepForm.place} store={stepForm.store} scrolling={scrolling} />}
            <Section title={round > 1 ? `Progress, round ${round}` : 'Progress'}>
              <Timeline view={view} round={round} />
              {Array.from({ length: round - 1 }, (_, index) => round - 1 - index).map((earlier) => (
                <EarlierRound key={earlier} view={view} round={earlier} />
              ))}
            </Section>
            {isApplicant && values}
            <LaterForms recordId={record.id} />
            <Comments view={view} scrollToEnd={showComments} />
          </ChangesAppear>
        </View>
        {popup && <DetailPopup record={record} offered={task.offered} popup={popup} onChange={setPopup} />}
      </Screen>
    </StepFormContext>
  );
}

const styles = StyleSheet.create({ body: { gap: space.xl } });
