import type { Values } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

export function valuesOfEarlierRound({ earlierRounds }: FormRecord, round: number): Values | undefined {
  return earlierRounds.find((earlier) => earlier.round === round)?.values;
}

/** The values as last submitted. For the applicant of a returned form, `record.values` holds their unsent edits. */
export function submittedValuesOf(record: FormRecord): Values {
  return valuesOfEarlierRound(record, record.round) ?? record.values;
}
