import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { iconSizes, layout, radii, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

type ButtonColors = Record<'fill' | 'border' | 'content', ColorName>;

const VARIANT_COLORS = {
  filled: { fill: 'accentFill', border: 'transparent', content: 'onAccent' },
  outline: { fill: 'transparent', border: 'accent', content: 'accent' },
  tinted: { fill: 'tint', border: 'cardBorder', content: 'accent' },
  muted: { fill: 'mutedFill', border: 'transparent', content: 'text' },
  plain: { fill: 'transparent', border: 'transparent', content: 'accent' },
  destructive: { fill: 'error', border: 'transparent', content: 'onAccent' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = {
  fill: 'mutedFill',
  border: 'transparent',
  content: 'textTertiary',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  style,
  'aria-label': accessibilityLabel = label,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, border, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} size={iconSizes.md} color={content} />}
      <Text variant={isCompact ? 'rowTitle' : 'button'} color={content} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: layout.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
