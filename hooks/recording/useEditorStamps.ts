import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { EditorStamp } from '@/editor/messages';
import { useAppServices } from '@/hooks/useAppServices';
import { useVault } from '@/hooks/vaults/useVault';
import type { NoteSession } from '@/services/notes/noteSession';
import { formatOffset } from '@/services/recording/offsetFormat';
import { findCurrentItem, type Recording } from '@/services/recording/recording';

/** `recordings` is undefined while they load. */
export function useEditorStamps(
  session: NoteSession,
  recordings: readonly Recording[] | undefined,
  loadedAudioId: number | null,
) {
  const { playback } = useAppServices();
  const noteStamps = useVault().recordings.getNoteStamps(session);
  const stamps = useStore(noteStamps.store, (state) => state.stamps);

  useEffect(() => {
    if (recordings) void noteStamps.setRecordings(recordings);
  }, [noteStamps, recordings]);

  // Positions change with every keystroke, so they are read on demand instead of rendered.
  const getEditorStamps = useCallback((): EditorStamp[] => {
    if (stamps.length === 0) return [];
    return noteStamps
      .listStamps()
      .map(({ id, position, offsetMs }) => ({ id, position, label: formatOffset(offsetMs) }));
  }, [noteStamps, stamps]);

  const playingStampId = useStore(playback.store, ({ positionMs }) => {
    if (loadedAudioId === null) return null;
    const loadedStamps = stamps.filter((stamp) => stamp.audioId === loadedAudioId);
    return findCurrentItem(loadedStamps, positionMs)?.id ?? null;
  });

  return { stamps, getEditorStamps, playingStampId };
}
