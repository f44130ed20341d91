import type { Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/platform/sqlite';

/** expo-sqlite binds text with length -1, which ends the value at its first NUL. */
function truncateAtNul(value: SqlValue): SqlValue {
  return typeof value === 'string' && value.includes('\0')
    ? value.slice(0, value.indexOf('\0'))
    : value;
}

/** Adapts a sql.js database. Closing the connection leaves the database open for the next one. */
export function createSqlJsConnection(database: SqlJsDatabase): SqlConnection {
  let isClosed = false;

  function assertOpen(sql: string) {
    if (isClosed) throw new Error(`Statement ran on a closed connection: ${sql}`);
  }

  function collectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
    assertOpen(sql);
    const statement = database.prepare(sql, parameters.map(truncateAtNul));
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    async runScript(sql) {
      assertOpen(sql);
      database.exec(sql);
    },
    async runStatement(sql, parameters) {
      collectRows(sql, parameters);
      const changeCount = database.getRowsModified();
      const [row] = collectRows<{ rowId: number }>('SELECT last_insert_rowid() AS rowId');
      return { changeCount, lastInsertRowId: row?.rowId ?? 0 };
    },
    async selectRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
      return collectRows<Row>(sql, parameters);
    },
    async close() {
      if (isClosed) return;
      isClosed = true;
      // SAVEPOINT is valid inside and outside a transaction, so ROLLBACK always has one to end.
      database.exec('SAVEPOINT closing; ROLLBACK');
    },
  };
}
