import { redoDepth, undoDepth } from '@codemirror/commands';
import type { EditorState } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';

import { listActiveFormats } from '@/editor/editing/commands';
import { hasFocusChanged, isFocused } from '@/editor/editing/focus';
import type { EditorStatus } from '@/editor/messages';

import { createDistinctPoster } from './bridge';

function getStatus(state: EditorState): EditorStatus {
  return {
    isFocused: isFocused(state),
    activeFormats: listActiveFormats(state),
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
  };
}

export const statusReporter = ViewPlugin.define((view) => {
  const postStatus = createDistinctPoster();
  postStatus({ type: 'status', status: getStatus(view.state) });
  return {
    update({ docChanged, selectionSet, transactions, state }) {
      if (docChanged || selectionSet || transactions.some(hasFocusChanged)) {
        postStatus({ type: 'status', status: getStatus(state) });
      }
    },
  };
});
