import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { listQuery } from '@/components/lists/list-data';
import { ListEditor } from '@/components/lists/list-editor';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';

export default function SharedListScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useQuery(listQuery(id));
  if (list.data) return <ListEditor list={list.data} />;
  return (
    <Screen header={<Header title="Shared list" />}>
      <QueryView query={list}>{() => null}</QueryView>
    </Screen>
  );
}
