import { Asset } from 'expo-asset';
import { clear } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqliteProvider } from '@/platform/sqlite';

import { createDatabaseStore, PersistentSqlConnection } from './PersistentSqlConnection';

/** expo-sqlite's web build has no full-text search, so the preview uses sql.js. */
export async function createSqliteProvider(): Promise<SqliteProvider> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
  return {
    openDatabase: (databaseName) => PersistentSqlConnection.open(sqlJs, databaseName),
    deleteDatabase: (databaseName) => clear(createDatabaseStore(databaseName)),
  };
}
