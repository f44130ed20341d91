import type { SqlExecutor } from '@/platform/sqlite';
import { omitOwnedAssets } from '@/services/fileOperations/noteAssets';
import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import {
  getDescendantCondition,
  getVisibleCondition,
  VISIBLE_NOTE_CONDITION,
} from '@/services/files/pathConditions';
import { isHiddenPath } from '@/services/files/paths';

import { type EntrySort, sortEntries, sortEntriesInSlices } from './sortEntries';

interface VaultBrowserDependencies {
  database: SqlExecutor;
  files: FileTree;
}

export interface DirectoryCounts {
  /** Notes at any depth. */
  noteCount: number;
  /** Direct children of any kind. Zero when the directory has notes. */
  otherCount: number;
}

/** `counts` is present on directories. */
export type ListedEntry = VaultEntry & { counts?: DirectoryCounts };

export interface DirectoryListing {
  /** Always by name: few sources update a directory's date when a note in it changes. */
  directories: ListedEntry[];
  notes: ListedEntry[];
  /** Other files, and the assets directories of `notes`. */
  attachments: ListedEntry[];
  /** Notes at any depth. */
  noteCount: number;
}

/** Lists directories for display. It reads no file content, and omits dot files. */
export class VaultBrowser {
  constructor(private readonly dependencies: VaultBrowserDependencies) {}

  /** Null when there is no directory at `directoryPath`. */
  async listDirectory(directoryPath: string, sort: EntrySort): Promise<DirectoryListing | null> {
    const { files } = this.dependencies;
    const children = await files.listDirectory(directoryPath);
    if (children.length === 0 && !(await this.hasDirectory(directoryPath))) return null;

    const countsById = await this.countSubdirectoryContents(directoryPath);
    const entries = children
      .filter((entry) => !isHiddenPath(entry.path))
      .map((entry): ListedEntry => ({ ...entry, counts: countsById.get(entry.id) }));
    const notes = entries.filter((entry) => entry.kind === 'note');
    const directories = new Set(
      omitOwnedAssets(entries).filter(({ kind }) => kind === 'directory'),
    );
    const attachments = entries.filter((entry) => entry.kind !== 'note' && !directories.has(entry));

    return {
      directories: sortEntries([...directories], 'name'),
      notes: await sortEntriesInSlices(notes, sort),
      attachments: sortEntries(attachments, sort),
      noteCount: entries.reduce((sum, entry) => sum + (entry.counts?.noteCount ?? 0), notes.length),
    };
  }

  private async hasDirectory(path: string): Promise<boolean> {
    return path === '' || (await this.dependencies.files.findEntry(path))?.path === path;
  }

  private async countSubdirectoryContents(directoryPath: string) {
    const rows = await this.dependencies.database.selectRows<DirectoryCounts & { id: number }>(
      `WITH directories AS MATERIALIZED (
         SELECT id, path, (
           SELECT count(*) FROM entries INDEXED BY visible_notes_by_path
           WHERE ${VISIBLE_NOTE_CONDITION}
             AND ${getDescendantCondition('path', 'directory.path')}
         ) AS noteCount
         FROM entries AS directory WHERE parent_path = ? AND kind = 'directory'
       )
       SELECT id, noteCount, iif(noteCount > 0, 0, (
         SELECT count(*) FROM entries
         WHERE parent_path = directories.path AND ${getVisibleCondition('entries.path')}
       )) AS otherCount
       FROM directories`,
      [directoryPath],
    );
    return new Map(rows.map(({ id, ...counts }) => [id, counts]));
  }
}
