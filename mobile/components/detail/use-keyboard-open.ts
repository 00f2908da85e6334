import { useKeyboardTop } from '@/hooks/use-keyboard-top';

/** Whether the on-screen keyboard is open. It is always false on the web, where browsers do not report it. */
export function useKeyboardOpen(): boolean {
  return useKeyboardTop() !== undefined;
}
