import type { User } from './schema';

/** Past this many changed people, the two layers are merged into one. */
const MAX_RECENT = 2000;

/** Some people by id. A layer never changes, so an index of it never goes stale. */
export type RosterLayer = ReadonlyMap<string, User>;

/**
 * A company's people at one moment. It is a large layer, which it shares with the rosters before it, under a small
 * layer of recent changes. Changing one person therefore copies and indexes only the small one.
 */
export class Roster {
  readonly size: number;
  private readonly settled: RosterLayer;
  private readonly recent: RosterLayer;

  constructor(settled: RosterLayer = new Map(), recent: RosterLayer = new Map()) {
    this.settled = settled;
    this.recent = recent;
    this.size = settled.size + [...recent.keys()].filter((id) => !settled.has(id)).length;
  }

  /** Of two entries with one id, the later wins. */
  withChanges(people: readonly User[]): Roster {
    if (people.length === 0) return this;
    return this.recent.size + people.length > MAX_RECENT
      ? new Roster(layerOf([...this.values(), ...people]))
      : new Roster(this.settled, layerOf([...this.recent.values(), ...people]));
  }

  get(id: string): User | undefined {
    return this.recent.get(id) ?? this.settled.get(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  values(): User[] {
    return this.select((layer) => [...layer.values()]);
  }

  get layers(): RosterLayer[] {
    return [this.settled, this.recent];
  }

  /** False for a version of a person, found in one of the layers, that a later change has replaced. */
  isCurrent(person: User): boolean {
    return (this.recent.get(person.id) ?? person) === person;
  }

  /** Asks each layer, and keeps the current versions of those found. */
  select(lookUp: (layer: RosterLayer) => readonly User[]): User[] {
    return lookUp(this.settled)
      .filter((person) => this.isCurrent(person))
      .concat(lookUp(this.recent));
  }

  /** The same, for a look-up that gives at most one person. */
  find(lookUp: (layer: RosterLayer) => User | undefined): User | undefined {
    return this.layers.map(lookUp).find((person) => person && this.isCurrent(person));
  }
}

/** An index of a roster's layers. It is built once for each layer, and is freed along with it. */
export function layerIndex<Index>(build: (people: User[]) => Index): (layer: RosterLayer) => Index {
  const indexes = new WeakMap<RosterLayer, Index>();
  return (layer) => {
    const index = indexes.get(layer) ?? build([...layer.values()]);
    indexes.set(layer, index);
    return index;
  };
}

function layerOf(people: readonly User[]): RosterLayer {
  return new Map(people.map((person) => [person.id, person]));
}
