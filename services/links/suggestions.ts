import type { SqlExecutor } from '@/platform/sqlite';
import { VISIBLE_NOTE_CONDITION } from '@/services/files/pathConditions';
import { getNoteTitle } from '@/services/files/paths';
import { createMatchExpression } from '@/services/indexing/tokenizer';
import type { TextRange } from '@/services/markdown/textRange';
import { MAX_QUERY_LENGTH } from '@/services/search/searchQuery';

import { findNameMatches, listNameTerms, NAME_BOUNDARY } from './nameMatching';

const MAX_SUGGESTION_COUNT = 20;
const MAX_CANDIDATES_PER_SOURCE = 60;

export interface NoteSuggestion {
  entryId: number;
  path: string;
  title: string;
  /** The alias that matched, or null when the title did. */
  alias: string | null;
  /** The matched parts of `alias ?? title`. */
  ranges: TextRange[];
}

type SuggestionRow = Pick<NoteSuggestion, 'entryId' | 'path' | 'alias'>;

const RECENT_NOTES_SQL = `
  SELECT id AS entryId, path, NULL AS alias FROM entries WHERE ${VISIBLE_NOTE_CONDITION}
  ORDER BY modified_at DESC LIMIT ${MAX_SUGGESTION_COUNT}`;

const NAME_MATCHES_SQL = 'SELECT docid FROM name_search WHERE names MATCH ?';
// SQLite skips a search that has LIMIT 0, but not one that has a false subquery as a condition.
const NEXT_LIMIT_SQL = `iif(count(*) = ${MAX_CANDIDATES_PER_SOURCE}, count(*), 0)`;

/**
 * One letter matches most of a vault, so only a bounded number of candidates is ranked: the recent
 * notes, and the first matches of the terms, of the start of a name and of a whole name. Each of
 * those searches finds a subset of the previous one, so it runs only if that reached the limit.
 */
const CANDIDATE_IDS_SQL = `
  WITH recent_notes AS (
    SELECT id FROM entries WHERE ${VISIBLE_NOTE_CONDITION}
    ORDER BY modified_at DESC LIMIT ${MAX_CANDIDATES_PER_SOURCE}
  ), term_matches AS MATERIALIZED (
    ${NAME_MATCHES_SQL} LIMIT ${MAX_CANDIDATES_PER_SOURCE}
  ), prefix_matches AS MATERIALIZED (
    ${NAME_MATCHES_SQL} LIMIT (SELECT ${NEXT_LIMIT_SQL} FROM term_matches)
  ), whole_matches AS (
    ${NAME_MATCHES_SQL} LIMIT (SELECT ${NEXT_LIMIT_SQL} FROM prefix_matches)
  )
  SELECT * FROM recent_notes UNION ALL SELECT * FROM term_matches
  UNION ALL SELECT * FROM prefix_matches UNION ALL SELECT * FROM whole_matches`;

export async function findSuggestions(
  database: SqlExecutor,
  queryText: string,
  excludedKeyPrefixes: readonly string[],
): Promise<NoteSuggestion[]> {
  if (queryText.length > MAX_QUERY_LENGTH) return [];
  const terms = listNameTerms(queryText);
  const rows =
    terms.length === 0
      ? await database.selectRows<SuggestionRow>(RECENT_NOTES_SQL)
      : await selectMatchingNames(database, terms, excludedKeyPrefixes);

  return rows.map(({ entryId, path, alias }) => {
    const title = getNoteTitle(path);
    return { entryId, path, title, alias, ranges: findNameMatches(alias ?? title, terms) };
  });
}

/** Orders by: not excluded, whole name, start of the name, start of a word, recently modified. */
function selectMatchingNames(
  database: SqlExecutor,
  terms: readonly string[],
  excludedKeyPrefixes: readonly string[],
): Promise<SuggestionRow[]> {
  const phrase = terms.join(' ');
  const prefix = NAME_BOUNDARY + phrase;
  const wholeName = prefix + NAME_BOUNDARY;
  const matchExpressions = [terms, [prefix], [wholeName]].map(createMatchExpression);
  const rankedTexts = [wholeName, prefix, ` ${phrase}`];

  return database.selectRows<SuggestionRow>(
    `SELECT id AS entryId, path, alias FROM note_names CROSS JOIN entries ON id = entry_id
     WHERE entry_id IN (${CANDIDATE_IDS_SQL})
       ${'AND instr(match_key, ?) > 0 '.repeat(terms.length)}
     ORDER BY
       CASE
         ${'WHEN instr(path_key, ?) = 1 THEN 4 '.repeat(excludedKeyPrefixes.length)}
         ${rankedTexts.map((_, rank) => `WHEN instr(match_key, ?) > 0 THEN ${rank}`).join(' ')}
         ELSE 3
       END, modified_at DESC, path_key, alias
     LIMIT ${MAX_SUGGESTION_COUNT}`,
    [...matchExpressions, ...terms, ...excludedKeyPrefixes, ...rankedTexts],
  );
}
