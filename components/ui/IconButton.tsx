import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { layout, radii } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';

const VARIANT_COLORS = {
  plain: { fill: 'transparent', border: 'transparent', content: 'text' },
  muted: { fill: 'mutedFill', border: 'floatingBorder', content: 'text' },
  tinted: { fill: 'tint', border: 'cardBorder', content: 'accent' },
  filled: { fill: 'accentFill', border: 'transparent', content: 'onAccent' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by VoiceOver. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorName;
  size?: number;
  iconSize?: number;
  isDisabled?: boolean;
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = layout.touchTarget,
  iconSize,
  isDisabled = false,
  isSelected,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[isSelected ? 'tinted' : variant];

  return (
    <Pressable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={Math.max(0, (layout.touchTarget - size) / 2)}
      pressedScale={0.92}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      <Icon
        icon={icon}
        size={iconSize}
        color={isDisabled ? 'controlOutline' : (color ?? content)}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
