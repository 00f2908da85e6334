import { lastEvent } from '@form-approval/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { apiQuery } from '@/lib/cache/queries';
import { describeSpan, MINUTE_MS } from '@/lib/format/time-words';

import { describeEstimate, type RecordView } from './progress-words';

/** How long this round has taken, beside how long others took. It always takes a line, so that the page holds still. */
export function ElapsedTime({ view: { record, now } }: { view: RecordView }): ReactElement | null {
  const isRunning = record.status === 'in_review';
  const estimate = useQuery({
    ...apiQuery('GET /records/:id/estimate', { params: { id: record.id } }),
    enabled: isRunning,
    staleTime: 10 * MINUTE_MS,
    meta: { persist: false },
  });
  const startedAt = lastEvent(record, 'submitted')?.at;
  if (!startedAt || !(isRunning || record.status === 'approved')) return null;

  const elapsed = (record.closedAt ? Date.parse(record.closedAt) : now) - Date.parse(startedAt);
  const withinMs = isRunning ? (estimate.data?.withinMs ?? undefined) : undefined;
  const isLate = withinMs !== undefined && elapsed > Math.max(withinMs, MINUTE_MS);
  const span = describeSpan(elapsed);
  const own = isLate ? `This one has taken longer: ${span} so far.` : `On its way for ${span}.`;
  return (
    <View style={styles.row}>
      <Icon name={isLate ? 'hourglass-bottom' : 'schedule'} size={18} color={isLate ? 'warning' : 'muted'} />
      <View style={styles.words}>
        {withinMs !== undefined && (
          <Text variant="small" color="secondary">
            {describeEstimate(withinMs)}
          </Text>
        )}
        {(isLate || withinMs === undefined) && (
          <Text variant={isLate ? 'smallStrong' : 'small'} color={isLate ? 'warning' : 'secondary'}>
            {isRunning ? own : `It took ${span}.`}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, marginTop: -1 },
});
