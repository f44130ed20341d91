import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { layout, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import type { LabeledJob } from '@/hooks/recording/useTranscriptionJob';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlaybackState } from '@/services/recording/playback';
import type { Recording } from '@/services/recording/recording';

const ICON_SIZE = 14;

interface PlayerCaptionProps {
  noteRecording: NoteRecording;
  recording: Recording;
  status: PlaybackState['status'];
  job: LabeledJob | null;
}

/** Names the recording and its most urgent state, and opens the list of recordings. */
export function PlayerCaption({ noteRecording, recording, status, job }: PlayerCaptionProps) {
  const { t } = useTranslation();
  const { formatBytes, formatDateTime } = useFormatters();
  const { recordings, visibleSheet, openRecordings } = noteRecording;

  const hasPlaybackFailed = status === 'downloadFailed' || status === 'unplayable';
  const playbackLabel =
    hasPlaybackFailed || status === 'loading' ? t(`recording.player.${status}`) : null;
  const isWarning = playbackLabel ? hasPlaybackFailed : Boolean(job?.failure);
  useAnnouncement(hasPlaybackFailed ? playbackLabel : null);

  function getDefaultLabel() {
    const total = recordings.length;
    if (total > 1) {
      return t('recording.player.ordinal', { ordinal: recordings.indexOf(recording) + 1, total });
    }
    const areStampsVisible = visibleSheet !== 'transcript' && recording.sidecar?.stamps.length;
    return areStampsVisible
      ? t('recording.player.stampHint')
      : formatBytes(recording.audio.sizeBytes);
  }

  return (
    <Pressable
      accessibilityHint={t('recording.list.title')}
      onPress={openRecordings}
      style={styles.caption}
    >
      <View style={styles.line}>
        <Text
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.text}
        >
          {formatDateTime(recording.startedAt)}
        </Text>
        <Icon icon={ChevronsUpDown} size={ICON_SIZE} color="textTertiary" />
      </View>
      <View style={styles.line}>
        {isWarning && <Icon icon={CircleAlert} size={ICON_SIZE} color="warning" />}
        <Text
          variant="caption"
          color={isWarning ? 'warning' : 'textTertiary'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.text}
        >
          {playbackLabel ?? job?.statusLabel ?? getDefaultLabel()}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  caption: {
    flex: 1,
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
