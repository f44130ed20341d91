import type { EditorState, TransactionSpec } from '@codemirror/state';

import { isWebUrl, parseLinkNode } from '@/editor/syntax/linkNodes';
import { findNodeAtSelection } from '@/editor/syntax/syntaxWindow';

import { wrapSelection } from './inlineFormats';

export function findLinkAtSelection(state: EditorState) {
  const node = findNodeAtSelection(state, ['WikiLink', 'Link']);
  const link = node && parseLinkNode(node, ({ from, to }) => state.sliceDoc(from, to));
  return link && { from: node.from, to: node.to, labelRange: link.labelRange };
}

/** Removes the link at the selection, or starts one: a Markdown link for a URL, else a wiki link. */
export function toggleLink(state: EditorState): TransactionSpec {
  const link = findLinkAtSelection(state);
  if (link) {
    const opening = { from: link.from, to: link.labelRange.from };
    return { changes: [opening, { from: link.labelRange.to, to: link.to }] };
  }
  const { from, to } = state.selection.main;
  if (from >= 2 && state.sliceDoc(from - 2, to + 2) === '[[]]') {
    return { changes: { from: from - 2, to: to + 2 } };
  }
  if (isWebUrl(state.sliceDoc(from, to))) {
    return { ...wrapSelection(state, '[](', ')'), selection: { anchor: from + 1 } };
  }
  return wrapSelection(state, '[[', ']]');
}
