/**
 * Only a window around the viewport is parsed, so that the cost of a keystroke or a jump does not
 * depend on the length of the note.
 */
import { DocInput } from '@codemirror/language';
import {
  StateEffect,
  StateField,
  type EditorState,
  type Line,
  type Text,
  type Transaction,
} from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { NodeType, Tree, type SyntaxNode } from '@lezer/common';

import type { TextRange } from '@/editor/messages';

import {
  EMPTY_BLOCK_INDEX,
  extendBlockIndex,
  truncateBlockIndex,
  type BlockIndex,
} from './blockIndex';
import { getBodyStart } from './frontMatterRange';
import { markdownParser } from './markdownParser';

const WINDOW_MARGIN_LENGTH = 4000;
/** The window grows by up to this much on each side in order to hold a block whole. */
export const MAX_BLOCK_LENGTH = 20_000;
/** Lezer is superlinear within a paragraph, so longer lines stay unstyled. */
const MAX_LINE_LENGTH = 10_000;

interface SyntaxWindow extends TextRange {
  /** The range that was asked for; `from` and `to` extend it to whole blocks. */
  target: TextRange;
  blockIndex: BlockIndex;
  /** The lines that `tree` describes, in order. */
  lines: Line[];
  tree: Tree;
}

/** Lists the lines from `from` to `to`, and the rest of a table or quote that `to` is in. */
function listWindowLines(doc: Text, from: number, to: number): Line[] {
  const lines: Line[] = [];
  for (let position = from; position <= Math.min(doc.length, to + MAX_BLOCK_LENGTH);) {
    const line = doc.lineAt(position);
    if (position > to && !/^\s*>|\|/.test(line.text)) break;
    if (line.from >= from) lines.push(line);
    position = line.to + 1;
  }
  return lines;
}

function parseLines(doc: Text, lines: Line[]): Tree {
  const ranges: TextRange[] = [];
  for (const line of lines) {
    const to = line === lines.at(-1) ? line.to : line.to + 1;
    const lastRange = ranges.at(-1);
    if (lastRange?.to === line.from) lastRange.to = to;
    else ranges.push({ from: line.from, to });
  }
  const from = ranges[0]?.from;
  if (from === undefined) return Tree.empty;
  const tree = markdownParser.parse(new DocInput(doc), [], ranges);
  // The parser counts from its first range; the outer tree restores positions in the note.
  return new Tree(NodeType.none, [tree], [from], from + tree.length);
}

function isParseable(line: Line): boolean {
  return line.length <= MAX_LINE_LENGTH;
}

function parseWindow(doc: Text, target: TextRange, previousIndex: BlockIndex): SyntaxWindow {
  const bodyFrom = getBodyStart(doc);
  const firstLine = doc.lineAt(Math.max(target.from, bodyFrom));
  const blockIndex = extendBlockIndex(previousIndex, doc, bodyFrom, firstLine.to);
  const lastStart = blockIndex.starts.findLast((start) => start <= firstLine.from) ?? 0;
  const blockFrom = Math.max(bodyFrom, lastStart);
  const from = firstLine.from - blockFrom > MAX_BLOCK_LENGTH ? firstLine.from : blockFrom;
  const lines = listWindowLines(doc, from, Math.max(from, target.to));
  // Inside a longer block, its first two lines tell the parser which code fence or table it is.
  const contextLines = listFirstTwoLines(doc, blockFrom).filter((line) => line.to < from);
  return {
    from,
    to: lines.at(-1)?.to ?? from,
    target,
    blockIndex,
    lines: lines.filter(isParseable),
    tree: parseLines(doc, [...contextLines, ...lines].filter(isParseable)),
  };
}

function listFirstTwoLines(doc: Text, position: number): Line[] {
  const line = doc.lineAt(position);
  return line.number < doc.lines ? [line, doc.line(line.number + 1)] : [line];
}

function addMargin(doc: Text, { from, to }: TextRange): TextRange {
  return {
    from: Math.max(0, from - WINDOW_MARGIN_LENGTH),
    to: Math.min(doc.length, to + WINDOW_MARGIN_LENGTH),
  };
}

function reparseWindow({ target, blockIndex }: SyntaxWindow, transaction: Transaction) {
  const { changes, newDoc } = transaction;
  let firstChangeFrom = newDoc.length;
  changes.iterChangedRanges((from) => (firstChangeFrom = Math.min(firstChangeFrom, from)));
  const from = changes.mapPos(target.from, -1);
  // A large paste must not make the window large.
  const maxTo = from + target.to - target.from + WINDOW_MARGIN_LENGTH;
  const to = Math.min(changes.mapPos(target.to, 1), maxTo);
  const validIndex = truncateBlockIndex(blockIndex, newDoc.lineAt(firstChangeFrom).from);
  return parseWindow(newDoc, { from, to }, validIndex);
}

/** Makes the window cover a range. */
export const moveSyntaxWindow = StateEffect.define<TextRange>();

export const syntaxWindow = StateField.define<SyntaxWindow>({
  create: ({ doc }) => parseWindow(doc, addMargin(doc, { from: 0, to: 0 }), EMPTY_BLOCK_INDEX),
  update(previous, transaction) {
    const { newDoc, docChanged, effects } = transaction;
    const current = docChanged ? reparseWindow(previous, transaction) : previous;
    const move = effects.find((effect) => effect.is(moveSyntaxWindow));
    return move ? parseWindow(newDoc, addMargin(newDoc, move.value), current.blockIndex) : current;
  },
  provide: (field) =>
    EditorView.updateListener.of(({ view }) => {
      const { from, to } = view.viewport;
      const { target } = view.state.field(field);
      if (from < target.from || to > target.to) {
        view.dispatch({ effects: moveSyntaxWindow.of({ from, to }) });
      }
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
    parseWindow(state.doc, addMargin(state.doc, { from, to: from }), current.blockIndex).tree;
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
