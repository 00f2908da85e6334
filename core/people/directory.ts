import { staffNoKey } from './credentials';
import { layerIndex, Roster } from './roster';
import type { Department, PersonRef, User } from './schema';

const peopleByEmail = layerIndex((people) => new Map(people.map((person) => [person.email, person])));
const peopleByStaffNo = layerIndex(
  (people) => new Map(people.flatMap((person) => (person.staffNo ? [[staffNoKey(person.staffNo), person]] : []))),
);
const standInsAmong = layerIndex((people) => people.filter(({ standsIn }) => standsIn.length > 0));
const awayAmong = layerIndex((people) => people.filter(({ away }) => away));
const peopleByRole = layerIndex((people) => {
  const byRole = new Map<string, User[]>();
  for (const person of people) {
    for (const role of person.roles) {
      const holders = byRole.get(role);
      if (holders) holders.push(person);
      else byRole.set(role, [person]);
    }
  }
  return byRole;
});

function childIdsOf(departments: Iterable<Department>): Map<string | undefined, string[]> {
  const byParent = new Map<string | undefined, string[]>();
  for (const { id, parentId } of departments) {
    const siblings = byParent.get(parentId);
    if (siblings) siblings.push(id);
    else byParent.set(parentId, [id]);
  }
  return byParent;
}

/** One company's people and departments at one moment. The rules read it and never change it. */
export class Directory {
  readonly people: Roster;
  readonly departments: ReadonlyMap<string, Department>;
  private readonly holdersByRole = new Map<string, User[]>();
  private root?: Department;
  private childIds?: Map<string | undefined, string[]>;

  /** Of two entries with one id, the later wins. */
  constructor(people: Roster | readonly User[], departments: readonly Department[]) {
    this.people = people instanceof Roster ? people : new Roster().withChanges(people);
    this.departments = new Map(departments.map((department) => [department.id, department]));
  }

  withChanges(people: readonly User[], departments: readonly Department[]): Directory {
    return new Directory(this.people.withChanges(people), [...this.departments.values(), ...departments]);
  }

  /** Every other department lies below this one. */
  get rootDepartment(): Department {
    this.root ??= [...this.departments.values()].find((department) => department.parentId === undefined);
    if (!this.root) throw new Error('The directory has no root department');
    return this.root;
  }

  /** Deactivated people keep their address. */
  withEmail(email: string): User | undefined {
    return this.people.find((layer) => peopleByEmail(layer).get(email));
  }

  /** Deactivated people keep their staff number. */
  withStaffNo(staffNo: string): User | undefined {
    return this.people.find((layer) => peopleByStaffNo(layer).get(staffNoKey(staffNo)));
  }

  /** Everyone who stands in for a role, even if they are deactivated. */
  get standIns(): User[] {
    return this.people.select(standInsAmong);
  }

  /** Everyone who has set away dates, whether or not they have begun. */
  get withAwayDates(): User[] {
    return this.people.select(awayAmong);
  }

  /** The person, unless they are unknown or deactivated. Invited people count. */
  present(id: string | undefined): User | undefined {
    const person = id === undefined ? undefined : this.people.get(id);
    return person?.status === 'deactivated' ? undefined : person;
  }

  /** Everyone present who holds the role or stands in for it, oldest account first. */
  holdersOf(role: string): readonly User[] {
    let holders = this.holdersByRole.get(role);
    if (!holders) {
      holders = this.people
        .select((layer) => peopleByRole(layer).get(role) ?? [])
        .filter((person) => person.status !== 'deactivated')
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1));
      this.holdersByRole.set(role, holders);
    }
    return holders;
  }

  headOf(person: User): User | undefined {
    return this.present(this.departments.get(person.departmentId)?.headId);
  }

  /** The department's id, then those of the departments above it. */
  lineageOf(departmentId: string): string[] {
    const lineage: string[] = [];
    let current: string | undefined = departmentId;
    while (current !== undefined && !lineage.includes(current)) {
      lineage.push(current);
      current = this.departments.get(current)?.parentId;
    }
    return lineage;
  }

  /** These departments' ids, and those of all the departments below them. */
  withDescendants(departmentIds: readonly string[]): string[] {
    this.childIds ??= childIdsOf(this.departments.values());
    const ids = new Set(departmentIds);
    // A set's iterator also visits what is added on the way.
    for (const id of ids) for (const childId of this.childIds.get(id) ?? []) ids.add(childId);
    return [...ids];
  }

  refTo(id: string): PersonRef {
    return { id, name: this.people.get(id)?.name ?? 'Unknown person' };
  }
}

export function isAway(person: Pick<User, 'away'>, today: string): boolean {
  return person.away !== undefined && person.away.from <= today && today <= person.away.to;
}

/** Whether the person has away dates, and they are over. */
export function hasReturned(person: Pick<User, 'away'>, today: string): boolean {
  return person.away !== undefined && person.away.to < today;
}
