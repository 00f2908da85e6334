import type { ListedUser } from '@form-approval/core/api';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { OptionRow } from '@/components/ui/option-row';
import { SearchBox } from '@/components/ui/search-box';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { rememberPerson, usePeopleSearch } from './use-people';

interface PersonPickerProps {
  title: string;
  selectedId?: string;
  /** People who cannot be chosen, such as the user. */
  excludeIds?: readonly string[];
  /** Lists only the holders of this role. */
  holdersOf?: string;
  onPick: (person: ListedUser) => void;
  /** Adds a button that empties the choice. */
  onClear?: () => void;
  onClose: () => void;
}

/** A searchable sheet of colleagues, open for as long as it is mounted. */
export function PersonPicker({
  title,
  selectedId,
  excludeIds = [],
  holdersOf,
  onPick,
  onClear,
  onClose,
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
    <Sheet
      visible
      tall
      title={title}
      onClose={onClose}
      header={<SearchBox label="Search people" value={search} onChange={setSearch} />}
      footer={onClear && <Button label="Clear" variant="grey" onPress={onClear} />}
    >
      <View role="radiogroup" aria-label={title}>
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
      </View>
      {status()}
    </Sheet>
  );
}
