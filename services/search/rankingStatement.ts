import type { SqlValue } from '@/platform/sqlite';
import { createMatchExpression, MAX_COUNTED_HITS } from '@/services/indexing/tokenizer';

import type { SearchOptions, SearchQuery } from './searchQuery';

const TITLE_HIT_SCORE = 10;
const ALIAS_HIT_SCORE = 6;
const MAX_RECENCY_SCORE = 2;
/** The age at which the recency score is half of its maximum. */
const RECENCY_HALF_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** `hits` holds one 32-bit little-endian count for each term and each of these columns. */
const HIT_COLUMNS = ['body', 'title', 'aliases'] as const;
const HIT_COUNT_BYTES = 4;

interface RankingRequest {
  query: SearchQuery;
  options: SearchOptions;
  excludedKeyPrefixes: readonly string[];
  now: number;
}

/**
 * One statement that returns every matching entry id, in order, as a JSON array. It reads no note
 * body, and on a phone it runs off the JS thread.
 */
export function createRankingStatement(request: RankingRequest) {
  const { query, options, excludedKeyPrefixes } = request;
  const parameters: SqlValue[] = [];
  const bindValue = (value: SqlValue) => `?${parameters.push(value)}`;

  // LIMIT keeps SQLite from inlining the subquery, which would repeat `matchinfo` for each use.
  const matches =
    query.terms.length === 0
      ? 'SELECT entry_id AS docid FROM indexed_notes'
      : `SELECT docid, matchinfo(text_search, 'y') AS hits FROM text_search
         WHERE text_search MATCH ${bindValue(createMatchExpression(query.terms))} LIMIT -1`;

  const conditions = [
    ...(options.titleOnly ? query.terms : []).map(
      (_, termIndex) => `(${hasHitSql(termIndex, 'title')} OR ${hasHitSql(termIndex, 'aliases')})`,
    ),
    ...query.tagKeys.map(
      (tagKey) => `docid IN (SELECT entry_id FROM note_tags WHERE tag_key = ${bindValue(tagKey)})`,
    ),
    ...query.pathFragments.map((fragment) => `instr(path_key, ${bindValue(fragment)}) > 0`),
    ...excludedKeyPrefixes.map((prefix) => `instr(path_key, ${bindValue(prefix)}) <> 1`),
  ];

  const sql = `
    SELECT json_group_array(id) AS entryIdsJson FROM (
      SELECT id FROM (${matches}) CROSS JOIN entries ON id = docid
      WHERE ${conditions.join(' AND ') || 'TRUE'}
      ORDER BY ${getOrderSql(request)}, id
    )`;
  return { sql, parameters };
}

function getOrderSql(request: RankingRequest): string {
  const titleKey = '(SELECT sort_key FROM indexed_notes WHERE entry_id = id)';
  // U+0001 sorts before every character of a name, which keeps subdirectories under their parent.
  const directoryKey = `replace(substr(path_key, 1, length(path_key) - length(name_key)), '/', char(1))`;
  switch (request.options.sort) {
    case 'relevance':
      return `${getRelevanceSql(request)} DESC`;
    case 'modified':
      return 'modified_at DESC';
    case 'title':
      return titleKey;
    case 'folder':
      return `${directoryKey}, ${titleKey}`;
  }
}

function getRelevanceSql({ query, options, now }: RankingRequest): string {
  const hitScores = query.terms.flatMap((_, termIndex) => [
    `${TITLE_HIT_SCORE} * ${hasHitSql(termIndex, 'title')}`,
    `${ALIAS_HIT_SCORE} * ${hasHitSql(termIndex, 'aliases')}`,
    options.titleOnly ? '0' : getBodyScoreSql(termIndex),
  ]);
  const recencyScore = `${MAX_RECENCY_SCORE * RECENCY_HALF_AGE_MS}.0
    / (${RECENCY_HALF_AGE_MS} + max(0, ${now} - modified_at))`;
  return [...hitScores, recencyScore].join(' + ');
}

function getBodyScoreSql(termIndex: number): string {
  const cases = Array.from(
    { length: MAX_COUNTED_HITS },
    (_, hitCount) => `WHEN x'0${hitCount}000000' THEN ${hitCount}`,
  );
  return `CASE ${getHitCountSql(termIndex, 'body')} ${cases.join(' ')} ELSE ${MAX_COUNTED_HITS} END`;
}

function hasHitSql(termIndex: number, column: (typeof HIT_COLUMNS)[number]): string {
  return `(${getHitCountSql(termIndex, column)} <> x'00000000')`;
}

function getHitCountSql(termIndex: number, column: (typeof HIT_COLUMNS)[number]): string {
  const countIndex = termIndex * HIT_COLUMNS.length + HIT_COLUMNS.indexOf(column);
  return `substr(hits, ${countIndex * HIT_COUNT_BYTES + 1}, ${HIT_COUNT_BYTES})`;
}
