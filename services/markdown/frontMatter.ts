import type { TextRange } from './textRange';

const OPENING_LINE_PATTERN = /^\uFEFF?---[ \t]*(?:\r\n?|\n)/;
const CLOSING_LINE_PATTERN = /^---[ \t]*$/gm;

export interface FrontMatter {
  /** The lines between the two `---` lines. */
  yamlRange: TextRange;
  /** The end of the closing `---` line, before its line break. */
  to: number;
}

export function findFrontMatter(text: string): FrontMatter | null {
  const openingLine = OPENING_LINE_PATTERN.exec(text);
  if (!openingLine) return null;

  CLOSING_LINE_PATTERN.lastIndex = openingLine[0].length;
  const closingLine = CLOSING_LINE_PATTERN.exec(text);
  if (!closingLine) return null;
  return {
    yamlRange: { from: openingLine[0].length, to: closingLine.index },
    to: closingLine.index + closingLine[0].length,
  };
}

/** The offset after the byte order mark and the front matter. */
export function getBodyOffset(text: string): number {
  return findFrontMatter(text)?.to ?? (text.startsWith('\uFEFF') ? 1 : 0);
}
