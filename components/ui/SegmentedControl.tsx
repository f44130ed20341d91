import { View } from 'react-native';

import { radii, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

import { Pressable } from './Pressable';
import { Text } from './Text';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** Read by VoiceOver. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isHorizontal = !useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isHorizontal && styles.horizontalTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isHorizontal && styles.horizontalSegment,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { padding: TRACK_PADDING, borderRadius: radii.control, backgroundColor: colors.mutedFill },
  horizontalTrack: { flexDirection: 'row' },
  segment: {
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  horizontalSegment: { flex: 1 },
  selected: { backgroundColor: colors.accentFill },
}));
