import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { size, space } from '@/constants/theme';

import type { Queue, Run } from './use-queue';

/** Stands above the decision buttons during a run: what became of the form before, and how many are left. */
export function QueueStrip({ run: { previous }, queue: { rest, goOn } }: { run: Run; queue: Queue }): ReactElement {
  return (
    <View style={styles.strip}>
      <Touchable onPress={() => router.push(`/records/${previous.id}`)} style={styles.previous}>
        <Icon
          name={previous.skipped ? 'redo' : 'check-circle'}
          size={22}
          color={previous.skipped ? 'muted' : 'success'}
        />
        <View style={styles.words}>
          <Text variant="small" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {previous.words}
          </Text>
          <Text variant="smallStrong" maxFontSizeMultiplier={1.5}>
            {rest?.count ? `${rest.count} more after this one` : 'This is the last one'}
          </Text>
        </View>
      </Touchable>
      {rest?.next && <Button label="Skip" variant="ghost" size="small" onPress={goOn} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', marginTop: -space.xs },
  previous: { flex: 1, minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
