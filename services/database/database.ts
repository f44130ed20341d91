import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlExecutor, SqliteProvider, SqlValue } from '@/platform/sqlite';

// The default cache of 2 MB cannot hold the rows that a search ranks; a negative size is in KiB.
const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -16000';

/**
 * One SQLite connection behind a mutex. Native calls run concurrently, so without it a statement
 * could join another caller's open transaction.
 */
export class Database implements SqlExecutor {
  private readonly mutex = new Mutex();

  constructor(private readonly connection: SqlConnection) {}

  runScript(sql: string) {
    return this.mutex.runExclusive(() => this.connection.runScript(sql));
  }

  runStatement(sql: string, parameters?: readonly SqlValue[]) {
    return this.mutex.runExclusive(() => this.connection.runStatement(sql, parameters));
  }

  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
    return this.mutex.runExclusive(() => this.connection.selectRows<Row>(sql, parameters));
  }

  /** `task` must use its `transaction` argument: a call on this object would deadlock. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      await this.connection.runScript('BEGIN IMMEDIATE');
      try {
        const result = await task(this.connection);
        await this.connection.runScript('COMMIT');
        return result;
      } catch (error) {
        // SQLite rolls back by itself on SQLITE_FULL; ROLLBACK then fails and would mask `error`.
        await this.connection.runScript('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  close() {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}

/** Opens a database and applies the `migrations` that its `user_version` does not yet count. */
export async function openDatabase(
  sqlite: SqliteProvider,
  databaseName: string,
  migrations: readonly string[],
): Promise<Database> {
  const database = new Database(await sqlite.openDatabase(databaseName));
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  // Returns freed pages to the system. It can be set only before the file is first written.
  if (storedVersion === 0) await database.runScript('PRAGMA auto_vacuum = FULL');
  await database.runScript(CONNECTION_PRAGMAS);

  if (storedVersion > migrations.length) {
    await database.close();
    throw new Error(
      `Database ${databaseName} has user_version ${storedVersion}, expected at most ${migrations.length}`,
    );
  }
  if (storedVersion < migrations.length) {
    await database.runTransaction(async (transaction) => {
      for (const migration of migrations.slice(storedVersion)) {
        await transaction.runScript(migration);
      }
      await transaction.runScript(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return database;
}
