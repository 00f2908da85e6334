import {
  amountsPricedBy,
  dependentsOf,
  displayValue,
  FieldNames,
  kindOf,
  stepAt,
  type Condition,
  type Dependent,
  type DisplayContext,
  type FieldPlace,
  type RulePlace,
  type TemplateDefinition,
} from '@form-approval/core';

import { nameOfField, opWords } from '@/components/builder/words';

/** Only if “Total” is above 5,000 */
export function describeCondition(
  condition: Condition | undefined,
  place: RulePlace,
  context: DisplayContext,
): string | undefined {
  function describe(part: Condition): string {
    if ('all' in part || 'any' in part) {
      const words = 'all' in part ? part.all.map(describe).join(' and ') : part.any.map(describe).join(' or ');
      return part === condition ? words : `(${words})`;
    }
    if ('applicantIn' in part) return 'the applicant is among those chosen';
    if ('formula' in part) return new FieldNames(place).toLabels(part.formula) || '…';

    const field = [...(place.table?.columns ?? []), ...place.fields].find(({ key }) => key === part.field);
    if (!field) return '…';
    const spell = (value: unknown): string =>
      kindOf(field.type).comparison?.describe?.(value, context) ?? displayValue(field.type, value, context);
    const values = [part.value].flat().map(spell).join(', ');
    return `“${nameOfField(field)}” ${opWords(part.op, field.type)} ${values || '…'}`;
  }
  return condition && `Only if ${describe(condition)}`;
}

const WHEN_DROPPED = {
  showIf: 'will always be shown',
  requiredIf: 'will be optional',
  computed: 'will be typed in, not calculated',
  when: 'will always be asked',
  check: 'will go with it',
};

/** What removing a field would do to each rule that reads it. */
export function describeRemoval(definition: TemplateDefinition, place: FieldPlace): string {
  function nameOfHolder(rule: Dependent['rule']): string {
    if (rule.setting === 'when') return `The step “${stepAt(definition.route, rule.step.order).name}”`;
    return rule.setting === 'check' ? `The check “${rule.source.message}”` : `“${nameOfField(rule.field)}”`;
  }
  const sentences = dependentsOf(definition, place).map(({ rule, fate }) => {
    const outcomes = {
      dropped: WHEN_DROPPED[rule.setting],
      reduced: 'will lose one of its conditions',
      broken: 'has a formula that you will have to mend',
    };
    return `${nameOfHolder(rule)} ${outcomes[fate]}.`;
  });
  for (const { order, approverType, approverRef } of definition.route) {
    if (approverType === 'field' && !place.table && approverRef === place.key) {
      sentences.push(`The step “${stepAt(definition.route, order).name}” will need another approver.`);
    }
  }
  for (const amount of amountsPricedBy(definition, place)) {
    sentences.push(`“${nameOfField(amount)}” will need another currency.`);
  }
  return [...new Set(sentences), 'Forms already submitted keep it.'].join(' ');
}
