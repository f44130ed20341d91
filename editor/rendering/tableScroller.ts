import { BlockWrapper, EditorView } from '@codemirror/view';

import { getActiveRange } from '@/editor/editing/reveal';
import { findNodeAtSelection } from '@/editor/syntax/syntaxWindow';

import { liveMarkdown } from './liveMarkdown';

const CARET_MARGIN_PX = 32;

const scroller = BlockWrapper.create({ tagName: 'div', attributes: { class: 'table-editor' } });

const wrapper = EditorView.blockWrappers.compute([liveMarkdown], (state) => {
  const table = getActiveRange(state) && findNodeAtSelection(state, ['Table']);
  return BlockWrapper.set(table ? scroller.range(state.doc.lineAt(table.from).from, table.to) : []);
});

// CodeMirror scrolls only the ancestors of the editor. Returning false lets it go on to do that.
const caretScrolling = EditorView.scrollHandler.of((view, { head }) => {
  const element = view.contentDOM.querySelector('.table-editor');
  if (!element) return false;
  const { node, offset } = view.domAtPos(head);
  const caretRange = document.createRange();
  caretRange.setStart(node, offset);
  const caretX = caretRange.getClientRects()[0]?.left;
  if (caretX === undefined) return false;
  const { left, right } = element.getBoundingClientRect();
  const visibleX = Math.max(left + CARET_MARGIN_PX, Math.min(caretX, right - CARET_MARGIN_PX));
  element.scrollLeft += caretX - visibleX;
  return false;
});

/** Lets the table that is being edited scroll sideways, following the caret. */
export const tableScroller = [wrapper, caretScrolling];
