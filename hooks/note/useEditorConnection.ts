import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { editorColors } from '@/constants/editorColors';
import { useTheme } from '@/hooks/useTheme';
import { useVault } from '@/hooks/useVault';
import { useVaultQuery } from '@/hooks/useVaultQuery';
import { isTrashedPath } from '@/services/files/paths';
import { EditorConnection } from '@/services/notes/editorConnection';
import type { NoteSession } from '@/services/notes/noteSession';
import { DEFAULT_VAULT_SETTINGS } from '@/services/vaultConfig/vaultSettings';
import { useSettingsStore } from '@/store/useSettingsStore';

/** The size of the page's body text when `fontScale` is 1. */
const PAGE_FONT_SIZE = 17;

function useEditorAppearance(editor: EditorConnection): void {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const fontSize = useSettingsStore((settings) => settings.editorFontSize);
  const fontScale = (useWindowDimensions().fontScale * fontSize) / PAGE_FONT_SIZE;

  useEffect(() => {
    editor.setAppearance({
      colorScheme,
      colors: editorColors[colorScheme],
      fontScale,
      language,
      labels: {
        editor: t('note.editorLabel'),
        placeholder: t('note.placeholder'),
        properties: t('note.properties'),
        playFrom: t('note.playFrom'),
        embedLoading: t('note.embed.loading'),
        embedMissing: t('note.embed.missing'),
        embedOffline: t('note.embed.offline'),
        embedFailed: t('note.embed.failed'),
      },
    });
  }, [editor, colorScheme, fontScale, language, t]);
}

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

  useEditorAppearance(editor);
  useEditorOptions(editor);
  return editor;
}
