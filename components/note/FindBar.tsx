import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Replace from 'lucide-react-native/icons/replace';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InputBox, type InputHandle } from '@/components/ui/InputBox';
import { Text } from '@/components/ui/Text';
import { layout, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useKeyCommand } from '@/hooks/navigation/useKeyCommand';
import { useFind } from '@/hooks/note/useFind';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';
import type { EditorConnection } from '@/services/notes/editorConnection';
import { MAX_QUERY_LENGTH } from '@/services/search/searchQuery';

import { NoteColumn } from './NoteColumn';
import { ToolbarButton } from './ToolbarButton';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  submitBehavior: 'submit',
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
} as const;

interface ReplaceRowProps {
  isDisabled: boolean;
  onReplace(scope: 'current' | 'all', replacement: string): void;
}

function ReplaceRow({ isDisabled, onReplace }: ReplaceRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [replacement, setReplacement] = useState('');
  const buttonProps = { variant: 'tinted', isCompact: true, isDisabled } as const;
  return (
    <View style={styles.replaceRow}>
      <InputBox
        {...VERBATIM_INPUT_PROPS}
        aria-label={t('note.find.replacement')}
        placeholder={t('note.find.replacement')}
        onChangeText={setReplacement}
        onSubmitEditing={() => onReplace('current', replacement)}
        style={styles.input}
      />
      <Button
        {...buttonProps}
        label={t('note.find.replace')}
        onPress={() => onReplace('current', replacement)}
      />
      <Button
        {...buttonProps}
        label={t('note.find.all')}
        aria-label={t('note.find.replaceAll')}
        onPress={() => onReplace('all', replacement)}
      />
    </View>
  );
}

interface FindBarProps {
  editor: EditorConnection;
  isActive: boolean;
  onClose(): void;
}

export function FindBar({ editor, isActive, onClose }: FindBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<InputHandle>(null);
  const [query, setQuery] = useState('');
  const [isReplacing, setIsReplacing] = useState(false);
  const { hasMatch, resultLabel, stepMatch, replaceMatches } = useFind(editor, query);
  useAnnouncement(resultLabel);
  useKeyCommand('f', () => inputRef.current?.focus(), { isEnabled: isActive });

  return (
    <View style={styles.bar}>
      <NoteColumn style={styles.column}>
        <View style={styles.findRow}>
          <InputBox
            {...VERBATIM_INPUT_PROPS}
            ref={inputRef}
            autoFocus
            role="searchbox"
            aria-label={t('note.find.title')}
            placeholder={t('note.find.title')}
            enterKeyHint="search"
            maxLength={MAX_QUERY_LENGTH}
            onFocus={() => editor.postMessage({ type: 'blur' })}
            onChangeText={setQuery}
            onSubmitEditing={() => stepMatch('next')}
            style={[styles.input, styles.findInput]}
            trailing={
              <Text
                variant="caption"
                color="textTertiary"
                maxFontSizeMultiplier={1}
                style={styles.result}
              >
                {resultLabel}
              </Text>
            }
          />
          <ToolbarButton
            icon={ChevronUp}
            label={t('note.find.previous')}
            isDisabled={!hasMatch}
            onPress={() => stepMatch('previous')}
          />
          <ToolbarButton
            icon={ChevronDown}
            label={t('note.find.next')}
            isDisabled={!hasMatch}
            onPress={() => stepMatch('next')}
          />
          <ToolbarButton
            icon={Replace}
            label={t('note.find.showReplace')}
            isSelected={isReplacing}
            onPress={() => setIsReplacing(!isReplacing)}
          />
          <ToolbarButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {isReplacing && <ReplaceRow isDisabled={!hasMatch} onReplace={replaceMatches} />}
      </NoteColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingVertical: spacing.sm, borderBottomWidth: 1, borderColor: colors.divider },
  column: { gap: spacing.sm, paddingRight: spacing.sm },
  findRow: { flexDirection: 'row', alignItems: 'center' },
  replaceRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingRight: spacing.sm },
  input: { flex: 1, minWidth: 110, minHeight: layout.touchTarget },
  findInput: { marginRight: spacing.xs },
  result: { paddingRight: spacing.sm },
}));
