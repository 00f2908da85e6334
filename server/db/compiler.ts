import {
  DefaultQueryCompiler,
  ListNode,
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
      where: this.#scope ? this.#scope.where(node.from?.froms ?? [], node.where) : node.where,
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
    // The update inside an upsert has no table of its own.
    if (!this.#scope || !node.table) return super.visitUpdateQuery(node);
    const sources = [...(ListNode.is(node.table) ? node.table.items : [node.table]), ...(node.from?.froms ?? [])];
    super.visitUpdateQuery({ ...node, where: this.#scope.where(sources, node.where) });
  }

  protected override visitDeleteQuery(node: DeleteQueryNode): void {
    if (!this.#scope) return super.visitDeleteQuery(node);
    const sources = [...node.from.froms, ...(node.using?.tables ?? [])];
    super.visitDeleteQuery({ ...node, where: this.#scope.where(sources, node.where) });
  }

  protected override visitDefaultInsertValue(): void {
    this.append(this.#isSqlite ? 'null' : 'default');
  }

  protected override getCurrentParameterPlaceholder(): string {
    return this.#isSqlite ? '?' : super.getCurrentParameterPlaceholder();
  }
}
