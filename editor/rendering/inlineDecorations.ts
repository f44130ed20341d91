import { createTapAttributes } from '@/editor/taps/tapAction';
import { renderMath } from '@/editor/widgets/math';
import { MemoizedWidget } from '@/editor/widgets/memoizedWidget';

import type { DecorateNode } from './decorationCollector';
import { getHighlightAttributes, getTagAttributes } from './inlineAttributes';

const decorateMarkup: DecorateNode = (collector, node) => collector.addMarkup(node);

const decorateComment: DecorateNode = (collector, node) => {
  for (const line of collector.listLines(node)) {
    const range = { from: Math.max(line.from, node.from), to: Math.min(line.to, node.to) };
    collector.addMark(range, { class: 'comment' });
  }
};

const decorateTag: DecorateNode = (collector, node) => {
  const tag = collector.readText(node).slice(1);
  collector.addMark(node, collector.isActive(node) ? { class: 'tag' } : getTagAttributes(tag));
};

const decorateMath: DecorateNode = (collector, node) => {
  if (collector.isOnActiveLine(node)) return collector.addMark(node, { class: 'math-source' });
  const source = collector.readText(node);
  const attributes = createTapAttributes({ type: 'editSource', offset: source.search(/\$+$/) });
  collector.replaceInline(node, new MemoizedWidget([source], () => renderMath(source, attributes)));
};

const decorateFootnoteReference: DecorateNode = (collector, node) => {
  const label = collector.readText(node);
  const line = collector.state.doc.lineAt(node.from);
  if (node.from === line.from && line.text.startsWith(`${label}:`)) {
    collector.addMark(line, { class: 'footnote-text' });
    collector.addMark(node, { class: 'link' });
    return;
  }
  const tapAttributes = collector.isActive(node)
    ? {}
    : { role: 'link', ...createTapAttributes({ type: 'showFootnote', label }) };
  collector.addMark(node, { class: 'footnote-reference', ...tapAttributes });
};

export const inlineDecorators: Record<string, DecorateNode> = {
  EmphasisMark: decorateMarkup,
  StrikethroughMark: decorateMarkup,
  HighlightMark: decorateMarkup,
  HeaderMark: decorateMarkup,
  CodeMark: decorateMarkup,
  CodeInfo: decorateMarkup,
  TableDelimiter: (collector, node) => collector.addMark(node, { class: 'table-markup' }),
  Escape: (collector, { from }) => collector.addMarkup({ from, to: from + 1 }),
  BlockId: (collector, node) => collector.addMark(node, { class: 'markup block-id' }),
  Highlight: (collector, node) =>
    collector.addMark(node, getHighlightAttributes(collector.readText(node))),
  Comment: decorateComment,
  CommentBlock: decorateComment,
  InlineComment: decorateComment,
  BlockComment: decorateComment,
  Tag: decorateTag,
  InlineMath: decorateMath,
  FootnoteReference: decorateFootnoteReference,
};
