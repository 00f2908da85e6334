import { useRef, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** The `ref` for a text field, and the props that make the return key of the field before it lead there. */
export function useNextField(): [ref: RefObject<TextInput | null>, leadsThere: TextInputProps] {
  const ref = useRef<TextInput>(null);
  return [ref, { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => ref.current?.focus() }];
}
