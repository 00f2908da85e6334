import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';

/**
 * How far down the screen the keyboard starts, or undefined while it is closed. It knows of a keyboard that was open
 * before the component mounted. The web never tells.
 */
export function useKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined));
  useEffect(() => {
    const show = ({ endCoordinates }: KeyboardEvent): void => setTop(endCoordinates.screenY);
    const hide = (): void => setTop(undefined);
    // Only iOS gives notice, which lets the layout move along with the keyboard.
    const animated =
      (move: typeof show) =>
      (event: KeyboardEvent): void => {
        Keyboard.scheduleLayoutAnimation(event);
        move(event);
      };
    const listeners = [
      Keyboard.addListener('keyboardWillShow', animated(show)),
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardWillHide', animated(hide)),
      Keyboard.addListener('keyboardDidHide', hide),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return top;
}
