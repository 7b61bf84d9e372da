import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const PREPARED_COMMENT = '/* prepared */';

/**
 * A statement that contains this is parsed and planned once per connection. Use it only where the
 * SQL text is fixed and the plan suits tables of any size, because the plan outlives their growth.
 */
export const PREPARED = sql.raw(PREPARED_COMMENT);

/** Kysely sends unnamed statements, and pg prepares only a statement that has a name. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!text.includes(PREPARED_COMMENT)) return undefined;
    if (!namesByText.has(text)) namesByText.set(text, `statement_${namesByText.size}`);
    return namesByText.get(text);
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const executeQuery = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ name: getStatementName(text), text, values });
      // The other overload of `query` takes a cursor, which the server does not use.
      return {
        query: executeQuery as unknown as PostgresPoolClient['query'],
        release: (isBroken?: boolean) => client.release(isBroken),
      };
    },
  };
}
