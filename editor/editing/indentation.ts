import { indentUnit } from '@codemirror/language';
import type { ChangeSpec, EditorState, Line, TransactionSpec } from '@codemirror/state';

import { changeLines } from './lineFormats';
import { getItemNumber, listSelectedLines, parseLinePrefix } from './linePrefix';

const SIBLING_SEARCH_LINE_LIMIT = 200;

/** The number that follows the previous item with the same `indent`, or 1 without such an item. */
function getNextItemNumber({ doc }: EditorState, line: Line, indent: string): number {
  const firstNumber = Math.max(1, line.number - SIBLING_SEARCH_LINE_LIMIT);
  for (let number = line.number - 1; number >= firstNumber; number--) {
    const prefix = parseLinePrefix(doc.line(number).text);
    if (prefix.indent.length < indent.length) break;
    if (prefix.indent === indent) return (getItemNumber(prefix) ?? 0) + 1;
  }
  return 1;
}

function changeIndent(state: EditorState, mapIndent: (indent: string) => string): TransactionSpec {
  const changes = listSelectedLines(state).map((line, index): ChangeSpec => {
    const { quote, indent, marker } = parseLinePrefix(line.text);
    const newIndent = mapIndent(indent);
    // Markdown nests a numbered list directly under an item only when it starts at 1.
    const newMarker =
      index === 0 ? marker.replace(/\d+/, `${getNextItemNumber(state, line, newIndent)}`) : marker;
    const from = line.from + quote.length;
    return { from, to: from + indent.length + marker.length, insert: newIndent + newMarker };
  });
  return changeLines(state, changes);
}

/** An item that is indented without a sibling above it would become code or plain text. */
function canIndent({ doc, selection }: EditorState): boolean {
  const line = doc.lineAt(selection.main.from);
  const { indent, marker } = parseLinePrefix(line.text);
  if (!marker) return true;
  const textAbove = doc.sliceString(doc.line(Math.max(1, line.number - 2)).from, line.from);
  const previous = parseLinePrefix(textAbove.split('\n').findLast(Boolean) ?? '');
  return (
    previous.indent.length > indent.length || (previous.indent === indent && !!previous.marker)
  );
}

export function indentLines(state: EditorState): TransactionSpec {
  if (!canIndent(state)) return {};
  return changeIndent(state, (indent) => indent + state.facet(indentUnit));
}

export function outdentLines(state: EditorState): TransactionSpec {
  const unit = state.facet(indentUnit);
  const lastLevel = new RegExp(`(\\t| {1,${unit === '\t' ? state.tabSize : unit.length}})$`);
  return changeIndent(state, (indent) => indent.replace(lastLevel, ''));
}
