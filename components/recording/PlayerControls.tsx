import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { layout, radii, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import { useTranscriptionJob } from '@/hooks/recording/useTranscriptionJob';
import { useAppServices } from '@/hooks/useAppServices';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { IDLE_PLAYBACK_STATE } from '@/services/recording/playback';
import type { Recording } from '@/services/recording/recording';

import { PlayerCaption } from './PlayerCaption';
import { SeekSlider } from './SeekSlider';
import { SkipButton } from './SkipButton';

const PLAY_BUTTON_SIZE = 48;

interface PlayerControlsProps {
  noteRecording: NoteRecording;
  recording: Recording;
  trailingButton?: ReactNode;
}

/** One row at rest. A second row appears above it when there is more to show or control. */
export function PlayerControls({ noteRecording, recording, trailingButton }: PlayerControlsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { playback } = useAppServices();
  const playbackState = useStore(playback.store);
  const audioId = recording.audio.id;
  const job = useTranscriptionJob(audioId);

  const isLoaded = noteRecording.loadedAudioId === audioId;
  const { status, positionMs, durationMs } = isLoaded ? playbackState : IDLE_PLAYBACK_STATE;
  const isPlaying = status === 'playing';
  const playFrom = (offsetMs: number) => noteRecording.playFrom({ audioId, offsetMs });
  const seekTo = (offsetMs: number) => (isLoaded ? playback.seekTo(offsetMs) : playFrom(offsetMs));
  const skipBy = (deltaMs: number) => seekTo(positionMs + deltaMs);

  return (
    <View role="group" aria-label={t('recording.player.label')} style={styles.player}>
      {(isLoaded || job !== null || noteRecording.recordingCount > 1) && (
        <View style={styles.row}>
          <PlayerCaption
            noteRecording={noteRecording}
            recording={recording}
            status={status}
            job={job}
          />
          <SkipButton direction="back" onSkip={skipBy} />
          <SkipButton direction="forward" onSkip={skipBy} />
        </View>
      )}
      <View style={styles.row}>
        {status === 'loading' ? (
          <ActivityIndicator aria-hidden color={colors.onAccent} style={styles.spinner} />
        ) : (
          <IconButton
            variant="filled"
            size={PLAY_BUTTON_SIZE}
            icon={isPlaying ? Pause : Play}
            label={t(isPlaying ? 'recording.player.pause' : 'recording.player.play')}
            onPress={() => (isPlaying ? playback.pause() : playFrom(positionMs))}
          />
        )}
        <SeekSlider
          positionMs={positionMs}
          durationMs={durationMs ?? recording.sidecar?.durationMs ?? null}
          onSeek={seekTo}
        />
        <Pressable
          aria-label={t('recording.player.speed', { rate: playbackState.rate })}
          onPress={() => playback.cycleRate()}
          style={styles.rateButton}
        >
          <Text variant="rowTitle" color="textSecondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {playbackState.rate}×
          </Text>
        </Pressable>
        {trailingButton}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  player: {
    width: '100%',
    maxWidth: layout.floatingBarMaxWidth,
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: PLAY_BUTTON_SIZE / 2 + spacing.sm,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  spinner: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
  rateButton: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
