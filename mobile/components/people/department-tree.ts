import type { ListedDepartment } from '@form-approval/core/api';

export type NestedDepartment = ListedDepartment & { depth: number };

/** Each department followed by those below it. */
export function asTree(departments: readonly ListedDepartment[]): NestedDepartment[] {
  const children = new Map<string | undefined, ListedDepartment[]>();
  for (const department of departments) {
    children.set(department.parentId, [...(children.get(department.parentId) ?? []), department]);
  }
  const below = (parentId: string | undefined, depth: number): NestedDepartment[] =>
    (children.get(parentId) ?? []).flatMap((department) => [
      { ...department, depth },
      ...below(department.id, depth + 1),
    ]);
  return below(undefined, 0);
}
