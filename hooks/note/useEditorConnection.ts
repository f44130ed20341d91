import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useVault } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { isTrashedPath } from '@/services/files/paths';
import { EditorConnection } from '@/services/notes/editorConnection';
import type { NoteSession } from '@/services/notes/noteSession';
import { DEFAULT_VAULT_SETTINGS } from '@/services/vaultConfig/vaultSettings';

import { useEditorAppearance } from './useEditorAppearance';

function useEditorOptions(editor: EditorConnection): void {
  const isReadOnly = useStore(editor.session.store, ({ entry }) => isTrashedPath(entry.path));
  const { data: settings = DEFAULT_VAULT_SETTINGS, isPending } = useVaultQuery(
    ['editorSettings'],
    (vault) => vault.config.getSettings(),
  );
  const indentText = settings.indentsWithTab ? '\t' : ' '.repeat(settings.tabSize);

  useEffect(() => {
    if (!isPending) editor.setOptions({ isReadOnly, indentText });
  }, [editor, isPending, isReadOnly, indentText]);
}

/** Creates the connection to an editor page, and keeps the page's settings current. */
export function useEditorConnection(session: NoteSession): EditorConnection {
  const { notes } = useVault();
  const [editor] = useState(() => new EditorConnection(session, notes.positions));
  const appearance = useEditorAppearance();

  useEffect(() => editor.setAppearance(appearance), [editor, appearance]);
  useEditorOptions(editor);
  return editor;
}
