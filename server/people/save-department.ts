import { randomUUID } from 'node:crypto';
import { checkDepartment, notFound, refuseIfInvalid, type Department } from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import type { Services } from '../services';
import { changePeople, type Actor, type PeopleChange } from './change-people';

type DepartmentPatch = Parsed<'PATCH /departments/:id', 'body'>;

export function addDepartment(
  services: Services,
  actor: Actor,
  input: Parsed<'POST /departments', 'body'>,
): Promise<Department> {
  const blank = { id: randomUUID(), companyId: actor.company.id, name: input.name };
  return changePeople(services, actor, (change) => applyPatch(change, blank, input));
}

export function updateDepartment(
  services: Services,
  actor: Actor,
  id: string,
  patch: DepartmentPatch,
): Promise<Department> {
  return changePeople(services, actor, (change) => {
    const before = change.directory.departments.get(id);
    if (!before) throw notFound('department');
    return applyPatch(change, before, patch);
  });
}

async function applyPatch(
  { directory, save, audit }: PeopleChange,
  before: Department,
  patch: DepartmentPatch,
): Promise<Department> {
  const rootId = directory.rootDepartment.id;
  const parentId = patch.parentId === undefined ? before.parentId : patch.parentId;
  const department: Department = {
    ...before,
    name: patch.name ?? before.name,
    parentId: parentId ?? (before.id === rootId ? undefined : rootId),
    headId: patch.headId === undefined ? before.headId : (patch.headId ?? undefined),
  };
  refuseIfInvalid(checkDepartment(directory, department), 'This department cannot be saved.');
  await save({ departments: [department] });

  const data = {
    id: department.id,
    name: department.name,
    parentName: department.parentId && directory.departments.get(department.parentId)?.name,
    head: department.headId ? directory.refTo(department.headId) : undefined,
  };
  await audit(
    directory.departments.has(before.id)
      ? { type: 'department_changed', data: { ...data, formerName: before.name } }
      : { type: 'department_added', data },
  );
  return department;
}
