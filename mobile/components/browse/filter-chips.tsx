import type { RecordFilter } from '@form-approval/core/api';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';

import { describeFilters } from './filter-words';

interface FilterChipsProps {
  filter: RecordFilter;
  templateName?: string;
  onChange: (filter: RecordFilter) => void;
}

/** The filters in force. A tap takes one off. */
export function FilterChips({ filter, templateName, onChange }: FilterChipsProps): ReactElement | null {
  const labels = describeFilters(filter, templateName);
  if (labels.length === 0) return null;
  return (
    <ChipGroup label="Filters in force">
      {labels.map(([key, label]) => (
        <Chip
          key={key}
          label={label}
          accessibilityLabel={`Remove filter: ${label}`}
          trailingIcon="close"
          onPress={() => onChange({ ...filter, [key]: undefined })}
        />
      ))}
    </ChipGroup>
  );
}
