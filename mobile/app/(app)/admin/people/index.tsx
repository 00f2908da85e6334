import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { PersonRow } from '@/components/admin/person-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { Segments } from '@/components/ui/segments';
import { size, space } from '@/constants/theme';
import { SEARCH_DELAY_MS } from '@/hooks/use-people';
import { apiPages } from '@/lib/queries';

const GROUPS = [
  { value: 'current', label: 'Current' },
  { value: 'deactivated', label: 'Deactivated' },
] as const;

export default function PeopleScreen(): ReactElement {
  const [group, setGroup] = useState<(typeof GROUPS)[number]['value']>('current');
  const [search, setSearch] = useState('');
  const [q] = useDebounce(search.trim() || undefined, SEARCH_DELAY_MS);
  const status = group === 'deactivated' ? group : undefined;
  const people = useInfiniteQuery({
    ...apiPages('GET /users', { query: { q, status } }),
    placeholderData: keepPreviousData,
  });
  return (
    <Screen
      scroll={false}
      header={<Header title="People" />}
      footer={
        <Button label="Add person" icon="person-add" size="large" onPress={() => router.push('/admin/people/new')} />
      }
    >
      <View style={styles.filters}>
        <SearchBox label="Search people" value={search} onChange={setSearch} />
        <Segments label="People to show" options={GROUPS} value={group} onChange={setGroup} />
      </View>
      <PagedList
        query={people}
        renderItem={(person) => <PersonRow person={person} />}
        empty={<EmptyState icon="person-search" message={q ? 'Nobody matches.' : 'Nobody has been deactivated.'} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { gap: space.sm, paddingHorizontal: size.gutter, paddingTop: space.md } });
