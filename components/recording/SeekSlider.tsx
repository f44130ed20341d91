import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { layout, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { formatOffset } from '@/services/recording/offsetFormat';
import { SKIP_INTERVAL_MS } from '@/services/recording/playback';

/** Long enough to keep the thumb of a disabled slider at its start. */
const UNKNOWN_DURATION_RANGE_MS = 3_600_000;

interface SeekSliderProps {
  positionMs: number;
  /** Null when the recording has no sidecar and its audio is not loaded. */
  durationMs: number | null;
  onSeek(positionMs: number): void;
}

export function SeekSlider({ positionMs, durationMs, onSeek }: SeekSliderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [drag, setDrag] = useState<{ startMs: number; currentMs: number } | null>(null);
  const elapsedMs = drag?.currentMs ?? positionMs;
  const elapsed = formatOffset(elapsedMs);
  const remaining = durationMs === null ? '' : `−${formatOffset(durationMs - elapsedMs)}`;

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the trait that enables VoiceOver's adjust gesture.
      accessibilityRole="adjustable"
      aria-label={t('recording.player.position')}
      aria-valuetext={t('recording.player.positionValue', {
        elapsed,
        duration: formatOffset(durationMs ?? 0),
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(positionMs + (nativeEvent.actionName === 'increment' ? 1 : -1) * SKIP_INTERVAL_MS)
      }
      style={styles.container}
    >
      <View aria-hidden>
        <Slider
          disabled={durationMs === null}
          // Constant during a drag, so that playback does not pull the thumb back. At least 1,
          // because the library treats 0 as an absent value.
          value={Math.max(1, drag?.startMs ?? positionMs)}
          maximumValue={durationMs || UNKNOWN_DURATION_RANGE_MS}
          tapToSeek
          thumbSize={14}
          thumbTintColor={colors.text}
          minimumTrackTintColor={colors.accentFill}
          maximumTrackTintColor={colors.floatingBorder}
          onSlidingStart={() => setDrag({ startMs: positionMs, currentMs: positionMs })}
          onValueChange={(currentMs) => setDrag((current) => current && { ...current, currentMs })}
          onSlidingComplete={(targetMs) => {
            setDrag(null);
            onSeek(targetMs);
          }}
          style={styles.slider}
        />
      </View>
      <View style={styles.times}>
        {[elapsed, remaining].map((time, index) => (
          <Text
            key={index}
            variant="timer"
            color="textTertiary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.time}
          >
            {time}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
  // The times overlap the lower part of the slider's touch target.
  slider: { height: layout.touchTarget, marginTop: -spacing.sm, marginBottom: -spacing.md },
  times: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'none' },
  time: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
});
