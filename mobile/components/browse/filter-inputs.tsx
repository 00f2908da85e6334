import { CATEGORY_LABELS, RECORD_STATUS_LABELS, RECORD_STATUSES } from '@form-approval/core';
import type { RecordFilter, Reply } from '@form-approval/core/api';
import type { ReactElement, ReactNode } from 'react';

import { Select } from '@/components/ui/select';

import { PeriodInputs } from './period-inputs';

/** Drafts are private, and a submitted form is in review at once. */
const STATUSES = RECORD_STATUSES.filter((status) => status !== 'draft' && status !== 'submitted').map((value) => ({
  value,
  label: RECORD_STATUS_LABELS[value],
}));

export type BrowsableTemplates = Reply<'GET /templates/browsable'>['items'];

interface FilterInputsProps {
  filter: RecordFilter;
  templates: BrowsableTemplates;
  needsTemplate?: boolean;
  /** Shown under the template, for choices that depend on it. */
  children?: ReactNode;
  onChange: (filter: RecordFilter) => void;
}

export function FilterInputs({
  filter,
  templates,
  needsTemplate,
  children,
  onChange,
}: FilterInputsProps): ReactElement {
  const set = (changes: RecordFilter): void => onChange({ ...filter, ...changes });
  const { templateId, status } = filter;
  const options = templates.map(({ id, name, category }) => ({
    value: id,
    label: name,
    detail: CATEGORY_LABELS[category],
  }));
  return (
    <>
      <Select
        label="Template"
        required={needsTemplate}
        clearable={!needsTemplate}
        placeholder={needsTemplate ? 'Choose a template' : 'Any template'}
        options={options}
        value={templateId}
        onChange={(id) => set({ templateId: id })}
      />
      {children}
      <Select
        label="Status"
        clearable
        placeholder="Any status"
        options={STATUSES}
        value={status}
        onChange={(chosen) => set({ status: chosen })}
      />
      <PeriodInputs filter={filter} onChange={onChange} />
    </>
  );
}
