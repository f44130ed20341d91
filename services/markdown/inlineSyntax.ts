import { matchMarkdownLink, matchWikiLink, type NoteLink } from './linkSyntax';
import { matchTag } from './tagSyntax';
import type { TextRange } from './textRange';

const DELIMITER_PATTERN = /`+|[[\]#]/g;
const BACKTICK_RUN_PATTERN = /`+/g;

export type InlineElement = TextRange &
  (
    | { kind: 'link'; link: NoteLink }
    | { kind: 'externalLink'; displayRange: TextRange }
    | { kind: 'tag'; name: string }
    | { kind: 'code'; contentRange: TextRange }
  );

/**
 * Finds the code spans, links and tags in the text of one block, ordered by where they end. An
 * element can lie inside the display text of a Markdown link.
 */
export function listInlineElements(text: string): InlineElement[] {
  const elements: InlineElement[] = [];
  const openBracketOffsets: number[] = [];
  const matchCodeSpan = createCodeSpanMatcher(text);

  function matchElement(delimiter: string, offset: number): InlineElement | null {
    if (delimiter === '#') {
      const tag = matchTag(text, offset);
      return tag && { kind: 'tag', ...tag };
    }
    if (delimiter === '[') {
      const link = matchWikiLink(text, text[offset - 1] === '!' ? offset - 1 : offset);
      if (!link) openBracketOffsets.push(offset);
      return link && { kind: 'link', from: link.from, to: link.to, link };
    }
    if (delimiter === ']') {
      const openOffset = openBracketOffsets.pop();
      return openOffset === undefined
        ? null
        : matchLink(text, { from: openOffset + 1, to: offset });
    }
    return matchCodeSpan(offset, delimiter.length);
  }

  DELIMITER_PATTERN.lastIndex = 0;
  for (let match; (match = DELIMITER_PATTERN.exec(text));) {
    const element = isEscaped(text, match.index) ? null : matchElement(match[0], match.index);
    if (!element) continue;
    elements.push(element);
    DELIMITER_PATTERN.lastIndex = element.to;
  }
  return elements;
}

function matchLink(text: string, displayRange: TextRange): InlineElement | null {
  const match = matchMarkdownLink(text, displayRange);
  if (!match) return null;
  const { from, to, link } = match;
  return link ? { kind: 'link', from, to, link } : { kind: 'externalLink', from, to, displayRange };
}

/** Records the backtick runs that it passes, so that at most one search reaches the end of `text`. */
function createCodeSpanMatcher(text: string) {
  const lastOffsetByRunLength = new Map<number, number>();
  let hasReachedEnd = false;

  return (from: number, runLength: number): InlineElement | null => {
    if (hasReachedEnd && (lastOffsetByRunLength.get(runLength) ?? 0) <= from) return null;

    BACKTICK_RUN_PATTERN.lastIndex = from + runLength;
    for (let run; (run = BACKTICK_RUN_PATTERN.exec(text));) {
      if (!hasReachedEnd) lastOffsetByRunLength.set(run[0].length, run.index);
      if (run[0].length !== runLength) continue;
      const contentRange = { from: from + runLength, to: run.index };
      return { kind: 'code', from, to: run.index + runLength, contentRange };
    }
    hasReachedEnd = true;
    return null;
  };
}

function isEscaped(text: string, offset: number): boolean {
  let backslashCount = 0;
  while (text[offset - backslashCount - 1] === '\\') backslashCount++;
  return backslashCount % 2 === 1;
}
