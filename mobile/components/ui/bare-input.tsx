import { createContext, createElement, use, useState, type ComponentType, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { fontFamily, size, space, textSize } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-theme';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet supplies its own input here, which lifts the sheet above the keyboard. */
export const InputContext = createContext<ComponentType<BareInputProps>>(TextInput);

/** What Enter does in a one-line input that names nothing else, such as a dialog's main action. */
export const EnterContext = createContext<(() => void) | undefined>(undefined);

/** Where the system leaves a multi-line input under the keyboard, this scrolls the page to the focused one. */
export const RevealInputContext = createContext<(() => void) | undefined>(undefined);

/**
 * True in Paper's Portal, which hands down a new `value` one render late. A phone would put the old text back
 * meanwhile, which moves the cursor and breaks off a Chinese word half typed. So the input shows its own until then.
 */
export const LateValueContext = createContext(false);

/** A themed text input with no box, for controls that draw their own. */
export function BareInput({ style, value, onChangeText, onSubmitEditing, ...rest }: BareInputProps): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  const reveal = rest.multiline ? use(RevealInputContext) : undefined;
  const valueIsLate = use(LateValueContext) && value !== undefined;
  const [typed, setTyped] = useState<{ text: string; over: string | undefined }>();
  if (typed && typed.over !== value) setTyped(undefined);
  return createElement(use(InputContext), {
    placeholderTextColor: colors.muted,
    cursorColor: colors.accentMark,
    ...rest,
    value: typed?.text ?? value,
    onChangeText(text) {
      if (valueIsLate) setTyped({ text, over: value });
      onChangeText?.(text);
    },
    onFocus(event) {
      reveal?.();
      rest.onFocus?.(event);
    },
    onLayout: rest.onLayout ?? reveal,
    onSubmitEditing: onSubmitEditing ?? use(EnterContext),
    style: [styles.input, reveal && styles.revealed, style],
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
  // Longer text scrolls inside the input, so the whole input fits above the keyboard of a small phone.
  revealed: { maxHeight: 200 },
}));
