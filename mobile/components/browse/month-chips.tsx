import type { RecordFilter } from '@form-approval/core/api';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { dayIn, toDay } from '@/lib/format/dates';
import { useMe } from '@/stores/session';

export type Period = Pick<RecordFilter, 'from' | 'to'>;

const MONTHS = { 'This month': 0, 'Last month': -1 };

function monthFromNow(offset: number, timeZone: string): Period {
  const day = addMonths(parseISO(dayIn(timeZone, new Date())), offset);
  return { from: toDay(startOfMonth(day)), to: toDay(endOfMonth(day)) };
}

interface MonthChipsProps {
  label: string;
  value: Period;
  onChange: (period: Period) => void;
}

/** Sets both dates of the filter with one tap. */
export function MonthChips({ label: dayName, value, onChange }: MonthChipsProps): ReactElement {
  const { timeZone } = useMe().company;
  return (
    <ChipGroup label={dayName}>
      {Object.entries(MONTHS).map(([label, offset]) => {
        const month = monthFromNow(offset, timeZone);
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
