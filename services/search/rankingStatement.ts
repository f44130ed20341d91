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

  const table = options.titleOnly ? 'name_search' : 'text_search';
  // LIMIT keeps SQLite from inlining the subquery, which would repeat `matchinfo` for each use.
  const matches =
    query.terms.length === 0
      ? 'SELECT entry_id AS docid FROM indexed_notes'
      : `SELECT docid, matchinfo(${table}, 'y') AS hits FROM ${table}
         WHERE ${table} MATCH ${bindValue(createMatchExpression(query.terms))} LIMIT -1`;

  const conditions = [
    ...(options.titleOnly ? query.terms : []).map(
      (_, termIndex) => `${getNameScoreSql(termIndex)} > 0`,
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
    case 'directory':
      return `${directoryKey}, ${titleKey}`;
  }
}

function getRelevanceSql({ query, options, now }: RankingRequest): string {
  const termScores = query.terms.map((_, termIndex) =>
    options.titleOnly ? getNameScoreSql(termIndex) : getTermScoreSql(termIndex),
  );
  const recencyScore = `iif(modified_at >= ${now}, ${MAX_RECENCY_SCORE},
    ${MAX_RECENCY_SCORE * RECENCY_HALF_AGE_MS}.0 / (${RECENCY_HALF_AGE_MS + now} - modified_at))`;
  return [...termScores, recencyScore].join(' + ');
}

function getTermScoreSql(termIndex: number): string {
  const bodyHitCounts = Array.from({ length: MAX_COUNTED_HITS + 1 }, (_, hitCount) => hitCount);
  const listCases = (otherHitCounts: number[]) =>
    bodyHitCounts
      .map((hitCount) => `WHEN ${formatHitCounts([hitCount, ...otherHitCounts])} THEN ${hitCount}`)
      .join(' ');
  const bodyScore = `CASE ${getHitsSql(termIndex, 'body')} ${listCases([])} ELSE ${MAX_COUNTED_HITS} END`;

  // Most notes match only in the body. Scoring those with one `substr` saves a quarter of the time.
  return `CASE ${getHitsSql(termIndex, 'body', HIT_COLUMNS.length)} ${listCases([0, 0])}
    ELSE ${getNameScoreSql(termIndex)} + ${bodyScore} END`;
}

function getNameScoreSql(termIndex: number): string {
  const noHits = formatHitCounts([0]);
  return `${TITLE_HIT_SCORE} * (${getHitsSql(termIndex, 'title')} <> ${noHits})
    + ${ALIAS_HIT_SCORE} * (${getHitsSql(termIndex, 'aliases')} <> ${noHits})`;
}

function getHitsSql(termIndex: number, firstColumn: (typeof HIT_COLUMNS)[number], columnCount = 1) {
  const countIndex = termIndex * HIT_COLUMNS.length + HIT_COLUMNS.indexOf(firstColumn);
  return `substr(hits, ${countIndex * HIT_COUNT_BYTES + 1}, ${columnCount * HIT_COUNT_BYTES})`;
}

/** A BLOB literal of single-digit counts in the format of `hits`. */
function formatHitCounts(hitCounts: readonly number[]): string {
  return `x'${hitCounts.map((hitCount) => `0${hitCount}000000`).join('')}'`;
}
