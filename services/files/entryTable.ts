import type { SqlExecutor, SqlValue } from '@/platform/sqlite';
import { selectNumber } from '@/services/database/queries';

import type { EntryKind, FileSnapshot, VaultEntry } from './fileStore';
import { getBaseName, getParentPath, getPathKey, isNotePath, TRASH_DIRECTORY_PATH } from './paths';

/** expo-sqlite binds a blob by its base address, which makes an empty blob NULL. */
export const BLOB_PARAMETER = `coalesce(?, x'')`;

const ENTRY_COLUMNS = `id, path, kind, size_bytes AS sizeBytes, modified_at AS modifiedAt, revision,
  (SELECT is_pending FROM sync_records WHERE entry_id = entries.id) AS isUploadPending,
  EXISTS (
    SELECT 1 FROM conflicts JOIN entries AS original ON original.id = original_entry_id
    WHERE copy_entry_id = entries.id AND original.path NOT GLOB '${TRASH_DIRECTORY_PATH}/*'
  ) AS isConflictCopy`;

type EntryRow = Omit<VaultEntry, 'isUploadPending' | 'isConflictCopy'> & {
  isUploadPending: number;
  isConflictCopy: number;
};

export interface EntryLocation {
  id: number;
  path: string;
  isDirectory: boolean;
}

export interface NewEntry extends EntryLocation {
  sizeBytes: number;
  modifiedAt: number;
}

export function getEntryKind(path: string, isDirectory: boolean): EntryKind {
  if (isDirectory) return 'directory';
  return isNotePath(path) ? 'note' : 'attachment';
}

function parseEntryRow(row: EntryRow): VaultEntry {
  return {
    ...row,
    isUploadPending: row.isUploadPending === 1,
    isConflictCopy: row.isConflictCopy === 1,
  };
}

/** `condition` is SQL over the `entries` table, and may end with ORDER BY and LIMIT. */
export async function selectEntries(
  executor: SqlExecutor,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<VaultEntry[]> {
  const rows = await executor.selectRows<EntryRow>(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE ${condition}`,
    parameters,
  );
  return rows.map(parseEntryRow);
}

export async function selectFileSnapshot(
  executor: SqlExecutor,
  entryId: number,
): Promise<FileSnapshot | null> {
  const [row] = await executor.selectRows<EntryRow & { bytes: Uint8Array }>(
    `SELECT ${ENTRY_COLUMNS}, bytes FROM entries JOIN contents ON entry_id = id WHERE id = ?`,
    [entryId],
  );
  if (!row) return null;
  const { bytes, ...entryRow } = row;
  return { entry: parseEntryRow(entryRow), bytes };
}

/** The lowest id that no entry has ever had. Valid until `transaction` inserts an entry. */
export async function getNextEntryId(transaction: SqlExecutor): Promise<number> {
  const lastId = await selectNumber(
    transaction,
    `SELECT seq FROM sqlite_sequence WHERE name = 'entries'`,
  );
  return lastId + 1;
}

function serializeLocations(locations: readonly EntryLocation[]): string {
  return JSON.stringify(
    locations.map((location) => ({
      ...location,
      pathKey: getPathKey(location.path),
      nameKey: getPathKey(getBaseName(location.path)),
      parentPath: getParentPath(location.path),
      kind: getEntryKind(location.path, location.isDirectory),
    })),
  );
}

export async function insertEntries(transaction: SqlExecutor, entries: readonly NewEntry[]) {
  await transaction.runStatement(
    `INSERT INTO entries (id, path, path_key, name_key, parent_path, kind, size_bytes, modified_at)
     SELECT value ->> 'id', value ->> 'path', value ->> 'pathKey', value ->> 'nameKey',
       value ->> 'parentPath', value ->> 'kind', value ->> 'sizeBytes', value ->> 'modifiedAt'
     FROM json_each(?)`,
    [serializeLocations(entries)],
  );
}

export async function updateEntryPaths(
  transaction: SqlExecutor,
  locations: readonly EntryLocation[],
) {
  await transaction.runStatement(
    `UPDATE entries SET path = value ->> 'path', path_key = value ->> 'pathKey',
       name_key = value ->> 'nameKey', parent_path = value ->> 'parentPath', kind = value ->> 'kind'
     FROM json_each(?) WHERE entries.id = value ->> 'id'`,
    [serializeLocations(locations)],
  );
}

export async function readContent(
  executor: SqlExecutor,
  entryId: number,
): Promise<Uint8Array | null> {
  const [row] = await executor.selectRows<{ bytes: Uint8Array }>(
    'SELECT bytes FROM contents WHERE entry_id = ?',
    [entryId],
  );
  return row?.bytes ?? null;
}

/** Replaces the content and increments the revision. Does not queue an upload. */
export async function writeContent(
  transaction: SqlExecutor,
  entryId: number,
  bytes: Uint8Array,
  modifiedAt: number,
) {
  await transaction.runStatement(
    'UPDATE entries SET size_bytes = ?, modified_at = ?, revision = revision + 1 WHERE id = ?',
    [bytes.length, modifiedAt, entryId],
  );
  await transaction.runStatement(
    `INSERT INTO contents (entry_id, bytes) VALUES (?, ${BLOB_PARAMETER})
     ON CONFLICT (entry_id) DO UPDATE SET bytes = excluded.bytes`,
    [entryId, bytes],
  );
}

/** Skips entries that are deleted or already have content, and returns the ids of the others. */
export async function insertContents(
  transaction: SqlExecutor,
  contents: readonly { entryId: number | null; bytes: Uint8Array }[],
): Promise<number[]> {
  const rows = await transaction.selectRows<{ entryId: number }>(
    `WITH downloads (entry_id, bytes) AS (VALUES ${contents.map(() => `(?, ${BLOB_PARAMETER})`).join()})
     INSERT INTO contents (entry_id, bytes)
     SELECT entry_id, bytes FROM downloads
     WHERE EXISTS (SELECT 1 FROM entries WHERE id = downloads.entry_id)
     ON CONFLICT DO NOTHING RETURNING entry_id AS entryId`,
    contents.flatMap(({ entryId, bytes }) => [entryId, bytes]),
  );
  const entryIds = rows.map(({ entryId }) => entryId);
  // A listed size can be outdated, or that of an iCloud placeholder.
  await transaction.runStatement(
    `UPDATE entries SET size_bytes = length(bytes) FROM contents
     WHERE entry_id = id AND id IN (SELECT value FROM json_each(?)) AND size_bytes != length(bytes)`,
    [JSON.stringify(entryIds)],
  );
  return entryIds;
}
