import { areBytesEqual, hasBytePrefix } from '@/services/files/bytes';
import { getDescendantCondition } from '@/services/files/pathConditions';
import { getBaseName, isHiddenPath, TRASH_DIRECTORY_PATH } from '@/services/files/paths';
import { SourceError } from '@/services/sources/sourceError';

import { createAbsenceError } from '../failureLog';
import { deleteRecords } from '../recordUpdates';
import type { SyncContext } from '../syncContext';
import {
  isSameVersion,
  readSnapshots,
  requireSourcePath,
  selectRecords,
  type SyncRecord,
} from '../syncRecords';
import { compareStagedFile } from './stagedFiles';
import type { PushResult } from './targetPaths';

/** Deletes an entry only while the source holds nothing there that the user has not seen. */
export async function pushDeletion(context: SyncContext, record: SyncRecord): Promise<PushResult> {
  const { database } = context;
  const sourcePath = requireSourcePath(record);
  const dependents = await selectRecords(
    database,
    `${getDescendantCondition('source_path', '?1')} OR copied_record_id = ?2 LIMIT 1`,
    [sourcePath, record.id],
  );
  if (dependents.length > 0) return 'blocked';

  const isDeleted = await deleteIfUnchanged(context, record, sourcePath);

  // Without its tombstone, whatever the source still has there is new to the next listing.
  await deleteRecords(database, [record.id]);
  if (isDeleted) return 'done';
  throw new SourceError('alreadyExists', `"${sourcePath}" changed before it was deleted`);
}

async function isDirectoryDeletable({ source }: SyncContext, sourcePath: string) {
  // Listings do not enter a directory such as `.git`, so its children have no tombstones.
  if (isHiddenPath(getBaseName(sourcePath)) && sourcePath !== TRASH_DIRECTORY_PATH) return true;
  return (await source.listDirectory(sourcePath)).length === 0;
}

/** An absent file throws and keeps its tombstone, because a listing may find that it has moved. */
async function deleteIfUnchanged(context: SyncContext, record: SyncRecord, sourcePath: string) {
  const { database, signal, source } = context;
  const { baseBytes, sentBytes } = await readSnapshots(database, record.id);
  if (baseBytes || sentBytes) {
    const bytes = await source.readFile(sourcePath, signal);
    if (!bytes) throw createAbsenceError(sourcePath);
    const isOwnUpload = sentBytes !== null && hasBytePrefix(sentBytes, bytes);
    if (!isOwnUpload && !areBytesEqual(bytes, baseBytes)) return false;
    return source.deleteFile(sourcePath, bytes);
  }

  const isUnchanged = record.isDirectory
    ? await isDirectoryDeletable(context, sourcePath)
    : await isStreamedFileUnchanged(context, record, sourcePath);
  if (isUnchanged) await source.deleteEntry(sourcePath, record.isDirectory);
  return isUnchanged;
}

async function isStreamedFileUnchanged(
  context: SyncContext,
  record: SyncRecord,
  sourcePath: string,
) {
  const entry = await context.source.getEntry(sourcePath);
  if (!entry) throw createAbsenceError(sourcePath);
  if (record.stagedPath) {
    return (await compareStagedFile(context, record.id, entry, record.stagedPath)) !== 'different';
  }
  // A new file that was never sent has nothing of its own at the source.
  return !record.isDirty && !entry.isDirectory && isSameVersion(record, entry);
}
