import type { PreviewStep, RouteTrial } from '@form-approval/core/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { listNames } from '@/lib/format/list-names';

type PlannedStep = PreviewStep | RouteTrial['steps'][number];

const OUTCOME_COLORS = { asked: 'text', skipped: 'muted', left_out: 'muted', no_approver: 'danger' } as const;

function describeApprovers(step: PlannedStep): string {
  const { outcome, approvers, rule } = step;
  if (outcome === 'skipped') return 'why' in step ? 'Skipped' : 'Skipped, as you would be the approver';
  if (outcome === 'left_out') return 'Not needed';
  if (outcome === 'no_approver') return 'No approver';
  const names = approvers.map(({ name }) => name);
  return listNames(names, rule === 'all' ? 'and' : 'or') || 'Still to be chosen';
}

function describeStep({ name, alongside, distinct }: PlannedStep): string {
  return [name, alongside && 'alongside the step above', distinct && 'a different person'].filter(Boolean).join(' · ');
}

interface PlannedStepsProps {
  steps: readonly PlannedStep[] | undefined;
  /** Shown while the steps are not known. */
  otherwise: string;
}

export function PlannedSteps({ steps, otherwise }: PlannedStepsProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        Who will be asked
      </Text>
      {steps ? (
        <View role="list" aria-label="Who will be asked" style={styles.steps}>
          {steps.map((step) => (
            <View key={step.order} role="listitem" style={styles.step}>
              <Text variant="captionStrong" color="accent" style={styles.number}>
                {step.order}
              </Text>
              <View style={styles.words}>
                <Text variant="label" color={OUTCOME_COLORS[step.outcome]}>
                  {describeApprovers(step)}
                </Text>
                <Text variant="small" color="muted">
                  {describeStep(step)}
                </Text>
                {'why' in step && (
                  <Text variant="small" color="secondary">
                    {step.why}
                  </Text>
                )}
              </View>
            </View>
          ))}
        </View>
      ) : (
        <Text variant="small" color="muted">
          {otherwise}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  steps: { gap: space.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  number: {
    minWidth: 28,
    padding: 6,
    overflow: 'hidden',
    textAlign: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1 },
}));
