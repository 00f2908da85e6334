import type { Condition, JobRole, RouteStep } from '@form-approval/core';

export function manager(name = 'Manager approval', when?: Condition): RouteStep {
  return { order: 0, name, approverType: 'manager', rule: 'any', ...(when && { when }) };
}

/** A step that any one holder of the role decides. */
export function role(holder: JobRole, name: string, when?: Condition): RouteStep {
  return { ...manager(name, when), approverType: 'role', approverRef: holder };
}

export function executive(when?: Condition): RouteStep {
  return role('executive', 'Executive approval', when);
}
