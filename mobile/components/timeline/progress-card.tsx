import { describeRound, isClosed } from '@form-approval/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveMark } from '@/components/live/live-mark';
import { RecordStatusPill, UrgentPill } from '@/components/records/record-pills';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import type { StreamState } from '@/lib/event-stream';
import { describeTally, headlineOf, type Reading } from '@/lib/progress-words';

import { Announced } from './announced';
import { Appear } from './appear';
import { Pace } from './pace';
import { Tracker } from './tracker';

interface ProgressCardProps {
  reading: Reading;
  stream: StreamState | undefined;
}

/** The answer to "where is my form?". */
export function ProgressCard({ reading, stream }: ProgressCardProps): ReactElement {
  const { record } = reading;
  const steps = describeRound(record, record.template.route);
  const { lead, time } = headlineOf(reading, steps);
  const current = steps.find(({ state }) => state === 'current');
  const tally = current?.rule === 'all' ? describeTally(current) : undefined;
  const detail = tally ? `${time} · ${tally}` : time;
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View style={styles.pills}>
          <RecordStatusPill status={record.status} />
          {record.urgent && !isClosed(record) && <UrgentPill />}
        </View>
        <LiveMark state={stream} />
      </View>
      <Announced words={`${lead} ${detail}`}>
        <Appear key={lead} style={styles.sentence}>
          <Text variant="sheetTitle">{lead} </Text>
          <Text variant="callout" color="secondary">
            {detail}
          </Text>
        </Appear>
      </Announced>
      <Tracker steps={steps} />
      <Pace reading={reading} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pills: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  sentence: { gap: 2 },
});
