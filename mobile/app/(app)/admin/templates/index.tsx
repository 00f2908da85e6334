import { CATEGORY_LABELS, type TemplateDefinition } from '@form-approval/core';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SearchBar } from '@/components/ui/search-bar';
import { workingCopyQuery } from '@/components/builder/save-template';
import { isUntouched, startTemplate, useTemplateEdits } from '@/components/builder/template-edits';
import { TemplateRow, type ListedTemplate } from '@/components/builder/template-row';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { OptionSheet } from '@/components/ui/option-sheet';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { describeError } from '@/lib/api/api-error';
import { apiPages } from '@/lib/cache/queries';
import { queryClient } from '@/lib/cache/query-client';
import { searchTemplates } from '@/lib/cache/templates';

/** Unfinished work comes first, and retired templates last. */
function rankOf({ isChanged, saved }: ListedTemplate): number {
  if (isChanged || saved?.hasUnpublishedChanges) return 0;
  return saved?.status === 'retired' ? 2 : 1;
}

/** On a phone, `localeCompare` makes a collator for each comparison. */
const alphabet = new Intl.Collator();

function start(source?: TemplateDefinition): void {
  router.push(`/admin/templates/${startTemplate(source)}`);
}

export default function TemplatesScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [copying, setCopying] = useState(false);
  const edits = useTemplateEdits();
  const query = useInfiniteQuery({
    ...apiPages('GET /templates/summaries', { query: { manage: 'true' } }),
    select: ({ pages, pageParams }) => ({
      pageParams,
      pages: pages.map(({ items }) => ({
        items: items.map((saved): ListedTemplate => ({ ...saved, saved, isChanged: saved.id in edits })),
      })),
    }),
  });
  const stored = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const unsaved = Object.entries(edits)
    .filter(([id, edit]) => !isUntouched(edit) && !stored.some((one) => one.id === id))
    .map(([id, { definition }]): ListedTemplate => ({ ...definition, id, isChanged: true }));
  const templates = [...unsaved, ...stored].sort((a, b) => rankOf(a) - rankOf(b) || alphabet.compare(a.name, b.name));

  const source = useMutation({
    mutationFn: (id: string) => queryClient.query(workingCopyQuery(id)),
    onError: (error) => showToast(describeError(error), { tone: 'danger' }),
  });

  function copy(id: string): void {
    setCopying(false);
    // A callback given here does not run once the admin has left the screen.
    source.mutate(id, { onSuccess: (template) => start(template) });
  }

  const footer = (
    <ButtonRow>
      <Button
        size="large"
        variant="outline"
        label="From a copy"
        disabled={stored.length === 0}
        loading={source.isPending}
        onPress={() => setCopying(true)}
      />
      <Button size="large" label="Start blank" onPress={() => start()} />
    </ButtonRow>
  );
  return (
    <Screen scroll={false} header={<Header title="Templates" />} footer={footer}>
      <SearchBar label="Search templates" value={search} onChange={setSearch} />
      <PagedList
        query={query}
        items={query.data && searchTemplates(templates, search)}
        renderItem={(template) => <TemplateRow template={template} />}
        empty={
          <EmptyState icon="search-off" message="No template matches." hint="Try another word, or start a new one." />
        }
      />
      {copying && (
        <OptionSheet
          title="Copy a template"
          options={stored.map(({ id, name, category }) => ({
            value: id,
            label: name,
            detail: CATEGORY_LABELS[category],
          }))}
          selected={[]}
          onPick={copy}
          onClose={() => setCopying(false)}
        />
      )}
    </Screen>
  );
}
