/**
 * Enter and Backspace have no key bindings. On iOS, CodeMirror replays a bound key while the
 * keyboard also applies it, which drops or repeats Korean syllables. The browser edits the DOM,
 * and this extension corrects the cases in which that edit does not read back as the intended one.
 */
import type { EditorState } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';

import type { TextRange } from '@/editor/messages';

import { breakLine } from './listContinuation';

function isLineBreakEvent({ inputType, data }: InputEvent): boolean {
  return inputType === 'insertLineBreak' || inputType === 'insertParagraph' || data === '\n';
}

const lastInput = ViewPlugin.fromClass(
  class {
    isLineBreak = false;
  },
  {
    eventObservers: {
      beforeinput(event) {
        this.isLineBreak = isLineBreakEvent(event);
      },
    },
  },
);

// A native line break at the end of a line reads back as two newlines.
const lineBreakHandler = EditorView.inputHandler.of((view, from, _to, text) => {
  const input = view.plugin(lastInput);
  if (!input?.isLineBreak || !text.includes('\n')) return false;
  input.isLineBreak = false;
  // Text before the newline is an autocorrection that Return accepted.
  const correction = text.slice(0, text.indexOf('\n'));
  const { head, empty } = view.state.selection.main;
  if (correction && empty && from <= head) {
    view.dispatch({
      changes: { from, to: head, insert: correction },
      selection: { anchor: from + correction.length },
      userEvent: 'input.type',
    });
  }
  view.dispatch(breakLine(view.state), { scrollIntoView: true, userEvent: 'input' });
  return true;
});

/** Returns the range that a deletion removes if it crosses a line boundary. */
function getMultilineDeletion(
  { doc, selection }: EditorState,
  inputType: string,
): TextRange | null {
  const { from, to, empty } = selection.main;
  const line = doc.lineAt(from);
  if (!empty) return to > line.to ? { from, to } : null;
  if (inputType.endsWith('Backward')) {
    return from === line.from ? { from: Math.max(0, from - 1), to } : null;
  }
  return to === line.to ? { from, to: Math.min(doc.length, to + 1) } : null;
}

// Joining lines natively removes a neighbouring widget, and with it a whole table or embed.
// No syllable is being composed across a line boundary, so the event can be cancelled.
const multilineDeletionHandler = EditorView.domEventHandlers({
  beforeinput({ inputType }, view) {
    if (!/^delete\w+(Backward|Forward)$/.test(inputType)) return false;
    const range = getMultilineDeletion(view.state, inputType);
    if (!range) return false;
    view.dispatch({
      changes: range,
      selection: { anchor: range.from },
      scrollIntoView: true,
      userEvent: 'delete',
    });
    return true;
  },
});

export const nativeInput = [lastInput, lineBreakHandler, multilineDeletionHandler];
