import type { DiffBlock } from '@/services/conflicts/lineDiff';
import type { TextRange } from '@/services/markdown/textRange';
import { findChangedRange } from '@/services/notes/documentDiff';

const CONTEXT_LINE_COUNT = 2;
/** Fewer lines than this take less room than the row that would replace them. */
const MIN_COLLAPSED_LINE_COUNT = 3;

export type DiffSide = 'mine' | 'theirs';

export type DiffRow =
  | { type: 'line'; side: DiffSide | null; text: string; changedRange?: TextRange }
  | { type: 'label'; side: DiffSide }
  | { type: 'collapsed'; blockIndex: number; lineCount: number };

function createLineRows(lines: readonly string[]): DiffRow[] {
  return lines.map((text) => ({ type: 'line', side: null, text }));
}

/** Marks the changed part of each line when the two sides pair up line by line. */
function createSideRows(side: DiffSide, lines: string[], otherLines: string[]): DiffRow[] {
  if (lines.length === 0) return [];
  const lineRows = lines.map((text, index): DiffRow => {
    const otherText = lines.length === otherLines.length ? otherLines[index] : undefined;
    if (otherText === undefined) return { type: 'line', side, text };
    const { from, to } = findChangedRange(text, otherText);
    return { type: 'line', side, text, changedRange: { from, to } };
  });
  return [{ type: 'label', side }, ...lineRows];
}

/** Collapses unchanged lines away from a difference, except in `expandedBlockIndexes`. */
export function listDiffRows(
  blocks: readonly DiffBlock[],
  expandedBlockIndexes: readonly number[],
): DiffRow[] {
  return blocks.flatMap((block, blockIndex): DiffRow[] => {
    if (block.type === 'different') {
      return [
        ...createSideRows('mine', block.mineLines, block.theirsLines),
        ...createSideRows('theirs', block.theirsLines, block.mineLines),
      ];
    }

    const { lines } = block;
    const collapsedStart = blockIndex === 0 ? 0 : CONTEXT_LINE_COUNT;
    const collapsedEnd = lines.length - (blockIndex === blocks.length - 1 ? 0 : CONTEXT_LINE_COUNT);
    const lineCount = collapsedEnd - collapsedStart;
    if (lineCount < MIN_COLLAPSED_LINE_COUNT || expandedBlockIndexes.includes(blockIndex)) {
      return createLineRows(lines);
    }
    return [
      ...createLineRows(lines.slice(0, collapsedStart)),
      { type: 'collapsed', blockIndex, lineCount },
      ...createLineRows(lines.slice(collapsedEnd)),
    ];
  });
}
