import type { Ref } from 'react';
import type { View } from 'react-native';

/** Gives a ref for the view around an input, which then grows with its lines. A phone's does so by itself. */
export function useGrowingInput(_text: string | undefined): Ref<View> {
  return null;
}
