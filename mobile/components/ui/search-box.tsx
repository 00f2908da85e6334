import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { BareInput } from './bare-input';
import { useControlStyles } from './field-frame';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchBoxProps {
  /** Both the placeholder and what a screen reader says, such as "Search forms". */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, autoFocus, onChange }: SearchBoxProps): ReactElement {
  const control = useControlStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[control.box, styles.box, focused && control.focused]}>
      <Icon name="search" size={22} color="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        // Enter ends a search, and must not confirm a dialog around it.
        onSubmitEditing={() => undefined}
        style={styles.input}
      />
      {value !== '' && <IconButton icon="close" label="Clear search" color="muted" onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { paddingLeft: space.md, borderColor: colors.fill, backgroundColor: colors.fill },
  input: { paddingHorizontal: space.sm },
}));
