import type { Compilable, CompiledQuery } from 'kysely';
import { CompanyDb } from './handles';

/** Stands for an argument while a query is built. */
class Slot {
  constructor(readonly name: string) {}
}

const COMPANY_SLOT = new Slot('companyId');

export interface BoundQuery<Row> extends Compilable<Row> {
  execute(): Promise<Row[]>;
}

/**
 * A query that is built and compiled once for each set of argument names, for the calls that every form makes: Kysely
 * takes longer to build a small query than the database takes to run it. `build` gets stand-ins for the arguments, so
 * it may pass them to the query but not look into them.
 */
export function prepared<Args extends object, Row>(
  build: (db: CompanyDb, args: Args) => Compilable<Row>,
): (db: CompanyDb, args: Args) => BoundQuery<Row> {
  const compiledByShape = new Map<string, CompiledQuery<Row>>();

  return (db, args) => {
    const names = Object.keys(args).filter((name) => args[name as keyof Args] !== undefined);
    const shape = `${db.flavor} ${names.join()}`;
    let compiled = compiledByShape.get(shape);
    if (!compiled) {
      const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)])) as Args;
      compiled = build(new CompanyDb(db.flavor, refuseToRun, COMPANY_SLOT as unknown as string), slots).compile();
      compiledByShape.set(shape, compiled);
    }

    const parameters = compiled.parameters.map((parameter) => {
      if (parameter === COMPANY_SLOT) return db.companyId;
      return parameter instanceof Slot ? args[parameter.name as keyof Args] : parameter;
    });
    const query = { ...compiled, parameters };
    return { compile: () => query, execute: async () => (await db.run(query)).rows as Row[] };
  };
}

function refuseToRun(): never {
  throw new Error('Return a prepared query without executing it');
}
