export type SqlParameter = string | number | null;

/** One open SQLite database with FTS5. The client runs one statement at a time. */
export interface SqlConnection {
  /** Resolves to the result rows, keyed by column name. In the app it resolves in a new task. */
  execute(sql: string, parameters: SqlParameter[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
}
