import { useTranslation } from 'react-i18next';

import { showFailureToast, showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useVault } from '@/hooks/vaults/useVault';
import type { NoteSession } from '@/services/notes/noteSession';
import type { Recording } from '@/services/recording/recording';
import { useSettingsStore } from '@/store/useSettingsStore';

/** Each action reports its own failure. */
export function useRecordingActions(session: NoteSession) {
  const { t } = useTranslation();
  const { platform, playback } = useAppServices();
  const { downloads, recordings } = useVault();

  function requestTranscript({ audio }: Recording) {
    const language = useSettingsStore.getState().transcriptionLanguage;
    recordings.transcription.requestTranscript(audio.id, language).catch(showFailureToast);
  }

  function shareAudio({ audio }: Recording) {
    downloads
      .fetchFile(audio.id)
      .then((path) => platform.systemUi.shareEntry(path))
      .catch(() => showToast({ message: t('recording.list.shareFailed'), tone: 'error' }));
  }

  function trashRecording(recording: Recording) {
    if (playback.store.getState().track?.audioId === recording.audio.id) playback.unload();
    const action = {
      label: t('common.undo'),
      onPress: () => recordings.restoreRecording(session, recording).catch(showFailureToast),
    };
    recordings
      .trashRecording(session, recording)
      .then(() => showToast({ message: t('recording.list.trashed'), action }), showFailureToast);
  }

  return { requestTranscript, shareAudio, trashRecording };
}
