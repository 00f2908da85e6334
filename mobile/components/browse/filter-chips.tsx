import { formatDay, STATUS_LABELS } from '@form-approval/core';
import type { RecordFilter } from '@form-approval/core/api';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';

interface FilterChipsProps {
  filter: RecordFilter;
  templateName: string | undefined;
  onChange: (filter: RecordFilter) => void;
}

/** The filters in force. A tap takes one off. */
export function FilterChips({
  filter,
  templateName = 'One template',
  onChange,
}: FilterChipsProps): ReactElement | null {
  const { templateId, status, from, to } = filter;
  const labels = Object.entries({
    templateId: templateId && templateName,
    status: status && STATUS_LABELS[status],
    from: from && `From ${formatDay(from)}`,
    to: to && `To ${formatDay(to)}`,
  }).filter((entry): entry is [string, string] => !!entry[1]);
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
