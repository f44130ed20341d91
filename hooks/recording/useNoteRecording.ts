import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useVault } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { VaultEntry } from '@/services/files/fileStore';
import type { NoteSession } from '@/services/notes/noteSession';
import type { PlaybackTarget, Recording } from '@/services/recording/recording';
import { useSettingsStore } from '@/store/useSettingsStore';

import { useEditorStamps } from './useEditorStamps';
import { useNotePlayback } from './useNotePlayback';
import { useIsRecordingIn, useRecorderStatus, useStopRecording } from './useRecorder';

const NO_RECORDINGS: Recording[] = [];

export type NoteRecording = ReturnType<typeof useNoteRecording>;

/** Connects one note view to the recorder, the player and the note's line stamps. */
export function useNoteRecording(session: NoteSession, initialTarget?: PlaybackTarget) {
  const { t } = useTranslation();
  const { platform, playback, recorder } = useAppServices();
  const vault = useVault();
  const noteId = useStore(session.store, ({ entry }) => entry.id);
  const isRecording = useIsRecordingIn(session);
  const isRecorderIdle = useRecorderStatus() === 'idle';
  const stopRecording = useStopRecording();
  const [visibleSheet, setVisibleSheet] = useState<'recordings' | 'transcript' | null>(null);
  const [chosenAudioId, setChosenAudioId] = useState<number | null>(null);

  const { data: recordings } = useVaultQuery(
    ['recordings', noteId],
    (openVault) => openVault.recordings.listRecordings(session),
    { refreshOn: ['entriesChanged'] },
  );
  const { loadedAudioId, playFrom } = useNotePlayback(session, initialTarget);
  const { stamps, ...editorStamps } = useEditorStamps(session, recordings, loadedAudioId);
  const selectedAudioId = loadedAudioId ?? chosenAudioId;

  function startRecording() {
    if (!isRecorderIdle) {
      showToast({ message: t('recording.alreadyRecording'), tone: 'warning' });
      return;
    }
    platform.haptics.playImpact();
    setChosenAudioId(null);
    const language = useSettingsStore.getState().transcriptionLanguage;
    void recorder.start({ vault, noteId, language });
  }

  function seekToStamp(stampId: string) {
    const stamp = stamps.find(({ id }) => id === stampId);
    if (stamp && stamp.audioId !== null)
      playFrom({ audioId: stamp.audioId, offsetMs: stamp.offsetMs });
  }

  function openTranscript(audioId: number) {
    if (loadedAudioId !== audioId) playback.unload();
    setChosenAudioId(audioId);
    setVisibleSheet('transcript');
  }

  return {
    ...editorStamps,
    session,
    isRecording,
    isSeekable: isRecorderIdle,
    recordings: recordings ?? NO_RECORDINGS,
    recordingCount: recordings?.length ?? 0,
    /** The recording in the player: the newest, until another is played or chosen. */
    selectedRecording:
      recordings?.find(({ audio }) => audio.id === selectedAudioId) ?? recordings?.at(-1),
    loadedAudioId,
    visibleSheet,
    toggleRecording: isRecording ? stopRecording : startRecording,
    playFrom,
    playAudio: (audio: Pick<VaultEntry, 'id'>) => playFrom({ audioId: audio.id, offsetMs: 0 }),
    seekToStamp,
    openTranscript,
    openRecordings: () => setVisibleSheet('recordings'),
    closeSheet: () => setVisibleSheet(null),
  };
}
