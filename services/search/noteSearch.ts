import type { SqlExecutor } from '@/platform/sqlite';
import { getNoteTitle } from '@/services/files/paths';
import { decodeExcerpt } from '@/services/indexing/excerpts';
import type { TextRange } from '@/services/markdown/textRange';
import type { VaultConfig } from '@/services/vaultConfig/vaultConfig';
import { getExcludedKeyPrefixes } from '@/services/vaultConfig/vaultSettings';

import { selectMatches } from './indexMatches';
import { NoteDateCache } from './noteDates';
import { sortByRelevance } from './relevance';
import { selectResultRows } from './resultRows';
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

/** Exact substring search over the titles, aliases and bodies of the indexed notes. */
export class NoteSearch {
  private readonly dateCache: NoteDateCache;

  constructor(private readonly dependencies: NoteSearchDependencies) {
    this.dateCache = new NoteDateCache(dependencies.database);
  }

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
    const matches = await selectMatches(database, { query, options, excludedKeyPrefixes });
    if (options.sort !== 'relevance' || matches.entryIds.length === 0) {
      return { entryIds: matches.entryIds, terms };
    }
    const dates = await this.dateCache.getDates(matches);
    return {
      entryIds: sortByRelevance(matches, dates, { titleOnly: options.titleOnly, now }),
      terms,
    };
  }

  /** The rows to show for `entryIds`, in their order. Omits notes that are no longer indexed. */
  async getResults(entryIds: readonly number[], terms: readonly string[]): Promise<SearchResult[]> {
    const rows = await selectResultRows(this.dependencies.database, entryIds, terms);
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
