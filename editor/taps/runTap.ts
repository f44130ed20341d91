import type { EditorView } from '@codemirror/view';

import { focusEditor } from '@/editor/editing/focus';
import { revealRange } from '@/editor/editing/reveal';
import { postToHost } from '@/editor/host/bridge';
import { toggleFold } from '@/editor/rendering/folds';

import type { Tap } from './tapAction';

/** Changes only the character between the brackets of the task whose marker is at `position`. */
function toggleTask(view: EditorView, position: number): void {
  const { state } = view;
  if (state.readOnly) return;
  const text = state.sliceDoc(position, state.doc.lineAt(position).to);
  const offset = text.indexOf('[') + 1;
  const from = position + offset;
  const insert = text[offset] === ' ' ? 'x' : ' ';
  view.dispatch({ changes: { from, to: from + 1, insert }, userEvent: 'toggle' });
  postToHost({ type: 'taskToggled' });
}

function showFootnote(view: EditorView, label: string): void {
  const from = view.state.doc.toString().indexOf(`\n${label}:`) + 1;
  if (from > 0) revealRange(view, { from, to: from });
}

export function runTap(view: EditorView, { action, element }: Tap): void {
  switch (action.type) {
    case 'toggleTask':
      return toggleTask(view, view.posAtDOM(element));
    case 'toggleFold':
      return toggleFold(view, view.posAtDOM(element), element.ariaExpanded === 'true');
    case 'showFootnote':
      return showFootnote(view, action.label);
    case 'editSource':
      if (view.state.readOnly) return;
      view.dispatch({
        selection: { anchor: view.posAtDOM(element) + action.offset },
        userEvent: 'select',
      });
      return focusEditor(view);
    default:
      return postToHost(action);
  }
}
