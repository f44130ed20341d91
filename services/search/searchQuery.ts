import { getPathKey } from '@/services/files/paths';
import { BREAK_PATTERN } from '@/services/indexing/tokenizer';
import { normalizeText } from '@/services/markdown/normalizeText';

export const MAX_QUERY_LENGTH = 200;

const FILTER_PATTERN = /(?:^|\s)(tag|path):(?:"([^"]+)"|“([^”]+)”|(\S+))/gi;
const LONE_SURROGATE_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

type SearchSort = 'relevance' | 'modified' | 'title' | 'directory';

export interface SearchOptions {
  /** Match only titles and aliases. */
  titleOnly: boolean;
  /** Match the whole query, apart from its filters, as one contiguous substring. */
  exact: boolean;
  sort: SearchSort;
}

/** Every value is normalised, and a note must match all of them. */
export interface SearchQuery {
  terms: string[];
  tagKeys: string[];
  pathFragments: string[];
}

export function parseSearchQuery(queryText: string, isExact: boolean): SearchQuery {
  if (queryText.length > MAX_QUERY_LENGTH) {
    throw new RangeError(
      `queryText has length ${queryText.length}, expected at most ${MAX_QUERY_LENGTH}`,
    );
  }
  // A text field's length limit can cut an emoji in half.
  const text = queryText.replace(LONE_SURROGATE_PATTERN, '$1').replace(BREAK_PATTERN, ' ');
  const tagKeys: string[] = [];
  const pathFragments: string[] = [];
  for (const [, operator, quoted, smartQuoted, unquoted] of text.matchAll(FILTER_PATTERN)) {
    const value = quoted ?? smartQuoted ?? unquoted ?? '';
    if (operator?.toLowerCase() === 'path') pathFragments.push(getPathKey(value));
    else tagKeys.push(normalizeText(value.replace(/^#|\/$/g, '')));
  }

  const phrase = normalizeText(text.replace(FILTER_PATTERN, '')).trim();
  const terms = new Set(isExact ? [phrase] : phrase.split(/\s+/));
  return { terms: phrase === '' ? [] : [...terms], tagKeys, pathFragments };
}

/** The query that lists the notes with a tag or any of its descendants. */
export function formatTagQuery(tagName: string): string {
  return `tag:${tagName}`;
}
