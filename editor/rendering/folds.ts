import { StateEffect, StateField } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';

import { blurEditor } from '@/editor/editing/focus';

const setFold = StateEffect.define<{ lineFrom: number; isFolded: boolean }>();

/** What the user folded or unfolded, by the start of its first line. The text never changes. */
export const foldField = StateField.define<ReadonlyMap<number, boolean>>({
  create: () => new Map(),
  update(folds, { effects, changes }) {
    const effect = effects.find((candidate) => candidate.is(setFold));
    if (effect) return new Map(folds).set(effect.value.lineFrom, effect.value.isFolded);
    if (changes.empty || folds.size === 0) return folds;
    return new Map([...folds].map(([from, isFolded]) => [changes.mapPos(from, 1), isFolded]));
  },
});

export function toggleFold(view: EditorView, position: number, isExpanded: boolean): void {
  const lineFrom = view.state.doc.lineAt(position).from;
  // A block stays expanded while it holds the caret or a revealed match.
  if (isExpanded) blurEditor(view);
  view.dispatch({ effects: setFold.of({ lineFrom, isFolded: isExpanded }), userEvent: 'select' });
}
