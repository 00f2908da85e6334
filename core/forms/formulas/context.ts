import type { ScopeMember } from '../../access/scope';
import type { WorkCalendar } from '../../calendar';
import type { Lists } from '../../lists/list-index';

/** All that a form's rules may read besides its answers. The server and the app each make one. */
export interface FormulaContext {
  /** The day in the company's time zone. */
  today: string;
  calendar: WorkCalendar;
  applicant: ScopeMember;
  lists: Lists;
  /** The items that a submitted round has chosen, as they were then. */
  keptItems?: Lists;
}
