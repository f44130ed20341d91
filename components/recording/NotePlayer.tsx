import Captions from 'lucide-react-native/icons/captions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { layout, spacing } from '@/constants/spacing';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';

import { PlayerControls } from './PlayerControls';

/** The player under a note. Absent when the note has no recording, and during any recording. */
export function NotePlayer({ noteRecording }: { noteRecording: NoteRecording }) {
  const { t } = useTranslation();
  const { selectedRecording, isSeekable, openTranscript } = noteRecording;
  if (!selectedRecording || !isSeekable) return null;

  return (
    <View style={styles.container}>
      <PlayerControls
        noteRecording={noteRecording}
        recording={selectedRecording}
        trailingButton={
          <IconButton
            variant="tinted"
            icon={Captions}
            label={t('recording.transcript.title')}
            onPress={() => openTranscript(selectedRecording.audio.id)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: layout.floatingBarMargin, paddingTop: spacing.xs },
});
