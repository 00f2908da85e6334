import { describeRound, endingOf, lastEvent } from '@form-approval/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STEP_LOOKS, type StepLook } from '@/components/records/progress';
import { Text } from '@/components/ui/text';
import { describeMoment } from '@/lib/format/time-words';

import { Entry } from './entry';
import { personName, type RecordView } from './progress-words';
import { StepHistory } from './step-history';
import { Stop } from './stop';

const START: StepLook = { label: '', tone: 'success', icon: 'send' };
const FINISH: StepLook = { label: '', tone: 'success', icon: 'flag' };
const FINISH_AHEAD: StepLook = { label: '', tone: 'neutral', icon: 'outlined-flag' };

/** One round, stop by stop, from its submit to its end. */
export function Timeline({ view, round }: { view: RecordView; round: number }): ReactElement {
  const { record, now } = view;
  const steps = describeRound(record, round);
  const submitted = lastEvent(record, 'submitted', round);
  const ending = endingOf(record, round);
  const approvedAt = ending?.status === 'approved' ? ending.at : undefined;
  const canFinish = !ending || approvedAt !== undefined;
  const reached = approvedAt ? Infinity : (steps.filter(({ openedAt }) => openedAt).at(-1)?.order ?? 0);
  const start = round > 1 ? 'Resubmitted' : 'Submitted';
  return (
    <View role="list" aria-label={round === record.round ? 'Timeline' : `Round ${round}`}>
      <Stop title={start} name={start} look={START} onward="travelled">
        <Entry
          title={submitted?.actorName ?? personName(view, record.applicantId)}
          details={[submitted && `Sent ${describeMoment(submitted.at, now)}`]}
        />
      </Stop>
      {steps.map((step) => {
        const { id, order, name, state } = step;
        const isLast = step === steps.at(-1) && !canFinish;
        return (
          <Stop
            key={id}
            title={name}
            name={`Step ${order}, ${name}`}
            number={order}
            look={STEP_LOOKS[state]}
            isCurrent={state === 'current'}
            onward={isLast ? undefined : order < reached && state !== 'current' ? 'travelled' : 'ahead'}
          >
            <StepHistory view={view} step={step} />
          </Stop>
        );
      })}
      {canFinish && (
        <Stop
          key={approvedAt}
          title="Complete"
          name={approvedAt ? 'Complete' : 'Not complete yet'}
          look={approvedAt ? FINISH : FINISH_AHEAD}
        >
          {!!approvedAt && (
            <Text variant="small" color="muted">
              Closed {describeMoment(approvedAt, now)}
            </Text>
          )}
        </Stop>
      )}
    </View>
  );
}
