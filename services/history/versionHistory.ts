import type { SqlExecutor, SqlValue } from '@/platform/sqlite';
import type { Database } from '@/services/database/database';
import type { DatabaseFileStore } from '@/services/files/databaseFileStore';
import type { VaultEntry } from '@/services/files/fileStore';

import type { VersionReason } from './versionTable';

export interface NoteVersion {
  id: number;
  entryId: number;
  /** The note's path when the version was recorded. */
  path: string;
  reason: VersionReason;
  /** When the text was replaced or deleted. */
  createdAt: number;
  sizeBytes: number;
}

function selectVersions(executor: SqlExecutor, condition: string, parameters: SqlValue[] = []) {
  return executor.selectRows<NoteVersion>(
    `SELECT id, entry_id AS entryId, path, reason, created_at AS createdAt,
       length(bytes) AS sizeBytes
     FROM versions WHERE ${condition} ORDER BY id DESC`,
    parameters,
  );
}

/** Earlier texts of notes, kept on this device only. Lists are newest first. */
export class VersionHistory {
  constructor(private readonly dependencies: { database: Database; files: DatabaseFileStore }) {}

  listVersions(entryId: number): Promise<NoteVersion[]> {
    return selectVersions(this.dependencies.database, 'entry_id = ?', [entryId]);
  }

  /** The last text of each note that was deleted, here or at the source. */
  listDeletedNotes(): Promise<NoteVersion[]> {
    return selectVersions(
      this.dependencies.database,
      `id IN (SELECT max(id) FROM versions GROUP BY entry_id)
       AND entry_id NOT IN (SELECT id FROM entries)`,
    );
  }

  /** Null when the version has expired. */
  async readVersion(versionId: number): Promise<Uint8Array | null> {
    const [row] = await this.dependencies.database.selectRows<{ bytes: Uint8Array }>(
      'SELECT bytes FROM versions WHERE id = ?',
      [versionId],
    );
    return row?.bytes ?? null;
  }

  /**
   * Makes a version the note's text, and keeps the replaced text as a version. A deleted note is
   * created again with its history, under a numbered name if its path is in use.
   */
  async restoreVersion(versionId: number): Promise<VaultEntry> {
    const bytes = await this.readVersion(versionId);
    return this.dependencies.files.runTransaction(async (files, transaction) => {
      const [version] = await selectVersions(transaction, 'id = ?', [versionId]);
      if (!version || !bytes) throw new Error(`Version ${versionId} does not exist`);
      const current = await files.readFile(version.entryId);
      if (current) return files.replaceFile(current, bytes, 'restored');
      return files.recreateFile(version.entryId, version.path, bytes);
    });
  }
}
