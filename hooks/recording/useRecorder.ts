import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useAppServices';
import type { NoteSession } from '@/services/notes/noteSession';

const METER_INTERVAL_MS = 100;
const METER_SAMPLE_COUNT = 28;

export function useRecorderStatus() {
  return useStore(useAppServices().recorder.store, ({ status }) => status);
}

export function useIsRecordingIn(session: NoteSession): boolean {
  return useStore(useAppServices().recorder.store, ({ active }) => active?.session === session);
}

export function useIsRecordingInVault(vaultId: string): boolean {
  return useStore(useAppServices().recorder.store, ({ active }) => active?.vault.id === vaultId);
}

export function useStopRecording(): () => void {
  const { platform, recorder } = useAppServices();
  return () => {
    // iOS mutes haptics while the microphone is in use, so the feedback follows the stop.
    void recorder.stop().then(() => platform.haptics.playImpact());
  };
}

/** The captured duration and the latest input levels, oldest first. Idle in the background. */
export function useCaptureMeter(): { durationMs: number; levels: number[] } {
  const { platform, recorder } = useAppServices();
  const isRecording = useRecorderStatus() === 'recording';
  const [isForeground, setIsForeground] = useState(true);
  const [meter, setMeter] = useState(() => ({
    durationMs: recorder.getCaptureStatus().durationMs,
    levels: new Array<number>(METER_SAMPLE_COUNT).fill(0),
  }));

  useEffect(
    () => platform.lifecycle.addListener((state) => setIsForeground(state === 'foreground')),
    [platform],
  );

  useEffect(() => {
    if (!isRecording || !isForeground) return;
    const timer = setInterval(() => {
      const { durationMs, level } = recorder.getCaptureStatus();
      setMeter(({ levels }) => ({ durationMs, levels: [...levels.slice(1), level] }));
    }, METER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRecording, isForeground, recorder]);

  return meter;
}
