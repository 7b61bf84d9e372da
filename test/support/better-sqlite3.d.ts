// The part of better-sqlite3's API that sqlite-connection.ts uses. The package ships no types.
declare module 'better-sqlite3' {
  export interface Statement {
    /** Whether the statement returns rows. */
    reader: boolean;
    all(parameters: readonly unknown[]): Record<string, unknown>[];
    run(parameters: readonly unknown[]): void;
  }

  export default class Database {
    constructor(filePath: string);
    pragma(source: string): unknown;
    prepare(sql: string): Statement;
    close(): void;
  }
}
