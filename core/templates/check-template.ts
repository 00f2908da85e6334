import { isEmptyScope } from '../access/scope';
import { isTable, kindOf, type Field, type SettingProblems as Problems } from '../forms';
import type { Lists } from '../lists';
import type { FieldErrors } from '../refusal';
import { isBlankText } from '../text';
import { checkListUse } from './check-list-use';
import { checkDefault } from './check-default';
import { checkRules } from './check-rules';
import { checkStep } from './check-step';
import { checkStepFields } from './check-step-fields';
import type { TemplateDefinition } from './schema';

/** What stops a template from being published, by path: `name`, `fields.2.options`, `fields.3.columns.0.key`, `route.0.when`. */
export function checkTemplate(definition: TemplateDefinition, lists?: Lists): FieldErrors {
  const { name, fields, route, useScope, confidential, copyTo } = definition;
  const ruleProblems = checkRules(definition, lists);
  const problems: Problems = {
    name: isBlankText(name) && 'Enter a name.',
    fields: fields.length === 0 && 'Add at least one field.',
    ...checkEach('fields', fields, (field) => checkField(field, fields)),
    route: route.length === 0 && 'Add at least one step.',
    ...checkEach('route', route, (step) => checkStep(step, definition)),
    ...ruleProblems,
    // This reads every rule, so it waits until they are known to be sound and not too many.
    ...(Object.keys(ruleProblems).length === 0 && checkStepFields(definition)),
    ...(lists && checkListUse(fields, lists)),
    useScope: isEmptyScope(useScope) && 'Choose who may use this form.',
    copyTo: confidential && copyTo && !isEmptyScope(copyTo) && 'A confidential form cannot be copied to anyone.',
  };
  return Object.fromEntries(Object.entries(problems).filter((entry): entry is [string, string] => Boolean(entry[1])));
}

function checkEach<T>(path: string, items: readonly T[], check: (item: T) => Problems): Problems {
  return Object.fromEntries(
    items.flatMap((item, index) => Object.entries(check(item)).map(([key, text]) => [`${path}.${index}.${key}`, text])),
  );
}

function checkField(field: Field, siblings: readonly Field[], outer: readonly Field[] = []): Problems {
  const { type, min, max } = field;
  const columns = isTable(field) ? (field.columns ?? []) : [];
  return {
    key: siblings.find(({ key }) => key === field.key) !== field && `Another field has the key “${field.key}”.`,
    label: isBlankText(field.label) && 'Enter a label.',
    min: min !== undefined && max !== undefined && min > max && 'The minimum is above the maximum.',
    default: checkDefault(field),
    ...kindOf(type).checkSettings?.(field, [...siblings, ...outer]),
    ...checkEach('columns', columns, (column) =>
      isTable(column) ? { type: 'A table cannot hold a table.' } : checkField(column, columns, siblings),
    ),
  };
}
