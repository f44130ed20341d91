import type { SqlConnection, SqliteProvider } from '@/platform/sqlite';

/** Rejects the statements that match `failingSqlPattern`, as a full or damaged disk would. */
export class FailableSqliteProvider implements SqliteProvider {
  failingSqlPattern: RegExp | null = null;

  constructor(private readonly provider: SqliteProvider) {}

  async openDatabase(databaseName: string): Promise<SqlConnection> {
    const connection = await this.provider.openDatabase(databaseName);
    return {
      runScript: async (sql) => connection.runScript(this.checkSql(sql)),
      runStatement: async (sql, parameters) =>
        connection.runStatement(this.checkSql(sql), parameters),
      selectRows: async (sql, parameters) => connection.selectRows(this.checkSql(sql), parameters),
      close: () => connection.close(),
    };
  }

  deleteDatabase(databaseName: string) {
    return this.provider.deleteDatabase(databaseName);
  }

  private checkSql(sql: string): string {
    if (this.failingSqlPattern?.test(sql)) {
      throw new Error(`The statement matches failingSqlPattern ${this.failingSqlPattern}`);
    }
    return sql;
  }
}
