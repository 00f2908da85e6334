import type { FieldErrors } from '../../refusal';
import type { Field, Values } from '../schema';
import type { Cell } from './cells';
import type { Result } from './results';
import type { Rule } from './rules';

/** What the rules make of one row of a table, or of the form's own fields. */
export interface ResolvedFields {
  /** The values as they were given. */
  typed: Values;
  /** The fields that their conditions show, in order. At a step, they are only those that its approver affects. */
  shown: Field[];
  /** What would be submitted: calculated values filled in, hidden and blank ones left out. */
  values: Values;
  /** The keys of the fields whose "required if" holds. */
  requiredKeys: string[];
  /** By key, the message of the first check that fails on each field. */
  failedChecks: FieldErrors;
}

interface Outcome {
  inputs: Result[];
  result: Result;
}

export function areSameItems(a: readonly unknown[], b: readonly unknown[] | undefined): boolean {
  return a.length === b?.length && a.every((item, index) => item === b[index]);
}

/**
 * The form's own fields, or one row, while they are worked out. Whatever has the same inputs as in the sheet before it
 * is taken over as the very same object, so a keystroke works out, and draws again, only what follows from it.
 */
export class Sheet {
  readonly typed: Values;
  /** A hidden field has no cell. */
  readonly cells = new Map<Field, Cell>();
  /** These have cells, which rules can read, but are not put before whoever fills the form in. */
  readonly unlisted = new Set<Field>();
  readonly requiredKeys: string[] = [];
  readonly failedChecks: FieldErrors = {};
  private outcomes?: Map<Rule, Outcome>;
  private previous?: Sheet;
  private resolved?: ResolvedFields;
  private hasChanged: boolean;

  constructor(typed: Values, previous: Sheet | undefined) {
    this.typed = typed;
    this.previous = previous;
    this.hasChanged = typed !== previous?.typed;
  }

  fill<Source>(field: Field, source: Source, makeCell: (field: Field, source: Source) => Cell): void {
    const earlier = this.previous?.cells.get(field);
    this.cells.set(field, earlier && earlier.source === source ? earlier : makeCell(field, source));
  }

  resultOf(rule: Rule, inputs: Result[], evaluate: () => Result): Result {
    const earlier = this.previous?.outcomes?.get(rule);
    const outcome: Outcome = earlier && areSameItems(inputs, earlier.inputs) ? earlier : { inputs, result: evaluate() };
    this.hasChanged ||= outcome.result !== earlier?.result;
    (this.outcomes ??= new Map()).set(rule, outcome);
    return outcome.result;
  }

  finish(fields: readonly Field[]): ResolvedFields {
    this.resolved = (!this.hasChanged && this.previous?.resolved) || this.collect(fields);
    // Otherwise every keystroke's sheet would stay in memory.
    this.previous = undefined;
    return this.resolved;
  }

  private collect(fields: readonly Field[]): ResolvedFields {
    const { typed, requiredKeys, failedChecks } = this;
    const shown = fields.filter((field) => this.cells.has(field) && !this.unlisted.has(field));
    const values: Values = {};
    for (const field of fields) {
      const value = this.cells.get(field)?.value;
      if (value !== undefined) values[field.key] = value;
    }
    return { typed, shown, values, requiredKeys, failedChecks };
  }
}
