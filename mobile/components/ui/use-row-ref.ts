import type { Ref } from 'react';
import type { View } from 'react-native';

/** The ref through which FlashList measures a row. On a phone a covered screen keeps its sizes, so it needs no help. */
export function useRowRef(ref: Ref<View> | undefined): Ref<View> | undefined {
  return ref;
}
