import { useState, type ReactElement } from 'react';
import { Platform, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { useKeyboardTop } from '@/hooks/use-keyboard-top';

interface AboveKeyboardProps extends ViewProps {
  /** The room that the children leave for the home bar, which the keyboard may cover. */
  bottomInset: number;
}

/**
 * A view that starts at the top of the screen and keeps its children above the keyboard. React Native's
 * KeyboardAvoidingView does nothing when it is mounted with the keyboard already open, as a dialog often is.
 */
export function AboveKeyboard({ bottomInset, style, ...props }: AboveKeyboardProps): ReactElement {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  // With Prefer Cross-Fade Transitions on, iOS reports a closed keyboard as starting at 0.
  const paddingBottom = keyboardTop ? Math.max(0, height - keyboardTop - bottomInset) : 0;
  const measure = ({ nativeEvent }: LayoutChangeEvent): void => setHeight(nativeEvent.layout.height);
  // A browser makes room for its keyboard by itself.
  return <View {...props} onLayout={Platform.OS === 'web' ? undefined : measure} style={[style, { paddingBottom }]} />;
}
