import { useDebounce } from 'use-debounce';

const TYPING_PAUSE_MS = 200;

/** The words to ask the server for: what the search box held when the typing last paused. */
export function useSettledSearch(typed: string): string {
  const [settled] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  return settled;
}
