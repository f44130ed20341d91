import { areBytesEqual, hasBytePrefix } from '@/services/files/bytes';
import { getDescendantCondition } from '@/services/files/entryTable';
import { getBaseName, isHiddenPath, TRASH_DIRECTORY_PATH } from '@/services/files/paths';
import { SourceError } from '@/services/sources/sourceError';

import { deleteRecords } from '../recordUpdates';
import type { SyncContext } from '../syncContext';
import { isSameVersion, readSnapshots, selectRecords, type SyncRecord } from '../syncRecords';
import { compareStagedFile } from './stagedFiles';
import type { PushResult } from './targetPaths';

/** Deletes an entry only while the source holds nothing there that the user has not seen. */
export async function pushDeletion(context: SyncContext, record: SyncRecord): Promise<PushResult> {
  const { database, source } = context;
  const { sourcePath } = record;
  if (sourcePath === null) throw new Error(`Tombstone ${record.id} has no sourcePath`);
  const dependents = await selectRecords(
    database,
    `${getDescendantCondition('source_path')} OR copied_record_id = ?2 LIMIT 1`,
    [sourcePath, record.id],
  );
  if (dependents.length > 0) return 'blocked';

  const isUnchanged = record.isDirectory
    ? await isDirectoryDeletable(context, sourcePath)
    : await isFileUnchanged(context, record, sourcePath);
  if (isUnchanged) await source.deleteEntry(sourcePath, record.isDirectory);

  // Without its tombstone, whatever the source still has there is new to the next listing.
  await deleteRecords(database, [record.id]);
  if (isUnchanged) return 'done';
  throw new SourceError('alreadyExists', `"${sourcePath}" changed before it was deleted`);
}

async function isDirectoryDeletable({ source }: SyncContext, sourcePath: string) {
  // Listings do not enter a directory such as `.git`, so its children have no tombstones.
  if (isHiddenPath(getBaseName(sourcePath)) && sourcePath !== TRASH_DIRECTORY_PATH) return true;
  return (await source.listDirectory(sourcePath)).length === 0;
}

async function isFileUnchanged(context: SyncContext, record: SyncRecord, sourcePath: string) {
  const { database, signal, source } = context;
  const { baseBytes, sentBytes } = await readSnapshots(database, record.id);
  if (baseBytes || sentBytes) {
    const bytes = await source.readFile(sourcePath, signal);
    if (!bytes) return false;
    return (
      areBytesEqual(bytes, baseBytes) || (sentBytes !== null && hasBytePrefix(sentBytes, bytes))
    );
  }
  if (record.stagedPath) {
    const comparison = await compareStagedFile(context, record.id, sourcePath, record.stagedPath);
    return comparison === 'equal' || comparison === 'truncated';
  }
  // A new file that was never sent has nothing of its own at the source.
  if (record.isDirty) return false;
  const entry = await source.getEntry(sourcePath);
  return entry !== null && !entry.isDirectory && isSameVersion(record, entry);
}
