import type { SqlExecutor } from '@/platform/sqlite';
import { sortEntries } from '@/services/browsing/sortEntries';
import { selectEntries } from '@/services/files/entryTable';
import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import { VISIBLE_NOTE_CONDITION } from '@/services/files/pathConditions';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

interface RecentsDependencies {
  database: SqlExecutor;
  files: FileTree;
  events: VaultEvents;
}

export interface RecentNote {
  entry: VaultEntry;
  /** When the note was last opened or modified, whichever is later. */
  usedAt: number;
}

/** Pinned and recently used notes. A note in the trash is omitted until it is restored. */
export class Recents {
  constructor(private readonly dependencies: RecentsDependencies) {}

  async recordOpen(entryId: number): Promise<void> {
    await this.dependencies.database.runStatement(
      'REPLACE INTO opened_notes (entry_id, opened_at) SELECT id, ? FROM entries WHERE id = ?',
      [Date.now(), entryId],
    );
    this.dependencies.events.emit('metadataChanged');
  }

  async setPinned(entryId: number, isPinned: boolean): Promise<void> {
    const sql = isPinned
      ? 'REPLACE INTO pinned_notes (entry_id) SELECT id FROM entries WHERE id = ?'
      : 'DELETE FROM pinned_notes WHERE entry_id = ?';
    await this.dependencies.database.runStatement(sql, [entryId]);
    this.dependencies.events.emit('metadataChanged');
  }

  async isPinned(entryId: number): Promise<boolean> {
    const rows = await this.dependencies.database.selectRows(
      'SELECT 1 FROM pinned_notes WHERE entry_id = ?',
      [entryId],
    );
    return rows.length > 0;
  }

  async listPinnedNotes(): Promise<VaultEntry[]> {
    const notes = await selectEntries(
      this.dependencies.database,
      `id IN (SELECT entry_id FROM pinned_notes) AND ${VISIBLE_NOTE_CONDITION}`,
    );
    return sortEntries(notes, 'name');
  }

  /**
   * The `limit` most recently opened or modified notes, newest first. A file in a note's assets,
   * such as a transcript, is listed only after it has been opened.
   */
  async listRecentNotes(limit: number): Promise<RecentNote[]> {
    const { database, files } = this.dependencies;
    const rows = await database.selectRows<{ id: number; usedAt: number }>(
      `WITH opened AS (
         SELECT id, opened_at AS used_at FROM opened_notes CROSS JOIN entries ON id = entry_id
         WHERE ${VISIBLE_NOTE_CONDITION} ORDER BY opened_at DESC LIMIT ?1
       ), modified AS (
         SELECT id, modified_at AS used_at FROM entries
         WHERE ${VISIBLE_NOTE_CONDITION} AND path NOT LIKE '%.assets/%'
         ORDER BY modified_at DESC LIMIT ?1
       )
       SELECT id, max(used_at) AS usedAt FROM (SELECT * FROM opened UNION ALL SELECT * FROM modified)
       GROUP BY id ORDER BY usedAt DESC, id LIMIT ?1`,
      [limit],
    );
    const entries = await files.getEntries(rows.map((row) => row.id));
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    return rows.flatMap(({ id, usedAt }) => {
      const entry = entriesById.get(id);
      return entry ? [{ entry, usedAt }] : [];
    });
  }
}
