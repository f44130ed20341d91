import type { SqlExecutor } from '@/platform/sqlite';
import { VISIBLE_NOTE_CONDITION } from '@/services/browsing/schema';
import { getNoteTitle } from '@/services/files/paths';
import { createMatchExpression } from '@/services/indexing/tokenizer';
import type { TextRange } from '@/services/markdown/textRange';
import { MAX_QUERY_LENGTH } from '@/services/search/searchQuery';

import { findNameMatches, listNameTerms } from './nameMatching';

const MAX_SUGGESTION_COUNT = 20;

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
  const rankedTexts = [`\n${phrase}\n`, `\n${phrase}`, ` ${phrase}`];
  return database.selectRows<SuggestionRow>(
    `SELECT id AS entryId, path, alias
     FROM name_search CROSS JOIN note_names ON entry_id = docid CROSS JOIN entries ON id = docid
     WHERE names MATCH ? ${'AND instr(match_key, ?) > 0 '.repeat(terms.length)}
     ORDER BY
       CASE
         ${'WHEN instr(path_key, ?) = 1 THEN 4 '.repeat(excludedKeyPrefixes.length)}
         ${rankedTexts.map((_, rank) => `WHEN instr(match_key, ?) > 0 THEN ${rank}`).join(' ')}
         ELSE 3
       END, modified_at DESC, path_key, alias
     LIMIT ${MAX_SUGGESTION_COUNT}`,
    [createMatchExpression(terms), ...terms, ...excludedKeyPrefixes, ...rankedTexts],
  );
}
