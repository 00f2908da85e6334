import { includesMember } from '../../access/scope';
import { isBlankText } from '../../text';
import { toFraction } from './fractions';
import { ANSWERS_DESPITE_GAPS, OPERATIONS } from './operations';
import { BLANK, UNKNOWN, type Result } from './results';
import type { Rule } from './rules';
import { readsFields, referencesOf, type Call, type Formula } from './tree';
import type { Workspace } from './workspace';

/** Works a rule out. `inputs` holds what each of its targets reads as. */
export function evaluateRule(
  { formula, paths, targets }: Rule,
  inputs: readonly Result[],
  workspace: Workspace,
): Result {
  const { context } = workspace;

  function evaluate(part: Formula | undefined): Result {
    switch (part?.kind) {
      case 'literal':
        return part.value;
      case 'field':
        return inputs[paths.indexOf(part.path)] ?? UNKNOWN;
      case 'applicant':
        return context ? includesMember(part.scope, context.applicant) : UNKNOWN;
      case 'call':
        return evaluateCall(part);
      case undefined:
        return BLANK;
    }
  }

  function evaluateCall({ name, args }: Call): Result {
    if (name === 'IF') return evaluateIf(args);
    const results: Result[] = [];
    let hasFilledField = false;
    for (const arg of args) {
      const result = evaluate(arg);
      hasFilledField ||= result !== BLANK && readsFields(arg);
      results.push(result);
    }

    const gap = !hasFilledField && results.includes(BLANK) ? BLANK : UNKNOWN;
    if (!ANSWERS_DESPITE_GAPS.has(name) && (gap === BLANK || results.includes(UNKNOWN))) return gap;
    return (name === 'LOOKUP' ? lookUp(args, results) : OPERATIONS[name](results, workspace)) ?? gap;
  }

  function evaluateIf([test, ...branches]: Formula[]): Result {
    const answer = evaluate(test);
    if (typeof answer === 'boolean') return evaluate(branches[answer ? 0 : 1]);
    const isAllBlank = answer === BLANK && branches.flatMap(referencesOf).every((field) => evaluate(field) === BLANK);
    return isAllBlank ? BLANK : UNKNOWN;
  }

  function lookUp([choice]: Formula[], [item, column]: Result[]): Result | undefined {
    const listId = choice?.kind === 'field' && targets[paths.indexOf(choice.path)]?.field.listId;
    if (!listId || typeof item !== 'string' || typeof column !== 'string') return undefined;
    const found = context?.lists.get(listId)?.lookUp(item, column) ?? '';
    if (typeof found === 'number') return toFraction(found);
    return isBlankText(found) ? undefined : found;
  }

  return workspace.isOverworked ? UNKNOWN : evaluate(formula);
}
