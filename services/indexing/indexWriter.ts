import type { SqlExecutor } from '@/platform/sqlite';
import { splitIntoChunks } from '@/services/common/splitIntoChunks';
import { selectNumber } from '@/services/database/queries';

import type { IndexChange, NoteRecord, NoteTokens } from './noteRecords';

const FTS_TABLES = ['text_search', 'name_search'];
const NOTE_TABLES = ['indexed_notes', 'note_names', 'note_links', 'note_tags', 'replaced_contents'];
/** Serialising more at once would block the JS thread. */
const MAX_LINKS_PER_STATEMENT = 5000;

interface TokenRow {
  entryId: number;
  tokens: NoteTokens;
}

/** The number of statements does not depend on how many notes have changed. */
export async function writeIndexChanges(transaction: SqlExecutor, changes: readonly IndexChange[]) {
  const deletedRows = changes.flatMap(({ entryId, deletedTokens }) =>
    deletedTokens ? { entryId, tokens: deletedTokens } : [],
  );
  const records = changes.flatMap(({ record }) => record ?? []);
  if (deletedRows.length > 0) await deleteNotes(transaction, deletedRows);
  if (records.length > 0) await insertNotes(transaction, records);
}

/** Merges about 200 pages of each FTS table. Returns false when nothing was left to merge. */
export async function mergeSegments(transaction: SqlExecutor): Promise<boolean> {
  const previousChangeCount = await getTotalChangeCount(transaction);
  await transaction.runScript(
    FTS_TABLES.map((table) => `INSERT INTO ${table} (${table}) VALUES ('merge=200,2');`).join(''),
  );
  // Each command itself counts as one change.
  return (await getTotalChangeCount(transaction)) - previousChangeCount > FTS_TABLES.length;
}

function getTotalChangeCount(transaction: SqlExecutor): Promise<number> {
  return selectNumber(transaction, 'SELECT total_changes()');
}

async function deleteNotes(transaction: SqlExecutor, rows: readonly TokenRow[]) {
  await insertTokens(transaction, 'deleted_tokens', ['body', 'title', 'aliases', 'names'], rows);
  const deletedIds = '(SELECT docid FROM deleted_tokens)';
  await transaction.runScript(`
    ${FTS_TABLES.map((table) => `DELETE FROM ${table} WHERE docid IN ${deletedIds};`).join('')}
    ${NOTE_TABLES.map((table) => `DELETE FROM ${table} WHERE entry_id IN ${deletedIds};`).join('')}
    DELETE FROM deleted_tokens;`);
}

async function insertNotes(transaction: SqlExecutor, records: readonly NoteRecord[]) {
  await insertTokens(transaction, 'text_search', ['body', 'title', 'aliases'], records);
  await insertTokens(transaction, 'name_search', ['names', 'title', 'aliases'], records);
  await insertRows(
    transaction,
    'indexed_notes (entry_id, size_bytes, sort_key, title, preview)',
    records.map((note) => [note.entryId, note.sizeBytes, note.sortKey, note.title, note.preview]),
  );
  await insertRows(
    transaction,
    'note_names (entry_id, match_key, alias, alias_key)',
    records.flatMap(({ entryId, names }) =>
      names.map((name) => [entryId, name.matchKey, name.alias, name.aliasKey]),
    ),
  );
  await insertLinks(transaction, records);
  await insertRows(
    transaction,
    'note_tags (entry_id, tag_key, name)',
    records.flatMap(({ entryId, tags }) => tags.map((tag) => [entryId, tag.tagKey, tag.name])),
  );
}

async function insertLinks(transaction: SqlExecutor, records: readonly NoteRecord[]) {
  const links = records.flatMap(({ entryId, links }) => links.map((link) => ({ entryId, link })));
  for (const chunk of splitIntoChunks(links, MAX_LINKS_PER_STATEMENT)) {
    const linksJson = JSON.stringify(chunk.map(({ entryId, link }) => ({ entryId, ...link })));
    await transaction.runStatement(
      `INSERT OR IGNORE INTO link_paths (link_name, link_path)
       SELECT value ->> 'linkName', value ->> 'linkPath' FROM json_each(?)`,
      [linksJson],
    );
    await transaction.runStatement(
      `INSERT INTO note_links (entry_id, path_id, byte_offset, link_count)
       SELECT value ->> 'entryId', path_id, value ->> 'byteOffset', value ->> 'linkCount'
       FROM json_each(?) CROSS JOIN link_paths
         ON link_name = value ->> 'linkName' AND link_path = value ->> 'linkPath'`,
      [linksJson],
    );
  }
}

async function insertTokens(
  transaction: SqlExecutor,
  table: string,
  columns: readonly (keyof NoteTokens)[],
  rows: readonly TokenRow[],
) {
  // Numbers bind as doubles, which FTS rejects as a docid.
  const placeholders = `(CAST(? AS INTEGER)${', ?'.repeat(columns.length)})`;
  await transaction.runStatement(
    `INSERT INTO ${table} (docid, ${columns.join()}) VALUES ${rows.map(() => placeholders).join()}`,
    rows.flatMap(({ entryId, tokens }) => [entryId, ...columns.map((column) => tokens[column])]),
  );
}

async function insertRows(
  transaction: SqlExecutor,
  tableWithColumns: string,
  rows: readonly (string | number | null)[][],
) {
  const values = rows[0]?.map((_, columnIndex) => `value ->> ${columnIndex}`);
  if (!values) return;
  await transaction.runStatement(
    `INSERT INTO ${tableWithColumns} SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
