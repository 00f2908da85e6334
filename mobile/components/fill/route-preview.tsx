import {
  choosingFieldOf,
  findExcludedPeople,
  findLeftOutSteps,
  withUntickedBoxes,
  type Template,
  type Values,
} from '@form-approval/core';
import type { RoutePreview as Preview } from '@form-approval/core/api';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { FormState } from '@/components/fields/form-state';
import type { FormStore } from '@/components/fields/form-store';
import { currentFormulaContext } from '@/components/fields/formula-context';
import { useOnline } from '@/hooks/use-online';
import { api } from '@/lib/api';

import { PlannedSteps } from './planned-steps';
import { useSettled } from './use-settled';

const FRESH_FOR_MS = 5000;

/** Who would be asked. The server is asked again only when the values change the steps, or who may take them. */
export function useRoutePreview(store: FormStore, template: Template, recordId?: string): UseQueryResult<Preview> {
  const valuesOf = ({ content }: FormState): Values => withUntickedBoxes(template.fields, content.values);
  const routeKey = useSettled(store, (state) => {
    const form = state.resolved.withValues(valuesOf(state), currentFormulaContext());
    const choosingFields = template.route.flatMap(({ order }) => choosingFieldOf(template, order) ?? []);
    const chosenIds = choosingFields.map(({ key }) => String(form.values[key]));
    return [
      ...chosenIds,
      ...findLeftOutSteps(template.route, form),
      ...findExcludedPeople(template, form.values),
    ].join();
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

export function RoutePreview({ preview }: { preview: UseQueryResult<Preview> }): ReactElement {
  const online = useOnline();
  const unknown = online ? 'The approvers could not be looked up.' : 'Connect to see who will be asked.';
  return <PlannedSteps steps={preview.data?.steps} otherwise={preview.error ? unknown : 'Looking up the approvers…'} />;
}
