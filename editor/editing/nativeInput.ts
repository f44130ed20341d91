/**
 * Enter and Backspace have no key bindings. On iOS, CodeMirror replays a bound key while the
 * keyboard also applies it, which drops or repeats Korean syllables. The browser edits the DOM,
 * and this extension corrects the cases in which that edit does not read back as the intended one.
 */
import { deleteCharBackwardStrict, deleteCharForward } from '@codemirror/commands';
import { RangeSet, type EditorState } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';

import { frontMatterDecorations } from '@/editor/rendering/frontMatterDecorations';
import { liveMarkdown } from '@/editor/rendering/liveMarkdown';

import { breakLine } from './listContinuation';
import { acceptSelectedSuggestion } from './suggestionKeys';

type InputIntent = 'lineBreak' | 'deleteBackward' | 'deleteForward' | 'other';

function getIntent({ inputType, data }: InputEvent): InputIntent {
  // Dictation inserts "new line" as text.
  if (/^insert(LineBreak|Paragraph)$/.test(inputType) || data === '\n') return 'lineBreak';
  if (/^delete\w+Backward$/.test(inputType)) return 'deleteBackward';
  return /^delete\w+Forward$/.test(inputType) ? 'deleteForward' : 'other';
}

/** The intent of the native edit that CodeMirror is about to read. */
const pendingInput = ViewPlugin.fromClass(
  class {
    intent: InputIntent = 'other';
  },
  {
    eventObservers: {
      beforeinput(event) {
        this.intent = getIntent(event);
      },
    },
  },
);

// A native line break at the end of a line reads back as two newlines.
const lineBreakHandler = EditorView.inputHandler.of((view, from, _to, text) => {
  const input = view.plugin(pendingInput);
  if (input?.intent !== 'lineBreak' || !text.includes('\n')) return false;
  input.intent = 'other';
  if (acceptSelectedSuggestion(view)) return true;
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

function isDeletingAcrossLines({ doc, selection }: EditorState, intent: InputIntent): boolean {
  if (intent !== 'deleteBackward' && intent !== 'deleteForward') return false;
  const { from, to, empty } = selection.main;
  const line = doc.lineAt(from);
  if (!empty) return to > line.to;
  return from === (intent === 'deleteBackward' ? line.from : line.to);
}

function deleteText(view: EditorView, intent: InputIntent | undefined): void {
  (intent === 'deleteForward' ? deleteCharForward : deleteCharBackwardStrict)(view);
}

// Joining lines natively removes a neighbouring widget, and with it a whole table or embed.
// No syllable is being composed across a line boundary, so the event can be cancelled.
const multilineDeletionHandler = EditorView.domEventHandlers({
  beforeinput(event, view) {
    const intent = getIntent(event);
    if (!isDeletingAcrossLines(view.state, intent)) return false;
    deleteText(view, intent);
    return true;
  },
});

/** Whether a widget or a fold stands for some of the text between `from` and `to`. */
function hasHiddenText(state: EditorState, from: number, to: number): boolean {
  let isHidden = false;
  RangeSet.spans([state.field(frontMatterDecorations), state.field(liveMarkdown)], from, to, {
    span() {},
    point: (pointFrom, pointTo) => (isHidden ||= pointFrom < pointTo),
  });
  return isHidden;
}

// WebKit can remove far more than was asked for. For example, Backspace on the only line of text
// empties the whole editable element, widgets included, with no `beforeinput`. No text near the
// selection is hidden, so an edit of hidden text is never intended. Returning true restores the DOM.
const unintendedEditGuard = EditorView.inputHandler.of((view, from, to, text) => {
  const { doc, selection } = view.state;
  if (from >= selection.main.from && to <= selection.main.to) return false;
  if (text.trim() !== '' || to <= doc.lineAt(from).to) return hasHiddenText(view.state, from, to);
  deleteText(view, view.plugin(pendingInput)?.intent);
  return true;
});

export const nativeInput = [
  pendingInput,
  lineBreakHandler,
  multilineDeletionHandler,
  unintendedEditGuard,
];
