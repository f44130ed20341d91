import { StateEffect, StateField, type EditorState, type TransactionSpec } from '@codemirror/state';
import { Decoration, EditorView, ViewPlugin, type DecorationSet } from '@codemirror/view';

import { createDistinctPoster } from '@/editor/host/bridge';
import type { SuggestionQuery, TextRange } from '@/editor/messages';
import { getBodyStart } from '@/editor/syntax/frontMatterRange';
import { findNodeAtSelection } from '@/editor/syntax/syntaxWindow';
import { readTagCharacters } from '@/services/markdown/tagSyntax';

import { isFocused } from './focus';

const MAX_QUERY_LENGTH = 200;
export const LITERAL_NODE_NAMES = [
  'FencedCode',
  'CodeBlock',
  'InlineCode',
  'BlockMath',
  'InlineMath',
];

/** `from` and `to` span the text that a suggestion replaces. */
interface OpenQuery extends SuggestionQuery, TextRange {}

function findQuery(state: EditorState): OpenQuery | null {
  const caret = state.selection.main.to;
  const line = state.doc.lineAt(caret);
  const before = state.sliceDoc(Math.max(line.from, caret - MAX_QUERY_LENGTH), caret);
  const after = state.sliceDoc(caret, Math.min(line.to, caret + MAX_QUERY_LENGTH));

  const linkText = /\[\[([^[\]|]*)$/.exec(before)?.[1];
  if (linkText !== undefined) {
    const to = caret + (/^[^[\]]*\]\]/.exec(after)?.[0].length ?? 0);
    return { kind: 'link', text: linkText, from: caret - linkText.length - 2, to };
  }
  const tagText = /(?:^|\s)#(\S*)$/.exec(before)?.[1];
  if (tagText === undefined || readTagCharacters(tagText, 0) !== tagText) return null;
  return { kind: 'tag', text: tagText, from: caret - tagText.length - 1, to: caret };
}

/** A lone `#` at the start of a line is more often the start of a heading. */
function isHeadingMarker(state: EditorState, query: OpenQuery): boolean {
  return query.kind === 'tag' && !query.text && state.doc.lineAt(query.from).from === query.from;
}

const dismissQuery = StateEffect.define();

// An open query stays open while its text is empty, because the iOS Korean keyboard deletes a
// syllable before it inserts the next form of it.
const openQuery = StateField.define<OpenQuery | null>({
  create: () => null,
  update(previous, transaction) {
    if (transaction.effects.some((effect) => effect.is(dismissQuery))) return null;
    if (!transaction.docChanged && !transaction.selection) return previous;
    const { state } = transaction;
    const query = findQuery(state);
    if (!query || findNodeAtSelection(state, LITERAL_NODE_NAMES)) return null;
    if (previous && transaction.changes.mapPos(previous.from, 1) === query.from) return query;
    const isTyping = transaction.isUserEvent('input') || transaction.isUserEvent('delete');
    return isTyping && !isHeadingMarker(state, query) ? query : null;
  },
});

export function hasOpenQuery(state: EditorState): boolean {
  return state.field(openQuery) !== null;
}

/** Hides the suggestions until the next character is typed. */
export function closeQuery(view: EditorView): boolean {
  if (!hasOpenQuery(view.state)) return false;
  view.dispatch({ effects: dismissQuery.of(null) });
  return true;
}

/** Styles a link that has no closing brackets yet. */
function decorateOpenLink(query: OpenQuery | null): DecorationSet {
  if (query?.kind !== 'link') return Decoration.none;
  const textFrom = query.from + '[['.length;
  if (query.to > textFrom + query.text.length) return Decoration.none;
  const marks = [Decoration.mark({ class: 'markup' }).range(query.from, textFrom)];
  if (query.text) marks.push(Decoration.mark({ class: 'link' }).range(textFrom, query.to));
  return Decoration.set(marks);
}

const queryReporter = ViewPlugin.define(() => {
  const postQuery = createDistinctPoster();
  return {
    update({ state }) {
      const query = isFocused(state) ? state.field(openQuery) : null;
      postQuery({
        type: 'suggestionQuery',
        query: query && { kind: query.kind, text: query.text },
      });
    },
  };
});

export const suggestions = [
  openQuery,
  EditorView.decorations.from(openQuery, decorateOpenLink),
  queryReporter,
];

function formatForContext(state: EditorState, query: OpenQuery, text: string): string {
  if (query.kind === 'tag') return `${text} `;
  if (findNodeAtSelection(state, ['Table'])) return text.replace(/\\?\|/g, '\\|');
  // YAML reads an unquoted `[[` as a nested list.
  const isInFrontMatter = query.from < getBodyStart(state.doc);
  const isQuoted = /["']/.test(state.sliceDoc(state.doc.lineAt(query.from).from, query.from));
  return isInFrontMatter && !isQuoted ? JSON.stringify(text) : text;
}

export function acceptSuggestion(state: EditorState, text: string): TransactionSpec {
  const query = state.field(openQuery);
  if (!query) return {};
  const insert = formatForContext(state, query, text);
  const hasSameSpace = insert.endsWith(' ') && state.sliceDoc(query.to, query.to + 1) === ' ';
  return {
    changes: { from: query.from, to: hasSameSpace ? query.to + 1 : query.to, insert },
    selection: { anchor: query.from + insert.length },
  };
}
