import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/platform/sqlite';

import { PersistentSqlConnection } from './PersistentSqlConnection';
import { serveCalls } from './workerCalls';

export type SqliteCall =
  | { method: 'open'; databaseName: string; wasmUrl: string }
  | { method: 'runScript'; sql: string }
  | { method: 'runStatement' | 'selectRows'; sql: string; parameters?: readonly SqlValue[] }
  | { method: 'close' };

let connection: SqlConnection;

async function executeCall(call: SqliteCall): Promise<unknown> {
  switch (call.method) {
    case 'open': {
      const sqlJs = await initSqlJs({ locateFile: () => call.wasmUrl });
      connection = await PersistentSqlConnection.open(sqlJs, call.databaseName);
      return;
    }
    case 'runScript':
      return connection.runScript(call.sql);
    case 'runStatement':
      return connection.runStatement(call.sql, call.parameters);
    case 'selectRows':
      return connection.selectRows(call.sql, call.parameters);
    case 'close':
      return connection.close();
  }
}

serveCalls(executeCall);
