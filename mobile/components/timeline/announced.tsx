import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/** Has a screen reader say `words` when they change. The children show the same words. */
export function Announced({ words, children }: { words: string; children: ReactNode }): ReactElement {
  const said = useRef(words);
  useEffect(() => {
    if (words === said.current) return;
    said.current = words;
    AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
  // That call does nothing on the web, where a live region does its work.
  return <View {...(Platform.OS === 'web' && { role: 'status', 'aria-label': 'Where the form is' })}>{children}</View>;
}
