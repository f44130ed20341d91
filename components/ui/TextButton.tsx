import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { iconSizes, layout, spacing } from '@/constants/spacing';
import { INLINE_MAX_FONT_SCALE } from '@/constants/typography';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
  trailingIcon?: LucideIcon;
  'aria-label'?: string;
}

/** An inline action. Negative margins keep its touch target from making the line taller. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
  trailingIcon,
  'aria-label': accessibilityLabel = label,
}: TextButtonProps) {
  return (
    <Pressable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Text variant="rowTitle" color={color} maxFontSizeMultiplier={INLINE_MAX_FONT_SCALE}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={iconSizes.sm} color={color} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
