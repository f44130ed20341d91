import type { SyntaxNode } from '@lezer/common';

import { listCellRanges, listColumnAlignments, listTableRows } from '@/editor/syntax/tableCells';
import { createTapAttributes } from '@/editor/taps/tapAction';

import { createElement, type Attributes, type Child } from './dom';
import type { RenderContext } from './renderContext';

const MAX_UNWRAPPED_LENGTH = 14;

type RenderCell = (context: RenderContext, cell: SyntaxNode) => Child[];

/** Renders a table that scrolls sideways. In the open note, a tap on a cell edits that cell. */
export function renderTable(
  context: RenderContext,
  table: SyntaxNode,
  renderCell: RenderCell,
  rowAttributes: Attributes[] = [],
) {
  const alignments = listColumnAlignments(table, context.readText);

  const renderRow = (row: SyntaxNode, rowIndex: number) => {
    const contents = row.getChildren('TableCell');
    const cells = listCellRanges(row, context.readText).map((range, index) => {
      const content = contents.find(({ to }) => to > range.from && to <= range.to);
      const caret = content?.to ?? range.from + (context.readText(range).startsWith('| ') ? 2 : 1);
      const tapAttributes = createTapAttributes({ type: 'editSource', offset: caret - table.from });
      const cell = createElement(
        row.name === 'TableHeader' ? 'th' : 'td',
        {
          style: `text-align: ${alignments[index] ?? 'start'}`,
          ...(context.sourcePath === null && tapAttributes),
        },
        content ? renderCell(context, content) : [],
      );
      cell.className = cell.textContent.length > MAX_UNWRAPPED_LENGTH ? 'cell-long' : 'cell-short';
      return cell;
    });
    return createElement('tr', rowAttributes[rowIndex] ?? {}, cells);
  };

  const element = createElement('table', {}, listTableRows(table).map(renderRow));
  const scroller = createElement('div', { class: 'table-scroller' }, [element]);
  return createElement('div', { class: 'table' }, [scroller]);
}
