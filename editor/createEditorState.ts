import { history } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import { EditorState, Text } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import { findAndReplace } from './editing/find';
import { focusTracking } from './editing/focus';
import { findInitialCaret } from './editing/initialCaret';
import { keyBindings } from './editing/keyBindings';
import { nativeInput } from './editing/nativeInput';
import { adaptPastedText } from './editing/paste';
import { revealHighlight } from './editing/reveal';
import { suggestionKeys } from './editing/suggestionKeys';
import { suggestions } from './editing/suggestions';
import { provideLabels } from './host/appearance';
import { caretMargins } from './host/caretVisibility';
import { replicateDocument } from './host/replication';
import { resourceField, resourceLoader } from './host/resources';
import { clampRange, positionReporter } from './host/scrollPosition';
import { statusReporter } from './host/status';
import type { EditorLabels, LoadMessage } from './messages';
import { foldField } from './rendering/folds';
import { frontMatterDecorations } from './rendering/frontMatterDecorations';
import { liveMarkdown } from './rendering/liveMarkdown';
import { tableScroller } from './rendering/tableScroller';
import { stampLabels } from './stamps/stampLabels';
import { stampField } from './stamps/stampState';
import { syntaxWindow } from './syntax/syntaxWindow';
import { tapHandling } from './taps/tapHandling';

const keyboardAttributes = EditorView.contentAttributes.of({
  autocorrect: 'on',
  autocapitalize: 'sentences',
  // On iOS this also turns off smart punctuation, which makes a dash of `---` and curls quotes.
  spellcheck: 'false',
});

export function createEditorState(note: LoadMessage, labels?: EditorLabels): EditorState {
  // Splitting only at LF keeps every position equal to the host's, whatever the text contains.
  const doc = Text.of(note.text.split('\n'));
  const caret = findInitialCaret(doc);
  const { from, to } = clampRange(
    note.position?.selection ?? { from: caret, to: caret },
    doc.length,
  );
  return EditorState.create({
    doc,
    selection: { anchor: from, head: to },
    extensions: [
      // First, so that an edit is sent before any other listener can dispatch the next one.
      replicateDocument(note),
      EditorState.readOnly.of(note.isReadOnly),
      EditorView.editable.of(!note.isReadOnly),
      EditorView.lineWrapping,
      EditorView.clipboardInputFilter.of(adaptPastedText),
      indentUnit.of(note.indentText || '\t'),
      provideLabels(labels),
      [history(), keyboardAttributes, tapHandling, caretMargins],
      [nativeInput, suggestionKeys, keyBindings],
      [focusTracking, syntaxWindow, resourceField, foldField],
      // Earlier marks nest inside later ones, so a highlight never splits a table cell.
      [revealHighlight, findAndReplace, suggestions, frontMatterDecorations, liveMarkdown],
      [tableScroller, stampField, stampLabels],
      [resourceLoader, statusReporter, positionReporter],
    ],
  });
}
