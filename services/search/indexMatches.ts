import type { SqlExecutor, SqlValue } from '@/platform/sqlite';
import { createMatchExpression } from '@/services/indexing/tokenizer';

import type { SearchOptions, SearchQuery } from './searchQuery';

const HIT_COUNTS_PER_TERM = 3;
const HIT_COUNT_BYTES = Uint32Array.BYTES_PER_ELEMENT;

export const NEWEST_FIRST_SQL = 'modified_at DESC, id DESC';
const TITLE_KEY_SQL = '(SELECT sort_key FROM indexed_notes WHERE entry_id = id)';
// U+0001 sorts before every character of a name, which keeps subdirectories under their parent.
const DIRECTORY_KEY_SQL = `replace(substr(path_key, 1, length(path_key) - length(name_key)), '/', char(1))`;
const ORDER_SQL_BY_SORT = {
  relevance: '',
  modified: `ORDER BY ${NEWEST_FIRST_SQL}`,
  title: `ORDER BY ${TITLE_KEY_SQL}, ${NEWEST_FIRST_SQL}`,
  directory: `ORDER BY ${DIRECTORY_KEY_SQL}, ${TITLE_KEY_SQL}, ${NEWEST_FIRST_SQL}`,
};

interface MatchRequest {
  query: SearchQuery;
  options: SearchOptions;
  excludedKeyPrefixes: readonly string[];
}

export interface IndexMatches {
  /** In the requested order, unless that is relevance. */
  entryIds: number[];
  /** For each of `entryIds`, and then for each term: the hits in the body, title and aliases. */
  hitCounts: Uint32Array;
  /** Differs between two calls when anything was written to the database between them. */
  changeCount: number;
}

/** Uses one statement that returns one row, and reads no note body. */
export async function selectMatches(
  database: SqlExecutor,
  request: MatchRequest,
): Promise<IndexMatches> {
  type Row = { entryIdsJson: string; hits: Uint8Array | null; changeCount: number };
  const { sql, parameters } = createMatchStatement(request);
  // `group_concat` keeps every byte of a BLOB, zeros included; the exactness test depends on it.
  const [row] = await database.selectRows<Row>(
    `SELECT json_group_array(docid) AS entryIdsJson, CAST(group_concat(hits, '') AS BLOB) AS hits,
       total_changes() AS changeCount
     FROM (${sql})`,
    parameters,
  );
  return {
    entryIds: JSON.parse(row?.entryIdsJson ?? '[]') as number[],
    hitCounts: new Uint32Array(new Uint8Array(row?.hits ?? []).buffer),
    changeCount: row?.changeCount ?? 0,
  };
}

function createMatchStatement({ query, options, excludedKeyPrefixes }: MatchRequest) {
  const parameters: SqlValue[] = [];
  const bindValue = (value: SqlValue) => `?${parameters.push(value)}`;

  const table = options.titleOnly ? 'name_search' : 'text_search';
  // LIMIT keeps SQLite from inlining the subquery into an aggregate, where `matchinfo` fails.
  const matchesSql =
    query.terms.length === 0
      ? 'SELECT entry_id AS docid, NULL AS hits FROM indexed_notes'
      : `SELECT docid, matchinfo(${table}, 'y') AS hits FROM ${table}
         WHERE ${table} MATCH ${bindValue(createMatchExpression(query.terms))} LIMIT -1`;

  const conditions = [
    ...(options.titleOnly ? query.terms : []).map((_, termIndex) => getNameHitCondition(termIndex)),
    ...query.tagKeys.map(
      (tagKey) => `docid IN (SELECT entry_id FROM note_tags WHERE tag_key = ${bindValue(tagKey)})`,
    ),
    ...query.pathFragments.map((fragment) => `instr(path_key, ${bindValue(fragment)}) > 0`),
    ...excludedKeyPrefixes.map((prefix) => `instr(path_key, ${bindValue(prefix)}) <> 1`),
  ];
  const orderSql = ORDER_SQL_BY_SORT[options.sort];
  if (conditions.length === 0 && orderSql === '') return { sql: matchesSql, parameters };

  const sql = `
    SELECT docid, hits FROM (${matchesSql}) CROSS JOIN entries ON id = docid
    WHERE ${conditions.join(' AND ') || 'TRUE'} ${orderSql}`;
  return { sql, parameters };
}

/** True when the term has a hit in the title or the aliases. */
function getNameHitCondition(termIndex: number): string {
  const byteOffset = (termIndex * HIT_COUNTS_PER_TERM + 1) * HIT_COUNT_BYTES;
  const byteCount = 2 * HIT_COUNT_BYTES;
  return `substr(hits, ${byteOffset + 1}, ${byteCount}) <> zeroblob(${byteCount})`;
}
