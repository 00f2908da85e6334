/** A closed page runs nothing. */
export function scheduleBackgroundCheck(): Promise<void> {
  return Promise.resolve();
}
