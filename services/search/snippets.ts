import {
  collapseWhiteSpace,
  stripMarkdown,
  truncateEnd,
  truncateStart,
} from '@/services/markdown/plainText';
import type { TextRange } from '@/services/markdown/textRange';

import { findFirstMatch, findMatches } from './textMatches';

const SOURCE_LENGTH_BEFORE = 60;
const SOURCE_LENGTH_AFTER = 160;
// Short enough that the match is on the first line of a result row, also in Korean.
const LENGTH_BEFORE_MATCH = 20;
const LENGTH_AFTER_MATCH = 90;

export interface Snippet {
  text: string;
  /** The parts of `text` to highlight. */
  ranges: TextRange[];
}

/** Plain text from the line with the first match in `markdown`; null when nothing matches. */
export function createSnippet(markdown: string, terms: readonly string[]): Snippet | null {
  const sourceMatch = findFirstMatch(markdown, terms);
  if (!sourceMatch) return null;

  const lineFrom = markdown.lastIndexOf('\n', sourceMatch.from) + 1;
  const lineTo = markdown.indexOf('\n', sourceMatch.to);
  const source = markdown
    .slice(
      Math.max(lineFrom, sourceMatch.from - SOURCE_LENGTH_BEFORE),
      Math.min(lineTo < 0 ? markdown.length : lineTo, sourceMatch.to + SOURCE_LENGTH_AFTER),
    )
    .normalize('NFC');
  // A match in markup, such as a link's URL, is shown in its source.
  return (
    trimAroundMatch(stripMarkdown(source), terms) ??
    trimAroundMatch(collapseWhiteSpace(source), terms) ??
    trimAroundMatch(source, terms)
  );
}

function trimAroundMatch(line: string, terms: readonly string[]): Snippet | null {
  const match = findFirstMatch(line, terms);
  if (!match) return null;
  const text =
    truncateStart(line.slice(0, match.from), LENGTH_BEFORE_MATCH) +
    line.slice(match.from, match.to) +
    truncateEnd(line.slice(match.to), LENGTH_AFTER_MATCH);
  return { text, ranges: findMatches(text, terms) };
}
