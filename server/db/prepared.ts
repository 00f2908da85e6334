import type { Compilable, CompiledQuery } from 'kysely';
import { CompanyDb } from './handles';
import { Placeholder, type Placeholders } from './placeholder';

/** What both databases can bind. SQLite has no booleans. */
type Argument = string | number | null | readonly string[];

/** Stands for the company while a query is built. No real id holds a NUL. */
const ANY_COMPANY = '\0company';

export interface BoundQuery<Row> extends Compilable<Row> {
  execute(): Promise<Row[]>;
}

/**
 * A query that is built and compiled once, for the calls that every form makes: Kysely takes longer to build a small
 * query than the database takes to run it. An optional argument that is left out has no placeholder, so each set of
 * names gives a statement of its own.
 */
export function prepared<Args extends { [Name in keyof Args]?: Argument }, Row>(
  build: (db: CompanyDb, placeholders: Placeholders<Args>) => Compilable<Row>,
): (db: CompanyDb, args: Args) => BoundQuery<Row> {
  const compiledByShape = new Map<string, CompiledQuery<Row>>();

  return (db, args) => {
    const names = Object.keys(args).filter((name) => args[name as keyof Args] !== undefined);
    const shape = `${db.flavor} ${names.join()}`;
    let compiled = compiledByShape.get(shape);
    if (!compiled) {
      const placeholders = Object.fromEntries(names.map((name) => [name, new Placeholder(name)])) as Placeholders<Args>;
      compiled = build(new CompanyDb(db.flavor, refuseToRun, ANY_COMPANY), placeholders).compile();
      compiledByShape.set(shape, compiled);
    }

    const parameters = compiled.parameters.map((parameter) => {
      if (parameter === ANY_COMPANY) return db.companyId;
      return parameter instanceof Placeholder ? args[parameter.name as keyof Args] : parameter;
    });
    const query = { ...compiled, parameters };
    return { compile: () => query, execute: async () => (await db.run(query)).rows as Row[] };
  };
}

function refuseToRun(): never {
  throw new Error('Return a prepared query without executing it');
}
