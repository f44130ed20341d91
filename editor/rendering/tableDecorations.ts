import type { SyntaxNode } from '@lezer/common';

import { resourceField } from '@/editor/host/resources';
import { findStampAttributes } from '@/editor/stamps/stampState';
import { MAX_BLOCK_LENGTH } from '@/editor/syntax/parseRange';
import { listCellRanges, listColumnAlignments, listTableRows } from '@/editor/syntax/tableCells';
import { MemoizedWidget } from '@/editor/widgets/memoizedWidget';
import { renderChildren } from '@/editor/widgets/readOnlyMarkdown';
import { renderTable } from '@/editor/widgets/table';

import { getEdgeClasses, type DecorateNode, type DecorationCollector } from './decorationCollector';

const ROW_HEIGHT_PX = 36;

const ROW_CLASSES: Record<string, string> = {
  TableHeader: 'table-row table-header',
  TableDelimiter: 'table-row table-delimiter',
  TableRow: 'table-row',
};

/** Cells are inline blocks, because WebKit's Backspace stops at the edge of a table or flex cell. */
function markRows(collector: DecorationCollector, table: SyntaxNode): void {
  const columnCount = listColumnAlignments(table, collector.readText).length;
  for (const row of [...listTableRows(table), ...table.getChildren('TableDelimiter')]) {
    const [line] = collector.listLines(row);
    if (!line) continue;
    const cells = listCellRanges(row, collector.readText);
    collector.addLine(line, {
      class: `${ROW_CLASSES[row.name]} ${getEdgeClasses('table-row', line, table)}`,
      style: `--columnCount: ${columnCount}`,
    });
    for (const [index, cell] of cells.entries()) {
      // The column keeps CodeMirror from merging the marks of adjacent cells.
      collector.addMark(cell, { class: 'table-cell', 'data-column': String(index) });
    }
  }
}

export const decorateTable: DecorateNode = (collector, table) => {
  if (collector.isOnActiveLine(table) || table.to - table.from >= MAX_BLOCK_LENGTH) {
    markRows(collector, table);
    return true;
  }
  const source = collector.readText(table);
  const resources = source.includes('[') ? collector.state.field(resourceField) : null;
  const rowAttributes = listTableRows(table).map((row) =>
    findStampAttributes(collector.state, row.from),
  );
  const widget = new MemoizedWidget(
    [source, resources, JSON.stringify(rowAttributes)],
    () => renderTable(collector, table, renderChildren, rowAttributes),
    rowAttributes.length * ROW_HEIGHT_PX,
  );
  // Inside a list or quote the widget stays on the first line, which draws the indentation.
  if (collector.expandToLines(table).from === table.from) collector.replaceLines(table, widget);
  else collector.replaceInline(table, widget);
  return false;
};
