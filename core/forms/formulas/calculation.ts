import { checkListedChoice } from '../../lists/listed-choices';
import { isTable, rowsOf } from '../kinds';
import type { Check, Condition, Field, Values } from '../schema';
import { calculatedCell, readCell, typedCell } from './cells';
import type { FormulaContext } from './context';
import { evaluateRule } from './evaluate';
import { Plan, type PlannedField } from './plan';
import { BLANK, ResultList, UNKNOWN, type Result } from './results';
import type { Rule } from './rules';
import { areSameItems, Sheet, type ResolvedFields } from './sheet';
import { columnsOf, findTarget, type Target } from './targets';
import { Workspace } from './workspace';

const OVERWORKED = 'These numbers are too long to work out exactly. Use fewer rows or fewer decimals.';

export interface CalculationInput {
  fields: readonly Field[];
  typed: Values;
  context?: FormulaContext;
  checks?: readonly Check[];
  /** The values were stored by a submit. Each stands as it is, and none is calculated. */
  isSubmitted?: boolean;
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
    const { fields, typed, context, checks = [] } = input;
    this.input = input;
    this.plan = Plan.of(fields);
    this.workspace = new Workspace(context);
    this.previous = previous?.input.context === context && !previous?.workspace.isOverworked ? previous : undefined;
    this.formSheet = new Sheet(typed, this.previous?.formSheet);

    for (const planned of this.plan.order) this.inEachSheet(planned, (sheet) => this.settle(planned, sheet));
    for (const planned of this.plan.order) if (planned.requiredIf) this.applyRequiredIf(planned);
    for (const check of checks) this.applyCheck(check);
    this.form = this.finish();
    this.previous = undefined;
  }

  /** Gives nothing where the condition is blank or unknown. */
  test(condition: Condition): boolean | undefined {
    const result = this.run(this.plan.ruleFor(condition), this.formSheet);
    return typeof result === 'boolean' ? result : undefined;
  }

  private inEachSheet({ field, table }: Pick<Target, 'field' | 'table'>, work: (sheet: Sheet) => void): void {
    const { isOverworked } = this.workspace;
    if (table) this.rowSheets.get(table)?.forEach(work);
    else work(this.formSheet);
    if (this.workspace.isOverworked !== isOverworked) this.formSheet.failedChecks[(table ?? field).key] = OVERWORKED;
  }

  private settle({ field, table, showIf, computed }: PlannedField, sheet: Sheet): void {
    const { fields, context, isSubmitted } = this.input;
    const typed = sheet.typed[field.key];
    const isShown = !field.showIf || (isSubmitted && typed !== undefined) || this.run(showIf, sheet) === true;
    if (!isShown) return;

    if (field.computed && !isSubmitted) sheet.fill(field, this.run(computed, sheet), calculatedCell);
    else sheet.fill(field, typed, typedCell);
    const listProblem = field.listId && checkListedChoice(field, sheet.cells.get(field)?.value, fields, context?.lists);
    if (listProblem) sheet.failedChecks[field.key] = listProblem;
    if (isTable(field) && !table) {
      const earlier = this.previous?.rowSheets.get(field);
      const sheets = rowsOf(field, typed).map((row, index) => new Sheet(row, earlier?.[index]));
      this.rowSheets.set(field, sheets);
    }
  }

  private applyRequiredIf(planned: PlannedField): void {
    const { field, requiredIf } = planned;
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
    this.inEachSheet(target, (sheet) => {
      if (sheet.cells.has(field) && this.run(rule, sheet) === false) sheet.failedChecks[field.key] ??= check.message;
    });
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
