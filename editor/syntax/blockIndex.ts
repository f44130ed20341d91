import type { Text } from '@codemirror/state';

import { listBlocks, type Block } from '@/services/markdown/blocks';

import { getBodyStart } from './frontMatterRange';

/** The positions from which parsing gives the same result as parsing from the top of the note. */
export interface BlockIndex {
  /** Ascending. */
  starts: number[];
  scannedTo: number;
}

export const EMPTY_BLOCK_INDEX: BlockIndex = { starts: [], scannedTo: 0 };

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
  const scanFrom = Math.max(getBodyStart(doc), index.starts.at(-1) ?? 0);
  // The leading newline keeps a rule on the first scanned line from opening front matter.
  const offsets = listBlockStarts(`\n${doc.sliceString(scanFrom, to)}`);
  const newStarts = offsets.map((offset) => scanFrom + offset - 1);
  return {
    starts: index.starts.concat(newStarts.filter((start) => start > scanFrom)),
    scannedTo: to,
  };
}

/** Drops what an edit of the line that starts at `lineFrom` can invalidate. */
export function truncateBlockIndex(index: BlockIndex, lineFrom: number): BlockIndex {
  if (lineFrom > index.scannedTo) return index;
  const keptCount = index.starts.findLastIndex((start) => start < lineFrom) + 1;
  return { starts: index.starts.slice(0, keptCount), scannedTo: lineFrom };
}
