import type { EditorState, Line, TransactionSpec } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';

import type { TextRange } from '@/editor/messages';
import { findNodeAtSelection } from '@/editor/syntax/syntaxWindow';
import { listCellRanges, listTableRows } from '@/editor/syntax/tableCells';

import { parseLinePrefix } from './linePrefix';

const EMPTY_CELL = '|  ';
const CELL_TEXT_OFFSET = '| '.length;
const EMPTY_TABLE = '|  |  |\n| --- | --- |\n|  |  |\n';

function listCells(state: EditorState, row: TextRange): TextRange[] {
  return listCellRanges(row, ({ from, to }) => state.sliceDoc(from, to));
}

/** The end of the cell's text, or the position between the spaces of an empty cell. */
function getCellTextEnd(state: EditorState, cell: TextRange): number {
  const source = state.sliceDoc(cell.from, cell.to).replace(/(.)\|\s*$/, '$1');
  return cell.from + Math.min(source.length, Math.max(source.trimEnd().length, CELL_TEXT_OFFSET));
}

function insertRowBelow(state: EditorState, table: SyntaxNode): TransactionSpec {
  const delimiterRow = table.getChild('TableDelimiter') ?? table;
  const line = state.doc.lineAt(Math.max(state.selection.main.to, delimiterRow.to));
  const { quote, indent } = parseLinePrefix(line.text);
  const lineStart = `\n${quote}${indent}`;
  const insert = `${lineStart}${EMPTY_CELL.repeat(listCells(state, delimiterRow).length)}|`;
  return {
    changes: { from: line.to, insert },
    selection: { anchor: line.to + lineStart.length + CELL_TEXT_OFFSET },
  };
}

/** Moves to the next or previous cell, and adds a row after the last. Null outside a table. */
export function moveToCell(state: EditorState, step: 1 | -1): TransactionSpec | null {
  const table = findNodeAtSelection(state, ['Table']);
  if (!table) return null;
  const cells = listTableRows(table).flatMap((row) => listCells(state, row));
  const index = cells.findLastIndex(({ from }) => from < state.selection.main.to);
  const cell = cells[Math.max(0, index + step)];
  if (!cell) return insertRowBelow(state, table);
  return { selection: { anchor: getCellTextEnd(state, cell) }, userEvent: 'select' };
}

/** Return inside a row adds a row, or ends the table on an empty last row. Otherwise null. */
export function breakTableRow(state: EditorState): TransactionSpec | null {
  const table = findNodeAtSelection(state, ['Table']);
  const { head, empty } = state.selection.main;
  const line = state.doc.lineAt(head);
  if (!table || !empty || head === line.from || head === line.to) return null;
  if (line.to < table.to || /[^|>\s]/.test(line.text)) return insertRowBelow(state, table);
  // Text directly under a table would be another row.
  return {
    changes: { from: line.from, to: line.to, insert: '\n' },
    selection: { anchor: line.from + 1 },
  };
}

/** Starts a table below `line`, or on it when it is empty. Inside a table it adds a row. */
export function insertTable(state: EditorState, line: Line): TransactionSpec {
  const table = findNodeAtSelection(state, ['Table']);
  if (table) return insertRowBelow(state, table);
  // Obsidian renders a table only after a blank line.
  const previousLine = state.doc.lineAt(Math.max(0, line.from - 1));
  const emptyLineSeparator = previousLine.length > 0 ? '\n' : '';
  const separator = line.length > 0 ? '\n\n' : emptyLineSeparator;
  return {
    changes: { from: line.to, insert: separator + EMPTY_TABLE },
    selection: { anchor: line.to + separator.length + CELL_TEXT_OFFSET },
  };
}
