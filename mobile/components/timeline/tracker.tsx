import { shareDoneOf, type StepProgress } from '@form-approval/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STEP_LOOKS } from '@/components/records/progress';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-theme';

import { Appear } from './appear';

const MOST_NAMED_STEPS = 4;

/** The route as one bar. The timeline says the same to a screen reader. */
export function Tracker({ steps }: { steps: readonly StepProgress[] }): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <View aria-hidden style={styles.row}>
      {steps.map((step) => {
        const { id, name, state } = step;
        const { bar } = STEP_LOOKS[state];
        const isCurrent = state === 'current';
        return (
          <View key={id} style={styles.step}>
            <View style={styles.track}>
              {bar && (
                <Appear
                  key={state}
                  how="fillAcross"
                  style={[styles.fill, { width: `${shareDoneOf(step) * 100}%`, backgroundColor: colors[bar] }]}
                />
              )}
            </View>
            {steps.length <= MOST_NAMED_STEPS && (
              <Text
                variant={isCurrent ? 'captionStrong' : 'caption'}
                color={isCurrent ? 'accent' : 'muted'}
                numberOfLines={1}
              >
                {name}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, gap: 6 },
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: 8, borderRadius: radius.pill },
}));
