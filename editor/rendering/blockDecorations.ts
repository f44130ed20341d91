import { MAX_BLOCK_LENGTH } from '@/editor/syntax/parseRange';
import { createTapAttributes } from '@/editor/taps/tapAction';
import { renderMath } from '@/editor/widgets/math';
import { MemoizedWidget } from '@/editor/widgets/memoizedWidget';

import { highlightCode } from './codeHighlighting';
import type { DecorateNode } from './decorationCollector';
import { decorateTable } from './tableDecorations';

export const decorateHeading: DecorateNode = (collector, node) => {
  const underline = node.name.startsWith('Setext') ? node.lastChild : null;
  // A single `-` under a paragraph is a list item that is being typed.
  if (underline && collector.readText(underline) === '-') return;
  const level = node.name.slice(-1);
  for (const line of collector.listLines(node)) {
    if (underline && line.to >= underline.to) continue;
    collector.addLine(line, {
      class: `heading heading-${level}`,
      role: 'heading',
      'aria-level': level,
    });
    // CodeMirror estimates every height from a line without marks, which must be body text.
    if (underline) collector.addMark(line, { class: 'strong' });
  }
};

const decorateRule: DecorateNode = (collector, node) => {
  collector.addMarkup(node);
  if (collector.isOnActiveLine(node)) return;
  collector.addLine(collector.state.doc.lineAt(node.from), { class: 'rule' });
};

const decorateFencedCode: DecorateNode = (collector, node) => {
  collector.addSourceBox(node);
  highlightCode(collector, node);
};

const decorateBlockMath: DecorateNode = (collector, node) => {
  const source = node.to - node.from < MAX_BLOCK_LENGTH ? collector.readText(node).trimEnd() : '';
  const isComplete = source.endsWith('$$') && /[^\s$>]/.test(source);
  if (!isComplete || collector.isOnActiveLine(node)) return collector.addSourceBox(node);
  const offset = source.slice(0, -'$$'.length).trimEnd().length;
  const attributes = createTapAttributes({ type: 'editSource', offset });
  collector.replaceInline(node, new MemoizedWidget([source], () => renderMath(source, attributes)));
};

const decorateHtmlBlock: DecorateNode = (collector, node) => {
  for (const line of collector.listLines(node)) {
    for (const { 0: tag, index } of line.text.matchAll(/<[^<>]+>/g)) {
      const from = line.from + index;
      collector.addMark({ from, to: from + tag.length }, { class: 'html' });
    }
  }
};

export const blockDecorators: Record<string, DecorateNode> = {
  HorizontalRule: decorateRule,
  FencedCode: decorateFencedCode,
  CodeBlock: (collector, node) => collector.addSourceBox(node),
  BlockMath: decorateBlockMath,
  HTMLBlock: decorateHtmlBlock,
  Table: decorateTable,
};
