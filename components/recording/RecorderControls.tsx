import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { iconSizes, layout, radii, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import {
  useCaptureMeter,
  useRecorderStatus,
  useStopRecording,
} from '@/hooks/recording/useRecorder';
import { useAppServices } from '@/hooks/useAppServices';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { formatOffset } from '@/services/recording/offsetFormat';

import { LevelMeter } from './LevelMeter';

/** The timer, pause and stop of the recording in progress. `children` replace the level meter. */
export function RecorderControls({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { recorder } = useAppServices();
  const status = useRecorderStatus();
  const stopRecording = useStopRecording();
  const { durationMs, levels } = useCaptureMeter();
  if (status === 'idle') return null;

  const isRecording = status === 'recording';
  const statusLabel = t(`recording.status.${status}`);
  const statusView = isRecording ? (
    <LevelMeter levels={levels} />
  ) : (
    <Text variant="label" color="textSecondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
      {statusLabel}
    </Text>
  );

  return (
    <View style={styles.container}>
      <View style={styles.pill}>
        <View style={[styles.dot, !isRecording && styles.inactiveDot]} />
        <Text
          role="timer"
          aria-label={`${statusLabel}, ${formatOffset(durationMs)}`}
          variant="timer"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {formatOffset(durationMs)}
        </Text>
        <View style={styles.center}>{children ?? statusView}</View>
        {status === 'saving' ? (
          <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
        ) : (
          <>
            <IconButton
              variant="muted"
              icon={isRecording ? Pause : Mic}
              iconSize={iconSizes.md}
              label={t(isRecording ? 'recording.pauseRecording' : 'recording.resumeRecording')}
              onPress={() => (isRecording ? recorder.pause() : recorder.resume())}
            />
            <IconButton
              variant="filled"
              icon={Square}
              iconSize={iconSizes.sm}
              label={t('recording.stopRecording')}
              onPress={stopRecording}
            />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    alignItems: 'center',
    paddingHorizontal: layout.floatingBarMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  pill: {
    width: '100%',
    maxWidth: layout.floatingBarMaxWidth,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.screenMargin,
    paddingRight: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.raised,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accentFill },
  inactiveDot: { backgroundColor: colors.controlOutline },
  center: { flex: 1, paddingHorizontal: spacing.xs },
  spinner: { width: layout.touchTarget },
}));
