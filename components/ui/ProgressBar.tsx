import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '@/constants/spacing';
import { durationsMs } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. NaN, as from 0 of 0, shows an empty bar. */
  progress: number;
  /** Read by VoiceOver. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: durationsMs.progress }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accentFill },
}));
