import type { Condition, JobRole, RouteStep } from '@form-approval/core';

export function manager(name = 'Manager approval', when?: Condition): RouteStep {
  return { order: 0, name, approverType: 'manager', rule: 'any', ...(when && { when }) };
}

/** A step that any one holder of the role decides. */
export function role(holder: JobRole, name: string, when?: Condition): RouteStep {
  return { ...manager(name, when), approverType: 'role', approverRef: holder };
}

/** The second choice takes a form that is about the role's holders, or is from one of them or their staff. */
export function confidentialReview(holder: JobRole, secondChoice: JobRole): RouteStep {
  return { ...role(holder, 'Confidential review'), secondChoice };
}

export function executive(when?: Condition): RouteStep {
  return role('executive', 'Executive approval', when);
}
