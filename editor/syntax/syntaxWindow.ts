/**
 * Only a window around the viewport is parsed, so that the cost of a keystroke or a jump does not
 * depend on the length of the note.
 */
import {
  StateEffect,
  StateField,
  type EditorState,
  type Text,
  type Transaction,
} from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { SyntaxNode, Tree } from '@lezer/common';

import type { TextRange } from '@/editor/messages';

import {
  EMPTY_BLOCK_INDEX,
  extendBlockIndex,
  findAdjacentStarts,
  truncateBlockIndex,
  type BlockIndex,
} from './blockIndex';
import { parseRange, type ParsedRange } from './parseRange';

const WINDOW_MARGIN_LENGTH = 2500;
const BLOCK_DELIMITER_PATTERN = /```|\$\$|%%|-->|^[^\p{L}]*<|<\//u;

interface SyntaxWindow extends ParsedRange {
  /** The range whose decorations are up to date. It covers the viewport. */
  target: TextRange;
  /** Only the block that the user typed in was parsed, because the rest of `target` is unchanged. */
  isPartial: boolean;
}

function parseWindow(doc: Text, target: TextRange, blockIndex: BlockIndex): SyntaxWindow {
  return { ...parseRange(doc, target, blockIndex), target, isPartial: false };
}

function parseOneBlock(
  doc: Text,
  target: TextRange,
  blockIndex: BlockIndex,
  position: number,
): SyntaxWindow {
  const { nextStart } = findAdjacentStarts(blockIndex, position);
  const to = nextStart ? Math.min(nextStart.position - 1, target.to) : target.to;
  return { ...parseRange(doc, { from: position, to }, blockIndex), target, isPartial: true };
}

function addMargin(doc: Text, { from, to }: TextRange): TextRange {
  return {
    from: Math.max(0, from - WINDOW_MARGIN_LENGTH),
    to: Math.min(doc.length, to + WINDOW_MARGIN_LENGTH),
  };
}

/** The range of the new text that covers every change. */
function getChangedRange({ changes }: Transaction): TextRange {
  const range = { from: changes.newLength, to: 0 };
  changes.iterChangedRanges((_oldFrom, _oldTo, from, to) => {
    range.from = Math.min(range.from, from);
    range.to = to;
  });
  return range;
}

/** Whether an edit stays in the text of the caret's line, where it cannot start or end a block. */
function isInlineEdit(transaction: Transaction, changedRange: TextRange): boolean {
  const { startState, newDoc, newSelection } = transaction;
  const oldLine = startState.doc.lineAt(changedRange.from);
  const newLine = newDoc.lineAt(changedRange.from);
  return (
    newDoc.lines === startState.doc.lines &&
    containsRange(newLine, changedRange) &&
    containsRange(oldLine, startState.selection.main) &&
    containsRange(newLine, newSelection.main) &&
    // Block markers come before the first letter of a line.
    /\p{L}/u.test(newDoc.sliceString(newLine.from, changedRange.from)) &&
    ![oldLine, newLine].some((line) => BLOCK_DELIMITER_PATTERN.test(line.text))
  );
}

function containsRange(outer: TextRange, inner: TextRange): boolean {
  return outer.from <= inner.from && inner.to <= outer.to;
}

function reparseWindow(previous: SyntaxWindow, transaction: Transaction): SyntaxWindow {
  const { changes, newDoc } = transaction;
  const from = changes.mapPos(previous.target.from, -1);
  // A large paste must not make the window large.
  const maxTo = from + previous.target.to - previous.target.from + WINDOW_MARGIN_LENGTH;
  const target = { from, to: Math.min(changes.mapPos(previous.target.to, 1), maxTo) };
  const changedRange = getChangedRange(transaction);
  const blockIndex = truncateBlockIndex(previous.blockIndex, newDoc.lineAt(changedRange.from).from);
  if (!containsRange(target, changedRange) || !isInlineEdit(transaction, changedRange)) {
    return parseWindow(newDoc, target, blockIndex);
  }
  // The edit only shifts the next block, so the scan can stop at that block's first line.
  const { nextStart } = findAdjacentStarts(previous.blockIndex, changedRange.from);
  const scanTo = newDoc.lineAt(nextStart ? changes.mapPos(nextStart.position) : target.to).to;
  return parseOneBlock(
    newDoc,
    target,
    extendBlockIndex(blockIndex, newDoc, scanTo),
    changedRange.from,
  );
}

/** Makes the window cover a range. */
export const moveSyntaxWindow = StateEffect.define<TextRange>();

export const syntaxWindow = StateField.define<SyntaxWindow>({
  create: ({ doc }) => parseWindow(doc, addMargin(doc, { from: 0, to: 0 }), EMPTY_BLOCK_INDEX),
  update(previous, transaction) {
    const { newDoc, docChanged, effects } = transaction;
    if (docChanged) return reparseWindow(previous, transaction);
    const move = effects.find((effect) => effect.is(moveSyntaxWindow));
    if (!move && !previous.isPartial) return previous;
    const target = move ? addMargin(newDoc, move.value) : previous.target;
    return parseWindow(newDoc, target, previous.blockIndex);
  },
  provide: (field) =>
    EditorView.updateListener.of(({ view, transactions }) => {
      // After a jump the viewport is a poor estimate until CodeMirror has measured it.
      const effects = transactions.flatMap((transaction) => transaction.effects);
      if (effects.some((effect) => effect.is(moveSyntaxWindow))) return;
      if (containsRange(view.state.field(field).target, view.viewport)) return;
      view.dispatch({ effects: moveSyntaxWindow.of(view.viewport) });
    }),
});

const offscreenSelectionTrees = new WeakMap<EditorState, Tree>();

/** The user can scroll away from the selection, which then needs a tree of its own. */
function getSelectionTree(state: EditorState): Tree {
  const { from } = state.selection.main;
  const current = state.field(syntaxWindow);
  if (from >= current.from && from <= current.to) return current.tree;
  const tree =
    offscreenSelectionTrees.get(state) ??
    parseRange(state.doc, addMargin(state.doc, { from, to: from }), current.blockIndex).tree;
  offscreenSelectionTrees.set(state, tree);
  return tree;
}

/** Finds the innermost node with one of `names` that holds the selection. */
export function findNodeAtSelection(state: EditorState, names: string[]): SyntaxNode | null {
  const { from, to, empty } = state.selection.main;
  const side = empty && from > state.doc.lineAt(from).from ? -1 : 1;
  let node: SyntaxNode | null = getSelectionTree(state).resolveInner(from, side);
  for (; node; node = node.parent) {
    // A caret beside an inline node is outside it.
    const isBeside = empty && !node.type.is('Block') && (node.from === from || node.to === to);
    if (names.includes(node.name) && node.to >= to && !isBeside) return node;
  }
  return null;
}
