import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { useIndexPendingCount } from '@/hooks/search/useSearchResults';
import { useFormatters } from '@/hooks/useFormatters';
import { useVaultStorage } from '@/hooks/vaults/useVaultStorage';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function StorageGroup() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { usage, cacheClearing, indexRebuild } = useVaultStorage();
  const pendingCount = useIndexPendingCount();

  return (
    <SettingsGroup title={t('settings.storage.title')}>
      <SettingsRow
        isFirst
        icon={HardDrive}
        title={t('settings.storage.used')}
        subtitle={t('settings.storage.usedDescription')}
        detail={usage && formatBytes(usage.totalBytes)}
      />
      <SettingsRow
        icon={BrushCleaning}
        title={t('settings.storage.clearCache')}
        subtitle={t('settings.storage.clearCacheDescription')}
        detail={usage && formatBytes(usage.cacheBytes)}
        isBusy={cacheClearing.isPending}
        onPress={() => cacheClearing.mutate()}
      />
      <SettingsRow
        isLast
        icon={DatabaseZap}
        title={t('settings.storage.rebuildIndex')}
        subtitle={
          indexRebuild.isPending && pendingCount > 0
            ? t('settings.storage.rebuildProgress', { count: pendingCount })
            : t('settings.storage.rebuildIndexDescription')
        }
        isBusy={indexRebuild.isPending}
        onPress={() => indexRebuild.mutate()}
      />
    </SettingsGroup>
  );
}
