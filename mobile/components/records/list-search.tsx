import { useState, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SearchBox } from '@/components/ui/search-box';
import { useSettledSearch } from '@/hooks/use-settled-search';

export interface ListSearch {
  /** Absent while the box is closed. */
  typed: string | undefined;
  setTyped: (typed: string | undefined) => void;
  /** What to search for, once the typing has paused. */
  q: string | undefined;
}

/** The search of a tab whose list matters more. Its box stays out of sight until it is wanted. */
export function useListSearch(): ListSearch {
  const [typed, setTyped] = useState<string>();
  const words = typed?.trim() ?? '';
  const settled = useSettledSearch(words);
  return { typed, setTyped, q: words && settled ? settled : undefined };
}

export function ListSearchButton({ typed, setTyped }: ListSearch): ReactElement {
  return typed === undefined ? (
    <IconButton icon="search" label="Search this list" onPress={() => setTyped('')} />
  ) : (
    <IconButton icon="search-off" label="Stop searching" onPress={() => setTyped(undefined)} />
  );
}

export function ListSearchBox({ label, typed, setTyped }: ListSearch & { label: string }): ReactNode {
  return typed !== undefined && <SearchBox autoFocus label={label} value={typed} onChange={setTyped} />;
}

export function NothingFound({ listName, setTyped }: ListSearch & { listName: string }): ReactElement {
  return (
    <EmptyState
      icon="search-off"
      message={`No form under “${listName}” matches.`}
      action={{ label: 'Show all', onPress: () => setTyped(undefined) }}
    />
  );
}
