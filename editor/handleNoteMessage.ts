import type { EditorView } from '@codemirror/view';

import { applyUserEdit, insertBlock, runCommand } from './editing/commands';
import { findText, replaceMatches, stepMatch } from './editing/find';
import { blurEditor, focusEditor } from './editing/focus';
import { revealRange } from './editing/reveal';
import { setSuggestionList } from './editing/suggestionKeys';
import { acceptSuggestion } from './editing/suggestions';
import { postToHost } from './host/bridge';
import { setBottomInset } from './host/caretVisibility';
import { applyHostEdit, getDocumentVersion } from './host/replication';
import { resourceLoader } from './host/resources';
import { clampRange } from './host/scrollPosition';
import type { HostMessage } from './messages';
import { setPlayingStamp, setStamps } from './stamps/stampState';

type NoteMessage = Exclude<HostMessage, { type: 'load' | 'setAppearance' }>;

/** Handles the messages that act on the loaded note. */
export function handleNoteMessage(view: EditorView, message: NoteMessage): void {
  const { state } = view;
  switch (message.type) {
    case 'setBottomInset':
      return setBottomInset(view, message.heightPx);
    case 'applyEdit':
      return applyHostEdit(view, message);
    case 'requestText':
      return postToHost({ type: 'text', ...getDocumentVersion(state), text: state.doc.toString() });
    case 'ping':
      return postToHost({ type: 'pong', ...getDocumentVersion(state) });
    case 'focus':
      return focusEditor(view);
    case 'blur':
      return blurEditor(view);
    case 'runCommand':
      return runCommand(view, message.command);
    case 'insertBlock':
      return applyUserEdit(view, (current) => insertBlock(current, message.text));
    case 'setSuggestionList':
      return view.dispatch({ effects: setSuggestionList.of(message.list) });
    case 'acceptSuggestion':
      return applyUserEdit(view, (current) => acceptSuggestion(current, message.text));
    case 'reveal':
      return revealRange(view, clampRange(message.range, state.doc.length));
    case 'find':
      return findText(view, message.query);
    case 'stepMatch':
      return stepMatch(view, message.direction);
    case 'replaceMatches':
      return replaceMatches(view, message.scope, message.replacement);
    case 'linksResolved':
      return view.plugin(resourceLoader)?.receiveLinks(message.requestId, message.isResolved);
    case 'embedLoaded':
      return void view.plugin(resourceLoader)?.receiveEmbed(message.requestId, message.content);
    case 'refreshLinks':
      return view.plugin(resourceLoader)?.refreshAll();
    case 'setStamps':
      return setStamps(view, message);
    case 'setPlayingStamp':
      return setPlayingStamp(view, message.stampId);
  }
}
