import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PersonEditor } from '@/components/admin/person-editor';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { apiQuery } from '@/lib/cache/queries';

export default function EditPersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useQuery(apiQuery('GET /users/:id', { params: { id } }));
  if (person.data) return <PersonEditor person={person.data} />;
  return (
    <Screen header={<Header title="Person" />}>
      {person.error ? <ErrorState error={person.error} onRetry={() => void person.refetch()} /> : <LoadingState />}
    </Screen>
  );
}
