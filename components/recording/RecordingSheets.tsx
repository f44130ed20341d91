import type { NoteRecording } from '@/hooks/recording/useNoteRecording';

import { RecordingListSheet } from './RecordingListSheet';
import { TranscriptSheet } from './TranscriptSheet';

export function RecordingSheets({ noteRecording }: { noteRecording: NoteRecording }) {
  const { selectedRecording } = noteRecording;
  return (
    <>
      <RecordingListSheet noteRecording={noteRecording} />
      {selectedRecording && (
        <TranscriptSheet noteRecording={noteRecording} recording={selectedRecording} />
      )}
    </>
  );
}
