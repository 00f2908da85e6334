import { CATEGORY_LABELS, RECORD_STATUSES, STATUS_LABELS } from '@form-approval/core';
import type { RecordFilter, Reply } from '@form-approval/core/api';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { DateInput } from '@/components/ui/date-input';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';

import { MonthChips } from './month-chips';

/** Drafts are private, and a submitted form is in review at once. */
const STATUSES = RECORD_STATUSES.filter((status) => status !== 'draft' && status !== 'submitted').map((value) => ({
  value,
  label: STATUS_LABELS[value],
}));

interface FilterSheetProps {
  initial: RecordFilter;
  templates: Reply<'GET /templates/browsable'>['items'];
  /** An export needs a template, since its fields are the file's columns. */
  purpose: 'filter' | 'export';
  onApply: (filter: RecordFilter) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function FilterSheet({ initial, templates, purpose, onApply, onClose }: FilterSheetProps): ReactElement {
  const [filter, setFilter] = useState(initial);
  const set = (changes: RecordFilter): void => setFilter({ ...filter, ...changes });
  const { templateId, status, from, to } = filter;
  const isExport = purpose === 'export';
  const isBackward = !!from && !!to && to < from;
  const options = templates.map(({ id, name, category }) => ({
    value: id,
    label: name,
    detail: CATEGORY_LABELS[category],
  }));
  const footer = (
    <ButtonRow>
      <Button variant="outline" label="Clear" onPress={() => setFilter({})} />
      <Button
        label={isExport ? 'Export CSV' : 'Show records'}
        disabled={isBackward || (isExport && !templateId)}
        onPress={() => onApply(filter)}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      visible
      title={isExport ? 'Export' : 'Filters'}
      subtitle={isExport ? 'One template’s records, for a spreadsheet' : undefined}
      footer={footer}
      onClose={onClose}
    >
      <Select
        label="Template"
        required={isExport}
        clearable={!isExport}
        placeholder={isExport ? 'Choose a template' : 'Any template'}
        options={options}
        value={templateId}
        onChange={(id) => set({ templateId: id })}
      />
      <Select
        label="Status"
        clearable
        placeholder="Any status"
        options={STATUSES}
        value={status}
        onChange={(chosen) => set({ status: chosen })}
      />
      <MonthChips value={filter} onChange={set} />
      <DateInput label="Submitted from" value={from} onChange={(day) => set({ from: day })} />
      <DateInput
        label="Submitted to"
        min={from}
        value={to}
        error={isBackward ? 'The end is before the start.' : undefined}
        onChange={(day) => set({ to: day })}
      />
    </Sheet>
  );
}
