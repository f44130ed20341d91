import type { SqlExecutor } from '@/platform/sqlite';
import { splitIntoChunks } from '@/services/common/splitIntoChunks';
import {
  type EntryLocation,
  getNextEntryId,
  insertEntries,
  type NewEntry,
  updateEntryPaths,
} from '@/services/files/entryTable';
import { getPathKey } from '@/services/files/paths';
import type { TransactionFileTree } from '@/services/files/transactionFileTree';
import type { SourceEntry } from '@/services/sources/vaultSource';

import { deleteRecords, detachRecords } from '../recordUpdates';
import { isSameVersion, ROWS_PER_STATEMENT, type SyncRecord } from '../syncRecords';
import type { MergedNode } from './mergeTrees';
import { isTrashPending, moveOutOfTrash } from './pendingTrash';
import { getSourceState, isRecordCurrent } from './sourceState';

/** Writes the result of `mergeTrees` to the database. */
export async function applyMerge(
  files: TransactionFileTree,
  transaction: SqlExecutor,
  nodes: readonly MergedNode[],
  absentRecords: ReadonlySet<SyncRecord>,
) {
  const absentNodes = nodes.filter(({ record }) => record && absentRecords.has(record));
  if (absentNodes.length > 0) await applyAbsences(files, transaction, absentNodes);

  const insertions: [MergedNode, NewEntry][] = [];
  for (const chunk of splitIntoChunks(nodes, ROWS_PER_STATEMENT)) {
    files.reportChanges(await applyMoves(transaction, chunk));
    files.reportChanges(await applyMetadataChanges(transaction, chunk));
    const newEntries = await applyInsertions(transaction, chunk);
    files.reportChanges([...newEntries.values()].map(({ id }) => id));
    await applySourceStates(transaction, chunk, newEntries);
    insertions.push(...newEntries);
  }

  for (const [{ sourceEntry }, entry] of insertions) {
    if (sourceEntry && !entry.isDirectory && isTrashPending(entry.path, sourceEntry.path)) {
      await moveOutOfTrash(files, entry.id, sourceEntry.path);
    }
  }
}

async function applyAbsences(
  files: TransactionFileTree,
  transaction: SqlExecutor,
  nodes: readonly MergedNode[],
) {
  const removed = nodes.flatMap(({ record, path }) => (record && path === null ? record : []));
  const retained = nodes.flatMap(({ record, path }) => (record && path !== null ? record.id : []));
  await files.removeEntries(removed.flatMap(({ entryId }) => entryId ?? []));
  await deleteRecords(
    transaction,
    removed.map(({ id }) => id),
  );
  await detachRecords(transaction, retained);
}

async function applyMoves(transaction: SqlExecutor, nodes: readonly MergedNode[]) {
  const locations: EntryLocation[] = [];
  for (const { record, path } of nodes) {
    if (!record?.entryId || path === null || path === record.path) continue;
    locations.push({ id: record.entryId, path, isDirectory: record.isDirectory });
  }
  await updateEntryPaths(transaction, locations);
  return locations.map(({ id }) => id);
}

/** For files without local content. The new revision invalidates a cached download. */
async function applyMetadataChanges(transaction: SqlExecutor, nodes: readonly MergedNode[]) {
  const changes: (SourceEntry & { id: number })[] = [];
  for (const { record, sourceEntry } of nodes) {
    if (!record?.entryId || record.isDirectory || record.hasContent || record.isDirty) continue;
    if (sourceEntry && !isSameVersion(record, sourceEntry)) {
      changes.push({ ...sourceEntry, id: record.entryId });
    }
  }
  await transaction.runStatement(
    `UPDATE entries SET size_bytes = value ->> 'sizeBytes', modified_at = value ->> 'modifiedAt',
       revision = revision + 1
     FROM json_each(?) WHERE entries.id = value ->> 'id'`,
    [JSON.stringify(changes)],
  );
  return changes.map(({ id }) => id);
}

/** Inserts what is new at the source, and locally deleted directories that are needed again. */
async function applyInsertions(transaction: SqlExecutor, nodes: readonly MergedNode[]) {
  const firstId = await getNextEntryId(transaction);
  const newEntries = new Map<MergedNode, NewEntry>();
  for (const node of nodes) {
    const { record, sourceEntry, path } = node;
    if (record?.entryId || !sourceEntry || path === null) continue;
    const { isDirectory, sizeBytes, modifiedAt } = sourceEntry;
    newEntries.set(node, {
      id: firstId + newEntries.size,
      path,
      isDirectory,
      sizeBytes,
      modifiedAt,
    });
  }
  await insertEntries(transaction, [...newEntries.values()]);
  return newEntries;
}

async function applySourceStates(
  transaction: SqlExecutor,
  nodes: readonly MergedNode[],
  newEntries: ReadonlyMap<MergedNode, NewEntry>,
) {
  const rows = nodes.flatMap((node) => {
    const { record, sourceEntry, hasPendingLocation: isMoved } = node;
    if (!sourceEntry) return [];
    const entryId = newEntries.get(node)?.id ?? record?.entryId;
    const isUnchanged =
      record?.isMoved === isMoved &&
      record.entryId === entryId &&
      isRecordCurrent(record, sourceEntry);
    if (isUnchanged) return [];
    return {
      id: record?.id,
      entryId,
      isMoved,
      isDirectory: sourceEntry.isDirectory,
      sourcePathKey: getPathKey(sourceEntry.path),
      ...getSourceState(record, sourceEntry),
    };
  });
  // SQLite needs a WHERE clause to tell the ON of an upsert from that of a join.
  await transaction.runStatement(
    `INSERT INTO sync_records (id, entry_id, is_moved, is_directory, source_path, source_path_key,
       source_size_bytes, source_modified_at, validator, item_id, is_stale)
     SELECT value ->> 'id', value ->> 'entryId', value ->> 'isMoved', value ->> 'isDirectory',
       value ->> 'sourcePath', value ->> 'sourcePathKey', value ->> 'sourceSizeBytes',
       value ->> 'sourceModifiedAt', value ->> 'validator', value ->> 'itemId', value ->> 'isStale'
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET entry_id = excluded.entry_id, is_moved = excluded.is_moved,
       source_path = excluded.source_path, source_path_key = excluded.source_path_key,
       source_size_bytes = excluded.source_size_bytes,
       source_modified_at = excluded.source_modified_at, validator = excluded.validator,
       item_id = excluded.item_id, is_stale = excluded.is_stale`,
    [JSON.stringify(rows)],
  );
}
