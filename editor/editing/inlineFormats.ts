import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';

import type { TextRange } from '@/editor/messages';
import { findNodeAtSelection } from '@/editor/syntax/syntaxWindow';

import { getHeadingMarker } from './lineFormats';
import { listSelectedLines, parseLinePrefix } from './linePrefix';

const INLINE_SYNTAX = {
  bold: { delimiter: '**', nodeName: 'StrongEmphasis' },
  italic: { delimiter: '*', nodeName: 'Emphasis' },
  strikethrough: { delimiter: '~~', nodeName: 'Strikethrough' },
  highlight: { delimiter: '==', nodeName: 'Highlight' },
  code: { delimiter: '`', nodeName: 'InlineCode' },
};

type InlineFormat = keyof typeof INLINE_SYNTAX;

/** Whether the caret is between delimiters with no text yet, which do not parse as a format. */
function isInEmptyPair(state: EditorState, format: InlineFormat): boolean {
  const { head, empty } = state.selection.main;
  const isSurroundedBy = (text: string) =>
    head >= text.length && state.sliceDoc(head - text.length, head + text.length) === text + text;
  const isBoldOnly = isSurroundedBy('**') && !isSurroundedBy('***');
  if (!empty || (format === 'italic' && isBoldOnly)) return false;
  return isSurroundedBy(INLINE_SYNTAX[format].delimiter);
}

export function listInlineFormats(state: EditorState): InlineFormat[] {
  return (Object.keys(INLINE_SYNTAX) as InlineFormat[]).filter(
    (format) =>
      isInEmptyPair(state, format) || findNodeAtSelection(state, [INLINE_SYNTAX[format].nodeName]),
  );
}

/** The selected text of each line, without its block markers and the surrounding spaces. */
function listSelectedSpans(state: EditorState): TextRange[] {
  const selection = state.selection.main;
  return listSelectedLines(state).flatMap((line) => {
    const prefixLength = parseLinePrefix(line.text).length + getHeadingMarker(line).length;
    const from = Math.max(selection.from, line.from + prefixLength);
    const text = state.sliceDoc(from, Math.max(from, Math.min(selection.to, line.to)));
    if (!text.trim()) return [];
    return { from: from + text.search(/\S/), to: from + text.trimEnd().length };
  });
}

export function wrapSelection(state: EditorState, open: string, close: string): TransactionSpec {
  const spans = listSelectedSpans(state);
  const [first, last] = [spans.at(0), spans.at(-1)];
  if (!first || !last) {
    const { to } = state.selection.main;
    return { changes: { from: to, insert: open + close }, selection: { anchor: to + open.length } };
  }
  const changes = state.changes(
    spans.map(({ from, to }) => [
      { from, insert: open },
      { from: to, insert: close },
    ]),
  );
  const selection = { anchor: changes.mapPos(first.from, 1), head: changes.mapPos(last.to, -1) };
  return { changes, selection };
}

function unwrapNode(state: EditorState, node: SyntaxNode): TransactionSpec {
  const contentFrom = node.firstChild?.to ?? node.from;
  const contentTo = node.lastChild?.from ?? node.to;
  // At the end of the formatted text, the command ends the format for what is typed next.
  if (state.selection.main.from === contentTo) return { selection: { anchor: node.to } };
  return {
    changes: [
      { from: node.from, to: contentFrom },
      { from: contentTo, to: node.to },
    ],
  };
}

/** Handles `**word |**`, which is not a format until the space moves after the delimiter. */
function closeBeforeSpace(state: EditorState, delimiter: string): TransactionSpec | null {
  const { head, empty } = state.selection.main;
  const end = head + delimiter.length;
  const textBefore = state.sliceDoc(state.doc.lineAt(head).from, head);
  const isOpen = textBefore.split(delimiter).length % 2 === 0;
  if (!empty || !isOpen || state.sliceDoc(head - 1, end) !== ` ${delimiter}`) return null;
  const changes = { from: head - 1, to: end, insert: `${delimiter} ` };
  return { changes, selection: { anchor: end } };
}

export function toggleInlineFormat(state: EditorState, format: InlineFormat): TransactionSpec {
  const { delimiter, nodeName } = INLINE_SYNTAX[format];
  const { head } = state.selection.main;
  if (isInEmptyPair(state, format)) {
    return { changes: { from: head - delimiter.length, to: head + delimiter.length } };
  }
  const node = findNodeAtSelection(state, [nodeName]);
  if (node) return unwrapNode(state, node);
  return closeBeforeSpace(state, delimiter) ?? wrapSelection(state, delimiter, delimiter);
}

/** Toggles inline code, or a fenced block on an empty line, over several lines or inside one. */
export function toggleCode(state: EditorState): TransactionSpec {
  const { doc } = state;
  const [open, close] = findNodeAtSelection(state, ['FencedCode'])?.getChildren('CodeMark') ?? [];
  if (open) {
    const changes = [{ from: open.from, to: Math.min(doc.lineAt(open.from).to + 1, doc.length) }];
    if (close) changes.push({ from: doc.lineAt(close.from).from - 1, to: close.to });
    return { changes };
  }
  const [firstLine, ...otherLines] = listSelectedLines(state);
  if (firstLine?.length === 0 && state.selection.main.empty) {
    return wrapSelection(state, '```\n', '\n```');
  }
  const lastLine = otherLines.at(-1);
  if (!firstLine || !lastLine) return toggleInlineFormat(state, 'code');
  return {
    changes: [
      { from: firstLine.from, insert: '```\n' },
      { from: lastLine.to, insert: '\n```' },
    ],
  };
}
