import type { SqlConnection, SqlValue, StatementResult } from '@/platform/sqlite';

import type { SqliteCall, SqliteResponse } from './sqliteWorker';

export interface SqliteCounters {
  callCount: number;
  selectedRowCount: number;
}

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Like expo-sqlite, runs statements on another thread and resolves each in a later task. */
export class WorkerSqlConnection implements SqlConnection {
  private readonly worker = new Worker(new URL('./sqliteWorker', window.location.href));
  private readonly pendingCalls = new Map<number, PendingCall>();
  private isClosed = false;

  static async open(databaseName: string, wasmUrl: string, counters: SqliteCounters) {
    const connection = new WorkerSqlConnection(counters);
    await connection.sendCall({ method: 'open', databaseName, wasmUrl });
    return connection;
  }

  private constructor(private readonly counters: SqliteCounters) {
    this.worker.onmessage = ({ data }: MessageEvent<SqliteResponse>) => this.settleCall(data);
    this.worker.onerror = ({ message }) => {
      const error = new Error(`The SQLite worker failed: ${message}`);
      for (const callId of this.pendingCalls.keys()) this.settleCall({ callId, error });
    };
  }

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
    this.worker.terminate();
  }

  private async sendCall<Result>(call: SqliteCall): Promise<Result> {
    if (this.isClosed) throw new Error(`${call.method} was called on a closed connection`);
    const callId = ++this.counters.callCount;
    return new Promise((resolve, reject) => {
      this.pendingCalls.set(callId, { resolve, reject });
      this.worker.postMessage({ callId, call });
    });
  }

  private settleCall(response: SqliteResponse) {
    const pendingCall = this.pendingCalls.get(response.callId);
    this.pendingCalls.delete(response.callId);
    if ('error' in response) pendingCall?.reject(response.error);
    else pendingCall?.resolve(response.result);
  }
}
