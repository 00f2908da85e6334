import type { View } from 'react-native';

/** Has the Tab key and the screen reader carry on from this view. A control inside would open a keypad or a picker. */
export function moveFocusTo(view: View): void {
  const element = view as unknown as HTMLElement;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}
