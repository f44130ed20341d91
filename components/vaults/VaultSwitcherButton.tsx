import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { applyOpacity } from '@/constants/colors';
import { iconSizes, layout, radii, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/useTheme';
import { useVaultRecord } from '@/hooks/vaults/useVault';

import { SOURCE_ICONS } from './sourceIcons';

export function VaultSwitcherButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, source } = useVaultRecord();
  return (
    <Pressable
      aria-label={t('vaults.header.switcher', { name })}
      style={styles.pill}
      onPress={onPress}
    >
      <View style={styles.sourceIcon}>
        <Icon icon={SOURCE_ICONS[source]} size={iconSizes.sm} color="accent" />
      </View>
      <Text
        variant="rowTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      <Icon icon={ChevronDown} size={iconSizes.sm} color="text" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexShrink: 1,
    height: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: 'auto',
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accentFill, 0.35),
    backgroundColor: colors.raised,
  },
  sourceIcon: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.mutedFill,
  },
  name: { flexShrink: 1 },
}));
