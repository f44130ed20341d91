import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { GalpiSystem } from '@/modules/galpi-system';

import type { SqliteProvider } from '../sqlite';

// expo-sqlite's default directory.
const DATABASE_DIRECTORY_NAME = 'SQLite';

export const sqliteProvider: SqliteProvider = {
  async openDatabase(databaseName) {
    // Documents holds the databases and, as the sandbox's `data/`, the files that they refer to.
    await GalpiSystem.excludeFromBackup(Paths.document.uri);
    const database = await openDatabaseAsync(databaseName);
    return {
      runScript: (sql) => database.execAsync(sql),
      async runStatement(sql, parameters = []) {
        const { changes, lastInsertRowId } = await database.runAsync(sql, [...parameters]);
        return { changeCount: changes, lastInsertRowId };
      },
      selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase(databaseName) {
    // deleteDatabaseAsync rejects when the file is missing.
    if (new File(Paths.document, DATABASE_DIRECTORY_NAME, databaseName).exists) {
      await deleteDatabaseAsync(databaseName);
    }
  },
};
