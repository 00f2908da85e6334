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

  /** Asks each layer, and leaves out the versions of people that a later change has replaced. */
  select(lookUp: (layer: RosterLayer, isCurrent: (person: User) => boolean) => readonly User[]): User[] {
    const isCurrent = (person: User): boolean => (this.recent.get(person.id) ?? person) === person;
    return lookUp(this.settled, isCurrent).filter(isCurrent).concat(lookUp(this.recent, isCurrent));
  }
}

/** An index for use in `Roster.select`. It is built once for each layer, and is freed along with it. */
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
