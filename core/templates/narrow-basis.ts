import type { RoundBasis } from '../forms';
import type { TemplateDefinition } from './schema';
import { rulesOf, singlesOf } from './template-rules';

/** A round's basis for an approver's app, with only those of the applicant's roles and departments that a field tests. */
export function narrowBasis({ applicant, ...basis }: RoundBasis, template: TemplateDefinition): RoundBasis {
  const scopes = rulesOf(template)
    .filter(({ setting }) => setting !== 'when')
    .flatMap(singlesOf)
    .flatMap((condition) => ('applicantIn' in condition ? condition.applicantIn : []));
  const roles = applicant.roles.filter((role) => scopes.some((scope) => scope.roles.includes(role)));
  const departmentIds = applicant.departmentIds.filter((id) =>
    scopes.some((scope) => scope.departmentIds.includes(id) || scope.excludeDepartmentIds?.includes(id)),
  );
  return { ...basis, applicant: { id: applicant.id, roles, departmentIds } };
}
