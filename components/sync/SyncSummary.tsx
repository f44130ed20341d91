import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { useLastSyncTime, useSyncLabel } from '@/hooks/sync/useSyncLabel';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useVault, useVaultRecord } from '@/hooks/vaults/useVault';
import { getVaultCondition } from '@/services/vaults/vaultCondition';

import { CONDITION_STYLES } from './conditionStyles';

export function SyncSummary() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const status = useSyncStatus();
  const label = useSyncLabel();
  const time = useLastSyncTime(useVault());
  const { source } = useVaultRecord();
  const condition = getVaultCondition(status);
  const { progress, downloadedCount, errorCode } = status;

  function getDetail() {
    if (condition === 'authError') return t(`sync.notice.authError.${source}`);
    if (condition === 'offline' || condition === 'waitingForWifi')
      return t(`sync.notice.${condition}`);
    if (errorCode) return t(`sync.error.${errorCode}`);
    return condition === 'ready' && downloadedCount > 0
      ? t('sync.downloadedCount', { count: downloadedCount })
      : null;
  }
  const detail = getDetail();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {!isLargeText && <IconTile isLarge {...CONDITION_STYLES[condition]} />}
        <View style={styles.labels}>
          <Text variant="cardTitle">{condition === 'ready' ? t('sync.upToDate') : label}</Text>
          <Text variant="caption" color="textTertiary">
            {time ? t('sync.lastSyncedAt', { time }) : t('vaults.notSyncedYet')}
          </Text>
        </View>
      </View>
      {progress && (
        <ProgressBar progress={progress.completedCount / progress.totalCount} label={label} />
      )}
      {detail && (
        <Text variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
