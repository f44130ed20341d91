import type { SyntaxNode } from '@lezer/common';

import { createTapAttributes } from '@/editor/taps/tapAction';

import type { Container } from './containerLayout';
import type { DecorationCollector } from './decorationCollector';

const ITEM_INDENT_REM = 1.75;
const DIGIT_WIDTH_REM = 0.62;

function decorateTask(collector: DecorationCollector, task: SyntaxNode, boxFrom: number): void {
  const box = { from: boxFrom, to: task.from + '[ ]'.length };
  const isChecked = !collector.readText(box).endsWith('[ ]');
  const line = collector.state.doc.lineAt(box.to);
  const text = { from: box.to + 1, to: line.to };
  collector.addLine(line, { class: 'task-line' });
  if (isChecked) collector.addMark(text, { class: 'task-completed' });
  if (collector.isActive(box)) {
    collector.addMarkup(box);
    return;
  }
  collector.addMark(box, {
    class: 'checkbox',
    role: 'checkbox',
    'aria-checked': String(isChecked),
    'aria-label': collector.readText({ from: box.to, to: text.to }).trim(),
    ...createTapAttributes({ type: 'toggleTask' }),
  });
}

/** Bullets and checkboxes are marks over their source text, so they also show under the caret. */
export function decorateListItem(collector: DecorationCollector, item: SyntaxNode): Container {
  const marker = item.getChild('ListMark') ?? item;
  const task = marker.nextSibling?.name === 'Task' ? marker.nextSibling : null;
  const isOrdered = item.parent?.name === 'OrderedList';
  const markerWidthRem = Math.max(ITEM_INDENT_REM, (marker.to - marker.from) * DIGIT_WIDTH_REM);
  const hasCheckbox = task !== null && task.from === marker.to + 1;

  if (hasCheckbox) decorateTask(collector, task, isOrdered ? task.from : marker.from);
  if (isOrdered) {
    collector.addMark(marker, { class: 'list-number', style: `--width: ${markerWidthRem}rem` });
  } else if (!hasCheckbox) {
    collector.addMark(marker, { class: collector.isActive(marker) ? 'list-number' : 'bullet' });
  }
  const widthRem = markerWidthRem + (isOrdered && hasCheckbox ? ITEM_INDENT_REM : 0);
  return { kind: 'item', from: marker.from, to: item.to, widthRem };
}
