import { createStore, get, promisifyRequest, set, type UseStore } from 'idb-keyval';
import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/platform/sqlite';
import { createSqlJsConnection } from '@/test/fakes/sqlJsConnection';

interface LoggedStatement {
  sql: string;
  /** Undefined for a script. */
  parameters?: readonly SqlValue[];
}

const SNAPSHOT_KEY = 'snapshot';
const SNAPSHOT_IDLE_DELAY_MS = 3000;
const MIN_COMMITS_PER_SNAPSHOT = 100;

export function createDatabaseStore(databaseName: string): UseStore {
  return createStore(`galpi-sqlite-${databaseName}`, 'records');
}

/**
 * A sql.js database that survives a reload. sql.js can only export a whole database, which is too
 * slow for every commit, so IndexedDB holds a snapshot and the statements committed since.
 */
export class PersistentSqlConnection implements SqlConnection {
  private readonly connection: SqlConnection;
  /** Exporting reopens the database, which resets these. */
  private readonly connectionPragmas = new Set<string>();
  private openTransaction: LoggedStatement[] | null = null;
  private commitCount = 0;
  private snapshotTimer?: ReturnType<typeof setTimeout>;

  static async open(sqlJs: SqlJsStatic, databaseName: string) {
    const store = createDatabaseStore(databaseName);
    const snapshot = await get<Blob>(SNAPSHOT_KEY, store);
    const database = new sqlJs.Database(snapshot && new Uint8Array(await snapshot.arrayBuffer()));
    const persistentConnection = new PersistentSqlConnection(database, store);
    await persistentConnection.replayLog();
    return persistentConnection;
  }

  private constructor(
    private readonly database: SqlJsDatabase,
    private readonly store: UseStore,
  ) {
    this.connection = createSqlJsConnection(database);
  }

  async runScript(sql: string) {
    await this.connection.runScript(sql);
    if (sql.startsWith('BEGIN')) {
      this.openTransaction = [];
    } else if (sql === 'COMMIT' || sql === 'ROLLBACK') {
      if (sql === 'COMMIT' && this.openTransaction?.length) this.logCommit(this.openTransaction);
      this.openTransaction = null;
    } else {
      if (!this.openTransaction && sql.startsWith('PRAGMA')) this.connectionPragmas.add(sql);
      this.logStatement({ sql });
    }
  }

  async runStatement(sql: string, parameters: readonly SqlValue[] = []) {
    const result = await this.connection.runStatement(sql, parameters);
    this.logStatement({ sql, parameters });
    return result;
  }

  async selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []) {
    const rows = await this.connection.selectRows<Row>(sql, parameters);
    if (sql.includes('RETURNING')) this.logStatement({ sql, parameters });
    return rows;
  }

  async close() {
    clearTimeout(this.snapshotTimer);
    await this.connection.close();
    this.database.close();
  }

  private async replayLog() {
    const commits = await this.store('readonly', (records) =>
      promisifyRequest<LoggedStatement[][]>(records.getAll(IDBKeyRange.bound(0, Infinity))),
    );
    for (const statements of commits) {
      const isTransaction = statements.length > 1;
      if (isTransaction) this.database.exec('BEGIN');
      for (const { sql, parameters } of statements) {
        await (parameters
          ? this.connection.runStatement(sql, parameters)
          : this.connection.runScript(sql));
      }
      if (isTransaction) this.database.exec('COMMIT');
    }
    this.commitCount = commits.length;
  }

  private logStatement(statement: LoggedStatement) {
    if (this.openTransaction) this.openTransaction.push(statement);
    else this.logCommit([statement]);
  }

  private logCommit(statements: LoggedStatement[]) {
    // IndexedDB applies writes to one store in the order in which they were requested.
    void set(this.commitCount++, statements, this.store);
    clearTimeout(this.snapshotTimer);
    if (this.commitCount >= MIN_COMMITS_PER_SNAPSHOT) {
      this.snapshotTimer = setTimeout(() => this.saveSnapshot(), SNAPSHOT_IDLE_DELAY_MS);
    }
  }

  private saveSnapshot() {
    if (this.openTransaction) return;
    const snapshot = new Blob([this.database.export() as Uint8Array<ArrayBuffer>]);
    void this.store('readwrite', (records) => {
      records.clear();
      records.put(snapshot, SNAPSHOT_KEY);
    });
    this.commitCount = 0;
    for (const sql of this.connectionPragmas) void this.runScript(sql);
  }
}
