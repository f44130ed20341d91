import type { SqlExecutor } from '@/platform/sqlite';
import { getNoteTitle } from '@/services/files/paths';
import {
  decodeExcerpt,
  EXCERPT_BYTES_AFTER,
  EXCERPT_BYTES_BEFORE,
} from '@/services/indexing/excerpts';
import type { TextRange } from '@/services/markdown/textRange';
import type { VaultConfig } from '@/services/vaultConfig/vaultConfig';
import { getExcludedKeyPrefixes } from '@/services/vaultConfig/vaultSettings';

import { createRankingStatement } from './rankingStatement';
import { parseSearchQuery, type SearchOptions } from './searchQuery';
import { createSnippet, type Snippet } from './snippets';
import { findMatches } from './textMatches';

interface NoteSearchDependencies {
  database: SqlExecutor;
  config: Pick<VaultConfig, 'getSettings'>;
}

export interface SearchMatches {
  /** Every matching note, in order. */
  entryIds: number[];
  /** The normalised terms, for `getResults` and `findFirstMatch`. */
  terms: string[];
}

export interface SearchResult {
  entryId: number;
  path: string;
  title: string;
  titleRanges: TextRange[];
  modifiedAt: number;
  /** The note's preview when its body has no match. */
  snippet: Snippet;
}

interface ResultRow extends Pick<SearchResult, 'entryId' | 'path' | 'modifiedAt'> {
  preview: string;
  excerpt: Uint8Array | null;
}

// SQLite folds only ASCII case, and only the bytes up to the first exact occurrence need it.
const TERM_OFFSET_SQL = `nullif(iif(has_ascii_letter,
  instr(CAST(lower(
    substr(bytes, 1, coalesce(nullif(instr(bytes, term), 0) + length(term), length(bytes)))
  ) AS BLOB), term),
  instr(bytes, term)
), 0)`;

// When SQLite finds no term, as in NFD text, the excerpt is the whole body.
const EXCERPT_SQL = `coalesce(substr(bytes,
  max(1, (SELECT min(${TERM_OFFSET_SQL}) FROM terms) - ${EXCERPT_BYTES_BEFORE}),
  ${EXCERPT_BYTES_BEFORE + EXCERPT_BYTES_AFTER}
), bytes)`;

const RESULT_ROWS_SQL = `
  WITH terms AS MATERIALIZED (
    SELECT CAST(value AS BLOB) AS term, value <> upper(value) AS has_ascii_letter FROM json_each(?2)
  )
  SELECT entries.id AS entryId, entries.path, modified_at AS modifiedAt, preview, (
    SELECT ${EXCERPT_SQL} FROM contents
    WHERE entry_id = entries.id AND indexed_notes.size_bytes > 0 AND EXISTS (SELECT 1 FROM terms)
  ) AS excerpt
  FROM json_each(?1) AS requested
  CROSS JOIN entries ON entries.id = requested.value
  CROSS JOIN indexed_notes ON indexed_notes.entry_id = entries.id`;

/** Exact substring search over the titles, aliases and bodies of the indexed notes. */
export class NoteSearch {
  constructor(private readonly dependencies: NoteSearchDependencies) {}

  /** Rejects with a `RangeError` when `queryText` is longer than `MAX_QUERY_LENGTH`. */
  async findNotes(
    queryText: string,
    options: SearchOptions,
    now = Date.now(),
  ): Promise<SearchMatches> {
    const { database, config } = this.dependencies;
    const query = parseSearchQuery(queryText, options.exact);
    const { terms, tagKeys, pathFragments } = query;
    if (terms.length + tagKeys.length + pathFragments.length === 0) return { entryIds: [], terms };

    const excludedKeyPrefixes = getExcludedKeyPrefixes(await config.getSettings());
    const { sql, parameters } = createRankingStatement({
      query,
      options,
      excludedKeyPrefixes,
      now,
    });
    const [row] = await database.selectRows<{ entryIdsJson: string }>(sql, parameters);
    return { entryIds: row ? (JSON.parse(row.entryIdsJson) as number[]) : [], terms };
  }

  /** The rows to show for `entryIds`, in their order. Omits notes that are no longer indexed. */
  async getResults(entryIds: readonly number[], terms: readonly string[]): Promise<SearchResult[]> {
    const rows = await this.dependencies.database.selectRows<ResultRow>(RESULT_ROWS_SQL, [
      JSON.stringify(entryIds),
      JSON.stringify(terms),
    ]);
    return rows.map(({ entryId, path, modifiedAt, preview, excerpt }) => {
      const title = getNoteTitle(path);
      const snippet = createSnippet(decodeExcerpt(excerpt), terms, title) ?? {
        text: preview,
        ranges: findMatches(preview, terms),
      };
      return { entryId, path, title, titleRanges: findMatches(title, terms), modifiedAt, snippet };
    });
  }
}
