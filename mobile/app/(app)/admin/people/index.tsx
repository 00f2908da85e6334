import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PersonRow } from '@/components/admin/person-row';
import { SearchBar } from '@/components/ui/search-bar';
import { usePeopleList } from '@/components/admin/use-people-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';

const GROUPS = [
  { value: 'current', label: 'Current' },
  { value: 'deactivated', label: 'Deactivated' },
] as const;

export default function PeopleScreen(): ReactElement {
  const [group, setGroup] = useState<(typeof GROUPS)[number]['value']>('current');
  const [search, setSearch] = useState('');
  const people = usePeopleList(search, group === 'deactivated' ? group : undefined);
  return (
    <Screen
      scroll={false}
      header={<Header title="People" />}
      footer={
        <Button label="Add person" icon="person-add" size="large" onPress={() => router.push('/admin/people/new')} />
      }
    >
      <SearchBar label="Search people" value={search} onChange={setSearch}>
        <Segments label="People to show" options={GROUPS} value={group} onChange={setGroup} />
      </SearchBar>
      <PagedList
        query={people}
        renderItem={(person) => <PersonRow person={person} />}
        empty={
          <EmptyState
            icon="person-search"
            message={group === 'deactivated' && !search ? 'Nobody has been deactivated.' : 'Nobody matches.'}
          />
        }
      />
    </Screen>
  );
}
