import { useLayoutEffect, useRef, type Ref } from 'react';
import type { View } from 'react-native';

/** CSS has `field-sizing` for this, which many versions of Safari and Firefox lack. */
export function useGrowingInput(text: string | undefined): Ref<View> {
  const ref = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    const frame = ref.current;
    const input = frame?.querySelector('textarea');
    if (!frame || !input) return;
    // The frame keeps its height while the input is measured, or a page that is scrolled to its end would jump.
    frame.style.height = `${frame.offsetHeight}px`;
    input.style.height = '0';
    if (text) input.style.height = `${input.scrollHeight}px`;
    frame.style.height = '';
    if (input === document.activeElement) input.scrollIntoView({ block: 'nearest' });
  }, [text]);
  return ref;
}
