import { holdsValue } from '../kinds';
import type { Field } from '../schema';
import { prepareRule, type Rule, type RuleSource } from './rules';
import { columnsOf, stepOfField } from './targets';

/** A field of the form, or a column of `table`, with its rules ready. One that cannot be read is missing. */
export interface PlannedField {
  field: Field;
  table?: Field;
  showIf?: Rule;
  computed?: Rule;
  requiredIf?: Rule;
}

const NO_STEPS: ReadonlySet<number> = new Set();

/** How a form is worked out. It is made once for each template version. */
export class Plan {
  /** Each field comes after those that it reads. Any that are caught in a cycle, or read one that is, come last. */
  readonly order: PlannedField[] = [];
  private readonly fields: readonly Field[];
  /** What each field is still waiting for. After sorting, only those last ones are left. */
  private readonly waiting = new Map<Field, Set<Field>>();
  private readonly reachedFrom = new Map<Field, Set<Field>>();
  private readonly stepsByField = new Map<Field, ReadonlySet<number>>();
  private readonly otherRules = new WeakMap<RuleSource, Rule | undefined>();

  private static readonly made = new WeakMap<readonly Field[], Plan>();

  static of(fields: readonly Field[]): Plan {
    let plan = Plan.made.get(fields);
    if (!plan) Plan.made.set(fields, (plan = new Plan(fields)));
    return plan;
  }

  private constructor(fields: readonly Field[]) {
    this.fields = fields;
    this.sort(fields.flatMap((field) => [this.plan(field), ...columnsOf(field).map((one) => this.plan(one, field))]));
    for (const { field, table, showIf, computed } of this.order) {
      const isTyped = holdsValue(field) && !field.computed;
      const steps = new Set(isTyped ? [] : [...this.stepsReadBy(showIf), ...this.stepsReadBy(computed)]);
      const own = stepOfField(field, table);
      if (own !== undefined) steps.add(own);
      if (steps.size > 0) this.stepsByField.set(field, steps);
    }
  }

  /** The steps whose approvers give a field its value, by filling in the field itself or one that it is worked out from. */
  stepsBehind(field: Field): ReadonlySet<number> {
    return this.stepsByField.get(field) ?? NO_STEPS;
  }

  stepsReadBy(rule: Rule | undefined): ReadonlySet<number> {
    if (!rule || this.stepsByField.size === 0) return NO_STEPS;
    return new Set(rule.targets.flatMap(({ field }) => [...this.stepsBehind(field)]));
  }

  /** A rule that no field holds: a step's condition, or a check. */
  ruleFor(source: RuleSource, table?: Field): Rule | undefined {
    if (!this.otherRules.has(source)) this.otherRules.set(source, prepareRule(source, { fields: this.fields, table }));
    return this.otherRules.get(source);
  }

  /** Whether `to` is caught in a cycle by reading `from`. */
  leadsBackTo(from: Field, to: Field): boolean {
    if (!this.waiting.has(to)) return false;
    let reached = this.reachedFrom.get(from);
    if (!reached) {
      this.reachedFrom.set(from, (reached = new Set([from])));
      for (const field of reached) for (const next of this.waiting.get(field) ?? []) reached.add(next);
    }
    return reached.has(to);
  }

  private plan(field: Field, table?: Field): PlannedField {
    const [showIf, computed, requiredIf] = [field.showIf, field.computed, field.requiredIf].map(
      (source) => source && prepareRule(source, { fields: this.fields, table }),
    );
    return { field, table, showIf, computed, requiredIf };
  }

  /** Kahn's sort. It has no recursion, since a chain of thousands of columns would overflow the stack. */
  private sort(all: PlannedField[]): void {
    const readers = new Map(all.map(({ field }): [Field, PlannedField[]] => [field, []]));
    for (const planned of all) {
      const { field, table, showIf, computed } = planned;
      const inputs = new Set([...(showIf?.targets ?? []), ...(computed?.targets ?? [])].map((target) => target.field));
      if (table) inputs.add(table);
      for (const input of inputs) readers.get(input)?.push(planned);
      if (inputs.size > 0) this.waiting.set(field, inputs);
      else this.order.push(planned);
    }
    for (const { field } of this.order) {
      for (const reader of readers.get(field) ?? []) {
        const inputs = this.waiting.get(reader.field);
        if (inputs?.delete(field) && inputs.size === 0) {
          this.waiting.delete(reader.field);
          this.order.push(reader);
        }
      }
    }
    this.order.push(...all.filter(({ field }) => this.waiting.has(field)));
  }
}
