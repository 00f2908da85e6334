import { countOf, Refusal } from '@form-approval/core';

const MAX_REPORTED = 100;

/** `row` is the number that a spreadsheet shows. */
export interface RowProblem {
  row: number;
  message: string;
}

export function rowsRefusal(problems: RowProblem[]): Refusal {
  const rows = problems.toSorted((a, b) => a.row - b.row).slice(0, MAX_REPORTED);
  const shown = problems.length > rows.length ? ` The first ${rows.length} are listed.` : '';
  return new Refusal(
    'invalid',
    `The file has ${countOf(problems.length, 'problem')}, so nothing was imported.${shown}`,
    { rows },
  );
}
