import {
  AliasNode,
  ColumnNode,
  IdentifierNode,
  PrimitiveValueListNode,
  RawNode,
  SelectionNode,
  SelectQueryNode,
  TableNode,
  ValueNode,
  ValuesNode,
  type InsertQueryNode,
  type JoinNode,
  type OperationNode,
  type ValuesItemNode,
  type WhereNode,
} from 'kysely';

export const COMPANY_COLUMN = 'companyId';

const companyColumn = ColumnNode.create(COMPANY_COLUMN);

/**
 * The one place where a company is applied to queries. The compiler passes it every select, join, insert, update and
 * delete, subqueries included. Tables named inside raw `sql` text are beyond its reach.
 */
export class CompanyScope {
  readonly #company: ValueNode;

  constructor(companyId: string) {
    this.#company = ValueNode.create(companyId);
  }

  where(sources: readonly OperationNode[], where?: WhereNode): WhereNode | undefined {
    const filter = sources.reduce((rest, source) => this.#restrict(source, rest), where?.where);
    return filter && { kind: 'WhereNode', where: filter };
  }

  join(node: JoinNode): JoinNode {
    if (!['InnerJoin', 'LeftJoin'].includes(node.joinType)) throw new Error(`A ${node.joinType} cannot be scoped`);
    const filter = this.#restrict(node.table, node.on?.on);
    return { ...node, on: filter && { kind: 'OnNode', on: filter } };
  }

  insert(node: InsertQueryNode): InsertQueryNode {
    const { columns = [], onConflict } = node;
    if (columns.some(isCompanyColumn)) throw new Error(`A scoped insert sets ${COMPANY_COLUMN} itself`);
    return {
      ...node,
      columns: [companyColumn, ...columns],
      values: this.#insertedRows(node.values),
      onConflict:
        onConflict?.columns && !onConflict.columns.some(isCompanyColumn)
          ? { ...onConflict, columns: [companyColumn, ...onConflict.columns] }
          : onConflict,
    };
  }

  #insertedRows(rows?: OperationNode): OperationNode {
    if (rows && ValuesNode.is(rows))
      return { ...rows, values: rows.values.map((row) => this.#insertedRow(row)) } as ValuesNode;
    if (rows && SelectQueryNode.is(rows)) {
      const company = SelectionNode.create(AliasNode.create(this.#company, IdentifierNode.create(COMPANY_COLUMN)));
      return { ...rows, selections: [company, ...(rows.selections ?? [])] } as SelectQueryNode;
    }
    throw new Error('A scoped insert needs values or a select');
  }

  #insertedRow(row: ValuesItemNode): ValuesItemNode {
    return PrimitiveValueListNode.is(row)
      ? { ...row, values: [this.#company.value, ...row.values] }
      : { ...row, values: [this.#company, ...row.values] };
  }

  #restrict(source: OperationNode, filter?: OperationNode): OperationNode | undefined {
    const table = tableIdentifier(source);
    if (!table) return filter;
    const column = `."${COMPANY_COLUMN}" = `;
    return filter
      ? RawNode.create(['', column, ' and (', ')'], [table, this.#company, filter])
      : RawNode.create(['', column, ''], [table, this.#company]);
  }
}

function isCompanyColumn(node: ColumnNode): boolean {
  return node.column.name === COMPANY_COLUMN;
}

/** The name that a query knows a table by. A `with` query counts as a table, so it must select `companyId`. */
function tableIdentifier(source: OperationNode): OperationNode | undefined {
  if (TableNode.is(source)) return source.table.identifier;
  return AliasNode.is(source) && TableNode.is(source.node) ? source.alias : undefined;
}
