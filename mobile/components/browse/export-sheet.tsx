import { countOf } from '@form-approval/core';
import type { Reply } from '@form-approval/core/api';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { apiQuery } from '@/lib/cache/queries';

import { FilterChips } from './filter-chips';
import { endsBeforeStart, FilterInputs } from './filter-inputs';
import type { FilterSheetProps } from './filter-sheet';
import { describeFilters } from './filter-words';

function describeCount({ count, more }: Reply<'GET /records/export/count'>): string {
  return count === 0 ? 'Nothing to export' : `${more ? 'More than ' : ''}${countOf(count, 'record')}`;
}

/** Says what the file will hold before it is made. It needs a template, whose fields are the file's columns. */
export function ExportSheet({ initial, templates, onApply, onClose }: FilterSheetProps): ReactElement {
  const [filter, setFilter] = useState(initial);
  const { templateId = '', q } = filter;
  const isComplete = templateId !== '' && !endsBeforeStart(filter);
  const matches = useQuery({
    ...apiQuery('GET /records/export/count', { query: { ...filter, templateId } }),
    enabled: isComplete,
    gcTime: 0,
  });
  const inForce = describeFilters(filter, templates.find(({ id }) => id === templateId)?.name);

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
      <Button label="Export CSV" disabled={!matches.data?.count} onPress={() => onApply(filter)} />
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
      <FilterInputs needsTemplate filter={filter} templates={templates} onChange={setFilter} />
    </Sheet>
  );
}
