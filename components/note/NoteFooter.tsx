import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { NotePlayer } from '@/components/recording/NotePlayer';
import { spacing } from '@/constants/spacing';
import { useFloatingBarOffset } from '@/hooks/navigation/useTabBar';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import type { EditorConnection } from '@/services/notes/editorConnection';

import { BacklinksPanel } from './BacklinksPanel';
import { EditorToolbar } from './EditorToolbar';
import { KeyboardSpacer } from './KeyboardSpacer';

/** With a hardware keyboard, iPadOS reports its lower shortcut bar as the keyboard. */
const MIN_SOFTWARE_KEYBOARD_HEIGHT = 120;

interface NoteFooterProps {
  editor: EditorConnection;
  recording: NoteRecording;
}

/** Backlinks and the player while reading, and the toolbar on top of the keyboard while typing. */
export function NoteFooter({ editor, recording }: NoteFooterProps) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const floatingBarOffset = useFloatingBarOffset();
  const entryId = useStore(editor.session.store, ({ entry }) => entry.id);
  const isTyping = useStore(editor.store, ({ status }) => status.isFocused);
  const isKeyboardOpen = useKeyboardState(
    ({ isVisible, height }) => isVisible && height >= MIN_SOFTWARE_KEYBOARD_HEIGHT,
  );
  const isCompactWithPlayer = useIsCompactHeight() && recording.recordingCount > 0;

  return (
    <>
      <BacklinksPanel
        entryId={entryId}
        isHidden={isTyping || isKeyboardOpen || isCompactWithPlayer}
      />
      <View style={styles.bars}>
        {!isKeyboardOpen && <NotePlayer recording={recording} />}
        {isTyping && <EditorToolbar editor={editor} recording={recording} />}
      </View>
      <KeyboardSpacer
        minHeight={isTyping ? bottomInset : floatingBarOffset}
        color={isTyping ? 'raised' : 'transparent'}
      />
    </>
  );
}

const styles = StyleSheet.create({ bars: { gap: spacing.sm } });
