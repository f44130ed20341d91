import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { getToneFill, type Colors, type Tone } from '@/constants/colors';
import { iconSizes, radii } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

export type TileTone = Tone | 'muted';

interface IconTileProps {
  icon: LucideIcon;
  tone?: TileTone;
  isLarge?: boolean;
}

function getTileFill(colors: Colors, tone: TileTone): string {
  if (tone === 'muted') return colors.mutedFill;
  return tone === 'accent' ? colors.tint : getToneFill(colors, tone, 0.1);
}

export function IconTile({ icon, tone = 'accent', isLarge = false }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: getTileFill(colors, tone) }]}
    >
      <Icon
        icon={icon}
        size={isLarge ? iconSizes.lg : iconSizes.md}
        color={tone === 'muted' ? 'textSecondary' : tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 48, height: 48, borderRadius: radii.control },
});
