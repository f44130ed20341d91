import type { SqlExecutor } from '@/platform/sqlite';
import { appendToGroup } from '@/services/common/appendToGroup';

import { selectEntries, selectFileSnapshots } from './entryTable';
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
    return (await this.findEntries([path])).get(path) ?? null;
  }

  async findEntries(paths: readonly string[]): Promise<Map<string, VaultEntry>> {
    const entriesByPath = new Map<string, VaultEntry>();
    if (paths.length === 0) return entriesByPath;

    const entries = await selectEntries(
      this.executor,
      'path_key IN (SELECT value FROM json_each(?))',
      [JSON.stringify(paths.map(getPathKey))],
    );
    const entriesByKey = new Map<string, VaultEntry[]>();
    for (const entry of entries) appendToGroup(entriesByKey, getPathKey(entry.path), entry);
    for (const path of paths) {
      const matches = entriesByKey.get(getPathKey(path)) ?? [];
      const entry = matches.find((match) => match.path === path.normalize('NFC')) ?? matches[0];
      if (entry) entriesByPath.set(path, entry);
    }
    return entriesByPath;
  }

  async readFile(entryId: number): Promise<FileSnapshot | null> {
    const [snapshot] = await this.readFiles([entryId]);
    return snapshot ?? null;
  }

  async readFiles(entryIds: readonly number[]): Promise<FileSnapshot[]> {
    return entryIds.length === 0 ? [] : selectFileSnapshots(this.executor, entryIds);
  }

  async listEntriesByPrefix(pathPrefixes: readonly string[]): Promise<VaultEntry[]> {
    if (pathPrefixes.length === 0) return [];
    return selectEntries(
      this.executor,
      `id IN (
         SELECT entries.id FROM json_each(?) CROSS JOIN entries
           ON entries.path BETWEEN value AND value || char(0x10FFFF)
       )`,
      [JSON.stringify(pathPrefixes)],
    );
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
