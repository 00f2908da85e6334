import type { Scope } from '../access/schema';
import { NOBODY } from '../access/scope';
import type { Directory } from '../people';
import type { FieldErrors } from '../refusal';
import type { TemplateDefinition } from './schema';
import { rulesOf, singlesOf } from './template-rules';

const NOT_OURS = "Choose from your company's people and departments.";

/** A template may name only its own company's people and departments. */
export function checkTemplatePeople(template: TemplateDefinition, { people, departments }: Directory): FieldErrors {
  const errors: FieldErrors = {};
  template.route.forEach(({ approverType, approverRef }, index) => {
    if (approverType === 'user' && approverRef && !people.has(approverRef)) {
      errors[`route.${index}.approverRef`] = 'Choose someone who works at your company.';
    }
  });

  const isKnown = ({ userIds, departmentIds, excludeDepartmentIds = [] }: Scope): boolean =>
    userIds.every((id) => people.has(id)) &&
    [...departmentIds, ...excludeDepartmentIds].every((id) => departments.has(id));
  for (const scope of ['useScope', 'browseScope', 'copyTo'] as const) {
    if (!isKnown(template[scope] ?? NOBODY)) errors[scope] = NOT_OURS;
  }
  for (const rule of rulesOf(template)) {
    if (singlesOf(rule).some((one) => 'applicantIn' in one && !isKnown(one.applicantIn))) errors[rule.path] = NOT_OURS;
  }
  return errors;
}
