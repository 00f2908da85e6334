import { checkListedChoice } from '../../lists/listed-choices';
import { isTable, kindOf, rowsOf } from '../kinds';
import type { Check, Condition, Field, Values } from '../schema';
import { calculatedCell, readCell, typedCell } from './cells';
import type { FormulaContext } from './context';
import { evaluateRule } from './evaluate';
import { Plan, type PlannedField } from './plan';
import { BLANK, ResultList, UNKNOWN, type Result } from './results';
import type { Rule } from './rules';
import { areSameItems, Sheet, type ResolvedFields } from './sheet';
import { contextOfBasis, type StepTurn } from './step-turn';
import { columnsOf, findTarget, stepOfField, type Target } from './targets';
import { Workspace } from './workspace';

export interface CalculationInput {
  fields: readonly Field[];
  typed: Values;
  context?: FormulaContext;
  checks?: readonly Check[];
  /** The values were stored by a submit. Each stands as it is, and none is calculated. */
  isSubmitted?: boolean;
  /** An approver is adding to a submitted round. Only their fields, and what follows from those, can change. */
  turn?: StepTurn;
}

/** One pass over a form: every field in its plan's order, a table column by column, then the checks. */
export class Calculation {
  readonly form: ResolvedFields;
  /** By the table's key. */
  readonly rows: Record<string, ResolvedFields[] | undefined> = {};
  private readonly input: CalculationInput;
  private readonly plan: Plan;
  private readonly workspace: Workspace;
  private readonly formSheet: Sheet;
  private readonly rowSheets = new Map<Field, Sheet[]>();
  /** By path, the whole columns that have been read. */
  private readonly columns = new Map<string, ResultList>();
  private previous?: Calculation;

  constructor(input: CalculationInput, previous?: Calculation) {
    const { fields, typed, context, checks = [], turn } = input;
    const roundContext = turn && context ? contextOfBasis(turn.basis, context) : context;
    this.input = input;
    this.plan = Plan.of(fields);
    this.workspace = new Workspace(roundContext);
    this.previous = previous?.input.context === context && !previous?.workspace.overwork ? previous : undefined;
    this.formSheet = new Sheet(typed, this.previous?.formSheet);

    for (const planned of this.plan.order) this.inEachSheet(planned, (sheet) => this.settle(planned, sheet));
    // What an approver enters, such as the day of a payment, is held against the day on which they enter it.
    if (turn && context) this.workspace.context = { ...context, ...roundContext, today: context.today };
    for (const planned of this.plan.order) if (planned.requiredIf) this.applyRequiredIf(planned);
    for (const check of checks) this.applyCheck(check);
    this.workspace.context = roundContext;
    this.form = this.finish();
    this.previous = undefined;
  }

  /** Gives nothing where the condition is blank or unknown, or reads a step's field that has not been filled in. */
  test(condition: Condition): boolean | undefined {
    const rule = this.plan.ruleFor(condition);
    if (![...this.plan.stepsReadBy(rule)].every((step) => this.isReached(step))) return undefined;
    const result = this.run(rule, this.formSheet);
    return typeof result === 'boolean' ? result : undefined;
  }

  private inEachSheet({ field, table }: Pick<Target, 'field' | 'table'>, work: (sheet: Sheet) => void): void {
    const wasOverworked = !!this.workspace.overwork;
    if (table) this.rowSheets.get(table)?.forEach(work);
    else work(this.formSheet);
    const { overwork } = this.workspace;
    if (overwork && !wasOverworked) this.formSheet.failedChecks[(table ?? field).key] = overwork;
  }

  /** Whether the person at work, the applicant or a step's approver, can change the field's value. */
  private isOpen(field: Field): boolean {
    const { turn, isSubmitted } = this.input;
    return turn ? this.plan.stepsBehind(field).has(turn.step) : !isSubmitted;
  }

  /** Whether the step's fields have been filled in, or are being filled in now. */
  private isReached(step: number): boolean {
    const { turn } = this.input;
    return !!turn && (step === turn.step || turn.filled.includes(step));
  }

  private awaitsAnApprover(field: Field): boolean {
    return [...this.plan.stepsBehind(field)].some((step) => this.input.turn?.pending.includes(step) ?? true);
  }

  private isShown({ field, table, showIf }: PlannedField, sheet: Sheet): boolean {
    const step = stepOfField(field, table);
    if (!this.isOpen(field) && sheet.typed[field.key] !== undefined) return true;
    return (step === undefined || this.isReached(step)) && (!field.showIf || this.run(showIf, sheet) === true);
  }

  private calculate({ field, computed }: PlannedField, sheet: Sheet): void {
    sheet.fill(field, this.workspace.boundText(this.run(computed, sheet)), calculatedCell);
    const value = sheet.cells.get(field)?.value;
    if (!this.isOpen(field)) {
      // The stored value stands. It is worked out only for the exact fraction behind it.
      if (value !== sheet.typed[field.key]) sheet.fill(field, sheet.typed[field.key], typedCell);
    } else if (this.awaitsAnApprover(field)) {
      // A balance may be missing or too low only because an approver has yet to enter their part of it.
      const isTooLow = value !== undefined && !!kindOf(field.type).check?.(value, { ...field, max: undefined });
      if (isTooLow) sheet.fill(field, UNKNOWN, calculatedCell);
      if (isTooLow || value === undefined) sheet.unlisted.add(field);
    }
  }

  private settle(planned: PlannedField, sheet: Sheet): void {
    const { field, table } = planned;
    const { fields, context, isSubmitted, turn } = this.input;
    const typed = sheet.typed[field.key];
    if (!this.isShown(planned, sheet)) return;

    if (field.computed && !isSubmitted) this.calculate(planned, sheet);
    else sheet.fill(field, typed, typedCell);
    if (turn && ![field, ...columnsOf(field)].some((one) => this.isOpen(one))) {
      sheet.unlisted.add(field);
    } else if (field.listId) {
      const problem = checkListedChoice(field, sheet.cells.get(field)?.value, fields, context?.lists);
      if (problem) sheet.failedChecks[field.key] = problem;
    }
    if (isTable(field) && !table) {
      const earlier = this.previous?.rowSheets.get(field);
      const sheets = rowsOf(field, typed).map((row, index) => new Sheet(row, earlier?.[index]));
      this.rowSheets.set(field, sheets);
    }
  }

  private applyRequiredIf(planned: PlannedField): void {
    const { field, requiredIf } = planned;
    if (!this.isOpen(field)) return;
    this.inEachSheet(planned, (sheet) => {
      if (sheet.cells.has(field) && this.run(requiredIf, sheet) === true) sheet.requiredKeys.push(field.key);
    });
  }

  /** A check on a column is made in each row. One on a hidden field is not made, since nobody could see its message. */
  private applyCheck(check: Check): void {
    const target = findTarget(check.field, this.input);
    if (!target) return;
    const { field, table } = target;
    const rule = this.plan.ruleFor(check, table);
    if (!this.isCheckDue(rule, target)) return;
    this.inEachSheet(target, (sheet) => {
      if (!sheet.cells.has(field) || this.run(rule, sheet) !== false) return;
      sheet.failedChecks[field.key] ??= check.message;
      sheet.unlisted.delete(field);
      if (table) this.formSheet.unlisted.delete(table);
    });
  }

  /** A check that reads a step's field, or shows on one, is made at that step's approval and not at the submit. */
  private isCheckDue(rule: Rule | undefined, { field, table }: Target): boolean {
    const { turn } = this.input;
    const steps = [...this.plan.stepsReadBy(rule), stepOfField(field, table)].filter((step) => step !== undefined);
    return turn ? steps.includes(turn.step) : steps.length === 0;
  }

  private run(rule: Rule | undefined, sheet: Sheet): Result {
    if (!rule) return UNKNOWN;
    const inputs = rule.targets.map((target, index) =>
      target.isColumn
        ? this.readColumn(rule.paths[index] ?? '', target)
        : readCell((target.table ? sheet : this.formSheet).cells.get(target.field), target),
    );
    return sheet.resultOf(rule, inputs, () => evaluateRule(rule, inputs, this.workspace));
  }

  private readColumn(path: string, target: Target): Result {
    let column = this.columns.get(path);
    if (!column) {
      const sheets = (target.table && this.rowSheets.get(target.table)) ?? [];
      const items = sheets.map(({ cells }) => readCell(cells.get(target.field), target));
      const earlier = this.previous?.columns.get(path);
      column = earlier && areSameItems(items, earlier.items) ? earlier : new ResultList(items);
      this.columns.set(path, column);
    }
    return column.filled.length > 0 ? column : BLANK;
  }

  private finish(): ResolvedFields {
    const form = this.formSheet.finish(this.input.fields);
    const values = { ...form.values };
    for (const [table, sheets] of this.rowSheets) {
      const rows = (this.rows[table.key] = sheets.map((sheet) => sheet.finish(columnsOf(table))));
      if (rows.length > 0) values[table.key] = rows.map((row) => row.values);
    }
    return { ...form, values };
  }
}
