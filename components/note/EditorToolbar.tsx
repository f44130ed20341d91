import type { LucideIcon } from 'lucide-react-native';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/constants/spacing';
import { useInsertAttachment } from '@/hooks/note/useInsertAttachment';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import { createThemedStyles } from '@/hooks/useTheme';
import type { EditorConnection } from '@/services/notes/editorConnection';

import { ToolbarButton } from './ToolbarButton';
import { TOOLBAR_ITEMS, type ToolbarItemName } from './toolbarItems';
import { ToolbarScrollView } from './ToolbarScrollView';

interface ItemButtonProps {
  editor: EditorConnection;
  name: ToolbarItemName;
  icon: LucideIcon;
  onPress(): void;
}

/** Selects its own state, so that a caret move renders only the buttons that it changes. */
function ItemButton({ editor, name, ...buttonProps }: ItemButtonProps) {
  const { t } = useTranslation();
  const isSelected = useStore(editor.store, ({ status }) =>
    status.activeFormats.some((format) => format === name),
  );
  const isDisabled = useStore(
    editor.store,
    ({ status }) => (name === 'undo' && !status.canUndo) || (name === 'redo' && !status.canRedo),
  );
  return (
    <ToolbarButton
      {...buttonProps}
      label={t(`note.toolbar.${name}`)}
      isSelected={isSelected}
      isDisabled={isDisabled}
    />
  );
}

interface EditorToolbarProps {
  editor: EditorConnection;
  noteRecording: NoteRecording;
}

export function EditorToolbar({ editor, noteRecording }: EditorToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insertAttachment = useInsertAttachment(editor);

  function runItem(name: ToolbarItemName): void {
    if (name === 'photo' || name === 'file') void insertAttachment(name);
    else editor.postMessage({ type: 'runCommand', command: name });
  }

  return (
    <View role="toolbar" aria-label={t('note.toolbar.label')} style={styles.toolbar}>
      <ToolbarScrollView>
        {TOOLBAR_ITEMS.map(({ name, icon }) => (
          <ItemButton
            key={name}
            editor={editor}
            name={name}
            icon={icon}
            onPress={() => runItem(name)}
          />
        ))}
      </ToolbarScrollView>
      <View style={styles.separator} />
      <ToolbarButton
        icon={Mic}
        color="accent"
        label={t(noteRecording.isRecording ? 'note.toolbar.stopRecording' : 'note.toolbar.record')}
        isSelected={noteRecording.isRecording}
        onPress={noteRecording.toggleRecording}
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
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.raised,
  },
  separator: { width: 1, height: spacing.xl, backgroundColor: colors.floatingBorder },
}));
