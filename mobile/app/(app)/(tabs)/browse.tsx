import type { RecordFilter } from '@form-approval/core/api';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ExportSheet } from '@/components/browse/export-sheet';
import { FilterChips } from '@/components/browse/filter-chips';
import { FilterSheet } from '@/components/browse/filter-sheet';
import { exportTitle, type ExportQuery } from '@/components/browse/filter-words';
import { RecordRow } from '@/components/records/record-row';
import { useRecordList } from '@/components/records/use-record-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { TabTitle } from '@/components/ui/tab-title';
import { useOnline } from '@/hooks/use-online';
import { useSettledSearch } from '@/hooks/use-settled-search';
import { apiQuery } from '@/lib/cache/queries';
import { saveDownload } from '@/lib/files/save-download';

export default function BrowseScreen(): ReactElement {
  const [filter, setFilter] = useState<RecordFilter>({});
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<'filter' | 'export'>();
  const q = useSettledSearch(search) || undefined;
  const online = useOnline();
  const records = useRecordList({ view: 'browse', ...filter, q });
  const browsable = useQuery(apiQuery('GET /templates/browsable'));
  const templates = browsable.data?.items ?? [];
  const templateNameOf = (templateId?: string): string | undefined =>
    templates.find(({ id }) => id === templateId)?.name;

  const exporting = useMutation({
    mutationFn: (query: ExportQuery) =>
      saveDownload(
        'GET /records/export',
        query,
        exportTitle(query, templateNameOf(query.templateId)),
        query.format ?? 'csv',
      ),
  });

  function open(purpose: typeof sheet): void {
    setSheet(purpose);
    void browsable.refetch();
  }

  const closeSheet = (): void => setSheet(undefined);

  function applyFilter(chosen: RecordFilter): void {
    setFilter(chosen);
    closeSheet();
  }

  // The list then shows what the file holds.
  function startExport(chosen: ExportQuery): void {
    const { q: keptSearch = '', table: _table, format: _format, ...rest } = chosen;
    setSearch(keptSearch);
    applyFilter(rest);
    exporting.mutate(chosen);
  }

  function clear(): void {
    setFilter({});
    setSearch('');
  }

  function emptyState(): ReactElement {
    if (q || Object.values(filter).some(Boolean)) {
      return (
        <EmptyState
          icon="search-off"
          message="No record matches."
          action={{ label: 'Clear search and filters', onPress: clear }}
        />
      );
    }
    const hint =
      browsable.data?.items.length === 0
        ? 'An administrator chooses who may browse each form’s records.'
        : 'Forms that you may browse appear here once they are submitted.';
    return <EmptyState icon="manage-search" message="No records to browse." hint={hint} />;
  }

  const actions = (
    <>
      <IconButton
        icon="file-download"
        label="Export"
        disabled={!online || exporting.isPending || templates.length === 0}
        onPress={() => open('export')}
      />
      <IconButton icon="tune" label="Filters" onPress={() => open('filter')} />
    </>
  );
  const header = (
    <TabTitle title="Browse" actions={actions}>
      <SearchBox label="Answer, applicant or serial number" value={search} onChange={setSearch} />
      <FilterChips filter={filter} templateName={templateNameOf(filter.templateId)} onChange={setFilter} />
      {exporting.isPending && <Notice icon="file-download" message="Preparing the file…" />}
      <ErrorNotice
        error={exporting.error}
        onRetry={() => exporting.variables && exporting.mutate(exporting.variables)}
      />
    </TabTitle>
  );
  return (
    <Screen scroll={false} header={header}>
      <PagedList
        query={records}
        renderItem={(record) => <RecordRow record={record} view="browse" />}
        empty={emptyState()}
      />
      {sheet === 'filter' && (
        <FilterSheet initial={filter} templates={templates} onApply={applyFilter} onClose={closeSheet} />
      )}
      {sheet === 'export' && (
        <ExportSheet
          initial={{ ...filter, q: search.trim() || undefined }}
          templates={templates}
          onExport={startExport}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
