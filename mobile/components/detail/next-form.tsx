import type { Decision } from '@form-approval/core';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { STATUS_TONES } from '@/constants/progress';
import { space } from '@/constants/theme';
import { useRecordList } from '@/hooks/use-record-list';
import { prefetchRecord } from '@/lib/record-cache';

/** After a decision: what was done, and the way on to the next form in To Do. */
export function NextForm({ recordId, decided }: { recordId: string; decided: Decision }): ReactElement {
  const waiting = useRecordList({ view: 'todo' }).data?.pages.flatMap(({ items }) => items);
  const next = waiting?.find(({ id }) => id !== recordId);
  const nextId = next?.id;

  useEffect(() => {
    if (nextId) prefetchRecord(nextId);
  }, [nextId]);

  return (
    <>
      <View role="status" style={styles.result}>
        <Icon name="check-circle" size={22} color={STATUS_TONES[decided]} />
        <View style={styles.words}>
          <Text variant="smallStrong">You {decided} this form.</Text>
          {waiting && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {next ? `Next: ${next.title} from ${next.applicant.name}` : 'Nothing else is waiting for you.'}
            </Text>
          )}
        </View>
      </View>
      {next ? (
        <Button label="Next form" size="large" onPress={() => router.replace(`/records/${next.id}`)} />
      ) : (
        <Button label="Back to To Do" size="large" variant="grey" onPress={() => router.dismissTo('/todo')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
