import type { ChangeSpec, EditorState, Line, TransactionSpec } from '@codemirror/state';

import { getItemNumber, listSelectedLines, parseLinePrefix, type LinePrefix } from './linePrefix';

type ListFormat = 'list' | 'numberedList' | 'checkbox';
type LineFormat = ListFormat | 'heading' | 'quote';

/** The heading command steps through this many levels, then back to body text. */
const HEADING_CYCLE_LENGTH = 3;

function getListFormat(prefix: LinePrefix): ListFormat | null {
  if (prefix.task) return 'checkbox';
  if (!prefix.marker) return null;
  return getItemNumber(prefix) === null ? 'list' : 'numberedList';
}

export function getHeadingMarker(line: Line): string {
  return /^#{1,6} /.exec(line.text.slice(parseLinePrefix(line.text).length))?.[0] ?? '';
}

export function listLineFormats(line: Line): LineFormat[] {
  const prefix = parseLinePrefix(line.text);
  const listFormat = getListFormat(prefix);
  const formats: LineFormat[] = listFormat ? [listFormat] : [];
  if (prefix.quote) formats.push('quote');
  if (getHeadingMarker(line)) formats.push('heading');
  return formats;
}

/** Applies prefix changes and leaves a caret after a prefix that was inserted at it. */
export function changeLines(state: EditorState, specs: ChangeSpec[]): TransactionSpec {
  const changes = state.changes(specs);
  return { changes, selection: state.selection.map(changes, 1) };
}

function listLinesWithText(state: EditorState): Line[] {
  const lines = listSelectedLines(state);
  return lines.length === 1 ? lines : lines.filter((line) => line.text.trim() !== '');
}

export function cycleHeading(state: EditorState): TransactionSpec {
  const currentMarker = getHeadingMarker(state.doc.lineAt(state.selection.main.from));
  const nextLevel = currentMarker.trim().length + 1;
  const insert = nextLevel > HEADING_CYCLE_LENGTH ? '' : `${'#'.repeat(nextLevel)} `;
  const changes = listLinesWithText(state).map((line) => {
    const from = line.from + parseLinePrefix(line.text).length;
    return { from, to: from + getHeadingMarker(line).length, insert };
  });
  return changeLines(state, changes);
}

export function toggleList(state: EditorState, format: ListFormat): TransactionSpec {
  const lines = listLinesWithText(state);
  const isActive = lines.every((line) => listLineFormats(line).includes(format));
  const changes = lines.map((line, index) => {
    const { quote, indent, task, length } = parseLinePrefix(line.text);
    const markers = { list: '- ', numberedList: `${index + 1}. `, checkbox: `- ${task || '[ ] '}` };
    return {
      from: line.from + quote.length + indent.length,
      to: line.from + length,
      insert: isActive ? '' : markers[format],
    };
  });
  return changeLines(state, changes);
}

export function toggleQuote(state: EditorState): TransactionSpec {
  const lines = listSelectedLines(state);
  const isActive = lines.every((line) => listLineFormats(line).includes('quote'));
  const changes = lines.map(({ from, text }) => {
    if (!isActive) return { from, insert: '> ' };
    const { quote } = parseLinePrefix(text);
    return { from: from + quote.lastIndexOf('>'), to: from + quote.length };
  });
  return changeLines(state, changes);
}
