import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';

import { TemplateList } from '@/components/new/template-list';
import { Screen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { TabTitle } from '@/components/ui/tab-title';
import { SEARCH_PAUSE_MS } from '@/constants/search';

export default function NewScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed, SEARCH_PAUSE_MS);
  return (
    <Screen
      scroll={false}
      header={
        <TabTitle title="New">
          <SearchBox label="Search forms" value={typed} onChange={setTyped} />
        </TabTitle>
      }
    >
      <TemplateList search={search} />
    </Screen>
  );
}
