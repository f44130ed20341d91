import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useIsRecordingIn } from '@/hooks/recording/useRecorder';
import type { NoteSession } from '@/services/notes/noteSession';
import { registerVisibleBanner } from '@/store/useRecordingBannerStore';

import { RecorderControls } from './RecorderControls';
import { UnsavedRecordingNotice } from './UnsavedRecordingNotice';

/** Sits under a note's header, and shows the recorder while it records in that note. */
export function RecordingBanner({ session }: { session: NoteSession }) {
  const isRecording = useIsRecordingIn(session);
  const isVisible = useIsFocused() && isRecording;

  useLayoutEffect(() => (isVisible ? registerVisibleBanner() : undefined), [isVisible]);

  return isRecording ? <RecorderControls /> : <UnsavedRecordingNotice />;
}
