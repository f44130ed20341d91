import type { Text } from '@codemirror/state';

import { listBlocks, type Block } from '@/services/markdown/blocks';

/** The positions from which parsing gives the same result as parsing from the top of the note. */
export interface BlockIndex {
  /** Ascending. */
  starts: number[];
  scannedTo: number;
}

export const EMPTY_BLOCK_INDEX: BlockIndex = { starts: [], scannedTo: 0 };

const OPENING_DELIMITER_PATTERN = /^(?:%%|\$\$|<!--)/m;

function isTopLevel(text: string, { from }: Block): boolean {
  if (text[from] === '>') return text[text.lastIndexOf('\n', from - 2) + 1] !== '>';
  return text[from] !== ' ' && text[from] !== '\t';
}

/** The end of a comment or formula that opens in `block`, since these continue past blank lines. */
function findDelimitedEnd(text: string, block: Block): number {
  if (block.kind === 'code') return block.to;
  const opening = OPENING_DELIMITER_PATTERN.exec(text.slice(block.from, block.to));
  if (!opening) return block.to;
  const closingDelimiter = opening[0] === '<!--' ? '-->' : opening[0];
  const end = text.indexOf(closingDelimiter, block.from + opening.index + opening[0].length);
  return end === -1 ? text.length : end + closingDelimiter.length;
}

export function extendBlockIndex(index: BlockIndex, doc: Text, bodyFrom: number, to: number) {
  if (to <= index.scannedTo) return index;
  const scanFrom = Math.max(bodyFrom, index.starts.at(-1) ?? 0);
  // The leading newline keeps a rule on the first scanned line from opening front matter.
  const text = `\n${doc.sliceString(scanFrom, to)}`;
  const starts = index.starts.slice(0, -1);
  let resumeOffset = 0;
  for (const block of listBlocks(text)) {
    if (block.from < resumeOffset || !isTopLevel(text, block)) continue;
    starts.push(scanFrom + block.from - 1);
    resumeOffset = findDelimitedEnd(text, block);
  }
  return { starts, scannedTo: to };
}

/** Drops what an edit of the line that starts at `lineFrom` can invalidate. */
export function truncateBlockIndex(index: BlockIndex, lineFrom: number): BlockIndex {
  if (lineFrom > index.scannedTo) return index;
  return { starts: index.starts.filter((start) => start < lineFrom), scannedTo: lineFrom };
}
