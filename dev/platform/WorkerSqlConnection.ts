import type { SqlConnection, SqlValue, StatementResult } from '@/platform/sqlite';

import type { SqliteCall } from './sqliteWorker';
import { WorkerClient } from './workerCalls';

export interface SqliteCounters {
  callCount: number;
  selectedRowCount: number;
}

/** Like expo-sqlite, runs statements on another thread and resolves each in a later task. */
export class WorkerSqlConnection implements SqlConnection {
  private readonly client = new WorkerClient<SqliteCall>(
    new Worker(new URL('./sqliteWorker', window.location.href)),
  );
  private isClosed = false;

  static async open(databaseName: string, wasmUrl: string, counters: SqliteCounters) {
    const connection = new WorkerSqlConnection(counters);
    await connection.sendCall({ method: 'open', databaseName, wasmUrl });
    return connection;
  }

  private constructor(private readonly counters: SqliteCounters) {}

  runScript(sql: string) {
    return this.sendCall<void>({ method: 'runScript', sql });
  }

  runStatement(sql: string, parameters?: readonly SqlValue[]) {
    return this.sendCall<StatementResult>({ method: 'runStatement', sql, parameters });
  }

  async selectRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
    const rows = await this.sendCall<Row[]>({ method: 'selectRows', sql, parameters });
    this.counters.selectedRowCount += rows.length;
    return rows;
  }

  async close() {
    if (this.isClosed) return;
    await this.sendCall({ method: 'close' });
    this.isClosed = true;
    this.client.stopWorker(new Error('The connection is closed'));
  }

  private sendCall<Result>(call: SqliteCall) {
    this.counters.callCount++;
    return this.client.sendCall<Result>(call);
  }
}
