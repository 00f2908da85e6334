import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { size, space } from '@/constants/theme';

interface ItemSummaryProps {
  heading?: string;
  title: string;
  detail: string;
  condition: string | undefined;
  problem: string | undefined;
  onPress: () => void;
}

/** A field or a step in its list. */
export function ItemSummary({ heading, title, detail, condition, problem, onPress }: ItemSummaryProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      {!!heading && (
        <Text variant="captionStrong" color="accent">
          {heading}
        </Text>
      )}
      <Text variant="strong">{title}</Text>
      <Text variant="small" color="muted">
        {detail}
      </Text>
      {!!condition && (
        <Text variant="small" color="info">
          {condition}
        </Text>
      )}
      {!!problem && (
        <Text variant="small" color="danger">
          {problem}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: size.touch, paddingVertical: space.md, paddingEnd: space.sm },
});
