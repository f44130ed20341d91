import { StateField, type EditorState, type RangeSet } from '@codemirror/state';
import { BlockWrapper, EditorView } from '@codemirror/view';

import { hasFocusChanged } from '@/editor/editing/focus';
import { getActiveRange } from '@/editor/editing/reveal';
import { findNodeAtSelection } from '@/editor/syntax/syntaxWindow';

const CARET_MARGIN_PX = 32;

const scroller = BlockWrapper.create({ tagName: 'div', attributes: { class: 'table-editor' } });

function wrapActiveTable(state: EditorState): RangeSet<BlockWrapper> {
  const table = getActiveRange(state) && findNodeAtSelection(state, ['Table']);
  return BlockWrapper.set(table ? scroller.range(state.doc.lineAt(table.from).from, table.to) : []);
}

const wrapper = StateField.define<RangeSet<BlockWrapper>>({
  create: wrapActiveTable,
  update(wrappers, transaction) {
    const { docChanged, selection, changes } = transaction;
    // Moving a line into or out of the wrapper would abort a composition and repeat its text.
    if (transaction.isUserEvent('input.type.compose')) return wrappers.map(changes);
    const isAffected = docChanged || selection || hasFocusChanged(transaction);
    return isAffected ? wrapActiveTable(transaction.state) : wrappers;
  },
  provide: (field) => EditorView.blockWrappers.from(field),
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
