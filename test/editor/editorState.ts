import type { EditorState, TransactionSpec } from '@codemirror/state';

import { createEditorState } from '@/editor/createEditorState';
import { liveMarkdown } from '@/editor/rendering/liveMarkdown';

import { formatMarkedText, parseMarkedText } from './markedText';

export function createState(markedText: string, indentText?: string): EditorState {
  const { text, selection } = parseMarkedText(markedText);
  const position = selection && { selection, scroll: { position: 0, offsetPx: 0 } };
  const note = { documentId: 'note', version: 0, text, isReadOnly: false, indentText, position };
  return createEditorState({ type: 'load', ...note });
}

function formatState({ doc, selection }: EditorState): string {
  return formatMarkedText(doc.toString(), selection.main);
}

/** Returns the marked text after the edit. */
export function applyEdit(state: EditorState, createEdit: (state: EditorState) => TransactionSpec) {
  return formatState(state.update(createEdit(state)).state);
}

/** The text of each mark, or of each decorated line, that has `className`. */
export function listStyledTexts(state: EditorState, className: string): string[] {
  const texts: string[] = [];
  for (const cursor = state.field(liveMarkdown).iter(); cursor.value; cursor.next()) {
    const { from, to, value } = cursor;
    const { attributes } = value.spec as { attributes?: { class?: string } };
    if (!attributes?.class?.split(' ').includes(className)) continue;
    texts.push(from === to ? state.doc.lineAt(from).text : state.sliceDoc(from, to));
  }
  return texts;
}
