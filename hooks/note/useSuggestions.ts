import { keepPreviousData } from '@tanstack/react-query';
import { useLayoutEffect, useState } from 'react';

import type { SuggestionQuery } from '@/editor/messages';
import { showFileErrorToast } from '@/hooks/files/fileErrors';
import { useVault } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { EditorConnection } from '@/services/notes/editorConnection';
import {
  applySuggestion,
  type EditorSuggestion,
  findEditorSuggestions,
} from '@/services/notes/editorSuggestions';

import { usePageMessage } from './usePageMessage';

/** Return after a finished tag must start a line, and must not create a note by accident. */
function getDefaultIndex([first]: readonly EditorSuggestion[]): number {
  return first?.kind === 'note' || first?.kind === 'heading' ? 0 : -1;
}

/** Completions for the link or tag at the caret. `selectedIndex` is -1 when no row is selected. */
export function useSuggestions(editor: EditorConnection, query: SuggestionQuery) {
  const vault = useVault();
  const { session } = editor;
  const notePath = session.getState().entry.path;
  const { data: suggestions = [] } = useVaultQuery(
    ['editorSuggestions', notePath, query],
    () => findEditorSuggestions(vault, session, query),
    { placeholderData: keepPreviousData },
  );
  const [keySelection, setKeySelection] = useState<{ query: SuggestionQuery; index: number }>();
  const selectedIndex =
    keySelection?.query === query
      ? Math.min(keySelection.index, suggestions.length - 1)
      : getDefaultIndex(suggestions);
  const isVisible = suggestions.length > 0;
  const hasSelection = selectedIndex >= 0;

  function acceptSuggestion(suggestion: EditorSuggestion): void {
    applySuggestion(vault, notePath, suggestion)
      .then((text) => editor.postMessage({ type: 'acceptSuggestion', text }))
      .catch(showFileErrorToast);
  }

  async function acceptSelection(): Promise<void> {
    const typedQuery = editor.store.getState().suggestionQuery ?? query;
    // The key can arrive before the rows for the last typed character are rendered.
    const suggestion =
      keySelection?.query === typedQuery
        ? suggestions[selectedIndex]
        : (await findEditorSuggestions(vault, session, typedQuery)).find(
            ({ kind }) => kind !== 'newNote',
          );
    if (suggestion) acceptSuggestion(suggestion);
  }

  function moveSelection(step: number): void {
    const index = selectedIndex + step;
    if (suggestions[index]) setKeySelection({ query, index });
  }

  usePageMessage(editor, 'suggestionKey', ({ action }) => {
    if (action === 'accept') acceptSelection().catch(showFileErrorToast);
    else moveSelection(action === 'next' ? 1 : -1);
  });
  // Sent before the rows are painted, because Return starts a line until the page has this.
  useLayoutEffect(
    () => editor.postMessage({ type: 'setSuggestionList', list: { isVisible, hasSelection } }),
    [editor, query, isVisible, hasSelection],
  );

  return { suggestions, selectedIndex, acceptSuggestion };
}
