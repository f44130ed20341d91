import { indentUnit } from '@codemirror/language';
import type { ChangeSpec, EditorState, Line, TransactionSpec } from '@codemirror/state';

import { changeLines } from './lineFormats';
import { getItemNumber, listSelectedLines, parseLinePrefix, type LinePrefix } from './linePrefix';

const MAX_SEARCHED_LINE_COUNT = 200;

/** The prefixes of the lines with text above `line`, nearest first. */
function listPrefixesAbove({ doc }: EditorState, line: Line): LinePrefix[] {
  const texts = [...doc.iterLines(Math.max(1, line.number - MAX_SEARCHED_LINE_COUNT), line.number)];
  return texts.filter(Boolean).reverse().map(parseLinePrefix);
}

/** The number that follows the previous item with the same `indent`, or 1 without such an item. */
function getNextItemNumber(state: EditorState, line: Line, indent: string): number {
  const previous = listPrefixesAbove(state, line).find(
    (prefix) => prefix.indent.length <= indent.length,
  );
  return previous?.indent === indent ? (getItemNumber(previous) ?? 0) + 1 : 1;
}

function changeIndent(state: EditorState, mapIndent: (indent: string) => string): TransactionSpec {
  const changes = listSelectedLines(state).map((line, index): ChangeSpec => {
    const { quote, indent, marker } = parseLinePrefix(line.text);
    const newIndent = mapIndent(indent);
    if (newIndent === indent) return [];
    // Markdown nests a numbered list directly under an item only when it starts at 1.
    const newMarker =
      index === 0 ? marker.replace(/\d+/, `${getNextItemNumber(state, line, newIndent)}`) : marker;
    const from = line.from + quote.length;
    return { from, to: from + indent.length + marker.length, insert: newIndent + newMarker };
  });
  return changeLines(state, changes);
}

export function indentLines(state: EditorState): TransactionSpec {
  const line = state.doc.lineAt(state.selection.main.from);
  const item = parseLinePrefix(line.text);
  const previous = listPrefixesAbove(state, line).find(
    ({ indent }) => indent.length <= item.indent.length,
  );
  // An item that is indented without a sibling above it would become code or plain text.
  const hasSibling = previous?.indent === item.indent && previous.marker !== '';
  if (item.marker && !hasSibling) return {};
  return changeIndent(state, (indent) => indent + state.facet(indentUnit));
}

export function outdentLines(state: EditorState): TransactionSpec {
  const line = state.doc.lineAt(state.selection.main.from);
  const item = parseLinePrefix(line.text);
  const parent = listPrefixesAbove(state, line).find(
    ({ indent }) => indent.length < item.indent.length,
  );
  // A list that another app wrote can have any indentation, so an item moves to its parent's.
  const removedLength =
    item.marker && parent
      ? item.indent.length - parent.indent.length
      : (/(?:\t| {1,4})$/.exec(item.indent)?.[0].length ?? 0);
  return changeIndent(state, (indent) =>
    indent.slice(0, Math.max(0, indent.length - removedLength)),
  );
}
