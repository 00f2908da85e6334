/** Every way in which the product says no, with its HTTP status. */
export const REFUSAL_STATUS = {
  unauthenticated: 401,
  invalid_credentials: 401,
  company_suspended: 403,
  account_locked: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  stale_revision: 409,
  template_changed: 409,
  template_unavailable: 409,
  too_large: 413,
  invalid: 422,
  no_approver: 422,
  update_required: 426,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** Messages by field key. A nested input is named by its dotted path, such as `items.2.amount`. */
export type FieldErrors = Record<string, string>;

export interface RefusalDetails {
  fields?: FieldErrors;
  rows?: { row: number; message: string }[];
}

/** An expected "no", whose message is fit to show to the user. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

/** Also the answer for what exists but may not be seen. */
export function notFound(thing: string): Refusal {
  return new Refusal('not_found', `That ${thing} was not found.`);
}

export function invalidField(key: string, message: string): Refusal {
  return new Refusal('invalid', message, { fields: { [key]: message } });
}

export function refuseIfInvalid(fields: FieldErrors, message = 'Some fields need your attention.'): void {
  if (Object.keys(fields).length > 0) throw new Refusal('invalid', message, { fields });
}
