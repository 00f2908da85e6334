import { AccessibilityInfo, type View } from 'react-native';

/** Has the screen reader carry on from this view. */
export function moveFocusTo(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
