import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';
import type pg from 'pg';

/** Kysely's plugin copies every row to rename its keys. This one builds each row once, under the right names. */
class CamelCaseNames extends CamelCasePlugin {
  /** A script of several statements has neither fields nor rows. */
  rowsOf({ fields = [], rows = [] }: Partial<pg.QueryArrayResult<unknown[]>>): UnknownRow[] {
    const names = fields.map(({ name }) => this.camelCase(name));
    const blank: UnknownRow = Object.fromEntries(names.map((name) => [name, null]));
    return rows.map((values) => {
      const row = { ...blank };
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    });
  }

  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return result;
  }
}

export const camelCaseNames = new CamelCaseNames();
