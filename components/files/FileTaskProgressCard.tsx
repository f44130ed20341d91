import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useTabBarInset } from '@/hooks/navigation/useTabBar';
import { createThemedStyles } from '@/hooks/useTheme';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';

import { CREATE_BUTTON_HEIGHT } from './CreateButton';

/** Floats beside the create button during a bulk operation, and blocks no touch. */
export function FileTaskProgressCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarInset();
  const { data: progress } = useVaultQuery(['fileTaskProgress'], async (vault) =>
    vault.fileTasks.getProgress(),
  );
  if (!progress) return null;

  const { type, completedCount, totalCount } = progress;
  const label = t(`files.progress.${type}`);
  return (
    <View style={[styles.card, { bottom }]}>
      <View style={styles.labels}>
        <Text variant="label" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {label}
        </Text>
        <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('files.progress.count', { completedCount, totalCount })}
        </Text>
      </View>
      <ProgressBar label={label} progress={completedCount / totalCount} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  card: {
    position: 'absolute',
    left: spacing.lg,
    width: 230,
    minHeight: CREATE_BUTTON_HEIGHT,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
