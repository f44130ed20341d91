import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import type { EditorConnection } from '@/services/notes/editorConnection';

import { usePageMessage } from './usePageMessage';

/** Shows the line stamps of `noteRecording` in the page, and seeks when one is tapped. */
export function usePageStamps(editor: EditorConnection, noteRecording: NoteRecording): void {
  const { getEditorStamps, isSeekable, isRecording, playingStampId } = noteRecording;
  const loadCount = useStore(editor.store, (state) => state.loadCount);

  useEffect(() => {
    editor.postWhenSynchronized((version) => ({
      type: 'setStamps',
      version,
      stamps: getEditorStamps(),
      isSeekable,
    }));
  }, [editor, loadCount, getEditorStamps, isSeekable]);

  useEffect(() => {
    editor.postMessage({ type: 'setPlayingStamp', stampId: playingStampId });
  }, [editor, loadCount, playingStampId]);

  // A tap on a line seeks only while the page has no focus.
  useEffect(() => {
    if (isRecording) return () => editor.postMessage({ type: 'blur' });
  }, [editor, isRecording]);

  usePageMessage(editor, 'seekStamp', ({ stampId }) => noteRecording.seekToStamp(stampId));
}
