import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardRow, getRowPosition } from '@/components/ui/CardRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import type { Recording } from '@/services/recording/recording';

import { RecordingActionSheet } from './RecordingActionSheet';
import { RecordingRow } from './RecordingRow';

export function RecordingListSheet({ noteRecording }: { noteRecording: NoteRecording }) {
  const { t } = useTranslation();
  const { recordings, selectedRecording, isRecording, visibleSheet, closeSheet } = noteRecording;
  const [actionTarget, setActionTarget] = useState<Recording | null>(null);

  function startRecording() {
    closeSheet();
    noteRecording.toggleRecording();
  }

  function playRecording(recording: Recording) {
    closeSheet();
    noteRecording.playAudio(recording.audio);
  }

  function openActions(recording: Recording) {
    closeSheet();
    setActionTarget(recording);
  }

  return (
    <>
      <Sheet
        isVisible={visibleSheet === 'recordings'}
        onClose={closeSheet}
        title={t('recording.list.title')}
        footer={
          !isRecording && (
            <Button icon={Mic} label={t('recording.list.record')} onPress={startRecording} />
          )
        }
      >
        {recordings.length === 0 ? (
          <EmptyState
            icon={Mic}
            title={t('recording.list.emptyTitle')}
            message={t('recording.list.emptyMessage')}
          />
        ) : (
          <View>
            {recordings.map((recording, index) => (
              <CardRow key={recording.audio.id} {...getRowPosition(index, recordings.length)}>
                <RecordingRow
                  recording={recording}
                  isSelected={recording === selectedRecording}
                  onPlay={playRecording}
                  onOpenActions={openActions}
                />
              </CardRow>
            ))}
          </View>
        )}
      </Sheet>
      <RecordingActionSheet
        noteRecording={noteRecording}
        recording={actionTarget}
        onClose={() => setActionTarget(null)}
      />
    </>
  );
}
