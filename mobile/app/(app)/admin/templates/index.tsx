import { CATEGORY_LABELS, type TemplateDefinition } from '@form-approval/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SearchBar } from '@/components/admin/search-bar';
import { isUntouched, startTemplate, useTemplateEdits } from '@/components/builder/template-edits';
import { TemplateRow, type ListedTemplate } from '@/components/builder/template-row';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { OptionSheet } from '@/components/ui/option-sheet';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { apiPages } from '@/lib/cache/queries';
import { searchTemplates } from '@/lib/cache/templates';

/** Unfinished work comes first, and retired templates last. */
function rankOf({ isChanged, saved }: ListedTemplate): number {
  if (isChanged || saved?.hasUnpublishedChanges) return 0;
  return saved?.status === 'retired' ? 2 : 1;
}

export default function TemplatesScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [copying, setCopying] = useState(false);
  const edits = useTemplateEdits();
  const query = useInfiniteQuery({
    ...apiPages('GET /templates', { query: { manage: 'true' } }),
    select: ({ pages, pageParams }) => ({
      pageParams,
      pages: pages.map(({ items }) => ({
        items: items
          .filter((one) => 'revision' in one)
          .map((saved): ListedTemplate => ({ ...saved, saved, isChanged: saved.id in edits })),
      })),
    }),
  });
  const stored = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const unsaved = Object.entries(edits)
    .filter(([id, edit]) => !isUntouched(edit) && !stored.some((one) => one.id === id))
    .map(([id, { definition }]): ListedTemplate => ({ ...definition, id, isChanged: true }));
  const templates = [...unsaved, ...stored].sort((a, b) => rankOf(a) - rankOf(b) || a.name.localeCompare(b.name));

  function start(source?: TemplateDefinition): void {
    setCopying(false);
    router.push(`/admin/templates/${startTemplate(source)}`);
  }

  const footer = (
    <ButtonRow>
      <Button
        size="large"
        variant="outline"
        label="From a copy"
        disabled={stored.length === 0}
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
          onPick={(picked) => start(stored.find(({ id }) => id === picked)?.saved)}
          onClose={() => setCopying(false)}
        />
      )}
    </Screen>
  );
}
