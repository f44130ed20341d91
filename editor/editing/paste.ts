import type { EditorState } from '@codemirror/state';

import { getBodyStart } from '@/editor/syntax/frontMatterRange';
import { isWebUrl, LINK_NODE_NAMES } from '@/editor/syntax/linkNodes';
import { findNodeAtSelection } from '@/editor/syntax/syntaxWindow';

import { getItemNumber, parseLinePrefix } from './linePrefix';
import { LITERAL_NODE_NAMES } from './suggestions';

/** Makes a link of selected text that a URL is pasted over, and does not repeat a bullet. */
export function adaptPastedText(text: string, state: EditorState): string {
  const { from, to } = state.selection.main;
  if (from < getBodyStart(state.doc)) return text;
  if (findNodeAtSelection(state, [...LITERAL_NODE_NAMES, ...LINK_NODE_NAMES])) return text;

  const line = state.doc.lineAt(from);
  const prefix = parseLinePrefix(line.text);
  const contentFrom = line.from + prefix.length;
  const label = from >= contentFrom && to <= line.to ? state.sliceDoc(from, to) : '';
  if (isWebUrl(text) && /^[^[\]]+$/.test(label)) return `[${label}](${text})`;

  const pasted = parseLinePrefix(text);
  // A pasted number is kept, because a date such as `2027. 1. 9.` starts like a numbered item.
  const hasBullet = pasted.marker !== '' && getItemNumber(pasted) === null;
  if (!prefix.marker || !hasBullet || from !== contentFrom) return text;
  return (prefix.task ? '' : pasted.task) + text.slice(pasted.length);
}
