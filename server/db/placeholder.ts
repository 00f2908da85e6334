import { sql, ValueNode, type AliasedRawBuilder, type Expression, type OperationNode } from 'kysely';

/** Stands for an argument of a `prepared` query. It is an SQL expression, and holds no value to look into. */
export class Placeholder<Value> implements Expression<Value> {
  constructor(readonly name: string) {}

  get expressionType(): Value | undefined {
    return undefined;
  }

  as<Alias extends string>(alias: Alias): AliasedRawBuilder<Value, Alias> {
    return sql<Value>`${this}`.as(alias);
  }

  toOperationNode(): OperationNode {
    return ValueNode.create(this);
  }
}

export type Placeholders<Args> = { [Name in keyof Args]: Placeholder<Exclude<Args[Name], undefined>> };
