import type { Text } from '@codemirror/state';

import { listBlocks, type Block } from '@/services/markdown/blocks';

import { getBodyStart } from './frontMatterRange';

/** A linked list from the last start to the first, so that an edit copies none of the earlier ones. */
interface BlockStart {
  position: number;
  previous: BlockStart | null;
}

/** The positions from which parsing gives the same result as parsing from the top of the note. */
export interface BlockIndex {
  lastStart: BlockStart | null;
  scannedTo: number;
}

export const EMPTY_BLOCK_INDEX: BlockIndex = { lastStart: null, scannedTo: 0 };

const OPENING_DELIMITER_PATTERN = /^(?:%%|\$\$|<!--)/gm;

function isTopLevel(text: string, { from }: Block): boolean {
  if (text[from] === '>') return text[text.lastIndexOf('\n', from - 2) + 1] !== '>';
  return text[from] !== ' ' && text[from] !== '\t';
}

function findDelimitedEnd(text: string, from: number, openingDelimiter: string): number {
  const closingDelimiter = openingDelimiter === '<!--' ? '-->' : openingDelimiter;
  const end = text.indexOf(closingDelimiter, from + openingDelimiter.length);
  return end === -1 ? text.length : end + closingDelimiter.length;
}

function listBlockStarts(text: string): number[] {
  const starts: number[] = [];
  // Comments and formulas continue past blank lines, which `listBlocks` does not know.
  let delimitedEnd = 0;
  for (const block of listBlocks(text)) {
    if (block.from >= delimitedEnd && isTopLevel(text, block)) starts.push(block.from);
    if (block.kind === 'code') continue;
    for (const opening of text.slice(block.from, block.to).matchAll(OPENING_DELIMITER_PATTERN)) {
      const from = block.from + opening.index;
      if (from < delimitedEnd) continue;
      starts.push(from);
      delimitedEnd = findDelimitedEnd(text, from, opening[0]);
    }
  }
  return starts;
}

export function extendBlockIndex(index: BlockIndex, doc: Text, to: number): BlockIndex {
  if (to <= index.scannedTo) return index;
  const scanFrom = Math.max(getBodyStart(doc), index.lastStart?.position ?? 0);
  // The leading newline keeps a rule on the first scanned line from opening front matter.
  const offsets = listBlockStarts(`\n${doc.sliceString(scanFrom, to)}`);
  let { lastStart } = index;
  for (const offset of offsets) {
    const position = scanFrom + offset - 1;
    if (position > scanFrom) lastStart = { position, previous: lastStart };
  }
  return { lastStart, scannedTo: to };
}

/** The last start at or before `position`, and the first one after it. */
export function findAdjacentStarts({ lastStart }: BlockIndex, position: number) {
  let start = lastStart;
  let nextStart: BlockStart | null = null;
  while (start && start.position > position) {
    nextStart = start;
    start = start.previous;
  }
  return { start, nextStart };
}

/** Drops what an edit of the line that starts at `lineFrom` can invalidate. */
export function truncateBlockIndex(index: BlockIndex, lineFrom: number): BlockIndex {
  if (lineFrom > index.scannedTo) return index;
  return { lastStart: findAdjacentStarts(index, lineFrom - 1).start, scannedTo: lineFrom };
}
