import type { ScopeMember } from '../../access/scope';
import type { WorkCalendar } from '../../calendar';

/** All that a form's rules may read besides its answers. The server and the app each make one. */
export interface FormulaContext {
  /** The day in the company's time zone. */
  today: string;
  calendar: WorkCalendar;
  applicant: ScopeMember;
  /** What a shared list's item holds in one of its columns, if anything. */
  lookUp: (listId: string, itemName: string, column: string) => string | number | undefined;
}
