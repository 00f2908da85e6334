const NONE: readonly never[] = [];

/** Open streams by a key. A group is replaced and never changed, so streams may close while it is walked. */
export class StreamGroups<Stream> {
  readonly #groups = new Map<string, readonly Stream[]>();

  get isEmpty(): boolean {
    return this.#groups.size === 0;
  }

  keys(): Iterable<string> {
    return this.#groups.keys();
  }

  all(): Stream[] {
    return [...this.#groups.values()].flat();
  }

  of(key: string): readonly Stream[] {
    return this.#groups.get(key) ?? NONE;
  }

  /** Gives the function that takes it out again. */
  add(key: string, stream: Stream): () => void {
    this.#groups.set(key, [...this.of(key), stream]);
    return () => {
      const rest = this.of(key).filter((other) => other !== stream);
      if (rest.length > 0) this.#groups.set(key, rest);
      else this.#groups.delete(key);
    };
  }
}
