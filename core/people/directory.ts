import type { Department, PersonRef, User } from './schema';

/** One company's people and departments at one moment. The rules read it and never change it. */
export class Directory {
  readonly people: ReadonlyMap<string, User>;
  readonly departments: ReadonlyMap<string, Department>;
  private readonly holdersByRole = new Map<string, User[]>();
  private peopleByEmail?: Map<string, User>;
  private root?: Department;

  /** Of two entries with one id, the later wins. */
  constructor(people: readonly User[], departments: readonly Department[]) {
    this.people = new Map(people.map((person) => [person.id, person]));
    this.departments = new Map(departments.map((department) => [department.id, department]));
  }

  withChanges(people: readonly User[], departments: readonly Department[]): Directory {
    return new Directory([...this.people.values(), ...people], [...this.departments.values(), ...departments]);
  }

  /** Every other department lies below this one. */
  get rootDepartment(): Department {
    this.root ??= [...this.departments.values()].find((department) => department.parentId === undefined);
    if (!this.root) throw new Error('The directory has no root department');
    return this.root;
  }

  /** Deactivated people keep their address. */
  withEmail(email: string): User | undefined {
    this.peopleByEmail ??= new Map(Array.from(this.people.values(), (person) => [person.email, person]));
    return this.peopleByEmail.get(email);
  }

  /** The person, unless they are unknown or deactivated. Invited people count. */
  present(id: string | undefined): User | undefined {
    const person = id === undefined ? undefined : this.people.get(id);
    return person?.status === 'deactivated' ? undefined : person;
  }

  /** Everyone present who holds the role, oldest account first. */
  holdersOf(role: string): readonly User[] {
    let holders = this.holdersByRole.get(role);
    if (!holders) {
      holders = [...this.people.values()]
        .filter((person) => person.status !== 'deactivated' && person.roles.includes(role))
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

  refTo(id: string): PersonRef {
    return { id, name: this.people.get(id)?.name ?? 'Unknown person' };
  }
}

export function isAway(person: Pick<User, 'away'>, today: string): boolean {
  return person.away !== undefined && person.away.from <= today && today <= person.away.to;
}
