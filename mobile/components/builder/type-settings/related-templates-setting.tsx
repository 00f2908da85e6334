import { CATEGORY_LABELS } from '@form-approval/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { MultiSelect } from '@/components/ui/multi-select';
import { describeError } from '@/lib/api/api-error';
import { apiQuery } from '@/lib/cache/queries';

import type { SettingProps } from './props';

export function RelatedTemplatesSetting({ field, errorOf, set }: SettingProps): ReactElement {
  const { data, error } = useQuery(apiQuery('GET /templates/summaries', { query: { manage: 'true' } }));
  const { templateIds: chosen = [] } = field;
  const offered = data?.items.filter(({ id, version }) => version > 0 || chosen.includes(id)) ?? [];
  return (
    <MultiSelect
      label="Forms to choose from"
      help="People can choose only a submitted form that they may see."
      placeholder={chosen.length > 0 ? 'Choose' : 'Any form'}
      options={offered.map(({ id, name, category }) => ({ value: id, label: name, detail: CATEGORY_LABELS[category] }))}
      values={chosen}
      error={errorOf('templateIds') ?? (error && !data ? describeError(error) : undefined)}
      onChange={(ids) => set({ templateIds: ids.length > 0 ? ids : undefined })}
    />
  );
}
