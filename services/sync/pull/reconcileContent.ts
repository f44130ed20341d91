import type { SqlExecutor } from '@/platform/sqlite';
import { recordConflict } from '@/services/conflicts/conflictTable';
import { areBytesEqual, hasBytePrefix } from '@/services/files/bytes';
import { writeContent } from '@/services/files/entryTable';
import type { VaultEntry } from '@/services/files/fileStore';
import { getParentPath, TRASH_DIRECTORY_PATH } from '@/services/files/paths';
import type { TransactionFileTree } from '@/services/files/transactionFileTree';
import { findRecoveryPath } from '@/services/files/uniquePaths';
import { recordInterruptedUpload, recordVersions } from '@/services/history/versionTable';

import { advanceBase, markClean } from '../recordUpdates';
import { getRecord, readSnapshots } from '../syncRecords';
import { isTrashPending, moveOutOfTrashWithAssets } from './pendingTrash';

/**
 * Decides what `sourceBytes`, just read from the source, mean for the local file. Only content
 * decides, never a clock. Returns whether they hold a change that was made elsewhere.
 */
export async function reconcileContent(
  files: TransactionFileTree,
  transaction: SqlExecutor,
  recordId: number,
  sourceBytes: Uint8Array,
): Promise<boolean> {
  const record = await getRecord(transaction, recordId);
  const local = record?.entryId && (await files.readFile(record.entryId));
  if (!record?.sourcePath || !local) return false;
  const { entry } = local;
  const { baseBytes, sentBytes } = await readSnapshots(transaction, recordId);

  if (areBytesEqual(sourceBytes, local.bytes)) {
    if (record.isDirty) files.reportChanges([entry.id]);
    await markClean(transaction, recordId);
    return false;
  }
  if (areBytesEqual(sourceBytes, baseBytes) || areBytesEqual(sourceBytes, sentBytes)) {
    await advanceBase(transaction, recordId, sourceBytes);
    return false;
  }
  if (sentBytes && hasBytePrefix(sentBytes, sourceBytes)) {
    await recordInterruptedUpload(transaction, entry.id, sourceBytes);
    await advanceBase(transaction, recordId, sourceBytes);
    return false;
  }

  const hasLocalEdit =
    record.isDirty && (sentBytes !== null || !areBytesEqual(local.bytes, baseBytes));
  if (isTrashPending(entry.path, record.sourcePath)) {
    const restored = await moveOutOfTrashWithAssets(files, entry, record.sourcePath);
    await keepBothContents(files, restored, await findRecoveryPath(files, entry.path), sourceBytes);
  } else if (hasLocalEdit && !isReplaceableSidecar(entry, baseBytes)) {
    const copyPath = await files.findConflictPath(entry.path);
    const originalId = await keepBothContents(files, entry, copyPath, sourceBytes);
    await recordConflict(transaction, entry, originalId, baseBytes);
  } else {
    await recordVersions(transaction, [entry.id], 'synced');
    await writeContent(transaction, entry.id, sourceBytes, record.sourceModifiedAt);
    files.reportChanges([entry.id]);
  }
  await markClean(transaction, recordId);
  return true;
}

/**
 * True for an edited sidecar, and for a trash sidecar that two devices both created. Either version
 * is usable, so the source version replaces the local one without a conflict copy.
 */
function isReplaceableSidecar({ kind, path }: VaultEntry, baseBytes: Uint8Array | null): boolean {
  return kind !== 'note' && (baseBytes !== null || getParentPath(path) === TRASH_DIRECTORY_PATH);
}

/**
 * Moves `local` to `copyPath` as a new file, so that an open editor follows its own text. Returns
 * the id of the entry that takes over its location, holding `sourceBytes`.
 */
async function keepBothContents(
  files: TransactionFileTree,
  local: VaultEntry,
  copyPath: string,
  sourceBytes: Uint8Array,
): Promise<number> {
  const replacement = await files.createFile(copyPath, sourceBytes);
  await files.swapLocations(local, replacement);
  return replacement.id;
}
