import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { NotePlayer } from '@/components/recording/NotePlayer';
import { spacing } from '@/constants/spacing';
import { useFloatingBarOffset } from '@/hooks/navigation/useTabBar';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useIsSoftwareKeyboardVisible } from '@/hooks/useIsSoftwareKeyboardVisible';
import type { EditorConnection } from '@/services/notes/editorConnection';

import { BacklinksPanel } from './BacklinksPanel';
import { EditorToolbar } from './EditorToolbar';
import { KeyboardSpacer } from './KeyboardSpacer';

interface NoteFooterProps {
  editor: EditorConnection;
  noteRecording: NoteRecording;
}

/** Backlinks and the player while reading, and the toolbar on top of the keyboard while typing. */
export function NoteFooter({ editor, noteRecording }: NoteFooterProps) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const floatingBarOffset = useFloatingBarOffset();
  const entryId = useStore(editor.session.store, ({ entry }) => entry.id);
  const isTyping = useStore(editor.store, ({ status }) => status.isFocused);
  const isKeyboardOpen = useIsSoftwareKeyboardVisible();
  const isCompactWithPlayer = useIsCompactHeight() && noteRecording.recordingCount > 0;

  return (
    <>
      <BacklinksPanel
        entryId={entryId}
        isHidden={isTyping || isKeyboardOpen || isCompactWithPlayer}
      />
      <View style={styles.bars}>
        {!isKeyboardOpen && <NotePlayer noteRecording={noteRecording} />}
        {isTyping && <EditorToolbar editor={editor} noteRecording={noteRecording} />}
      </View>
      <KeyboardSpacer
        minHeight={isTyping ? bottomInset : floatingBarOffset}
        color={isTyping ? 'raised' : 'transparent'}
      />
    </>
  );
}

const styles = StyleSheet.create({ bars: { gap: spacing.sm } });
