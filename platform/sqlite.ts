export type SqlValue = string | number | Uint8Array | null;

export interface StatementResult {
  changeCount: number;
  lastInsertRowId: number;
}

/**
 * Each call costs several asynchronous native calls on a device, so callers batch rows with
 * `json_each(?)` or multi-row `VALUES`. Numbers bind as doubles. Bound text ends at a NUL.
 */
export interface SqlExecutor {
  /** Runs one or more statements that have no parameters. */
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<StatementResult>;
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

/** SQLite files in the app container, excluded from device backups. */
export interface SqliteProvider {
  openDatabase(databaseName: string): Promise<SqlConnection>;
  /** The database must be closed. Does nothing when it does not exist. */
  deleteDatabase(databaseName: string): Promise<void>;
}
