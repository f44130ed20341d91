import type { DiffBlock } from '@/services/conflicts/lineDiff';

import { createDocument } from './noteBuffer';

const CONTEXT_LINE_COUNT = 2;
/** Fewer lines than this take less room than the row that would replace them. */
const MIN_COLLAPSED_LINE_COUNT = 3;

export type DiffSide = 'mine' | 'theirs';

export type DiffRow =
  | { type: 'line'; side: DiffSide | null; text: string }
  | { type: 'label'; side: DiffSide }
  | { type: 'collapsed'; blockIndex: number; lineCount: number };

function createLineRows(lines: readonly string[], side: DiffSide | null = null): DiffRow[] {
  return lines.map((text) => ({ type: 'line', side, text }));
}

function createSideRows(lines: readonly string[], side: DiffSide): DiffRow[] {
  return lines.length === 0 ? [] : [{ type: 'label', side }, ...createLineRows(lines, side)];
}

export function listTextRows(fileText: string): DiffRow[] {
  return createLineRows(createDocument(fileText).toJSON());
}

/** Collapses unchanged lines away from a difference, except in `expandedBlockIndexes`. */
export function listDiffRows(
  blocks: readonly DiffBlock[],
  expandedBlockIndexes: readonly number[],
): DiffRow[] {
  return blocks.flatMap((block, blockIndex): DiffRow[] => {
    if (block.type === 'different') {
      return [
        ...createSideRows(block.mineLines, 'mine'),
        ...createSideRows(block.theirsLines, 'theirs'),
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
