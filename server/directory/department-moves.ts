import type { Directory } from '@form-approval/core';

export function hasDepartmentMoved(before: Directory, after: Directory): boolean {
  return [...before.departments.values()].some(({ id, parentId }) => after.departments.get(id)?.parentId !== parentId);
}
