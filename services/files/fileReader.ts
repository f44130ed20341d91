import type { SqlExecutor } from '@/platform/sqlite';

import { selectEntries, selectFileSnapshot } from './entryTable';
import type { FileSnapshot, VaultEntry } from './fileStore';
import { getDescendantCondition } from './pathConditions';
import { getPathKey } from './paths';

/** The `FileTree` queries that are one statement, and so need no transaction. */
export class FileReader {
  constructor(protected readonly executor: SqlExecutor) {}

  async getEntry(entryId: number): Promise<VaultEntry | null> {
    const [entry] = await selectEntries(this.executor, 'id = ?', [entryId]);
    return entry ?? null;
  }

  async requireEntry(entryId: number): Promise<VaultEntry> {
    const entry = await this.getEntry(entryId);
    if (!entry) throw new Error(`Entry ${entryId} does not exist`);
    return entry;
  }

  async getEntries(entryIds: readonly number[]): Promise<VaultEntry[]> {
    const entries = await selectEntries(this.executor, 'id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(entryIds),
    ]);
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    return entryIds.flatMap((entryId) => entriesById.get(entryId) ?? []);
  }

  async findEntry(path: string): Promise<VaultEntry | null> {
    const [entry] = await selectEntries(
      this.executor,
      'path_key = ? ORDER BY path = ? DESC LIMIT 1',
      [getPathKey(path), path.normalize('NFC')],
    );
    return entry ?? null;
  }

  readFile(entryId: number): Promise<FileSnapshot | null> {
    return selectFileSnapshot(this.executor, entryId);
  }

  listDirectory(directoryPath: string): Promise<VaultEntry[]> {
    return selectEntries(this.executor, 'parent_path = ?', [directoryPath.normalize('NFC')]);
  }

  listDescendants(directoryPath: string): Promise<VaultEntry[]> {
    if (directoryPath === '') return selectEntries(this.executor, 'TRUE');
    return selectEntries(this.executor, getDescendantCondition('path', '?1'), [
      directoryPath.normalize('NFC'),
    ]);
  }
}
