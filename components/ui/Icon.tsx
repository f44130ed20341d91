import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { iconSizes } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/**
 * A decorative icon. The control that contains it carries the label. Memoised, because each shape
 * of its SVG is a component.
 */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = iconSizes.lg,
  color = 'text',
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});
