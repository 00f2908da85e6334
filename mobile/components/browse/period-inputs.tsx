import type { RecordFilter } from '@form-approval/core/api';
import { useState, type ReactElement } from 'react';

import { DayInput } from '@/components/ui/day-input';
import { Segments } from '@/components/ui/segments';

import { MonthChips, type Period } from './month-chips';

const DAYS = [
  { value: 'Submitted', label: 'By day submitted' },
  { value: 'Closed', label: 'By day closed' },
] as const;

type Day = (typeof DAYS)[number]['value'];

function periodOf({ from, to, closedFrom, closedTo }: RecordFilter): Period {
  return { from: from ?? closedFrom, to: to ?? closedTo };
}

export function endsBeforeStart(filter: RecordFilter): boolean {
  const { from, to } = periodOf(filter);
  return !!from && !!to && to < from;
}

interface PeriodInputsProps {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
}

/** One range of days, which is of the first submit or of the closing. */
export function PeriodInputs({ filter, onChange }: PeriodInputsProps): ReactElement {
  const [day, setDay] = useState<Day>((filter.closedFrom ?? filter.closedTo) ? 'Closed' : 'Submitted');
  const period = periodOf(filter);

  function set(chosen: Day, { from, to }: Period): void {
    const { templateId, status, q } = filter;
    setDay(chosen);
    onChange({ templateId, status, q, ...(chosen === 'Closed' ? { closedFrom: from, closedTo: to } : { from, to }) });
  }

  return (
    <>
      <Segments label="Which day counts" options={DAYS} value={day} onChange={(chosen) => set(chosen, period)} />
      <MonthChips label={day} value={period} onChange={(month) => set(day, month)} />
      <DayInput label={`${day} from`} value={period.from} onChange={(from) => set(day, { ...period, from })} />
      <DayInput
        label={`${day} to`}
        min={period.from}
        value={period.to}
        error={endsBeforeStart(filter) ? 'The end is before the start.' : undefined}
        onChange={(to) => set(day, { ...period, to })}
      />
    </>
  );
}
