import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { editorColors } from '@/constants/editorColors';
import type { EditorAppearance } from '@/editor/messages';
import { useTheme } from '@/hooks/useTheme';
import { useSettingsStore } from '@/store/useSettingsStore';

/** The size of the page's body text when `fontScale` is 1. */
const PAGE_FONT_SIZE = 17;

export function useEditorAppearance(): EditorAppearance {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const fontSize = useSettingsStore((settings) => settings.editorFontSize);
  const fontScale = (useWindowDimensions().fontScale * fontSize) / PAGE_FONT_SIZE;

  return useMemo(
    () => ({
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
    }),
    [colorScheme, fontScale, language, t],
  );
}
