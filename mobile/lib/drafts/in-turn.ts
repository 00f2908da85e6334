const queues = new Map<string, Promise<unknown>>();

/** Runs one draft's calls to the server one after another, so that none acts on what another is about to change. */
export function inTurn<Result>(id: string, work: () => Promise<Result>): Promise<Result> {
  const result = (queues.get(id) ?? Promise.resolve()).then(work, work);
  queues.set(id, result);
  return result;
}
