import { RegExpCursor } from '@codemirror/search';
import { StateEffect, StateField, type Text } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';

import { postToHost } from '@/editor/host/bridge';
import type { TextRange } from '@/editor/messages';

import { applyUserEdit } from './commands';
import { clearReveal, revealRange } from './reveal';

const MAX_MATCH_COUNT = 10_000;

interface FindState {
  query: string;
  matches: TextRange[];
  /** The current match is the first one at or after this position, wrapping around. */
  anchor: number;
}

function findMatches(doc: Text, query: string, limit: number): TextRange[] {
  if (!query) return [];
  const pattern = [query, query.normalize('NFC'), query.normalize('NFD')]
    .map((spelling) => spelling.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
    .join('|');
  const matches: TextRange[] = [];
  for (const { from, to } of new RegExpCursor(doc, pattern, { ignoreCase: true })) {
    matches.push({ from, to });
    if (matches.length === limit) break;
  }
  return matches;
}

function getMatchIndex({ matches, anchor }: FindState): number {
  const index = matches.findIndex((match) => match.from >= anchor);
  return index === -1 && matches.length > 0 ? 0 : index;
}

const setFindState = StateEffect.define<FindState>();

const findField = StateField.define<FindState>({
  create: () => ({ query: '', matches: [], anchor: 0 }),
  update(value, transaction) {
    const effect = transaction.effects.find((candidate) => candidate.is(setFindState));
    if (effect) return effect.value;
    if (!value.query || !transaction.docChanged) return value;
    return {
      query: value.query,
      matches: findMatches(transaction.newDoc, value.query, MAX_MATCH_COUNT),
      anchor: transaction.changes.mapPos(value.anchor),
    };
  },
});

function showMatch(view: EditorView, findState: FindState): void {
  const match = findState.matches[getMatchIndex(findState)];
  const anchor = match?.from ?? findState.anchor;
  view.dispatch({ effects: setFindState.of({ ...findState, anchor }) });
  if (match) revealRange(view, match);
  else clearReveal(view);
}

export function findText(view: EditorView, query: string): void {
  const previous = view.state.field(findField);
  if (!query && !previous.query) return;
  const anchor = previous.query ? previous.anchor : view.lineBlockAtHeight(-view.documentTop).from;
  showMatch(view, { query, matches: findMatches(view.state.doc, query, MAX_MATCH_COUNT), anchor });
}

export function stepMatch(view: EditorView, direction: 'next' | 'previous'): void {
  const findState = view.state.field(findField);
  const index = getMatchIndex(findState) + (direction === 'next' ? 1 : -1);
  const match = findState.matches.at(index % findState.matches.length);
  if (match) showMatch(view, { ...findState, anchor: match.from });
}

export function replaceMatches(view: EditorView, scope: 'current' | 'all', insert: string): void {
  const findState = view.state.field(findField);
  const current = findState.matches[getMatchIndex(findState)];
  if (!current) return;
  const matches =
    scope === 'all' ? findMatches(view.state.doc, findState.query, Infinity) : [current];
  const changes = matches.map((match) => ({ ...match, insert }));
  applyUserEdit(view, () => ({ changes, scrollIntoView: false }));
  const replaced = view.state.field(findField);
  showMatch(view, { ...replaced, anchor: replaced.anchor + insert.length });
}

const matchMark = Decoration.mark({ class: 'find-match' });

function decorateVisibleMatches({ state, viewport }: EditorView): DecorationSet {
  return Decoration.set(
    state
      .field(findField)
      .matches.filter(({ from, to }) => to >= viewport.from && from <= viewport.to)
      .map(({ from, to }) => matchMark.range(from, to)),
  );
}

const resultReporter = EditorView.updateListener.of(({ state, startState }) => {
  const findState = state.field(findField);
  if (findState === startState.field(findField)) return;
  postToHost({
    type: 'findResult',
    matchCount: findState.matches.length,
    matchIndex: getMatchIndex(findState),
    isTruncated: findState.matches.length === MAX_MATCH_COUNT,
  });
});

export const findAndReplace = [
  findField,
  EditorView.decorations.of(decorateVisibleMatches),
  resultReporter,
];
