import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { iconSizes } from '@/constants/spacing';
import { useOpenNote } from '@/hooks/navigation/useOpenNote';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { useTranscriptionJob } from '@/hooks/recording/useTranscriptionJob';
import { useFormatters } from '@/hooks/useFormatters';
import type { Recording } from '@/services/recording/recording';

import { PlayerControls } from './PlayerControls';
import { TranscriptionStatus } from './TranscriptionStatus';
import { TranscriptParagraphs } from './TranscriptParagraphs';

interface TranscriptSheetProps {
  noteRecording: NoteRecording;
  recording: Recording;
}

export function TranscriptSheet({ noteRecording, recording }: TranscriptSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const openNote = useOpenNote();
  const { session, visibleSheet, loadedAudioId, closeSheet, playFrom } = noteRecording;
  const { requestTranscript } = useRecordingActions(session);
  const { audio, transcript } = recording;
  const job = useTranscriptionJob(audio.id);

  function editTranscript(entryId: number) {
    closeSheet();
    openNote({ entryId }, { isFromLink: true });
  }

  return (
    <Sheet
      isVisible={visibleSheet === 'transcript'}
      onClose={closeSheet}
      title={t('recording.transcript.title')}
      subtitle={formatDateTime(recording.startedAt)}
      isFullHeight={transcript !== null}
      isScrollable={transcript === null}
      headerAction={
        <>
          {transcript && (
            <IconButton
              variant="muted"
              icon={Pencil}
              iconSize={iconSizes.md}
              label={t('recording.transcript.edit')}
              onPress={() => editTranscript(transcript.id)}
            />
          )}
          <IconButton variant="muted" icon={X} label={t('common.done')} onPress={closeSheet} />
        </>
      }
      footer={transcript && <PlayerControls noteRecording={noteRecording} recording={recording} />}
    >
      <TranscriptionStatus
        job={job}
        hasTranscript={transcript !== null}
        onTranscribe={() => requestTranscript(recording)}
      />
      {transcript && (
        <TranscriptParagraphs
          transcriptId={transcript.id}
          isLoaded={loadedAudioId === audio.id}
          onPlay={(offsetMs) => playFrom({ audioId: audio.id, offsetMs })}
        />
      )}
    </Sheet>
  );
}
