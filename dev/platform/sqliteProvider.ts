import { Asset } from 'expo-asset';
import { clear } from 'idb-keyval';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqliteProvider } from '@/platform/sqlite';

import { createDatabaseStore } from './PersistentSqlConnection';
import { WorkerSqlConnection, type SqliteCounters } from './WorkerSqlConnection';

/** expo-sqlite's web build has no full-text search, so the preview uses sql.js. */
export function createSqliteProvider(counters: SqliteCounters): SqliteProvider {
  const wasmUrl = Asset.fromModule(sqliteWasm).uri;
  return {
    openDatabase: (databaseName) => WorkerSqlConnection.open(databaseName, wasmUrl, counters),
    deleteDatabase: (databaseName) => clear(createDatabaseStore(databaseName)),
  };
}
