import Captions from 'lucide-react-native/icons/captions';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { useFormatters } from '@/hooks/useFormatters';
import type { Recording } from '@/services/recording/recording';

interface RecordingActionSheetProps {
  noteRecording: NoteRecording;
  /** Null hides the sheet. */
  recording: Recording | null;
  onClose(): void;
}

export function RecordingActionSheet({
  noteRecording,
  recording,
  onClose,
}: RecordingActionSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { requestTranscript, shareAudio, trashRecording } = useRecordingActions(
    noteRecording.session,
  );

  const listActions = (target: Recording): SheetAction[] => [
    {
      label: t('recording.transcript.title'),
      icon: Captions,
      onPress: () => noteRecording.openTranscript(target.audio.id),
    },
    {
      label: t(`recording.transcript.${target.transcript ? 'transcribeAgain' : 'transcribe'}`),
      description: target.transcript ? t('recording.transcript.transcribeAgainHint') : undefined,
      icon: RefreshCw,
      onPress: () => requestTranscript(target),
    },
    { label: t('recording.list.share'), icon: Share, onPress: () => shareAudio(target) },
    {
      label: t('recording.list.trash'),
      icon: Trash,
      isDestructive: true,
      onPress: () => trashRecording(target),
    },
  ];

  return (
    <ActionSheet
      isVisible={recording !== null}
      onClose={onClose}
      title={recording ? formatDateTime(recording.startedAt) : ''}
      actions={recording ? listActions(recording) : []}
    />
  );
}
