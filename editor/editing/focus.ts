import { StateEffect, StateField, type EditorState, type Transaction } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import { createElement } from '@/editor/widgets/dom';

const setFocus = StateEffect.define<boolean>();

const focusField = StateField.define({
  create: () => false,
  update: (value, transaction) =>
    transaction.effects.findLast((effect) => effect.is(setFocus))?.value ?? value,
});

// On iOS, the tap that opens the keyboard can leave CodeMirror's selection behind the native caret.
const nativeCaretSync = EditorView.domEventObservers({
  click(_event, view) {
    const selection = window.getSelection();
    if (!view.hasFocus || view.composing || !selection?.isCollapsed) return;
    if (!selection.focusNode || !view.contentDOM.contains(selection.focusNode)) return;
    const anchor = view.posAtDOM(selection.focusNode, selection.focusOffset);
    if (anchor === view.state.selection.main.head) return;
    view.dispatch({ selection: { anchor }, userEvent: 'select' });
  },
});

/** Keeps focus in the state, because an unfocused note renders as if it had no selection. */
export const focusTracking = [
  focusField,
  nativeCaretSync,
  EditorView.updateListener.of(({ view }) => {
    if (view.hasFocus !== isFocused(view.state)) {
      view.dispatch({ effects: setFocus.of(view.hasFocus) });
    }
  }),
];

export function isFocused(state: EditorState): boolean {
  return state.field(focusField);
}

export function focusEditor(view: EditorView): void {
  view.focus();
  // The update shows the source under the caret before the keyboard reads the DOM.
  view.dispatch({ scrollIntoView: true });
}

export function blurEditor(view: EditorView): void {
  view.contentDOM.blur();
  // WebKit keeps accepting keys for as long as the selection is in an editable element.
  window.getSelection()?.removeAllRanges();
  view.dispatch({ effects: setFocus.of(false) });
}

export function hasFocusChanged(transaction: Transaction): boolean {
  return transaction.effects.some((effect) => effect.is(setFocus));
}

/**
 * Ends the syllable that the keyboard is composing; call it before an edit that was not typed.
 * The iOS Korean keyboard sends no composition events and rewrites the text before the caret with
 * the next key, unless the focus has moved in between.
 */
export function commitKeyboardInput(view: EditorView): void {
  const { head } = view.state.selection.main;
  const followsHangul = /\p{Script=Hangul}/u.test(view.state.sliceDoc(Math.max(0, head - 1), head));
  if (!view.hasFocus || !(followsHangul || view.composing)) return;
  const input = createElement('input', { class: 'focus-target', 'aria-hidden': 'true' });
  document.body.append(input);
  input.focus({ preventScroll: true });
  view.focus();
  input.remove();
}
