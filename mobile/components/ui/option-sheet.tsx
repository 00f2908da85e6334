import { searchAmong } from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { OptionRow, type Option } from './option-row';
import { SearchBox } from './search-box';
import { Sheet } from './sheet';

/** Longer lists get a search box. */
export const SHORT_LIST = 10;
const PAGE_ROWS = 50;
/** Each key of a search draws its rows afresh, so it starts with no more than fit above the keyboard. */
const SEARCH_ROWS = 8;

const searchOptions = searchAmong(({ label, detail = '' }: Option) => `${label} ${detail}`);

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  selected: readonly Value[];
  multiple?: boolean;
  onPick: (value: Value) => void;
  /** Adds a button that empties the choice. */
  onClear?: () => void;
  onClose: () => void;
}

/** Open for as long as it is mounted, so that a search never outlives it. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>): ReactElement {
  const { title, options, selected, multiple, onPick, onClear, onClose } = props;
  const [search, setSearch] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_ROWS);
  const searchable = options.length > SHORT_LIST;
  const matches = searchOptions(options, search);

  function changeSearch(typed: string): void {
    setSearch(typed);
    setRowCount(typed ? SEARCH_ROWS : PAGE_ROWS);
  }
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      tall={searchable}
      header={searchable && <SearchBox label="Search options" value={search} onChange={changeSearch} />}
      footer={
        multiple ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          onClear && <Button label="Clear" variant="grey" onPress={onClear} />
        )
      }
    >
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={title} style={styles.rows}>
        {matches.slice(0, rowCount).map(({ value, label, detail }) => (
          <OptionRow
            key={value}
            label={label}
            detail={detail}
            multiple={multiple}
            selected={selected.includes(value)}
            onPress={() => onPick(value)}
          />
        ))}
      </View>
      {matches.length === 0 && <EmptyState icon="search-off" message="Nothing matches." />}
      {matches.length > rowCount && (
        <Button
          label={`Show more (${(matches.length - rowCount).toLocaleString('en')})`}
          variant="tinted"
          onPress={() => setRowCount(rowCount + PAGE_ROWS)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: 2 } });
