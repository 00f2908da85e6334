/** How long New waits after a keystroke before it searches the templates. */
export const SEARCH_PAUSE_MS = 120;
