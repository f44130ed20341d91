import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Code from 'lucide-react-native/icons/code';
import FolderCog from 'lucide-react-native/icons/folder-cog';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import {
  MAX_EDITOR_FONT_SIZE,
  MIN_EDITOR_FONT_SIZE,
  updateSettings,
  useSettingsStore,
} from '@/store/useSettingsStore';

import { ControlRow } from './ControlRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { SwitchRow } from './SwitchRow';

function TextSizeRow() {
  const { t } = useTranslation();
  const fontSize = useSettingsStore((settings) => settings.editorFontSize);
  return (
    <ControlRow
      isFirst
      icon={ALargeSmall}
      title={t('settings.editor.textSize')}
      detail={t('settings.editor.textSizeValue', { size: fontSize })}
    >
      <View style={styles.stepper}>
        <IconButton
          variant="muted"
          icon={Minus}
          label={t('settings.editor.smallerText')}
          isDisabled={fontSize <= MIN_EDITOR_FONT_SIZE}
          onPress={() => updateSettings({ editorFontSize: fontSize - 1 })}
        />
        <Text variant="snippet" style={[styles.sample, { fontSize }]}>
          {t('settings.editor.textSizeSample')}
        </Text>
        <IconButton
          variant="muted"
          icon={Plus}
          label={t('settings.editor.largerText')}
          isDisabled={fontSize >= MAX_EDITOR_FONT_SIZE}
          onPress={() => updateSettings({ editorFontSize: fontSize + 1 })}
        />
      </View>
    </ControlRow>
  );
}

export function NotesGroup() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSourceMode = useSettingsStore((settings) => settings.isSourceMode);

  return (
    <SettingsGroup title={t('settings.editor.title')}>
      <TextSizeRow />
      <SwitchRow
        icon={Code}
        title={t('settings.editor.sourceMode')}
        subtitle={t('settings.editor.sourceModeDescription')}
        value={isSourceMode}
        onChange={(value) => updateSettings({ isSourceMode: value })}
      />
      <SettingsRow
        hasChevron
        icon={FolderCog}
        title={t('settings.notes.title')}
        subtitle={t('settings.editor.noteSettingsDescription')}
        onPress={() => navigation.navigate('NoteSettings')}
      />
      <SettingsRow
        isLast
        hasChevron
        icon={ArchiveRestore}
        title={t('settings.editor.deletedNotes')}
        subtitle={t('settings.editor.deletedNotesDescription')}
        onPress={() => navigation.navigate('DeletedNotes')}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  // The buttons stay at the top, so that they do not move when the sample wraps.
  stepper: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  sample: { flex: 1, paddingTop: 6, lineHeight: 32, textAlign: 'center' },
});
