import { isFocused } from '@/editor/editing/focus';
import type { TextRange } from '@/editor/messages';
import { parseLinkNode, type ParsedLink } from '@/editor/syntax/linkNodes';
import { createEmbedWidget } from '@/editor/widgets/embed';
import { renderNote } from '@/editor/widgets/readOnlyMarkdown';

import type { DecorateNode, DecorationCollector } from './decorationCollector';
import { getLinkAttributes } from './inlineAttributes';

export function markLink(collector: DecorationCollector, range: TextRange, link: ParsedLink): void {
  // With the caret inside a link, a tap moves the caret.
  const isEditing =
    collector.isActive({ from: range.from + 1, to: range.to - 1 }) && isFocused(collector.state);
  const attributes = isEditing ? { class: 'link' } : getLinkAttributes(collector, link.target);
  collector.addMarkup({ from: range.from, to: link.labelRange.from });
  collector.addMark(link.labelRange, attributes);
  collector.addMarkup({ from: link.labelRange.to, to: range.to });
}

export const decorateLink: DecorateNode = (collector, node) => {
  const link = parseLinkNode(node, collector.readText);
  if (!link) return true;
  const { target, label, labelRange } = link;
  const isOnInactiveLine = !collector.isOnActiveLine(node);

  if (isOnInactiveLine && link.isEmbed && typeof target !== 'string') {
    collector.replaceInline(node, createEmbedWidget(collector, { target, label }, renderNote));
    return false;
  }
  if (isOnInactiveLine && (node.name === 'Link' || node.name === 'Image')) {
    // A destination is often longer than the sentence around it.
    collector.replaceInline({ from: node.from, to: labelRange.from });
    collector.addMark(labelRange, getLinkAttributes(collector, target));
    collector.replaceInline({ from: labelRange.to, to: node.to });
  } else {
    markLink(collector, node, link);
  }
  return true;
};
