import type { SandboxPath } from '@/platform/sandbox';
import type { SqlExecutor, SqlValue } from '@/platform/sqlite';
import { splitIntoChunks } from '@/services/common/splitIntoChunks';
import { isHiddenPath } from '@/services/files/paths';
import type { SourceEntry } from '@/services/sources/vaultSource';

/** Converting the rows of one statement blocks the JS thread, so large sets take several. */
export const ROWS_PER_STATEMENT = 1000;

/** How one local entry relates to the source. */
export interface SyncRecord {
  id: number;
  /** Null for a tombstone: the entry is deleted locally, but not yet at the source. */
  entryId: number | null;
  /** The local path. Null for a tombstone. */
  path: string | null;
  isDirectory: boolean;
  /** Where the source has the entry, in its own spelling. Null until the creation is sent. */
  sourcePath: string | null;
  sourceSizeBytes: number;
  sourceModifiedAt: number;
  validator: string | null;
  itemId: string | null;
  /** The content at the source is unknown, and must be read before anything is sent. */
  isStale: boolean;
  /** The entry's creation or its local content is not confirmed by the source yet. */
  isDirty: boolean;
  /** The local name or parent is not at the source yet. Descendants move with their directory. */
  isMoved: boolean;
  /** The destination of a move whose outcome is unknown. */
  sentPath: string | null;
  /** Holds the content of a new attachment until its upload is verified. */
  stagedPath: SandboxPath | null;
  /** For a copy of a file that is not on the device: the record of the original. */
  copiedRecordId: number | null;
  hasContent: boolean;
  hasBase: boolean;
}

type Flag = 'isDirectory' | 'isStale' | 'isDirty' | 'isMoved' | 'hasContent' | 'hasBase';
type RecordRow = Omit<SyncRecord, Flag> & Record<Flag, number>;

export interface ContentSnapshots {
  baseBytes: Uint8Array | null;
  sentBytes: Uint8Array | null;
}

const RECORDS_QUERY = `SELECT records.id, entry_id AS entryId, path, is_directory AS isDirectory,
    source_path AS sourcePath, source_size_bytes AS sourceSizeBytes,
    source_modified_at AS sourceModifiedAt, validator, item_id AS itemId, is_stale AS isStale,
    is_dirty AS isDirty, is_moved AS isMoved, sent_path AS sentPath, staged_path AS stagedPath,
    copied_record_id AS copiedRecordId,
    EXISTS (SELECT 1 FROM contents WHERE entry_id = records.entry_id) AS hasContent,
    EXISTS (SELECT 1 FROM sync_snapshots WHERE record_id = records.id AND base_bytes NOT NULL)
      AS hasBase
  FROM sync_records AS records LEFT JOIN entries ON entries.id = entry_id`;

/** `condition` is SQL over `sync_records AS records`, and may end with ORDER BY and LIMIT. */
export async function selectRecords(
  executor: SqlExecutor,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<SyncRecord[]> {
  const sql = `${RECORDS_QUERY} WHERE ${condition}`;
  const rows = await executor.selectRows<RecordRow>(sql, parameters);
  return rows.map((row) => ({
    ...row,
    isDirectory: row.isDirectory === 1,
    isStale: row.isStale === 1,
    isDirty: row.isDirty === 1,
    isMoved: row.isMoved === 1,
    hasContent: row.hasContent === 1,
    hasBase: row.hasBase === 1,
  }));
}

/** Like `selectRecords`, for a `condition` that can match the whole vault. */
export async function selectRecordIds(
  executor: SqlExecutor,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<number[]> {
  const sql = `SELECT json_group_array(id) AS ids FROM (${RECORDS_QUERY} WHERE ${condition})`;
  const [row] = await executor.selectRows<{ ids: string }>(sql, parameters);
  return JSON.parse(row?.ids ?? '[]') as number[];
}

/** In the order of `recordIds`. Omits a record that does not exist. */
export async function getRecords(executor: SqlExecutor, recordIds: readonly number[]) {
  const records: SyncRecord[] = [];
  for (const chunk of splitIntoChunks(recordIds, ROWS_PER_STATEMENT)) {
    const page = await selectRecords(executor, 'records.id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(chunk),
    ]);
    const recordsById = new Map(page.map((record) => [record.id, record]));
    records.push(...chunk.flatMap((id) => recordsById.get(id) ?? []));
  }
  return records;
}

/** In id order. */
export async function visitAllRecords(
  executor: SqlExecutor,
  visitRecord: (record: SyncRecord) => void,
) {
  let page: SyncRecord[] = [];
  do {
    page = await selectRecords(executor, 'records.id > ? ORDER BY records.id LIMIT ?', [
      page.at(-1)?.id ?? 0,
      ROWS_PER_STATEMENT,
    ]);
    page.forEach(visitRecord);
  } while (page.length === ROWS_PER_STATEMENT);
}

export async function getRecord(executor: SqlExecutor, recordId: number | null) {
  const [record] = await selectRecords(executor, 'records.id = ?', [recordId]);
  return record ?? null;
}

export async function readSnapshots(
  executor: SqlExecutor,
  recordId: number,
): Promise<ContentSnapshots> {
  const [snapshots] = await executor.selectRows<ContentSnapshots>(
    'SELECT base_bytes AS baseBytes, sent_bytes AS sentBytes FROM sync_snapshots WHERE record_id = ?',
    [recordId],
  );
  return snapshots ?? { baseBytes: null, sentBytes: null };
}

export function requireSourcePath({ id, sourcePath }: SyncRecord): string {
  if (sourcePath === null) throw new Error(`Record ${id} has no sourcePath`);
  return sourcePath;
}

/** The creation may have been sent, but the entry has never been seen at the source. */
export function isUnconfirmedCreation(record: SyncRecord): boolean {
  return record.isDirty && !record.hasBase;
}

/** A file that the user sees, and that the source has had. */
export function isVisibleSyncedFile(record: SyncRecord): boolean {
  const { path, isDirectory } = record;
  return path !== null && !isHiddenPath(path) && !isDirectory && !isUnconfirmedCreation(record);
}

/** A new file whose content is outside the database, and so is uploaded from disk. */
export function isStreamedUpload(record: SyncRecord): boolean {
  return record.entryId !== null && !record.isDirectory && record.isDirty && !record.hasContent;
}

/** The best evidence that is available for a file whose content is not on the device. */
export function isSameVersion(record: SyncRecord, entry: SourceEntry): boolean {
  return record.validator !== null && entry.validator !== null
    ? record.validator === entry.validator
    : record.sourceSizeBytes === entry.sizeBytes && record.sourceModifiedAt === entry.modifiedAt;
}
