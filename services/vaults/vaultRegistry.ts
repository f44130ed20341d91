import type { SqliteProvider } from '@/platform/sqlite';
import { openDatabase, type Database } from '@/services/database/database';

export type SourceType = 'onedrive' | 'webdav' | 'local';

export interface VaultRecord {
  id: string;
  name: string;
  source: SourceType;
  /** A drive item id, a collection URL or a bookmark, by `source`. */
  rootRef: string;
  /** The keychain key. A local vault stores nothing under it. */
  credentialKey: string;
  createdAt: number;
}

const REGISTRY_MIGRATIONS = [
  `CREATE TABLE vaults (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    source TEXT NOT NULL,
    root_ref TEXT NOT NULL,
    credential_key TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
];

/** The list of connected vaults. Everything else about a vault is in its own database. */
export class VaultRegistry {
  static async open(sqlite: SqliteProvider) {
    return new VaultRegistry(await openDatabase(sqlite, 'vaults.db', REGISTRY_MIGRATIONS));
  }

  private constructor(private readonly database: Database) {}

  listRecords(): Promise<VaultRecord[]> {
    return this.database.selectRows<VaultRecord>(
      `SELECT id, name, source, root_ref AS rootRef, credential_key AS credentialKey,
         created_at AS createdAt
       FROM vaults ORDER BY rowid`,
    );
  }

  async saveRecord({ id, name, source, rootRef, credentialKey, createdAt }: VaultRecord) {
    await this.database.runStatement(
      `INSERT INTO vaults VALUES (?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, root_ref = excluded.root_ref`,
      [id, name, source, rootRef, credentialKey, createdAt],
    );
  }

  async deleteRecord(vaultId: string) {
    await this.database.runStatement('DELETE FROM vaults WHERE id = ?', [vaultId]);
  }
}
