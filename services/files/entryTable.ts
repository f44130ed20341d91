import type { SqlExecutor, SqlValue } from '@/platform/sqlite';
import { selectNumber } from '@/services/database/queries';

import type { EntryKind, FileSnapshot, VaultEntry } from './fileStore';
import { getDescendantCondition } from './pathConditions';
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

/** A file or a directory. */
export interface PathMove {
  sourcePath: string;
  destinationPath: string;
}

/** `rowCount` rows that each bind a number and then a blob, which JSON cannot hold. */
export function createBlobValuesSql(rowCount: number): string {
  return `VALUES ${Array.from({ length: rowCount }, () => `(?, ${BLOB_PARAMETER})`).join()}`;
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

export async function selectFileSnapshots(
  executor: SqlExecutor,
  entryIds: readonly number[],
): Promise<FileSnapshot[]> {
  const rows = await executor.selectRows<EntryRow & { bytes: Uint8Array }>(
    `SELECT ${ENTRY_COLUMNS}, bytes FROM entries JOIN contents ON entry_id = id
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entryIds)],
  );
  return rows.map(({ bytes, ...entryRow }) => ({ entry: parseEntryRow(entryRow), bytes }));
}

export async function selectDescendantIds(
  executor: SqlExecutor,
  directoryPaths: readonly string[],
): Promise<number[]> {
  if (directoryPaths.length === 0) return [];
  const rows = await executor.selectRows<{ id: number }>(
    `SELECT entries.id FROM json_each(?) CROSS JOIN entries
       ON ${getDescendantCondition('entries.path', 'value')}`,
    [JSON.stringify(directoryPaths)],
  );
  return rows.map(({ id }) => id);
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

/** Rebases the entries below each moved directory, and returns their ids. */
export async function updateDescendantPaths(
  transaction: SqlExecutor,
  directoryMoves: readonly PathMove[],
): Promise<number[]> {
  if (directoryMoves.length === 0) return [];
  const prefixes = directoryMoves.map(({ sourcePath, destinationPath }) => [
    sourcePath,
    destinationPath,
    getPathKey(sourcePath),
    getPathKey(destinationPath),
  ]);
  const rows = await transaction.selectRows<{ id: number }>(
    `WITH moves (source, destination, source_key, destination_key) AS MATERIALIZED (
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)
     )
     UPDATE entries SET path = destination || substr(path, length(source) + 1),
       parent_path = destination || substr(parent_path, length(source) + 1),
       path_key = destination_key || substr(path_key, length(source_key) + 1)
     FROM moves WHERE ${getDescendantCondition('path', 'source')} RETURNING id`,
    [JSON.stringify(prefixes)],
  );
  return rows.map(({ id }) => id);
}

export async function deleteEntryRows(transaction: SqlExecutor, entryIds: readonly number[]) {
  await transaction.runStatement(
    'DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entryIds)],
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

/** Replaces each content and increments its revision. Does not queue an upload. */
export async function writeContents(
  transaction: SqlExecutor,
  contents: readonly { entryId: number; bytes: Uint8Array }[],
  modifiedAt: number,
) {
  if (contents.length === 0) return;
  await transaction.runStatement(
    `UPDATE entries SET size_bytes = value ->> 1, modified_at = ?, revision = revision + 1
     FROM json_each(?) WHERE entries.id = value ->> 0`,
    [modifiedAt, JSON.stringify(contents.map(({ entryId, bytes }) => [entryId, bytes.length]))],
  );
  await transaction.runStatement(
    `INSERT INTO contents (entry_id, bytes) ${createBlobValuesSql(contents.length)}
     ON CONFLICT (entry_id) DO UPDATE SET bytes = excluded.bytes`,
    contents.flatMap(({ entryId, bytes }) => [entryId, bytes]),
  );
}

export function writeContent(
  transaction: SqlExecutor,
  entryId: number,
  bytes: Uint8Array,
  modifiedAt: number,
) {
  return writeContents(transaction, [{ entryId, bytes }], modifiedAt);
}

/** Skips the originals whose content is not in the database. */
export async function copyContents(
  transaction: SqlExecutor,
  copies: readonly { id: number; originalId: number }[],
) {
  await transaction.runStatement(
    `INSERT INTO contents (entry_id, bytes) SELECT value ->> 'id', bytes
     FROM json_each(?) JOIN contents ON entry_id = value ->> 'originalId'`,
    [JSON.stringify(copies)],
  );
}

/** Skips entries that are deleted or already have content, and returns the ids of the others. */
export async function insertContents(
  transaction: SqlExecutor,
  contents: readonly { entryId: number | null; bytes: Uint8Array }[],
): Promise<number[]> {
  const rows = await transaction.selectRows<{ entryId: number }>(
    `WITH downloads (entry_id, bytes) AS (${createBlobValuesSql(contents.length)})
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
