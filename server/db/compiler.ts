import {
  DefaultQueryCompiler,
  type OperationNode,
  type WhereNode,
  type DeleteQueryNode,
  type InsertQueryNode,
  type JoinNode,
  type SelectQueryNode,
  type UpdateQueryNode,
} from 'kysely';
import type { CompanyScope } from './company-scope';

export type SqlFlavor = 'sqlite' | 'postgres';

/** Writes SQL for either database. Scoping while compiling costs far less than a plugin that rebuilds each query. */
export class Compiler extends DefaultQueryCompiler {
  readonly #isSqlite: boolean;
  readonly #scope?: CompanyScope;

  constructor(flavor: SqlFlavor, scope?: CompanyScope) {
    super();
    this.#isSqlite = flavor === 'sqlite';
    this.#scope = scope;
  }

  protected override visitSelectQuery(node: SelectQueryNode): void {
    super.visitSelectQuery({
      ...node,
      where: this.#where(node.from?.froms ?? [], node.where),
      // SQLite has one writer at a time, so it needs no FOR UPDATE and has none.
      endModifiers: this.#isSqlite ? undefined : node.endModifiers,
    });
  }

  protected override visitJoin(node: JoinNode): void {
    super.visitJoin(this.#scope?.join(node) ?? node);
  }

  protected override visitInsertQuery(node: InsertQueryNode): void {
    super.visitInsertQuery(this.#scope?.insert(node) ?? node);
  }

  protected override visitUpdateQuery(node: UpdateQueryNode): void {
    const sources = [...(node.table ? [node.table] : []), ...(node.from?.froms ?? [])];
    super.visitUpdateQuery({ ...node, where: this.#where(sources, node.where) });
  }

  protected override visitDeleteQuery(node: DeleteQueryNode): void {
    const sources = [...node.from.froms, ...(node.using?.tables ?? [])];
    super.visitDeleteQuery({ ...node, where: this.#where(sources, node.where) });
  }

  protected override visitDefaultInsertValue(): void {
    this.append(this.#isSqlite ? 'null' : 'default');
  }

  protected override getCurrentParameterPlaceholder(): string {
    return this.#isSqlite ? '?' : super.getCurrentParameterPlaceholder();
  }

  #where(sources: readonly OperationNode[], where?: WhereNode): WhereNode | undefined {
    return this.#scope ? this.#scope.where(sources, where) : where;
  }
}
