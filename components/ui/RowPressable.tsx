import { Pressable as NativePressable } from 'react-native';

import { spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import type { PressableProps } from './Pressable';

interface RowPressableProps extends Omit<PressableProps, 'pressedScale'> {
  isSelected?: boolean;
}

/** The padded touch area of a row. It highlights while pressed and allocates no animation. */
export function RowPressable({ isSelected, style, ...pressableProps }: RowPressableProps) {
  const styles = useStyles();
  const isInteractive = Boolean(pressableProps.onPress);
  return (
    <NativePressable
      role={isInteractive ? 'button' : undefined}
      aria-selected={isSelected}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        pressed && isInteractive && styles.pressed,
        style,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  selected: { backgroundColor: colors.tint },
  pressed: { backgroundColor: colors.mutedFill },
}));
