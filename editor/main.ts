/** The entry point of the page that runs in the web view. */
import { EditorView } from '@codemirror/view';

import { createEditorState } from './createEditorState';
import { handleNoteMessage } from './handleNoteMessage';
import { applyAppearance } from './host/appearance';
import { listenToHost, postToHost } from './host/bridge';
import { scrollCaretIntoView } from './host/caretVisibility';
import { createScrollEffect } from './host/scrollPosition';
import type { EditorLabels, LoadMessage } from './messages';

// Read-only until the host loads a note, because nothing would save what is typed before that.
const view = new EditorView({
  parent: document.body,
  state: createEditorState({
    type: 'load',
    documentId: '',
    version: 0,
    text: '',
    isReadOnly: true,
  }),
});
let labels: EditorLabels | undefined;

function loadNote(note: LoadMessage): void {
  view.setState(createEditorState(note, labels));
  window.scrollTo(0, 0);
  view.dispatch({
    effects: note.position ? createScrollEffect(view.state, note.position.scroll) : [],
  });
}

listenToHost((message) => {
  if (message.type === 'setAppearance') {
    labels = message.appearance.labels;
    applyAppearance(view, message.appearance);
  } else if (message.type === 'load') {
    loadNote(message);
  } else {
    handleNoteMessage(view, message);
  }
});

// The host shortens the web view when the keyboard opens.
window.addEventListener('resize', () => scrollCaretIntoView(view));
// Formulas and their fonts change the height of a line after CodeMirror has measured it.
new ResizeObserver(() => view.requestMeasure()).observe(view.contentDOM);

postToHost({ type: 'ready' });
