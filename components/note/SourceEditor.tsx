import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { layout, spacing } from '@/constants/spacing';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { isTrashedPath } from '@/services/files/paths';
import type { NoteSession } from '@/services/notes/noteSession';
import { applyInputText } from '@/services/notes/plainTextInput';
import { useSettingsStore } from '@/store/useSettingsStore';

const LINE_HEIGHT_RATIO = 1.5;

/** The note's Markdown in a native text view, which VoiceOver navigates and edits reliably. */
export function SourceEditor({
  session,
  autoFocus,
}: {
  session: NoteSession;
  autoFocus?: boolean;
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const fontSize = useSettingsStore((settings) => settings.editorFontSize);
  const isReadOnly = useStore(session.store, ({ entry }) => isTrashedPath(entry.path));
  // The input is uncontrolled, because setting its value interrupts Korean composition.
  const [initialInput, setInitialInput] = useState(() => ({
    key: 0,
    text: session.document.toString(),
  }));
  const inputTextRef = useRef(initialInput.text);

  useEffect(() => {
    inputTextRef.current = initialInput.text;
    return session.addChangeListener(({ document }) => {
      const text = document.toString();
      if (text !== inputTextRef.current) setInitialInput(({ key }) => ({ key: key + 1, text }));
    });
  }, [session, initialInput]);

  function handleChangeText(text: string): void {
    const previousText = inputTextRef.current;
    inputTextRef.current = text;
    applyInputText(session, previousText, text);
  }

  return (
    <TextInput
      key={initialInput.key}
      multiline
      aria-label={t('note.sourceLabel')}
      autoFocus={autoFocus && initialInput.key === 0}
      readOnly={isReadOnly}
      defaultValue={initialInput.text}
      placeholder={t('note.placeholder')}
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      lineBreakStrategyIOS="hangul-word"
      smartInsertDelete={false}
      onChangeText={handleChangeText}
      style={[styles.input, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    width: '100%',
    maxWidth: layout.columnMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
    color: colors.text,
    // The caret shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
