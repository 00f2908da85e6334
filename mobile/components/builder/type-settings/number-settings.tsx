import { LIMITS, offersCurrencies } from '@form-approval/core';
import type { ReactElement } from 'react';

import { nameOfField } from '@/components/builder/words';
import { Select } from '@/components/ui/select';
import { ShortSelect } from '@/components/ui/short-select';
import { useListsFor } from '@/lib/cache/kept-lists';
import { useMe } from '@/stores/session';

import type { SettingProps } from './props';

/** The choice of no setting. No key and no count is spelled like this. */
const NONE = '-';

const DECIMALS = [
  { value: NONE, label: 'Any' },
  { value: '0', label: 'None: a whole number' },
  ...Array.from({ length: LIMITS.decimals }, (_, index) => ({ value: String(index + 1), label: `Up to ${index + 1}` })),
];

export function DecimalsSetting({ field, errorOf, set }: SettingProps): ReactElement {
  return (
    <ShortSelect
      label="Decimals"
      help={field.computed && 'The result is rounded to these.'}
      options={DECIMALS}
      value={String(field.decimals ?? NONE)}
      error={errorOf('decimals')}
      onChange={(count = NONE) => set({ decimals: count === NONE ? undefined : Number(count) })}
    />
  );
}

export function CurrencySetting({ editing, field, table, others, errorOf, set }: SettingProps): ReactElement {
  const { currency } = useMe().company;
  const isHiddenByColumn = (key: string): boolean => [field, ...others].some((column) => column.key === key);
  const onForm = table === undefined ? [] : editing.definition.fields.filter(({ key }) => !isHiddenByColumn(key));
  const lists = useListsFor(editing.definition.fields);
  const choices = [...others, ...onForm].filter((choice) => offersCurrencies(choice, lists));
  return (
    <Select
      label="Currency"
      help={
        choices.length === 0 ? 'To let people choose it, add a choice with options such as EUR and USD.' : undefined
      }
      options={[
        { value: NONE, label: `The company’s (${currency})` },
        ...choices.map((choice) => ({ value: choice.key, label: `As chosen in ${nameOfField(choice)}` })),
      ]}
      value={field.currencyField ?? NONE}
      error={errorOf('currencyField')}
      onChange={(key) => set({ currencyField: key === NONE ? undefined : key })}
    />
  );
}
