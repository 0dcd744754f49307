export type SqlValue = string | number | null | Uint8Array;

/** An open SQLite database. Callers make one call at a time. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, each an array of column values. */
  query: (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>;
  /** Runs statements that take no parameters. */
  runScript: (sql: string) => Promise<void>;
}
