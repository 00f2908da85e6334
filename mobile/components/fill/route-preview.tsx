import {
  findExcludedPeople,
  findLeftOutSteps,
  withUntickedBoxes,
  type Template,
  type Values,
} from '@form-approval/core';
import type { PreviewStep, RoutePreview as Preview } from '@form-approval/core/api';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FormState, FormStore } from '@/components/fields/form-store';
import { currentFormulaContext } from '@/components/fields/formula-context';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import { themedStyles } from '@/hooks/use-theme';
import { api } from '@/lib/api';
import { listNames } from '@/lib/format/list-names';

import { useSettled } from './use-settled';

const FRESH_FOR_MS = 5000;

/** Who would be asked. The server is asked again only when the values change the steps, or who may take them. */
export function useRoutePreview(store: FormStore, template: Template, recordId?: string): UseQueryResult<Preview> {
  const valuesOf = ({ content }: FormState): Values => withUntickedBoxes(template.fields, content.values);
  const routeKey = useSettled(store, (state) => {
    const form = state.resolved.withValues(valuesOf(state), currentFormulaContext());
    return [...findLeftOutSteps(template.route, form), ...findExcludedPeople(template, form.values)].join();
  });
  return useQuery({
    queryKey: ['route preview', template.id, template.version, recordId, routeKey],
    queryFn: ({ signal }) =>
      api('POST /templates/:id/route-preview', {
        params: { id: template.id },
        body: { values: valuesOf(store.getState()), recordId },
        signal,
      }),
    placeholderData: keepPreviousData,
    staleTime: FRESH_FOR_MS,
  });
}

function describeApprovers({ outcome, approvers, rule }: PreviewStep): string {
  if (outcome === 'skipped') return 'Skipped, as you would be the approver';
  if (outcome === 'no_approver') return 'No approver';
  return listNames(
    approvers.map(({ name }) => name),
    rule === 'all' ? 'and' : 'or',
  );
}

export function RoutePreview({ preview }: { preview: UseQueryResult<Preview> }): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const unknown = online ? 'The approvers could not be looked up.' : 'Connect to see who will be asked.';
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        Who will be asked
      </Text>
      {preview.data ? (
        <View role="list" aria-label="Who will be asked" style={styles.steps}>
          {preview.data.steps.map((step) => (
            <View key={step.order} role="listitem" style={styles.step}>
              <Text variant="captionStrong" color="accent" style={styles.number}>
                {step.order}
              </Text>
              <View style={styles.words}>
                <Text
                  variant="label"
                  color={({ asked: 'text', skipped: 'muted', no_approver: 'danger' } as const)[step.outcome]}
                >
                  {describeApprovers(step)}
                </Text>
                <Text variant="small" color="muted">
                  {step.name}
                </Text>
              </View>
            </View>
          ))}
        </View>
      ) : (
        <Text variant="small" color="muted">
          {preview.error ? unknown : 'Looking up the approvers…'}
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
