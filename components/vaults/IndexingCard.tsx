import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRowContent } from '@/components/ui/ListRowContent';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/spacing';
import { INLINE_MAX_FONT_SCALE } from '@/constants/typography';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';
import { useVaultRecord } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';

import { SOURCE_ICONS } from './sourceIcons';

function useIndexedNoteCount(): number {
  const { data = 0 } = useVaultQuery(['indexedNoteCount'], async ({ index, sync }) => {
    const pendingCount = await index.getPendingCount();
    return Math.max(0, sync.getStatus().readNoteCount - pendingCount);
  });
  return data;
}

export function IndexingCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, source } = useVaultRecord();
  const { state, progress, foundNoteCount, readNoteCount } = useSyncStatus();

  const isRunning = state === 'indexing' || state === 'ready';
  const indexedCount = useIndexedNoteCount();
  // Reading a note and indexing it each count for half.
  const completedFraction =
    foundNoteCount > 0 ? (readNoteCount + indexedCount) / (2 * foundNoteCount) : 0;
  const progressLabel =
    progress?.phase === 'listing'
      ? t('vaults.indexing.listing')
      : t('vaults.indexing.percent', { percent: Math.floor(completedFraction * 100) });

  return (
    <Card style={styles.card}>
      <View>
        <ListRowContent
          isLarge
          icon={SOURCE_ICONS[source]}
          iconTone="accent"
          title={name}
          subtitle={t(`vaults.source.${source}`)}
        />
      </View>
      <View style={styles.group}>
        <Text variant="sheetTitle" role="heading">
          {t(isRunning ? 'vaults.indexing.title' : 'vaults.indexing.stoppedTitle')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(isRunning ? 'vaults.indexing.message' : 'vaults.indexing.stoppedMessage')}
        </Text>
      </View>
      <View style={styles.row}>
        <Counter label={t('vaults.indexing.found')} count={foundNoteCount} />
        <Counter label={t('vaults.indexing.read')} count={readNoteCount} />
      </View>
      <View style={styles.group}>
        <ProgressBar progress={completedFraction} label={t('vaults.indexing.title')} />
        <Text variant="caption" color="textTertiary">
          {progressLabel}
        </Text>
      </View>
    </Card>
  );
}

function Counter({ label, count }: { label: string; count: number }) {
  const styles = useStyles();
  const formattedCount = useFormatters().formatNumber(count);
  return (
    <View accessible aria-label={`${label}: ${formattedCount}`} style={styles.counter}>
      <Text variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
        {formattedCount}
      </Text>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={INLINE_MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.screenMargin, padding: spacing.screenMargin, borderRadius: radii.panel },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  group: { gap: spacing.sm },
  counter: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.mutedFill,
  },
}));
