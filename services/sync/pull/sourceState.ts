import { isStoredInDatabase } from '@/services/files/storagePolicy';
import type { SourceEntry } from '@/services/sources/vaultSource';

import type { SyncRecord } from '../syncRecords';

const SOURCE_STATE_KEYS = [
  'sourcePath',
  'sourceSizeBytes',
  'sourceModifiedAt',
  'validator',
  'itemId',
  'isStale',
] as const;

type SourceState = Pick<SyncRecord, (typeof SOURCE_STATE_KEYS)[number]>;

function needsDownload(record: SyncRecord | null, entry: SourceEntry): boolean {
  if (!record?.hasContent)
    return !record?.isDirty && isStoredInDatabase(entry.path, entry.sizeBytes);
  const isSameItem = entry.path === record.sourcePath || entry.itemId === record.itemId;
  const isSameValidator = entry.validator !== null && entry.validator === record.validator;
  return record.isStale || !isSameItem || !isSameValidator;
}

/** The fields of `record` after the source has listed it as `entry`. */
export function getSourceState(record: SyncRecord | null, entry: SourceEntry): SourceState {
  // A tombstone keeps describing the version that the user deleted.
  const isTombstone = record?.entryId === null;
  const keepsVersion = record !== null && (isTombstone || record.isDirectory);
  const fileValidator = entry.isDirectory ? null : entry.validator;
  return {
    sourcePath: entry.path,
    sourceSizeBytes: keepsVersion ? record.sourceSizeBytes : entry.sizeBytes,
    sourceModifiedAt: keepsVersion ? record.sourceModifiedAt : entry.modifiedAt,
    validator: keepsVersion ? record.validator : fileValidator,
    itemId: entry.itemId ?? null,
    isStale: !entry.isDirectory && !isTombstone && needsDownload(record, entry),
  };
}

export function isRecordCurrent(record: SyncRecord, entry: SourceEntry): boolean {
  const state = getSourceState(record, entry);
  return SOURCE_STATE_KEYS.every((key) => record[key] === state[key]);
}
