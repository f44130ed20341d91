import type { SqlExecutor } from '@/platform/sqlite';
import { sortEntriesInSlices } from '@/services/browsing/sortEntries';
import { visitInSlices } from '@/services/common/visitInSlices';
import { getDisplayName } from '@/services/fileOperations/entryNames';
import type { FileTaskQueue } from '@/services/fileOperations/fileTaskQueue';
import { omitOwnedAssets } from '@/services/fileOperations/noteAssets';
import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import { getBaseName, isHiddenPath, TRASH_DIRECTORY_PATH } from '@/services/files/paths';

import {
  getTrashSidecarPath,
  decodeTrashSidecar,
  TRASH_SIDECAR_SUFFIX,
  type TrashSidecar,
} from './trashSidecar';

interface TrashDependencies {
  database: SqlExecutor;
  files: FileTree;
  fileTasks: FileTaskQueue;
}

export interface TrashItem {
  entry: VaultEntry;
  /** The display name before deletion. The name in the trash may be numbered or shortened. */
  name: string;
  /** Null when another app moved the entry to `.trash`. */
  sidecar: TrashSidecar | null;
}

function createItem(entry: VaultEntry, sidecar: TrashSidecar | null): TrashItem {
  const name = getDisplayName({ kind: entry.kind, path: sidecar?.originalPath ?? entry.path });
  return { entry, name, sidecar };
}

/** The vault's `.trash` directory. A note and its assets directory count as one item. */
export class Trash {
  constructor(private readonly dependencies: TrashDependencies) {}

  async countItems(): Promise<number> {
    return (await this.listItemEntries()).length;
  }

  /** Most recently deleted first, then the items without a sidecar. */
  async listItems(): Promise<TrashItem[]> {
    const entries = await sortEntriesInSlices(await this.listItemEntries(), 'name');
    const sidecars = await this.readSidecars();
    return entries
      .map((entry) => createItem(entry, sidecars.get(getTrashSidecarPath(entry.path)) ?? null))
      .sort((left, right) => (right.sidecar?.deletedAt ?? 0) - (left.sidecar?.deletedAt ?? 0));
  }

  trashEntries(entryIds: readonly number[]): Promise<void> {
    return this.runTasks('trash', entryIds);
  }

  /** Restores each entry to its original path, or to the root when that directory is missing. */
  async restoreEntries(entryIds: readonly number[]): Promise<VaultEntry[]> {
    await this.runTasks('restore', entryIds);
    return this.dependencies.files.getEntries(entryIds);
  }

  /** Permanently deletes those of `entryIds` that are in the trash. */
  deleteEntries(entryIds: readonly number[]): Promise<void> {
    return this.runTasks('delete', entryIds);
  }

  /** Also deletes the sidecars whose items another app has removed. */
  async emptyTrash(): Promise<void> {
    const entries = await this.dependencies.files.listDirectory(TRASH_DIRECTORY_PATH);
    await this.deleteEntries(entries.map((entry) => entry.id));
  }

  private runTasks(type: 'trash' | 'restore' | 'delete', entryIds: readonly number[]) {
    const { files, fileTasks } = this.dependencies;
    return fileTasks.runTasks(async () => {
      const entries = omitOwnedAssets(await files.getEntries(entryIds));
      return entries.map((entry) => ({ type, entryId: entry.id }));
    });
  }

  private async listItemEntries(): Promise<VaultEntry[]> {
    const entries = await this.dependencies.files.listDirectory(TRASH_DIRECTORY_PATH);
    return omitOwnedAssets(entries).filter(
      ({ path }) => !path.endsWith(TRASH_SIDECAR_SUFFIX) && !isHiddenPath(getBaseName(path)),
    );
  }

  private async readSidecars(): Promise<Map<string, TrashSidecar | null>> {
    const rows = await this.dependencies.database.selectRows<{ path: string; bytes: Uint8Array }>(
      `SELECT path, bytes FROM entries JOIN contents ON entry_id = id
       WHERE parent_path = ? AND path LIKE '%' || ?`,
      [TRASH_DIRECTORY_PATH, TRASH_SIDECAR_SUFFIX],
    );
    const sidecars = new Map<string, TrashSidecar | null>();
    await visitInSlices(rows, ({ path, bytes }) => sidecars.set(path, decodeTrashSidecar(bytes)));
    return sidecars;
  }
}
