import type { FieldErrors, RefusalCode } from '@form-approval/core';
import type { ErrorBody } from '@form-approval/core/api';

/** Why a call failed: the server refused it, or (`unreachable`) no answer came, so it may or may not have happened. */
export class ApiError extends Error {
  readonly code: RefusalCode | 'unreachable';
  /** Messages by field key, on a 422. */
  readonly fields: FieldErrors;
  /** What is wrong with an imported file, by row. */
  readonly rows: NonNullable<ErrorBody['rows']>;

  constructor({ error, message, fields = {}, rows = [] }: ErrorBody) {
    super(message);
    this.name = 'ApiError';
    this.code = error as ApiError['code'];
    this.fields = fields;
    this.rows = rows;
  }
}

export function unreachable(): ApiError {
  return new ApiError({ error: 'unreachable', message: "Can't reach server" });
}

export function hasCode(error: unknown, ...codes: ApiError['code'][]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether trying the same call again may work. */
export function isUnreachable(error: unknown): boolean {
  return hasCode(error, 'unreachable', 'unavailable');
}

export function fieldErrors(error: unknown): FieldErrors {
  return error instanceof ApiError ? error.fields : {};
}

/** Words that are fit to show to the user. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
