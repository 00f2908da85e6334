import { useKeyboardTop } from '@/hooks/use-keyboard-top';

/** Never on the web, which does not tell. */
export function useKeyboardOpen(): boolean {
  return useKeyboardTop() !== undefined;
}
