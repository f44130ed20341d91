import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqliteProvider } from '@/platform/sqlite';

import { createSqlJsConnection } from './sqlJsConnection';

/**
 * Real SQLite in memory. Opening a name again acts as a relaunch after a crash: committed data
 * remains, and the previous connection is closed with its open transaction rolled back.
 */
export class InMemorySqliteProvider implements SqliteProvider {
  private readonly databases = new Map<string, SqlJsDatabase>();
  private readonly connections = new Map<string, SqlConnection>();

  async openDatabase(databaseName: string) {
    const sqlJs = await initSqlJs();
    await this.connections.get(databaseName)?.close();
    const database = this.databases.get(databaseName) ?? new sqlJs.Database();
    const connection = createSqlJsConnection(database);
    this.databases.set(databaseName, database);
    this.connections.set(databaseName, connection);
    return connection;
  }

  async deleteDatabase(databaseName: string) {
    await this.connections.get(databaseName)?.close();
    this.databases.get(databaseName)?.close();
    this.databases.delete(databaseName);
    this.connections.delete(databaseName);
  }

  listDatabaseNames(): string[] {
    return [...this.databases.keys()];
  }
}
