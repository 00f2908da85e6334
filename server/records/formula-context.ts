import { scopeMemberOf, type Company, type FlowContext, type FormulaContext } from '@form-approval/core';

/** What an applicant's form is worked out against today. */
export function formulaContextFor(
  company: Company,
  { today, applicant, directory }: Pick<FlowContext, 'today' | 'applicant' | 'directory'>,
): FormulaContext {
  return { today, calendar: company, applicant: scopeMemberOf(applicant, directory), lookUp: () => undefined };
}
