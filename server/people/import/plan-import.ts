import { randomUUID } from 'node:crypto';
import {
  ADMIN_ROLE,
  changeRoles,
  changesBetween,
  departmentKey,
  findLoops,
  heldRoles,
  managerLoopMessage,
  staffNoKey,
  type Department,
  type Directory,
  type PersonChange,
  type User,
} from '@form-approval/core';
import { endpoints } from '@form-approval/core/api';
import { newUser } from '../add-user';
import { peopleByName, personKey } from './person-key';
import { rowsRefusal, type RowProblem } from './problems';
import type { StaffRow } from './read-staff-list';

const CELL_QUOTED = 60;

const rowSchema = endpoints['POST /users'].body.extend({
  department: endpoints['POST /departments'].body.shape.name.optional(),
});

export interface PlannedPerson {
  row: number;
  person: User;
  isNew: boolean;
  /** Empty for someone new. */
  changes: PersonChange[];
}

export interface ImportPlan {
  /** Those added or changed. */
  people: PlannedPerson[];
  newDepartments: Department[];
}

/**
 * What the rows would change, matching people by address. A blank cell leaves what is there, and a file never
 * deactivates, reactivates or demotes an admin, so an old or partial list can lock nobody out.
 */
export function planImport(directory: Directory, rows: StaffRow[], now: Date): ImportPlan {
  const planner = new Planner(directory, now);
  for (const row of rows) planner.place(row);
  planner.linkManagers();
  planner.checkStaffNumbers();
  return planner.finish();
}

/**
 * The listed job roles replace a person's own, and are really held. A stand-in goes on covering the others, and a role
 * that is held for chosen departments stays so.
 */
function importedRoles(before: User, listed: string[] = []): Pick<User, 'roles' | 'standsIn' | 'roleScopes'> {
  if (listed.length === 0) return { roles: before.roles, standsIn: before.standsIn };
  const removeRoles = heldRoles(before).filter((role) => role !== ADMIN_ROLE && !listed.includes(role));
  return changeRoles(before, { addRoles: listed, removeRoles });
}

class Planner {
  readonly #directory: Directory;
  readonly #now: Date;
  readonly #departmentsByName = new Map<string, Department[]>();
  readonly #newDepartments: Department[] = [];
  readonly #listed = new Map<string, { row: StaffRow; person: User }>();
  /** The names and addresses on rows with a problem, which need no second report where they are a manager. */
  readonly #faultyKeys = new Set<string>();
  readonly #problems: RowProblem[] = [];
  #byName?: Map<string, User[]>;

  constructor(directory: Directory, now: Date) {
    this.#directory = directory;
    this.#now = now;
    for (const department of directory.departments.values()) {
      const key = departmentKey(department.name);
      this.#departmentsByName.set(key, [...(this.#departmentsByName.get(key) ?? []), department]);
    }
  }

  place(row: StaffRow): void {
    const input = this.#read(row);
    if (!input) {
      this.#faultyKeys.add(personKey(row.email)).add(personKey(row.name));
      return;
    }
    const earlier = this.#listed.get(input.email);
    if (earlier) this.#report(row, `${input.email} is also on row ${earlier.row.row}.`);

    const before = this.#directory.withEmail(input.email) ?? newUser(this.#directory, input, this.#now);
    const person: User = {
      ...before,
      name: input.name,
      phone: input.phone || before.phone,
      staffNo: input.staffNo || before.staffNo,
      jobTitle: input.jobTitle || before.jobTitle,
      departmentId: input.department ? this.#departmentNamed(input.department, row, before) : before.departmentId,
      ...importedRoles(before, input.roles),
    };
    if (!earlier) this.#listed.set(input.email, { row, person });
  }

  /** After every row is placed, since a manager may be listed below their people. */
  linkManagers(): void {
    for (const { row, person } of this.#listed.values()) {
      const key = personKey(row.manager);
      if (!key || this.#faultyKeys.has(key)) continue;
      const [manager, namesake] = this.#peopleMeantBy(key);
      if (!manager) this.#report(row, `The manager "${row.manager}" is neither in the file nor in the company.`);
      else if (namesake)
        this.#report(row, `Several people are named "${row.manager}". Give the manager's e-mail address.`);
      else if (manager.status === 'deactivated' && manager.id !== person.managerId)
        this.#report(row, `The manager "${row.manager}" is deactivated.`);
      // Personnel systems list the head of the company as their own manager.
      else if (manager !== person) person.managerId = manager.id;
    }
  }

  /** After every row is placed, since two people may swap their numbers. */
  checkStaffNumbers(): void {
    const rowsByNumber = new Map<string, number>();
    for (const { row, person } of this.#listed.values()) {
      const { staffNo } = person;
      if (!staffNo) continue;
      const [earlierRow, holder] = [rowsByNumber.get(staffNoKey(staffNo)), this.#directory.withStaffNo(staffNo)];
      if (earlierRow) this.#report(row, `The person on row ${earlierRow} has the staff number "${staffNo}" too.`);
      else if (holder && !this.#listed.has(holder.email))
        this.#report(row, `${holder.name} already has the staff number "${staffNo}".`);
      else rowsByNumber.set(staffNoKey(staffNo), row.row);
    }
  }

  finish(): ImportPlan {
    const listed = [...this.#listed.values()];
    const after = this.#directory.withChanges(
      listed.map(({ person }) => person),
      this.#newDepartments,
    );
    const looping = findLoops(
      listed.map(({ person }) => person.id),
      (id) => after.people.get(id)?.managerId,
    );
    for (const { row, person } of listed) if (looping.has(person.id)) this.#report(row, managerLoopMessage(person));
    if (this.#problems.length > 0) throw rowsRefusal(this.#problems);

    const people = listed.map(({ row: { row }, person }) => {
      const before = this.#directory.people.get(person.id);
      return { row, person, isNew: !before, changes: before ? changesBetween(after, before, person) : [] };
    });
    return {
      people: people.filter(({ isNew, changes }) => isNew || changes.length > 0),
      newDepartments: this.#newDepartments,
    };
  }

  #peopleMeantBy(key: string): (User | undefined)[] {
    if (key.includes('@')) return [this.#listed.get(key)?.person ?? this.#directory.withEmail(key)];
    this.#byName ??= peopleByName([
      ...Array.from(this.#listed.values(), ({ person }) => person),
      ...[...this.#directory.people.values()].filter(({ email }) => !this.#listed.has(email)),
    ]);
    return this.#byName.get(key) ?? [];
  }

  #read(row: StaffRow): ReturnType<typeof rowSchema.parse> | undefined {
    if (Object.values(row).some((cell) => String(cell).includes('\ufffd'))) {
      this.#report(row, 'This row has characters that are not UTF-8. Save the file as CSV UTF-8 or as .xlsx.');
      return undefined;
    }
    const roles = row.roles.split(/[,;|，；、]/).filter((role) => role.trim());
    const { data, error } = rowSchema.safeParse({ ...row, roles, department: row.department || undefined });
    for (const { path, message } of error?.issues ?? []) {
      const column = path[0] as keyof StaffRow;
      const cell = String(row[column]).slice(0, CELL_QUOTED);
      this.#report(row, `Column "${column}" ${cell ? `holds "${cell}"` : 'is empty'}. ${message}`);
    }
    return data;
  }

  #departmentNamed(name: string, row: StaffRow, person: User): string {
    const key = departmentKey(name);
    const [match, ...others] = this.#departmentsByName.get(key) ?? [];
    if (match) {
      if ([match, ...others].some(({ id }) => id === person.departmentId)) return person.departmentId;
      if (others.length > 0)
        this.#report(row, `Several departments are named "${name}". Give them different names first.`);
      return match.id;
    }
    const department = {
      id: randomUUID(),
      companyId: person.companyId,
      name,
      parentId: this.#directory.rootDepartment.id,
    };
    this.#departmentsByName.set(key, [department]);
    this.#newDepartments.push(department);
    return department.id;
  }

  #report({ row }: StaffRow, message: string): void {
    this.#problems.push({ row, message });
  }
}
