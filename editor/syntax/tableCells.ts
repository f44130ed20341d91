import type { SyntaxNode } from '@lezer/common';

import type { TextRange } from '@/editor/messages';

import type { ReadText } from './linkNodes';

/**
 * Splits a row into ranges that cover all of it: each cell has its leading pipe, and the last also
 * the trailing one. The syntax tree has no node for an empty cell.
 */
export function listCellRanges(row: TextRange, readText: ReadText): TextRange[] {
  const text = readText(row).trimEnd();
  const innerPipePositions = [...text.matchAll(/\\.|\|/g)]
    .filter((match) => match[0] === '|' && match.index > 0 && match.index < text.length - 1)
    .map((match) => row.from + match.index);
  return [row.from, ...innerPipePositions].map((from, index) => ({
    from,
    to: innerPipePositions[index] ?? row.to,
  }));
}

/** The CSS `text-align` of each column. */
export function listColumnAlignments(table: SyntaxNode, readText: ReadText): string[] {
  const delimiterRow = table.getChild('TableDelimiter');
  if (!delimiterRow) return [];
  return listCellRanges(delimiterRow, readText).map((cell) => {
    const text = readText(cell);
    if (!text.includes('-:')) return 'start';
    return text.includes(':-') ? 'center' : 'end';
  });
}

/** The header and the body rows. */
export function listTableRows(table: SyntaxNode): SyntaxNode[] {
  return [...table.getChildren('TableHeader'), ...table.getChildren('TableRow')];
}
