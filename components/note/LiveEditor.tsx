import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useLinkActions } from '@/hooks/note/useLinkActions';
import { useLinkedContent } from '@/hooks/note/useLinkedContent';
import { usePageMessage } from '@/hooks/note/usePageMessage';
import { usePageStamps } from '@/hooks/note/usePageStamps';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import { useAppServices } from '@/hooks/useAppServices';
import type { EditorConnection } from '@/services/notes/editorConnection';

import { EditorWebView } from './EditorWebView';
import { LinkPromptSheet } from './LinkPromptSheet';
import { SuggestionPanel } from './SuggestionPanel';

interface LiveEditorProps {
  editor: EditorConnection;
  noteRecording: NoteRecording;
  isActive: boolean;
}

/** The formatted text, with the native views that answer its requests. */
export function LiveEditor({ editor, noteRecording, isActive }: LiveEditorProps) {
  const { haptics } = useAppServices().platform;
  const suggestionQuery = useStore(editor.store, (state) => state.suggestionQuery);
  const { prompt, confirmPrompt, closePrompt } = useLinkActions(editor, noteRecording.playAudio);
  useLinkedContent(editor, { isActive, recordings: noteRecording.recordings });
  usePageStamps(editor, noteRecording);
  usePageMessage(editor, 'taskToggled', () => haptics.playSelection());

  return (
    <View style={styles.container}>
      <EditorWebView editor={editor} isActive={isActive} />
      {suggestionQuery && <SuggestionPanel editor={editor} query={suggestionQuery} />}
      <LinkPromptSheet prompt={prompt} onConfirm={confirmPrompt} onClose={closePrompt} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
