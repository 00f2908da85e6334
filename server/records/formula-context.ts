import { scopeMemberOf, type Company, type FlowContext, type FormulaContext, type Lists } from '@form-approval/core';

/** What an applicant's form is worked out against today. */
export function formulaContextFor(
  company: Company,
  { today, applicant, directory }: Pick<FlowContext, 'today' | 'applicant' | 'directory'>,
  lists: Lists,
): FormulaContext {
  return { today, calendar: company, applicant: scopeMemberOf(applicant, directory), lists };
}
