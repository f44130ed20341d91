import { LinearGradient } from 'expo-linear-gradient';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { applyOpacity } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useInsertAttachment } from '@/hooks/note/useInsertAttachment';
import type { NoteRecording } from '@/hooks/useNoteRecording';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import type { EditorConnection } from '@/services/notes/editorConnection';

import { ToolbarButton } from './ToolbarButton';
import { TOOLBAR_ITEMS, type ToolbarItemName } from './toolbarItems';

interface EditorToolbarProps {
  editor: EditorConnection;
  recording: NoteRecording;
}

export function EditorToolbar({ editor, recording }: EditorToolbarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insertAttachment = useInsertAttachment(editor);
  const { activeFormats, canUndo, canRedo } = useStore(editor.store, (state) => state.status);

  function runItem(name: ToolbarItemName): void {
    if (name === 'photo' || name === 'file') void insertAttachment(name);
    else editor.postMessage({ type: 'runCommand', command: name });
  }

  return (
    <View role="toolbar" aria-label={t('note.toolbar.label')} style={styles.toolbar}>
      <View style={styles.items}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          scrollsToTop={false}
        >
          {TOOLBAR_ITEMS.map(({ name, icon }) => (
            <ToolbarButton
              key={name}
              icon={icon}
              label={t(`note.toolbar.${name}`)}
              isSelected={activeFormats.some((format) => format === name)}
              isDisabled={(name === 'undo' && !canUndo) || (name === 'redo' && !canRedo)}
              onPress={() => runItem(name)}
            />
          ))}
        </ScrollView>
        <LinearGradient
          colors={[applyOpacity(colors.raised, 0), colors.raised]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.fade}
        />
      </View>
      <View style={styles.separator} />
      <ToolbarButton
        icon={Mic}
        color="accent"
        label={t(recording.isRecording ? 'note.toolbar.stopRecording' : 'note.toolbar.record')}
        isSelected={recording.isRecording}
        onPress={recording.toggleRecording}
      />
      <ToolbarButton
        icon={KeyboardOff}
        label={t('note.toolbar.dismiss')}
        onPress={() => editor.postMessage({ type: 'blur' })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.raised,
  },
  items: { flex: 1 },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.sm,
    pointerEvents: 'none',
  },
  separator: { width: 1, height: spacing.xl, backgroundColor: colors.floatingBorder },
}));
