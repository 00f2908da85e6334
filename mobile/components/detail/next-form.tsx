import { countOf } from '@form-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';

import type { Queue } from './use-queue';
import { describeTaskEnd, type TaskEnd } from './use-task';

function describeRest({ next, skipped }: NonNullable<Queue['rest']>): string {
  if (next) return `Next: ${next.title} from ${next.applicant.name}`;
  return skipped > 0 ? `You left ${countOf(skipped, 'form')} for later.` : 'Nothing else is waiting for you.';
}

/** Once the user's task has ended: how it did, and the way on through To Do. */
export function NextForm({ end, queue: { rest, goOn } }: { end: TaskEnd; queue: Queue }): ReactElement {
  return (
    <>
      <View role="status" style={styles.result}>
        <Icon
          name={end === 'gone' ? 'info-outline' : 'check-circle'}
          size={22}
          color={end === 'gone' ? 'info' : 'success'}
        />
        <View style={styles.words}>
          <Text variant="smallStrong">{describeTaskEnd(end)}</Text>
          {rest && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {describeRest(rest)}
            </Text>
          )}
        </View>
      </View>
      {rest?.next ? (
        <Button label={rest.count > 1 ? `Review the other ${rest.count}` : 'Next form'} size="large" onPress={goOn} />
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
