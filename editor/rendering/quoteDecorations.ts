import type { SyntaxNode } from '@lezer/common';

import { parseCallout, type Callout } from '@/editor/syntax/callouts';
import { MAX_BLOCK_LENGTH } from '@/editor/syntax/parseRange';
import { createTapAttributes } from '@/editor/taps/tapAction';
import { createElement, createIcon } from '@/editor/widgets/dom';
import { MemoizedWidget } from '@/editor/widgets/memoizedWidget';

import type { Container } from './containerLayout';
import type { DecorationCollector } from './decorationCollector';
import { foldField } from './folds';

const QUOTE_INDENT_REM = 1;

function decorateCallout(collector: DecorationCollector, node: SyntaxNode, callout: Callout): void {
  const line = collector.state.doc.lineAt(node.from);
  const marker = { from: node.from + callout.markerFrom, to: node.from + callout.markerTo };
  const title = { from: marker.from, to: line.to };
  const titleAttributes = { class: 'callout-title', style: `color: var(--${callout.color})` };
  if (collector.isActive(line)) {
    collector.addMarkup(marker);
    collector.addMark({ from: marker.to, to: line.to }, titleAttributes);
    return;
  }

  const canFold = callout.isFoldable && node.to > line.to && node.to - node.from < MAX_BLOCK_LENGTH;
  const isFoldRequested =
    collector.state.field(foldField).get(line.from) ?? callout.isFoldedByDefault;
  const isFolded = canFold && isFoldRequested && !collector.isActive(node);
  const foldAttributes = {
    role: 'button',
    'aria-expanded': String(!isFolded),
    ...createTapAttributes({ type: 'toggleFold' }),
  };
  collector.addOuterMark(title, { ...titleAttributes, ...(canFold && foldAttributes) });

  const { icon, defaultTitle } = callout;
  const renderMarker = () => createElement('span', {}, [createIcon(icon), defaultTitle]);
  collector.replaceInline(marker, new MemoizedWidget([icon, defaultTitle], renderMarker));
  if (isFolded) {
    collector.replaceInline({ from: line.to, to: node.to });
    if (!node.matchContext(['Blockquote'])) collector.addLine(line, { class: 'callout-last' });
  }
}

export function decorateQuote(collector: DecorationCollector, node: SyntaxNode): Container {
  const { from, to } = node;
  const callout = parseCallout(
    collector.readText({ from, to: collector.state.doc.lineAt(from).to }),
  );
  if (!callout) return { kind: 'quote', from, to, widthRem: QUOTE_INDENT_REM };
  decorateCallout(collector, node, callout);
  return { kind: 'callout', from, to, widthRem: QUOTE_INDENT_REM, color: callout.color };
}
