import { redo, undo } from '@codemirror/commands';
import type { EditorState, Line, TransactionSpec } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';

import type { EditorCommand, EditorFormat } from '@/editor/messages';
import { findDocumentFrontMatter } from '@/editor/syntax/frontMatterRange';
import { findNodeAtSelection } from '@/editor/syntax/syntaxWindow';

import { commitKeyboardInput } from './focus';
import { indentLines, outdentLines } from './indentation';
import { listInlineFormats, toggleCode, toggleInlineFormat } from './inlineFormats';
import { cycleHeading, listLineFormats, toggleList, toggleQuote } from './lineFormats';
import { findLinkAtSelection, toggleLink } from './linkFormat';
import { insertTable, moveToCell } from './tableEditing';

type CreateEdit = (state: EditorState) => TransactionSpec;

export const COMMAND_EDITS: Record<Exclude<EditorCommand, 'undo' | 'redo'>, CreateEdit> = {
  heading: cycleHeading,
  bold: (state) => toggleInlineFormat(state, 'bold'),
  italic: (state) => toggleInlineFormat(state, 'italic'),
  strikethrough: (state) => toggleInlineFormat(state, 'strikethrough'),
  highlight: (state) => toggleInlineFormat(state, 'highlight'),
  list: (state) => toggleList(state, 'list'),
  numberedList: (state) => toggleList(state, 'numberedList'),
  checkbox: (state) => toggleList(state, 'checkbox'),
  quote: toggleQuote,
  code: toggleCode,
  link: toggleLink,
  table: (state) => insertTable(state, getInsertionLine(state)),
  indent: (state) => moveToCell(state, 1) ?? indentLines(state),
  outdent: (state) => moveToCell(state, -1) ?? outdentLines(state),
};

/** Applies an edit that the user asked for without typing it, as one undo step. */
export function applyUserEdit(view: EditorView, createEdit: CreateEdit): void {
  if (view.state.readOnly) return;
  commitKeyboardInput(view);
  view.dispatch({ scrollIntoView: true, userEvent: 'input', ...createEdit(view.state) });
}

export function runCommand(view: EditorView, command: EditorCommand): void {
  // A keyboard shortcut can arrive while the editor is not focused.
  view.focus();
  if (command === 'undo' || command === 'redo') {
    commitKeyboardInput(view);
    (command === 'undo' ? undo : redo)(view);
  } else {
    applyUserEdit(view, COMMAND_EDITS[command]);
  }
}

/** The caret's line, or the last line of the front matter when the caret is in that. */
function getInsertionLine({ doc, selection }: EditorState): Line {
  return doc.lineAt(Math.max(selection.main.to, findDocumentFrontMatter(doc)?.to ?? 0));
}

/** Inserts `text` on the caret's line if that is empty and otherwise below it. */
export function insertBlock(state: EditorState, text: string): TransactionSpec {
  const line = getInsertionLine(state);
  const insert = line.length === 0 ? `${text}\n` : `\n${text}\n`;
  return { changes: { from: line.to, insert }, selection: { anchor: line.to + insert.length } };
}

export function listActiveFormats(state: EditorState): EditorFormat[] {
  const line = state.doc.lineAt(state.selection.main.from);
  if (findNodeAtSelection(state, ['FencedCode'])) return ['code'];
  const formats: EditorFormat[] = [...listLineFormats(line), ...listInlineFormats(state)];
  return findLinkAtSelection(state) ? [...formats, 'link'] : formats;
}
