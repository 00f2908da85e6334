import { Refusal } from '@form-approval/core';

/** A fault of the file as a whole. */
export function fileRefusal(message: string, row = 1): Refusal {
  return new Refusal('invalid', message, { rows: [{ row, message }] });
}
