import { StateEffect, StateField, type EditorState } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';

import type { TextRange } from '@/editor/messages';
import { moveSyntaxWindow } from '@/editor/syntax/syntaxWindow';

import { isFocused } from './focus';

const setRevealedRange = StateEffect.define<TextRange | null>();

const revealedRange = StateField.define<TextRange | null>({
  create: () => null,
  update(range, transaction) {
    const effect = transaction.effects.find((candidate) => candidate.is(setRevealedRange));
    if (effect) return effect.value;
    return transaction.docChanged || transaction.isUserEvent('select') ? null : range;
  },
});

const highlight = EditorView.decorations.compute([revealedRange], (state) => {
  const range = state.field(revealedRange);
  if (!range) return Decoration.none;
  return Decoration.set(
    range.from === range.to
      ? Decoration.line({ class: 'revealed-line' }).range(state.doc.lineAt(range.from).from)
      : Decoration.mark({ tagName: 'mark', class: 'revealed-text' }).range(range.from, range.to),
  );
});

/** Highlights the target of a search or a link until the user edits or moves the caret. */
export const revealHighlight = [revealedRange, highlight];

export function revealRange(view: EditorView, range: TextRange): void {
  const scroll = EditorView.scrollIntoView(range.from, {
    y: 'start',
    yMargin: window.innerHeight / 4,
  });
  const moveWindow = moveSyntaxWindow.of({ from: range.from, to: range.from });
  view.dispatch({
    selection: { anchor: range.to },
    effects: [setRevealedRange.of(range), moveWindow, scroll],
  });
  // Near the end of a note, lines that had only estimated heights can push the range out of view.
  requestAnimationFrame(() => {
    if (view.state.field(revealedRange) === range) view.dispatch({ effects: scroll });
  });
}

export function clearReveal(view: EditorView): void {
  view.dispatch({ effects: setRevealedRange.of(null) });
}

/** The range whose source text no widget may hide: a revealed match, or the selection. */
export function getActiveRange(state: EditorState): TextRange | null {
  const revealed = state.field(revealedRange);
  if (revealed && revealed.from < revealed.to) return revealed;
  return isFocused(state) ? state.selection.main : null;
}
