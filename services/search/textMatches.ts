import { composeText, normalizeText } from '@/services/markdown/normalizeText';
import { mergeRanges, type TextRange } from '@/services/markdown/textRange';

/** The earliest occurrence of any of the normalised `terms`, in offsets of `text`. */
export function findFirstMatch(
  text: string,
  terms: readonly string[],
  normalizedText = normalizeText(text),
): TextRange | null {
  let firstMatch: TextRange | null = null;
  for (const term of terms) {
    const from = normalizedText.indexOf(term);
    if (from >= 0 && (!firstMatch || from < firstMatch.from)) {
      firstMatch = { from, to: from + term.length };
    }
  }
  return firstMatch && (mapToOriginalRanges(text, normalizedText, [firstMatch])[0] ?? null);
}

/** Every occurrence of the normalised `terms` in a short `text`, ordered and not overlapping. */
export function findMatches(text: string, terms: readonly string[]): TextRange[] {
  const normalizedText = normalizeText(text);
  const matches: TextRange[] = [];
  for (const term of terms) {
    let from = term === '' ? -1 : normalizedText.indexOf(term);
    for (; from >= 0; from = normalizedText.indexOf(term, from + 1)) {
      matches.push({ from, to: from + term.length });
    }
  }
  if (matches.length === 0) return matches;
  return mergeRanges(mapToOriginalRanges(text, normalizedText, matches));
}

function mapToOriginalRanges(text: string, normalizedText: string, ranges: TextRange[]) {
  const hasSameOffsets =
    normalizedText === text ||
    (normalizedText.length === text.length && composeText(text) === text);
  if (hasSameOffsets) return ranges;
  return ranges.map(({ from, to }) => ({
    from: mapToOriginalOffset(text, normalizedText, from, 'down'),
    to: mapToOriginalOffset(text, normalizedText, to, 'up'),
  }));
}

/** `rounding` applies to an offset inside the expansion of one character, as in `İ` to `i̇`. */
function mapToOriginalOffset(
  text: string,
  normalizedText: string,
  normalizedOffset: number,
  rounding: 'down' | 'up',
): number {
  // Normalisation keeps line breaks, so both texts can be followed to the start of the line.
  let lineFrom = 0;
  let normalizedLineFrom = 0;
  for (;;) {
    const lineBreakOffset = normalizedText.indexOf('\n', normalizedLineFrom);
    if (lineBreakOffset < 0 || lineBreakOffset >= normalizedOffset) break;
    normalizedLineFrom = lineBreakOffset + 1;
    lineFrom = text.indexOf('\n', lineFrom) + 1;
  }

  // Binary search for the longest prefix of the line that normalises to at most `column` units.
  const column = normalizedOffset - normalizedLineFrom;
  const getColumn = (offset: number) => normalizeText(text.slice(lineFrom, offset)).length;
  const maxComposedUnitCount = 4;
  let low = lineFrom;
  let high = Math.min(text.length, lineFrom + column * maxComposedUnitCount);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getColumn(middle) <= column) low = middle;
    else high = middle - 1;
  }
  return rounding === 'up' && getColumn(low) < column ? low + 1 : low;
}
