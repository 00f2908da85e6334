import type { Condition } from '@form-approval/core';

export function is(field: string, ...answers: [string, ...string[]]): Condition {
  return answers.length === 1 ? { field, op: 'eq', value: answers[0] } : { field, op: 'in', value: answers };
}

export function isNot(field: string, answer: string): Condition {
  return { field, op: 'ne', value: answer };
}

export function ticked(field: string): Condition {
  return { field, op: 'eq', value: true };
}

export function above(field: string, limit: number): Condition {
  return { field, op: 'gt', value: limit };
}

export function below(field: string, limit: number): Condition {
  return { field, op: 'lt', value: limit };
}
