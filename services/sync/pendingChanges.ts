import type { SandboxPath } from '@/platform/sandbox';
import type { SqlExecutor } from '@/platform/sqlite';
import { selectNumber } from '@/services/database/queries';
import { readContent } from '@/services/files/entryTable';

import type { TransferDependencies } from './syncContext';
import { isUnconfirmedCreation, selectRecords, type SyncRecord } from './syncRecords';

export interface PendingChange {
  path: string;
  type: 'create' | 'edit' | 'move' | 'delete';
  /** Only this device has the content, so `exportPendingFiles` includes it. */
  isExportable: boolean;
}

function getChangeType(record: SyncRecord): PendingChange['type'] {
  if (record.entryId === null) return 'delete';
  if (isUnconfirmedCreation(record)) return 'create';
  return record.isDirty ? 'edit' : 'move';
}

export function countPendingChanges(executor: SqlExecutor): Promise<number> {
  return selectNumber(executor, 'SELECT count(*) FROM sync_records WHERE is_pending');
}

export async function listPendingChanges(executor: SqlExecutor): Promise<PendingChange[]> {
  const records = await selectRecords(executor, 'is_pending ORDER BY coalesce(path, source_path)');
  return records.map((record) => ({
    path: record.path ?? record.sourcePath?.normalize('NFC') ?? '',
    type: getChangeType(record),
    isExportable:
      record.path !== null && record.isDirty && (record.hasContent || record.stagedPath !== null),
  }));
}

/** Copies each file that only this device has into one directory, under its vault path. */
export async function exportPendingFiles({
  cache,
  database,
  sandbox,
}: TransferDependencies): Promise<SandboxPath> {
  await sandbox.deleteEntry(cache.exportPath);
  const records = await selectRecords(database, 'is_pending AND is_dirty');
  for (const { entryId, path, stagedPath } of records) {
    if (entryId === null) continue;
    const destinationPath: SandboxPath = `${cache.exportPath}/${path}`;
    const bytes = await readContent(database, entryId);
    if (bytes) await sandbox.writeFile(destinationPath, bytes);
    else if (stagedPath) await sandbox.copyFile(stagedPath, destinationPath);
  }
  return cache.exportPath;
}
