import { countOf, isTable, type ExportFormat } from '@form-approval/core';
import type { Reply } from '@form-approval/core/api';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { apiQuery } from '@/lib/cache/queries';

import { FilterChips } from './filter-chips';
import { FilterInputs } from './filter-inputs';
import type { FilterSheetProps } from './filter-sheet';
import { describeFilters, type ExportQuery } from './filter-words';
import { endsBeforeStart } from './period-inputs';

interface ExportSheetProps extends Omit<FilterSheetProps, 'onApply'> {
  onExport: (query: ExportQuery) => void;
}

function describeCount({ count, more }: Reply<'GET /records/export/count'>): string {
  return count === 0 ? 'Nothing to export' : `${more ? 'More than ' : ''}${countOf(count, 'record')}`;
}

/** Says what the file will hold before it is made. It needs a template, whose fields are the file's columns. */
export function ExportSheet({ initial, templates, onExport, onClose }: ExportSheetProps): ReactElement {
  const [filter, setFilter] = useState(initial);
  const { templateId = '', q } = filter;
  const isComplete = templateId !== '' && !endsBeforeStart(filter);
  const matches = useQuery({
    ...apiQuery('GET /records/export/count', { query: { ...filter, templateId } }),
    enabled: isComplete,
    gcTime: 0,
  });
  const inForce = describeFilters(filter, templates.find(({ id }) => id === templateId)?.name);
  const template = useQuery({
    ...apiQuery('GET /templates/:id', { params: { id: templateId } }),
    enabled: templateId !== '',
  });
  const tables = template.data?.fields.filter(isTable) ?? [];
  const [chosenTable, setChosenTable] = useState<string>();
  const table = tables.find(({ key }) => key === chosenTable)?.key;
  const exportAs = (format: ExportFormat): void => onExport({ ...filter, templateId, table, format });

  const footer = (
    <>
      <ErrorNotice error={matches.error} onRetry={() => void matches.refetch()} />
      {isComplete && !matches.error && (
        <Notice
          tone={matches.data?.count === 0 ? 'warning' : 'info'}
          title={matches.data ? describeCount(matches.data) : 'Counting records…'}
          message={inForce.map(([, words]) => words).join(' · ')}
        />
      )}
      <ButtonRow>
        <Button variant="outline" label="Export CSV" disabled={!matches.data?.count} onPress={() => exportAs('csv')} />
        <Button label="Export Excel" disabled={!matches.data?.count} onPress={() => exportAs('xlsx')} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      visible
      title="Export"
      subtitle="One template’s records, for a spreadsheet"
      footer={footer}
      onClose={onClose}
    >
      <FilterChips filter={{ q }} onChange={() => setFilter({ ...filter, q: undefined })} />
      <FilterInputs needsTemplate filter={filter} templates={templates} onChange={setFilter}>
        <ErrorNotice error={template.error} onRetry={() => void template.refetch()} />
        {tables.length > 0 && (
          <Select
            label="Rows"
            clearable
            placeholder="One for each form"
            options={tables.map(({ key, label }) => ({ value: key, label: `One for each line of ${label}` }))}
            value={table}
            onChange={setChosenTable}
          />
        )}
      </FilterInputs>
    </Sheet>
  );
}
