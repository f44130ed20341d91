import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getToneFill, NOTICE_FILL_OPACITY, type Tone } from '@/constants/colors';
import { iconSizes, radii, spacing } from '@/constants/spacing';
import { INLINE_MAX_FONT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TONE_ICONS } from './toneIcons';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, tone = 'accent', icon, action, style }: NoticeProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  // Text or a fill in the accent color would read as an error.
  const isInformational = tone === 'accent';
  const surfaceStyle = isInformational
    ? { backgroundColor: colors.mutedFill, borderColor: colors.divider }
    : {
        backgroundColor: getToneFill(colors, tone, NOTICE_FILL_OPACITY),
        borderColor: getToneFill(colors, tone, 0.2),
      };
  useAnnouncement(tone === 'error' ? message : null);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, isLargeText && styles.stacked, surfaceStyle, style]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} size={iconSizes.md} color={tone} />
      <Text
        variant="label"
        maxFontSizeMultiplier={INLINE_MAX_FONT_SCALE}
        color={isInformational ? 'textSecondary' : tone}
        style={!isLargeText && styles.message}
      >
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color={isInformational ? 'accent' : 'text'}
          onPress={action.onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  message: { flex: 1 },
});
