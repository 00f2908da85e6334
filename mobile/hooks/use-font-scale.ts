import { useWindowDimensions } from 'react-native';

/** How much the user has enlarged text: 1 by default, 2 at 200%. For layouts that must make room for it. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
