import { CamelCasePlugin, PostgresDialect, PostgresQueryCompiler, type UnknownRow } from 'kysely';
import type pg from 'pg';

// Names are camelCase in TypeScript and snake_case in SQL. Kysely's plugin would copy every query and
// every row to rename them, so only its rules are used, as queries are written and rows are built.

class Names extends CamelCasePlugin {
  readonly inSql = (name: string): string => this.snakeCase(name);
  readonly inCode = (name: string): string => this.camelCase(name);
}
const { inSql, inCode } = new Names();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(inSql(name));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): PostgresQueryCompiler {
    return new SnakeCaseCompiler();
  }
}

/** A script of several statements has neither fields nor rows. */
export function camelCaseRows({
  fields = [],
  rows = [],
}: Partial<pg.QueryArrayResult<unknown[]>>): UnknownRow[] {
  const names = fields.map(({ name }) => inCode(name));
  const blank: UnknownRow = Object.fromEntries(names.map((name) => [name, null]));
  return rows.map((values) => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  });
}
