import { StyleSheet, View } from 'react-native';

import { getToneFill, BADGE_FILL_OPACITY, type Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: getToneFill(colors, tone, BADGE_FILL_OPACITY) }]}
    >
      <Text
        variant="badge"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
