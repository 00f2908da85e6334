import { stepAt } from '@form-approval/core';
import type { ReactElement } from 'react';

import { ShortSelect } from '@/components/ui/short-select';

import type { SettingProps } from './type-settings/props';

const NO_STEP = 'none';

/** Gives a field or a column to the approver of one of the route's steps. */
export function FilledInBy({ editing, field, table, errorOf, set }: SettingProps): ReactElement {
  const { route } = editing.definition;
  const steps = route.map(({ order }) => ({
    value: String(order),
    label: `Step ${order}: ${stepAt(route, order).name}`,
  }));
  return (
    <ShortSelect
      label="Filled in by"
      help={
        route.length > 0
          ? 'An approver fills it in with their approval. The applicant sees it afterwards.'
          : 'Add a step under Route, and its approver can fill this in.'
      }
      options={[{ value: NO_STEP, label: table ? 'Whoever adds the row' : 'The applicant' }, ...steps]}
      value={String(field.step ?? NO_STEP)}
      error={errorOf('step')}
      onChange={(choice = NO_STEP) => set({ step: choice === NO_STEP ? undefined : Number(choice) })}
    />
  );
}
