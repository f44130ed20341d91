import { DocInput } from '@codemirror/language';
import type { Line, Text } from '@codemirror/state';
import { NodeType, Tree } from '@lezer/common';

import type { TextRange } from '@/editor/messages';

import { extendBlockIndex, findAdjacentStarts, type BlockIndex } from './blockIndex';
import { getBodyStart } from './frontMatterRange';
import { markdownParser } from './markdownParser';

/** A parsed range grows by up to this much on each side in order to hold a block whole. */
export const MAX_BLOCK_LENGTH = 20_000;
/** Lezer is superlinear within a paragraph, so longer lines stay unstyled. */
const MAX_LINE_LENGTH = 10_000;

export interface ParsedRange extends TextRange {
  blockIndex: BlockIndex;
  /** The lines that `tree` describes, in order. */
  lines: Line[];
  tree: Tree;
}

/** Lists the lines from `from` to `to`, and up to `maxTo` the rest of a table or quote. */
function listRangeLines(doc: Text, from: number, to: number, maxTo: number): Line[] {
  const lines: Line[] = [];
  for (let position = from; position <= Math.min(doc.length, maxTo);) {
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

/** Parses `target`, extended to whole blocks. */
export function parseRange(doc: Text, target: TextRange, previousIndex: BlockIndex): ParsedRange {
  const bodyFrom = getBodyStart(doc);
  const firstLine = doc.lineAt(Math.max(target.from, bodyFrom));
  const blockIndex = extendBlockIndex(previousIndex, doc, firstLine.to);
  const { start } = findAdjacentStarts(blockIndex, firstLine.from);
  const blockFrom = Math.max(bodyFrom, start?.position ?? 0);
  const from = firstLine.from - blockFrom > MAX_BLOCK_LENGTH ? firstLine.from : blockFrom;
  const to = Math.max(from, target.to);
  const isBlockEnd = findAdjacentStarts(blockIndex, to).nextStart?.position === to + 1;
  const lines = listRangeLines(doc, from, to, isBlockEnd ? to : to + MAX_BLOCK_LENGTH);
  // Inside a longer block, its first two lines tell the parser which code fence or table it is.
  const contextLines = listFirstTwoLines(doc, blockFrom).filter((line) => line.to < from);
  return {
    from,
    to: lines.at(-1)?.to ?? from,
    blockIndex,
    lines: lines.filter(isParseable),
    tree: parseLines(doc, [...contextLines, ...lines].filter(isParseable)),
  };
}

function listFirstTwoLines(doc: Text, position: number): Line[] {
  const line = doc.lineAt(position);
  return line.number < doc.lines ? [line, doc.line(line.number + 1)] : [line];
}
