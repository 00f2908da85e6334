import { withField, type Field, type UnreadableNumber } from '@form-approval/core';
import type { ReactElement } from 'react';

import { NumberSetting } from '@/components/fields/number-setting';

import type { EditingProps } from './open-template';
import { fieldPath } from './problems';
import type { UnreadableLimit } from './template-edits';

const LABELS = { min: 'Minimum', max: 'Maximum' };

interface LimitSettingProps extends EditingProps {
  field: Field;
  table: string | undefined;
  bound: UnreadableLimit['bound'];
}

/** A field's minimum or maximum. Text that is no number is kept and marked until it is mended. */
export function LimitSetting({ editing, field, table, bound }: LimitSettingProps): ReactElement {
  const { definition, problems, unreadableLimits, change } = editing;
  const { key } = field;
  const unreadable = unreadableLimits.find((one) => one.key === key && one.table === table && one.bound === bound);

  function set(limit: number | undefined, value?: UnreadableNumber): void {
    const others = unreadableLimits.filter((one) => one !== unreadable);
    const changed = withField(definition, { ...field, [bound]: limit }, table);
    change(changed, value ? [...others, { key, table, bound, value }] : others);
  }

  return (
    <NumberSetting
      label={LABELS[bound]}
      initial={unreadable?.value ?? field[bound]}
      error={problems[`${fieldPath(definition, { key, table })}.${bound}`]}
      onChange={set}
    />
  );
}
