import { countOf, describeRound, endingOf, isClosed } from '@form-approval/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveMark } from '@/components/live/live-mark';
import { RecordStatusPill, UrgentPill } from '@/components/records/record-pills';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, space } from '@/constants/theme';
import type { StreamState } from '@/lib/api/event-stream';

import { Announced } from './announced';
import { Appear } from './appear';
import { ElapsedTime } from './elapsed-time';
import { describeTally, headlineOf, mention, type RecordView } from './progress-words';
import { Tracker } from './tracker';

interface ProgressCardProps {
  view: RecordView;
  stream: StreamState | undefined;
  onShowComments: () => void;
}

/** The answer to "where is my form?". */
export function ProgressCard({ view, stream, onShowComments }: ProgressCardProps): ReactElement {
  const { record } = view;
  const steps = describeRound(record).filter(({ state }) => state !== 'left_out');
  const { lead, time } = headlineOf(view, steps);
  const [current, alongside] = steps.filter(({ state }) => state === 'current');
  const tally = current?.rule === 'all' && !alongside ? describeTally(current) : undefined;
  const detail = tally ? `${time} · ${tally}` : time;
  const ending = endingOf(record);
  const reason = (ending?.type === 'rejected' || ending?.type === 'returned') && ending.comment;
  const lastComment = record.comments.at(-1);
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
      {!!reason && (
        <Text variant="callout" numberOfLines={4}>
          “{reason}”
        </Text>
      )}
      <Tracker steps={steps} />
      {record.applicantId === view.userId && <ElapsedTime view={view} />}
      {lastComment && (
        <Touchable onPress={onShowComments} style={styles.comments}>
          <Icon name="chat-bubble-outline" size={18} color="accent" />
          <Text variant="smallStrong" color="accent" style={styles.commentWords}>
            {countOf(record.commentCount, 'comment')}
            {record.commentCount > 1 ? ', the last from ' : ' from '}
            {mention(view, lastComment.authorId)}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pills: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  sentence: { gap: 2 },
  comments: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.md,
  },
  commentWords: { flex: 1, paddingVertical: space.md, paddingEnd: space.md },
});
