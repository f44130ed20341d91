import { StateEffect, StateField } from '@codemirror/state';
import { keymap, type Command, type EditorView } from '@codemirror/view';

import { postToHost } from '@/editor/host/bridge';
import type { SuggestionKeyAction, SuggestionList } from '@/editor/messages';

import { closeQuery, hasOpenQuery } from './suggestions';

const HIDDEN_LIST: SuggestionList = { isVisible: false, hasSelection: false };

export const setSuggestionList = StateEffect.define<SuggestionList>();

const suggestionList = StateField.define<SuggestionList>({
  create: () => HIDDEN_LIST,
  update(list, { effects, state }) {
    if (!hasOpenQuery(state)) return HIDDEN_LIST;
    return effects.find((effect) => effect.is(setSuggestionList))?.value ?? list;
  },
});

function bindAction(action: SuggestionKeyAction): Command {
  return ({ state }) => {
    const { isVisible } = state.field(suggestionList);
    if (isVisible) postToHost({ type: 'suggestionKey', action });
    return isVisible;
  };
}

/** What Return does first. nativeInput.ts calls it, because Return has no key binding. */
export function acceptSelectedSuggestion({ state }: EditorView): boolean {
  const { hasSelection } = state.field(suggestionList);
  if (hasSelection) postToHost({ type: 'suggestionKey', action: 'accept' });
  return hasSelection;
}

/** Sends keys to the host's list of suggestions while it is visible. */
export const suggestionKeys = [
  suggestionList,
  keymap.of([
    { key: 'ArrowDown', run: bindAction('next') },
    { key: 'ArrowUp', run: bindAction('previous') },
    { key: 'Tab', run: bindAction('accept') },
    { key: 'Escape', run: closeQuery },
  ]),
];
