import {
  countApprovals,
  describeRound,
  RECORD_STATUS_LABELS,
  type Approval,
  type EventOfType,
  type StepEvent,
  type StepProgress,
} from '@form-approval/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { listNames } from '@/lib/format/list-names';
import { describeMoment, describeTimeSince } from '@/lib/format/time-words';

import { Entry } from './entry';
import {
  describeDecision,
  describeLapse,
  describeManner,
  describeMove,
  describeOutlook,
  describeTally,
  describeTurn,
  isWaiting,
  mention,
  personName,
  type RecordView,
} from './progress-words';
import { MORE_AT_ONCE, useLongerHistory } from './use-longer-history';

const HOLDERS_SHOWN = 4;

interface StepHistoryProps {
  view: RecordView;
  step: StepProgress;
}

function onBehalf(
  view: RecordView,
  { onBehalfOfId, onBehalfOfName }: Pick<EventOfType<'approved'>, 'onBehalfOfId' | 'onBehalfOfName'>,
): string | undefined {
  return onBehalfOfId && `On behalf of ${onBehalfOfName ?? personName(view, onBehalfOfId)}`;
}

/** What has happened on a step, in order, and then who has it now. */
export function StepHistory({ view: briefView, step: briefStep }: StepHistoryProps): ReactElement {
  const styles = useStyles();
  const [length, setLength] = useState(0);
  const { view, isLoading, error, retry } = useLongerHistory(
    briefView,
    length > 0 && briefStep.omitted ? { perStep: length } : undefined,
  );
  const step = describeRound(view.record, briefStep.round).find(({ id }) => id === briefStep.id) ?? briefStep;
  const { pending } = countApprovals(step);
  const holdersShown = Math.max(length, HOLDERS_SHOWN);
  const moreButton = (label: string): ReactElement => (
    <Button
      label={label}
      variant="ghost"
      size="small"
      loading={isLoading}
      onPress={() => setLength(length + MORE_AT_ONCE)}
    />
  );
  const wait = step.state === 'current' && step.openedAt && `Waiting ${describeTimeSince(step.openedAt, view.now)}`;
  const note = [...describeManner(view.record, step), wait, describeTally(step), describeOutlook(view, step)]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      {!!note && (
        <Text variant="small" color="muted" style={styles.note}>
          {note}
        </Text>
      )}
      {!!step.omitted?.events && moreButton('Show earlier activity')}
      {step.events.map((event) => (
        <EventEntry key={event.seq} view={view} step={step} event={event} />
      ))}
      {step.state === 'current' && (
        <Holders view={view} step={step} count={holdersShown}>
          {(pending > holdersShown || !!step.omitted?.pending) &&
            moreButton(pending > length + MORE_AT_ONCE ? 'Show more people' : `Show all ${pending}`)}
        </Holders>
      )}
      <ErrorNotice error={error} onRetry={retry} />
    </>
  );
}

function EventEntry({ view, step, event }: StepHistoryProps & { event: StepEvent }): ReactElement | null {
  const moment = describeMoment(event.at, view.now);
  const actorName = 'actorId' in event ? (event.actorName ?? personName(view, event.actorId)) : '';
  switch (event.type) {
    case 'approved':
    case 'rejected':
    case 'returned': {
      const viewedAt = step.approvals.find(({ id }) => id === event.approvalId)?.viewedAt;
      const opened = viewedAt && describeMoment(viewedAt, view.now);
      const details = [
        onBehalf(view, event),
        opened && opened !== moment && `Opened ${opened}`,
        `${describeDecision(view.record, event)} ${moment}`,
      ];
      return <Entry title={actorName} details={details} quote={event.comment} />;
    }
    case 'withdrawn':
      return <Entry title={actorName} details={[`${RECORD_STATUS_LABELS.withdrawn} ${moment}`]} />;
    case 'reassigned':
      return <Entry icon="swap-horiz" title={describeMove(view, event)} details={[moment]} quote={event.comment} />;
    case 'task_cancelled':
      return <Entry icon="person-off" title={describeLapse(view, event.reason, event)} details={[moment]} />;
    case 'approver_added': {
      const title = `${actorName} added ${mention(view, event.toId)} to approve ${event.when === 'before' ? 'first' : 'afterwards'}`;
      return <Entry icon="person-add" title={title} details={[moment]} quote={event.comment} />;
    }
    case 'approver_removed':
      return (
        <Entry
          icon="person-off"
          title={`${actorName} took ${mention(view, event.fromId)} off this step`}
          details={[moment]}
        />
      );
    case 'assigned': {
      const names = event.toIds.map((id) => mention(view, id));
      return <Entry icon="swap-horiz" title={`It went to ${listNames(names, 'and')}`} details={[moment]} />;
    }
    case 'reminded': {
      // One may go out every hour, so only the latest is listed.
      const reminders = step.events.filter((other) => other.type === 'reminded');
      if (event !== reminders.at(-1)) return null;
      const several = reminders.length > 1;
      const title = `${actorName} sent ${several ? `${reminders.length} reminders` : 'a reminder'}`;
      return <Entry icon="notifications-none" title={title} details={[several ? `the last ${moment}` : moment]} />;
    }
    // The step's own line and its list of holders show these three.
    case 'step_opened':
    case 'step_skipped':
    case 'viewed':
      return null;
    default:
      // Only a newer server can send another type.
      event satisfies never;
      return <Entry icon="history" title="The form was updated" details={[moment]} />;
  }
}

function Holders({
  view,
  step,
  count,
  children,
}: StepHistoryProps & { count: number; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const holders = [
    ...step.approvals.filter(isWaiting),
    ...step.approvals.filter(({ decision }) => decision === 'queued'),
  ];
  const describeOpening = ({ viewedAt }: Approval): string =>
    viewedAt ? `Opened ${describeMoment(viewedAt, view.now)}` : 'Not opened yet';
  return (
    <View style={styles.holders}>
      {(holders.length === 0 || !!step.vacancies) && (
        <Text variant="small">
          This step needs {step.approvals.length > 0 ? 'another' : 'an'} approver. Your administrators have been told.
        </Text>
      )}
      {holders.slice(0, count).map((task) => (
        <Entry
          key={`${task.id}/${task.viewedAt ?? ''}`}
          title={personName(view, task.approverId)}
          details={[onBehalf(view, task), isWaiting(task) ? describeOpening(task) : describeTurn(view, step, task)]}
        />
      ))}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  note: { marginTop: -6 },
  holders: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.accentMark,
  },
}));
