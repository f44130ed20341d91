import type { ChangeSpec, EditorState, Line, TransactionSpec } from '@codemirror/state';

import type { TextRange } from '@/editor/messages';
import { findNodeAtSelection } from '@/editor/syntax/syntaxWindow';

import { outdentLines } from './indentation';
import { toggleQuote } from './lineFormats';
import { getItemNumber, parseLinePrefix, type LinePrefix } from './linePrefix';
import { breakTableRow } from './tableEditing';

const CLOSING_DELIMITERS_PATTERN = /^(?:[*`]|~~|==|\]\]){1,6}$/;

function incrementMarker(marker: string): string {
  return marker.replace(/\d+/, (digits) => `${Number(digits) + 1}`);
}

/** Adds 1 to the following items for as long as they continue the numbering of `line`. */
function renumberSiblings({ doc }: EditorState, line: Line, prefix: LinePrefix): ChangeSpec[] {
  const itemNumber = getItemNumber(prefix);
  if (itemNumber === null) return [];
  const changes: ChangeSpec[] = [];
  for (let number = line.number + 1; number <= doc.lines; number++) {
    const nextLine = doc.line(number);
    const next = parseLinePrefix(nextLine.text);
    if (next.indent.length > prefix.indent.length) continue;
    const expectedNumber = itemNumber + changes.length + 1;
    if (next.indent !== prefix.indent || getItemNumber(next) !== expectedNumber) break;
    const from = nextLine.from + next.quote.length + next.indent.length;
    changes.push({ from, to: from + next.marker.length, insert: incrementMarker(next.marker) });
  }
  return changes;
}

function leaveEmptyItem(state: EditorState, line: Line, prefix: LinePrefix): TransactionSpec {
  if (prefix.quote && !prefix.marker) return toggleQuote(state);
  if (prefix.indent && prefix.marker) return outdentLines(state);
  return { changes: { from: line.from + prefix.quote.length, to: line.to } };
}

/** The selection, but after delimiters that end the line: a toolbar format leaves the caret before them. */
function getBreakRange({ doc, selection }: EditorState): TextRange {
  const { head, empty } = selection.main;
  const line = doc.lineAt(head);
  const followsText = /[^\s*`~=]$/.test(doc.sliceString(Math.max(line.from, head - 1), head));
  const isBeforeDelimiters = CLOSING_DELIMITERS_PATTERN.test(doc.sliceString(head, line.to));
  return empty && followsText && isBeforeDelimiters
    ? { from: line.to, to: line.to }
    : selection.main;
}

/** What Return does: continues a list or quote, or leaves one level of it on an empty item. */
export function breakLine(state: EditorState): TransactionSpec {
  const tableEdit = breakTableRow(state);
  if (tableEdit) return tableEdit;
  const { from, to } = getBreakRange(state);
  const line = state.doc.lineAt(from);
  const prefix = parseLinePrefix(line.text);
  if (findNodeAtSelection(state, ['FencedCode', 'BlockMath', 'HorizontalRule'])) {
    const indentPattern = findNodeAtSelection(state, ['Blockquote']) ? /^[ \t>]*/ : /^[ \t]*/;
    const indent = indentPattern.exec(state.sliceDoc(line.from, from))?.[0] ?? '';
    return state.replaceSelection(`\n${indent}`);
  }
  if (from < line.from + prefix.length) return state.replaceSelection('\n');

  const isEmptyItem = prefix.length > 0 && !line.text.slice(prefix.length).trim();
  if (from === to && isEmptyItem) return leaveEmptyItem(state, line, prefix);

  const marker = incrementMarker(prefix.marker) + (prefix.task ? '[ ] ' : '');
  const insert = `\n${prefix.quote}${prefix.indent}${marker}`;
  return {
    changes: [{ from, to, insert }, to <= line.to ? renumberSiblings(state, line, prefix) : []],
    selection: { anchor: from + insert.length },
  };
}
