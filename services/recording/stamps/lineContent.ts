import type { ChangeDesc, Line, Text } from '@codemirror/state';

const MARKER_PATTERN = /^(?:[\s>]|(?:[-*+]|\d{1,9}[.)]|#{1,6}|\[.\])(?=\s|$)){0,64}/;

function getMarkerLength(line: Line): number {
  return MARKER_PATTERN.exec(line.text)?.[0].length ?? 0;
}

/**
 * The text after indentation and quote, list, task and heading markers. Toggling a checkbox leaves
 * it unchanged, and it is empty for a bullet that the editor has just continued.
 */
export function getLineContent(line: Line): string {
  return line.text.slice(getMarkerLength(line)).trim();
}

/** The line of `newDocument` where the content of `line` now starts, or null if it was deleted. */
export function mapContentLine(line: Line, changes: ChangeDesc, newDocument: Text): Line | null {
  const contentStart = changes.mapPos(line.from + getMarkerLength(line), 1);
  const contentEnd = changes.mapPos(line.to, -1);
  return contentStart < contentEnd ? newDocument.lineAt(contentStart) : null;
}

/** Follows a line that has no content. Null if a line break at either end was deleted. */
export function mapEmptyLine(line: Line, changes: ChangeDesc, newDocument: Text): Line | null {
  let isJoined = false;
  changes.iterChangedRanges((from, to) => {
    const isTouching = from <= line.to && to >= line.from;
    if (isTouching && (from < line.from || to > line.to)) isJoined = true;
  });
  return isJoined ? null : newDocument.lineAt(changes.mapPos(line.from, -1));
}

export function listChangedLines(changes: ChangeDesc, newDocument: Text): Line[] {
  const lineNumbers = new Set<number>();
  changes.iterChangedRanges((_oldFrom, _oldTo, from, to) => {
    const lastNumber = newDocument.lineAt(to).number;
    for (let number = newDocument.lineAt(from).number; number <= lastNumber; number++) {
      lineNumbers.add(number);
    }
  });
  return [...lineNumbers].map((number) => newDocument.line(number));
}
