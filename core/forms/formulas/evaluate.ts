import { includesMember } from '../../access/scope';
import { isBlankText } from '../../text';
import { toFraction } from './fractions';
import { ANSWERS_DESPITE_GAPS, OPERATIONS } from './operations';
import { BLANK, UNKNOWN, type Result } from './results';
import type { Rule } from './rules';
import { readsFields, referencesOf, type Call, type Formula } from './tree';
import type { Workspace } from './workspace';

interface Evaluation {
  rule: Rule;
  /** What each of the rule's targets reads as. */
  inputs: readonly Result[];
  workspace: Workspace;
}

export function evaluateRule(rule: Rule, inputs: Evaluation['inputs'], workspace: Workspace): Result {
  return workspace.overwork ? UNKNOWN : evaluate(rule.formula, { rule, inputs, workspace });
}

function evaluate(part: Formula | undefined, within: Evaluation): Result {
  const { context } = within.workspace;
  switch (part?.kind) {
    case 'literal':
      return part.value;
    case 'field':
      return within.inputs[within.rule.paths.indexOf(part.path)] ?? UNKNOWN;
    case 'applicant':
      return context ? includesMember(part.scope, context.applicant) : UNKNOWN;
    case 'call':
      return evaluateCall(part, within);
    case undefined:
      return BLANK;
  }
}

function evaluateCall({ name, args }: Call, within: Evaluation): Result {
  if (name === 'IF') return evaluateIf(args, within);
  const results: Result[] = [];
  let hasFilledField = false;
  for (const arg of args) {
    const result = evaluate(arg, within);
    hasFilledField ||= result !== BLANK && readsFields(arg);
    results.push(result);
  }

  const gap = !hasFilledField && results.includes(BLANK) ? BLANK : UNKNOWN;
  if (!ANSWERS_DESPITE_GAPS.has(name) && (gap === BLANK || results.includes(UNKNOWN))) return gap;
  return (name === 'LOOKUP' ? lookUp(args, results, within) : OPERATIONS[name](results, within.workspace)) ?? gap;
}

function evaluateIf([test, ...branches]: Formula[], within: Evaluation): Result {
  const answer = evaluate(test, within);
  if (typeof answer === 'boolean') return evaluate(branches[answer ? 0 : 1], within);
  if (answer !== BLANK) return UNKNOWN;
  return branches.flatMap(referencesOf).every((field) => evaluate(field, within) === BLANK) ? BLANK : UNKNOWN;
}

function lookUp([choice]: Formula[], [item, column]: Result[], { rule, workspace }: Evaluation): Result | undefined {
  const listId = choice?.kind === 'field' && rule.targets[rule.paths.indexOf(choice.path)]?.field.listId;
  if (!listId || typeof item !== 'string' || typeof column !== 'string') return undefined;
  const { lists, keptItems } = workspace.context ?? {};
  const kept = keptItems?.get(listId);
  const found = (kept?.find(item) ? kept : lists?.get(listId))?.lookUp(item, column) ?? '';
  if (typeof found === 'number') return toFraction(found);
  return isBlankText(found) ? undefined : found;
}
