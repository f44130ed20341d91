import type { SqlExecutor } from '@/platform/sqlite';
import {
  getBaseName,
  getParentPath,
  getPathKey,
  isDescendantPath,
  joinPath,
} from '@/services/files/paths';
import { getIntermediatePath } from '@/services/files/uniquePaths';

import { setSourcePath } from '../recordUpdates';
import { getRecord, requireSourcePath, selectRecords, type SyncRecord } from '../syncRecords';

/** `blocked`: another pending change must be sent first. */
export type PushResult = 'done' | 'blocked';

/**
 * Where the source must have the entry: under its local name, wherever the source now has its
 * local parent. Null for a tombstone, and while that parent is not at the source.
 */
async function findTargetPath(executor: SqlExecutor, record: SyncRecord): Promise<string | null> {
  if (record.path === null) return null;
  const localName = getBaseName(record.path);
  const sourceName = getBaseName(record.sourcePath ?? '');
  const name = sourceName.normalize('NFC') === localName ? sourceName : localName;

  const parentPath = getParentPath(record.path);
  if (parentPath === '') return name;
  const [parent] = await selectRecords(executor, 'path = ?', [parentPath]);
  return parent?.sourcePath && !parent.isDirty ? joinPath(parent.sourcePath, name) : null;
}

/** The record that has the target path of `record` until its own move or deletion is sent. */
export async function findBlockingRecord(executor: SqlExecutor, record: SyncRecord) {
  const targetPath = await findTargetPath(executor, record);
  return targetPath === null ? null : findBlockingRecordAt(executor, record, targetPath);
}

async function findBlockingRecordAt(executor: SqlExecutor, record: SyncRecord, targetPath: string) {
  const [blockingRecord] = await selectRecords(
    executor,
    'is_pending AND source_path_key = ? AND records.id != ? AND (is_moved OR path IS NULL)',
    [getPathKey(targetPath), record.id],
  );
  return blockingRecord ?? null;
}

/** The target path of `record`, or null while another pending change blocks it. */
export async function findReadyTargetPath(executor: SqlExecutor, record: SyncRecord) {
  const targetPath = await findTargetPath(executor, record);
  if (targetPath === null || targetPath === record.sourcePath) return targetPath;
  if (record.sourcePath !== null && isDescendantPath(targetPath, record.sourcePath)) return null;
  return (await findBlockingRecordAt(executor, record, targetPath)) ? null : targetPath;
}

/** An intermediate path that the source does not have. An interrupted move can leave one behind. */
export async function findIntermediatePath(executor: SqlExecutor, record: SyncRecord) {
  for (let uniqueNumber = record.id; ; uniqueNumber++) {
    const path = getIntermediatePath(requireSourcePath(record), uniqueNumber);
    const records = await selectRecords(executor, 'source_path_key = ?', [getPathKey(path)]);
    if (records.length === 0) return path;
  }
}

/** Stores where the source has the entry. A move stays pending if the user has moved it again. */
export async function recordLocation(
  transaction: SqlExecutor,
  recordId: number,
  sourcePath: string,
) {
  const record = await getRecord(transaction, recordId);
  if (!record) return;
  await setSourcePath(transaction, record, sourcePath);
  const targetPath = await findTargetPath(transaction, { ...record, sourcePath });
  await transaction.runStatement('UPDATE sync_records SET is_moved = ? WHERE id = ?', [
    Number(targetPath !== sourcePath),
    recordId,
  ]);
}

/**
 * The path to send an entry to, or null while it is blocked. The path of a new entry is stored
 * before the request is sent, so that after a lost response the entry is looked for there.
 */
export async function reserveSourcePath(transaction: SqlExecutor, recordId: number) {
  const record = await getRecord(transaction, recordId);
  if (!record) return null;
  if (record.sourcePath !== null) return record.sourcePath;
  const targetPath = await findReadyTargetPath(transaction, record);
  if (targetPath !== null) await setSourcePath(transaction, record, targetPath);
  return targetPath;
}
