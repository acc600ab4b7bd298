import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './open-database';

/** Stand-ins for the values that a statement will be run with. */
export type Blanks<Values> = { [Name in keyof Values]: RawBuilder<Exclude<Values[Name], undefined>> };

class Blank {
  constructor(readonly name: string) {}
}

/**
 * For the statements sent most often, since building one costs as much as sending it. Values that are
 * undefined are left out, so each combination of the others is built once.
 */
export function compileOnce<Values extends Record<string, unknown>, Row>(
  build: (db: Db, blanks: Blanks<Values>) => { compile: (db: Db) => CompiledQuery<Row> },
): (db: Db, values: Values) => Promise<Row[]> {
  const statements = new Map<string, CompiledQuery<Row>>();

  function compile(db: Db, names: string[]): CompiledQuery<Row> {
    const blanks = Object.fromEntries(names.map((name) => [name, sql.val(new Blank(name))]));
    const statement = build(db, blanks as Blanks<Values>).compile(db);
    statements.set(names.join(), statement);
    return statement;
  }

  return async (db, values) => {
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const statement = statements.get(names.join()) ?? compile(db, names);
    const parameters = statement.parameters.map((each) => (each instanceof Blank ? values[each.name] : each));
    return (await db.executeQuery<Row>({ ...statement, parameters })).rows;
  };
}
