import type { RecordFilter } from '@form-approval/core/api';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { toDay } from '@/lib/format/dates';

type Period = Pick<RecordFilter, 'from' | 'to'>;

const MONTHS = { 'This month': 0, 'Last month': -1 };

function monthFromNow(offset: number): Period {
  const day = addMonths(new Date(), offset);
  return { from: toDay(startOfMonth(day)), to: toDay(endOfMonth(day)) };
}

/** Sets both dates of the filter with one tap. */
export function MonthChips({ value, onChange }: { value: Period; onChange: (period: Period) => void }): ReactElement {
  return (
    <ChipGroup label="Submitted">
      {Object.entries(MONTHS).map(([label, offset]) => {
        const month = monthFromNow(offset);
        const selected = value.from === month.from && value.to === month.to;
        return (
          <Chip
            key={label}
            label={label}
            selected={selected}
            onPress={() => onChange(selected ? { from: undefined, to: undefined } : month)}
          />
        );
      })}
    </ChipGroup>
  );
}
