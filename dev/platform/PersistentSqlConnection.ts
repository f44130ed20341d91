import { createStore, get, promisifyRequest, type UseStore } from 'idb-keyval';
import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/platform/sqlite';
import { createSqlJsConnection } from '@/test/fakes/sqlJsConnection';

interface LoggedStatement {
  sql: string;
  /** Undefined for a script. */
  parameters?: readonly SqlValue[];
  durationMs: number;
}

const SNAPSHOT_KEY = 'snapshot';
/** Bounds the time that a reload spends replaying the log. */
const MAX_LOG_DURATION_MS = 4000;
const MAX_IDLE_LOG_DURATION_MS = 300;
const IDLE_DELAY_MS = 3000;

export function createDatabaseStore(databaseName: string): UseStore {
  return createStore(`galpi-sqlite-${databaseName}`, 'records');
}

/**
 * A sql.js database that survives a reload. sql.js can only export a whole database, which is too
 * slow for every commit, so IndexedDB holds a snapshot and the statements committed since.
 */
export class PersistentSqlConnection implements SqlConnection {
  private readonly connection: SqlConnection;
  /** A snapshot does not hold these. */
  private readonly connectionPragmas = new Set<string>();
  private openTransaction: LoggedStatement[] | null = null;
  private commitCount = 0;
  private logDurationMs = 0;
  private idleTimer?: ReturnType<typeof setTimeout>;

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
    const startTime = performance.now();
    await this.connection.runScript(sql);
    if (sql.startsWith('BEGIN')) {
      this.openTransaction = [];
    } else if (sql === 'COMMIT' || sql === 'ROLLBACK') {
      const statements = this.openTransaction ?? [];
      this.openTransaction = null;
      if (sql === 'COMMIT' && statements.length > 0) await this.saveCommit(statements);
    } else {
      if (!this.openTransaction && sql.startsWith('PRAGMA')) this.connectionPragmas.add(sql);
      await this.logStatement({ sql, durationMs: performance.now() - startTime });
    }
  }

  async runStatement(sql: string, parameters: readonly SqlValue[] = []) {
    const startTime = performance.now();
    const result = await this.connection.runStatement(sql, parameters);
    await this.logStatement({ sql, parameters, durationMs: performance.now() - startTime });
    return result;
  }

  async selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []) {
    const startTime = performance.now();
    const rows = await this.connection.selectRows<Row>(sql, parameters);
    if (sql.includes('RETURNING')) {
      await this.logStatement({ sql, parameters, durationMs: performance.now() - startTime });
    }
    return rows;
  }

  async close() {
    clearTimeout(this.idleTimer);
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
      this.countCommit(statements);
    }
  }

  private async logStatement(statement: LoggedStatement) {
    if (this.openTransaction) this.openTransaction.push(statement);
    else await this.saveCommit([statement]);
  }

  private countCommit(statements: LoggedStatement[]) {
    this.commitCount++;
    for (const { durationMs } of statements) this.logDurationMs += durationMs;
  }

  private async saveCommit(statements: LoggedStatement[]) {
    const logIndex = this.commitCount;
    this.countCommit(statements);
    if (this.logDurationMs > MAX_LOG_DURATION_MS) await this.replaceLogWithSnapshot();
    else await this.writeRecords((records) => records.put(statements, logIndex));

    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => {
      if (!this.openTransaction && this.logDurationMs > MAX_IDLE_LOG_DURATION_MS) {
        void this.replaceLogWithSnapshot();
      }
    }, IDLE_DELAY_MS);
  }

  private replaceLogWithSnapshot() {
    const snapshot = new Blob([this.database.export() as Uint8Array<ArrayBuffer>]);
    const pragmas = [...this.connectionPragmas].map((sql) => ({ sql, durationMs: 0 }));
    this.commitCount = pragmas.length;
    this.logDurationMs = 0;
    return this.writeRecords((records) => {
      records.clear();
      records.put(snapshot, SNAPSHOT_KEY);
      // A replay needs them too: `foreign_keys` decides what a DELETE removes.
      pragmas.forEach((pragma, logIndex) => records.put([pragma], logIndex));
    });
  }

  /** IndexedDB applies transactions in order, and after `commit` even when the page unloads. */
  private writeRecords(requestWrites: (records: IDBObjectStore) => void) {
    return this.store('readwrite', (records) => {
      requestWrites(records);
      records.transaction.commit();
      return promisifyRequest(records.transaction);
    });
  }
}
