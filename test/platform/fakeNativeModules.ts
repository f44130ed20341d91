// The native functions that the production entry reaches on its way to an indexed Files vault.
import { InMemorySqliteProvider } from '@/test/fakes/InMemorySqliteProvider';

export { View as KeyCommandView } from 'react-native';

const sqlite = new InMemorySqliteProvider();
const noteBytes = new TextEncoder().encode('입례송은 새찬송가 21장');

export async function openDatabaseAsync(databaseName) {
  const connection = await sqlite.openDatabase(databaseName);
  return {
    execAsync: connection.runScript,
    getAllAsync: connection.selectRows,
    closeAsync: connection.close,
    async runAsync(sql, parameters) {
      const { changeCount, lastInsertRowId } = await connection.runStatement(sql, parameters);
      return { changes: changeCount, lastInsertRowId };
    },
  };
}

export const GalpiSystem = {
  beginBackgroundTask: async () => 1,
  endBackgroundTask: async () => undefined,
  listFiles: async () => [],
  excludeFromBackup: async () => undefined,
};

export const GalpiDirectory = {
  pickDirectory: async () => ({ bookmark: 'Ym9va21hcms=', name: 'Notes' }),
  openDirectory: async (bookmark) => ({ directoryId: 'directory', bookmark }),
  listEntries: async () => [
    {
      name: '예배.md',
      isDirectory: false,
      sizeBytes: noteBytes.length,
      modifiedAt: 1,
      isDownloaded: true,
    },
  ],
  readFile: async () => noteBytes,
};
