import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { SearchBox } from './search-box';
import { Sheet } from './sheet';

export interface PickerProps {
  title: string;
  /** Adds a button that empties the choice. */
  onClear?: () => void;
  onClose: () => void;
}

interface SearchSheetProps extends PickerProps {
  searchLabel: string;
  search: string;
  onSearch: (search: string) => void;
  /** Under the rows: that the search is under way, has failed, or has more to find. */
  status: ReactNode;
  /** An OptionRow for each match. */
  children: ReactNode;
}

/** A sheet in which one thing is chosen from what the server finds. It is open for as long as it is mounted. */
export function SearchSheet(props: SearchSheetProps): ReactElement {
  const { title, searchLabel, search, onSearch, status, onClear, onClose, children } = props;
  return (
    <Sheet
      visible
      tall
      title={title}
      onClose={onClose}
      header={<SearchBox label={searchLabel} value={search} onChange={onSearch} />}
      footer={onClear && <Button label="Clear" variant="grey" onPress={onClear} />}
    >
      <View role="radiogroup" aria-label={title}>
        {children}
      </View>
      {status}
    </Sheet>
  );
}
