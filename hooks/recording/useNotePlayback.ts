import { useCallback, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useVault } from '@/hooks/vaults/useVault';
import { getNoteTitle } from '@/services/files/paths';
import type { NoteSession } from '@/services/notes/noteSession';
import type { PlaybackTarget } from '@/services/recording/recording';

/** A note view that remounts, as when an iPad window is resized, must not replay its target. */
const playedTargets = new WeakSet<PlaybackTarget>();

/** Plays audio on behalf of one note view, until that view unmounts. */
export function useNotePlayback(session: NoteSession, initialTarget?: PlaybackTarget) {
  const { t } = useTranslation();
  const { playback, recorder } = useAppServices();
  const { downloads } = useVault();
  const ownerId = useId();
  const loadedAudioId = useStore(playback.store, ({ track }) =>
    track?.ownerId === ownerId ? track.audioId : null,
  );

  const playFrom = useCallback(
    ({ audioId, offsetMs }: PlaybackTarget) => {
      if (recorder.store.getState().active) {
        showToast({ message: t('recording.player.unavailableWhileRecording'), tone: 'warning' });
        return;
      }
      const title = getNoteTitle(session.getState().entry.path);
      const fetchFile = () => downloads.fetchFile(audioId);
      void playback.play({ ownerId, audioId, title, fetchFile }, offsetMs);
    },
    [downloads, ownerId, playback, recorder, session, t],
  );

  useEffect(() => {
    if (!initialTarget || playedTargets.has(initialTarget)) return;
    playedTargets.add(initialTarget);
    playFrom(initialTarget);
  }, [initialTarget, playFrom]);

  useEffect(
    () => () => {
      if (playback.store.getState().track?.ownerId === ownerId) playback.unload();
    },
    [ownerId, playback],
  );

  return { loadedAudioId, playFrom };
}
