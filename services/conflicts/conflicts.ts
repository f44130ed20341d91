import type { SqlExecutor } from '@/platform/sqlite';
import type { Database } from '@/services/database/database';
import { areBytesEqual, decodeText, encodeText } from '@/services/files/bytes';
import type { DatabaseFileStore } from '@/services/files/databaseFileStore';
import { writeContent } from '@/services/files/entryTable';
import type { FileSnapshot, VaultEntry } from '@/services/files/fileStore';
import { isTrashedPath } from '@/services/files/paths';
import type { TransactionFileTree } from '@/services/files/transactionFileTree';
import { recordVersions, transferVersions } from '@/services/history/versionTable';
import { queueEdits } from '@/services/sync/uploadQueue';

import { compareLines, type DiffBlock, mergeLines } from './lineDiff';

export type ConflictResolution = 'mine' | 'theirs' | 'both' | 'merge';

export interface Conflict {
  /** Holds the text of this device. */
  copy: VaultEntry;
  /** Holds the text that came from the source. */
  original: VaultEntry;
  createdAt: number;
}

export interface ConflictComparison extends Conflict {
  mineText: string;
  theirsText: string;
  /** Null when the edits overlap, or the notes have no common earlier text. */
  mergedText: string | null;
  blocks: DiffBlock[];
  /** False when a side is not UTF-8. Its text is then empty, though its bytes can be kept. */
  isReadable: boolean;
}

interface ConflictSides {
  mine: FileSnapshot;
  theirs: FileSnapshot;
  baseBytes: Uint8Array | null;
  createdAt: number;
}

async function readSides(
  files: TransactionFileTree,
  transaction: SqlExecutor,
  copyEntryId: number,
): Promise<ConflictSides | null> {
  const [row] = await transaction.selectRows<{
    originalId: number;
    baseBytes: Uint8Array | null;
    createdAt: number;
  }>(
    `SELECT original_entry_id AS originalId, base_bytes AS baseBytes, created_at AS createdAt
     FROM conflicts WHERE copy_entry_id = ?`,
    [copyEntryId],
  );
  if (!row) return null;
  const mine = await files.readFile(copyEntryId);
  const theirs = await files.readFile(row.originalId);
  if (!mine || !theirs || [mine, theirs].some(({ entry }) => isTrashedPath(entry.path)))
    return null;
  return { mine, theirs, baseBytes: row.baseBytes, createdAt: row.createdAt };
}

function mergeSides({ mine, theirs, baseBytes }: ConflictSides): string | null {
  const mineText = decodeText(mine.bytes);
  const baseText = baseBytes && decodeText(baseBytes);
  const theirsText = decodeText(theirs.bytes);
  if (mineText === null || baseText === null || theirsText === null) return null;
  return mergeLines(mineText, baseText, theirsText);
}

function getResolvedBytes(sides: ConflictSides, resolution: 'mine' | 'theirs' | 'merge') {
  if (resolution !== 'merge') return sides[resolution].bytes;
  const mergedText = mergeSides(sides);
  if (mergedText === null) throw new Error(`The edits of "${sides.theirs.entry.path}" overlap`);
  return encodeText(mergedText);
}

/**
 * At the source, this edits the original and deletes the copy. Locally the copy's id survives at
 * the original's path, because pins, history and an open editor followed that id.
 */
async function keepOneNote(
  files: TransactionFileTree,
  transaction: SqlExecutor,
  { mine, theirs }: ConflictSides,
  bytes: Uint8Array,
) {
  const retainedId = mine.entry.id;
  const deletedId = theirs.entry.id;
  await recordVersions(transaction, [retainedId, deletedId], 'resolved');
  await transferVersions(transaction, deletedId, retainedId);

  await files.swapLocations(mine.entry, theirs.entry);
  await writeContent(transaction, retainedId, bytes, Date.now());
  if (!areBytesEqual(bytes, theirs.bytes)) {
    await queueEdits(transaction, [{ entryId: retainedId, previousBytes: theirs.bytes }]);
  }

  // The deletion is conditional on the content of the copy at the source.
  await writeContent(transaction, deletedId, mine.bytes, Date.now());
  await files.deleteEntry(deletedId);
  await transaction.runStatement('DELETE FROM versions WHERE entry_id = ?', [deletedId]);
}

export class Conflicts {
  constructor(private readonly dependencies: { database: Database; files: DatabaseFileStore }) {}

  /** Newest first. A conflict is left out while either note is in the trash. */
  async listConflicts(): Promise<Conflict[]> {
    const { database, files } = this.dependencies;
    const rows = await database.selectRows<Record<'copyId' | 'originalId' | 'createdAt', number>>(
      `SELECT copy_entry_id AS copyId, original_entry_id AS originalId, created_at AS createdAt
       FROM conflicts ORDER BY created_at DESC`,
    );
    const entries = await files.getEntries(rows.flatMap((row) => [row.copyId, row.originalId]));
    const entriesById = new Map(
      entries.filter(({ path }) => !isTrashedPath(path)).map((entry) => [entry.id, entry]),
    );
    return rows.flatMap(({ copyId, originalId, createdAt }) => {
      const copy = entriesById.get(copyId);
      const original = entriesById.get(originalId);
      return copy && original ? { copy, original, createdAt } : [];
    });
  }

  /** Null when the conflict no longer exists, or either note is in the trash. */
  async compareConflict(copyEntryId: number): Promise<ConflictComparison | null> {
    const sides = await this.dependencies.files.runTransaction((files, transaction) =>
      readSides(files, transaction, copyEntryId),
    );
    if (!sides) return null;
    const mineText = decodeText(sides.mine.bytes);
    const theirsText = decodeText(sides.theirs.bytes);
    return {
      copy: sides.mine.entry,
      original: sides.theirs.entry,
      createdAt: sides.createdAt,
      mineText: mineText ?? '',
      theirsText: theirsText ?? '',
      mergedText: mergeSides(sides),
      blocks: compareLines(mineText ?? '', theirsText ?? ''),
      isReadable: mineText !== null && theirsText !== null,
    };
  }

  /** Returns the entry of `copyEntryId`. Discarded text goes to version history. */
  resolveConflict(copyEntryId: number, resolution: ConflictResolution): Promise<VaultEntry> {
    return this.dependencies.files.runTransaction(async (files, transaction) => {
      const sides = await readSides(files, transaction, copyEntryId);
      if (!sides) throw new Error(`Entry ${copyEntryId} is not a conflict copy`);
      await transaction.runStatement('DELETE FROM conflicts WHERE copy_entry_id = ?', [
        copyEntryId,
      ]);
      if (resolution !== 'both') {
        await keepOneNote(files, transaction, sides, getResolvedBytes(sides, resolution));
      }
      files.reportChanges([copyEntryId]);
      return files.requireEntry(copyEntryId);
    });
  }
}
