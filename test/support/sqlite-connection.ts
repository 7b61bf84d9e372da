import type { SqlConnection } from '@planner/client/database/sql-connection';
import Database, { type Statement } from 'better-sqlite3';

/** Opens a real SQLite database, in memory unless `filePath` is given. */
export function openSqliteConnection(filePath = ':memory:'): SqlConnection {
  const database = new Database(filePath);
  database.pragma('journal_mode = wal');
  const statementsBySql = new Map<string, Statement>();
  return {
    async execute(sql, parameters) {
      const statement = statementsBySql.get(sql) ?? database.prepare(sql);
      statementsBySql.set(sql, statement);
      // Copied into this realm's objects, because Jest's matchers compare prototypes.
      if (statement.reader)
        return Array.from(statement.all(parameters), (row) => ({ ...(row as object) }));
      statement.run(parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}
