import type { ListedUser } from '@form-approval/core/api';
import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { OptionRow } from '@/components/ui/option-row';
import { SearchSheet, type PickerProps } from '@/components/ui/search-sheet';
import { Text } from '@/components/ui/text';

import { rememberPerson, usePeopleSearch } from './use-people';

interface PersonPickerProps extends PickerProps {
  selectedId?: string;
  /** People who cannot be chosen, such as the user. */
  excludeIds?: readonly string[];
  /** Lists only the holders of this role. */
  holdersOf?: string;
  onPick: (person: ListedUser) => void;
}

/** A searchable sheet of colleagues, open for as long as it is mounted. */
export function PersonPicker({
  selectedId,
  excludeIds = [],
  holdersOf,
  onPick,
  ...sheet
}: PersonPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const { people, partial, searching, error, retry } = usePeopleSearch(search, holdersOf);
  const shown = people?.filter((person) => !excludeIds.includes(person.id)) ?? [];

  function status(): ReactElement | false {
    if (shown.length === 0 && error) return <ErrorState error={error} onRetry={retry} />;
    if (!people || searching) return <LoadingState />;
    if (shown.length === 0) return <EmptyState icon="person-search" message="Nobody matches." />;
    return (
      partial && (
        <Text variant="small" color="muted" centered>
          {error
            ? 'Only some colleagues are kept on this device. Connect to find the others.'
            : 'Search to find the others.'}
        </Text>
      )
    );
  }

  return (
    <SearchSheet {...sheet} searchLabel="Search people" search={search} onSearch={setSearch} status={status()}>
      {shown.map((person) => (
        <OptionRow
          key={person.id}
          leading={<Avatar name={person.name} size={36} />}
          label={person.name}
          detail={`${person.departmentName} · ${person.email}`}
          selected={person.id === selectedId}
          onPress={() => {
            rememberPerson(person);
            onPick(person);
          }}
        />
      ))}
    </SearchSheet>
  );
}
