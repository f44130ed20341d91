import type { LucideIcon } from 'lucide-react-native';
import type { AccessibilityProps } from 'react-native';

import { layout, radii, spacing } from '@/constants/spacing';
import { INLINE_MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const CHIP_HEIGHT = 32;
const ICON_SIZE = 14;
const VERTICAL_HIT_SLOP = (layout.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string;
  onPress(): void;
  /** A count after the label. */
  detail?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  detail,
  icon,
  trailingIcon,
  isSelected,
  ...accessibilityProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Pressable
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={() => onPress()}
      style={[styles.chip, trailingIcon && styles.withTrailingIcon, isSelected && styles.selected]}
      {...accessibilityProps}
    >
      {icon && <Icon icon={icon} size={ICON_SIZE} color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={INLINE_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={INLINE_MAX_FONT_SCALE}>
          {detail}
        </Text>
      ) : null}
      {trailingIcon && <Icon icon={trailingIcon} size={ICON_SIZE} color={color} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: layout.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.input,
  },
  withTrailingIcon: { paddingRight: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
