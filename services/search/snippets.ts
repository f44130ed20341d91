import { composeText, normalizeText } from '@/services/markdown/normalizeText';
import {
  collapseWhiteSpace,
  isTitleHeading,
  replaceLinksWithTargets,
  splitLines,
  stripMarkdown,
  truncateEnd,
  truncateStart,
} from '@/services/markdown/plainText';
import type { TextRange } from '@/services/markdown/textRange';

import { findFirstMatch, findMatches } from './textMatches';

const SOURCE_LENGTH_BEFORE = 50;
const SOURCE_LENGTH_AFTER = 120;
// Short enough that the match is on the first line of a result row, also in Korean.
const LENGTH_BEFORE_MATCH = 20;
const LENGTH_AFTER_MATCH = 90;

export interface Snippet {
  text: string;
  /** The parts of `text` to highlight. */
  ranges: TextRange[];
}

/** Plain text around the best match in an excerpt of the note `title`; null when it has none. */
export function createSnippet(
  excerpt: string,
  terms: readonly string[],
  title: string,
): Snippet | null {
  const line = findBestLine(excerpt, terms, title);
  const match = line && findFirstMatch(line.text, terms, line.normalizedText);
  if (!match) return null;

  const source = line.text.slice(
    Math.max(0, match.from - SOURCE_LENGTH_BEFORE),
    match.to + SOURCE_LENGTH_AFTER,
  );
  // A match in markup, such as a link's URL, is shown in its source.
  return (
    trimAroundMatch(stripMarkdown(source), terms) ??
    trimAroundMatch(stripMarkdown(replaceLinksWithTargets(source)), terms) ??
    trimAroundMatch(collapseWhiteSpace(source), terms) ??
    trimAroundMatch(source, terms)
  );
}

/** The first line with the most distinct terms. A result row already shows the title. */
function findBestLine(excerpt: string, terms: readonly string[], title: string) {
  let bestLine: { text: string; normalizedText: string } | null = null;
  let bestTermCount = 0;
  for (const text of splitLines(excerpt)) {
    if (bestTermCount === terms.length) break;
    if (text === '') continue;
    const normalizedText = normalizeText(text);
    const termCount = terms.filter((term) => normalizedText.includes(term)).length;
    if (termCount <= bestTermCount || isTitleHeading(text, title)) continue;
    bestLine = { text: composeText(text), normalizedText };
    bestTermCount = termCount;
  }
  return bestLine;
}

function trimAroundMatch(line: string, terms: readonly string[]): Snippet | null {
  const matches = findMatches(line, terms);
  const firstMatch = matches[0];
  if (!firstMatch) return null;

  const start = truncateStart(line.slice(0, firstMatch.from), LENGTH_BEFORE_MATCH);
  const lineTo = firstMatch.to + LENGTH_AFTER_MATCH;
  const shift = start.length - firstMatch.from;
  return {
    text: start + truncateEnd(line, lineTo).slice(firstMatch.from),
    ranges: matches
      .filter(({ to }) => to <= lineTo)
      .map(({ from, to }) => ({ from: from + shift, to: to + shift })),
  };
}
