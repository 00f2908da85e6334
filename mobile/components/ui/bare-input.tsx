import { createContext, createElement, use, type ComponentType, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { fontFamily, size, space, textSize } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-theme';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet supplies its own input here, which lifts the sheet above the keyboard. */
export const InputContext = createContext<ComponentType<BareInputProps>>(TextInput);

/** What Enter does in a one-line input that names nothing else, such as a dialog's main action. */
export const EnterContext = createContext<(() => void) | undefined>(undefined);

/** A themed text input with no box, for controls that draw their own. */
export function BareInput({ style, onSubmitEditing, ...rest }: BareInputProps): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  return createElement(use(InputContext), {
    placeholderTextColor: colors.muted,
    cursorColor: colors.accentMark,
    onSubmitEditing: onSubmitEditing ?? use(EnterContext),
    ...rest,
    style: [styles.input, style],
  });
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily,
    fontSize: textSize(16),
    color: colors.text,
    // The box around the input shows the focus.
    ...Platform.select({ web: { outlineStyle: 'solid', outlineWidth: 0 } as const }),
  },
}));
