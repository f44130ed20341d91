import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import type { ColorName } from '@/constants/colors';
import { layout, radii, spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** The active fill is inset, so that neighbouring active buttons stay apart. */
export function ToolbarButton({
  icon,
  label,
  color = 'text',
  isSelected,
  isDisabled,
  onPress,
}: ToolbarButtonProps) {
  const styles = useStyles();
  const enabledColor = isSelected ? 'accent' : color;
  return (
    <Pressable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      pressedScale={0.92}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.face, isSelected && styles.selected]}>
        <Icon icon={icon} color={isDisabled ? 'controlOutline' : enabledColor} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: layout.touchTarget, height: layout.touchTarget, padding: spacing.xs },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  selected: { backgroundColor: colors.highlight },
}));
