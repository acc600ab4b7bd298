import { sql } from 'kysely';

const MAX_STATEMENTS = 1000;
const MAX_PARAMETERS = 40;
const MAX_LIST_LENGTH = 40;
const PLAN_AFRESH = '/* plan afresh */';

/** Put it anywhere in a statement whose best plan depends on its values. */
export const planAfresh = sql.raw(PLAN_AFRESH);

/** The plan kept for one location can be a very slow one for hundreds. */
const isLongList = (value: unknown): boolean => Array.isArray(value) && value.length > MAX_LIST_LENGTH;

/**
 * Names each statement, so that PostgreSQL parses and plans it once per connection. Bulk statements,
 * whose text differs each time, go unnamed.
 */
export function createStatementNamer(): (text: string, values: unknown[]) => string | undefined {
  const names = new Map<string, string>();

  function newName(text: string, values: unknown[]): string | undefined {
    if (values.length === 0 || values.length > MAX_PARAMETERS || text.includes(PLAN_AFRESH)) return undefined;
    if (names.size < MAX_STATEMENTS) names.set(text, `statement_${names.size}`);
    return names.get(text);
  }

  return (text, values) => (values.some(isLongList) ? undefined : (names.get(text) ?? newName(text, values)));
}
