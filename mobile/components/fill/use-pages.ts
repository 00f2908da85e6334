import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { findPage, pagesOf, type FormPage } from '@/components/fields/form-pages';
import type { FormStore } from '@/components/fields/form-store';

interface Pages {
  pages: FormPage[];
  /** Where the open page is among them. */
  index: number;
}

export function usePages(store: FormStore): Pages {
  const fields = useStore(store, (state) => state.fields);
  const shown = useStore(
    store,
    useShallow(({ resolved }) => resolved.shown),
  );
  const pageId = useStore(store, (state) => state.pageId);
  const pages = pagesOf(fields, shown);
  const open = findPage(pages, pageId);
  return { pages, index: open ? pages.indexOf(open) : 0 };
}
