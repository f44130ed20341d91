import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radii } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

/** A scrolling waveform. With Reduce Motion, a row of dots that fills to the latest level. */
export function LevelMeter({ levels }: { levels: readonly number[] }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const filledCount = (levels.at(-1) ?? 0) * levels.length;

  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            isMotionReduced
              ? index >= filledCount && styles.unfilledBar
              : { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: {
    width: '100%',
    maxWidth: 200,
    height: MAX_BAR_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {
    width: 2.5,
    height: MIN_BAR_HEIGHT,
    flexShrink: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
  unfilledBar: { backgroundColor: colors.floatingBorder },
}));
