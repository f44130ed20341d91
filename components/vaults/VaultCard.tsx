import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { CONDITION_STYLES } from '@/components/sync/conditionStyles';
import { Badge } from '@/components/ui/Badge';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import type { ListRowProps } from '@/components/ui/ListRow';
import { useLastSyncTime } from '@/hooks/sync/useSyncLabel';
import { useVisibleSyncValue } from '@/hooks/sync/useSyncStatus';
import { useVaultManagerState } from '@/hooks/vaults/useVault';
import type { OpenVault } from '@/services/vaults/openVault';
import { getVaultCondition } from '@/services/vaults/vaultCondition';
import type { VaultRecord } from '@/services/vaults/vaultRegistry';

import { SOURCE_ICONS } from './sourceIcons';

interface VaultCardProps extends Pick<ListRowProps, 'isSelected' | 'swipeActions' | 'onPress'> {
  record: VaultRecord;
}

export function VaultCard({ record, ...rowProps }: VaultCardProps) {
  const { t } = useTranslation();
  const vault = useVaultManagerState(({ openVaults }) => openVaults[record.id]);
  const sourceName = t(`vaults.source.${record.source}`);
  const icon = rowProps.isSelected ? Check : SOURCE_ICONS[record.source];
  const cardProps = { ...rowProps, icon, title: record.name };

  if (vault) return <OpenVaultCard {...cardProps} vault={vault} sourceName={sourceName} />;
  return (
    <ChoiceCard
      {...cardProps}
      subtitle={sourceName}
      trailing={<Badge label={t('vaults.unavailable')} tone="error" />}
    />
  );
}

interface OpenVaultCardProps extends ListRowProps {
  vault: OpenVault;
  sourceName: string;
}

function OpenVaultCard({ vault, sourceName, ...cardProps }: OpenVaultCardProps) {
  const { t } = useTranslation();
  const condition = useVisibleSyncValue(vault, getVaultCondition);
  const lastSyncTime = useLastSyncTime(vault) ?? t('vaults.notSyncedYet');
  return (
    <ChoiceCard
      {...cardProps}
      subtitle={`${sourceName} · ${lastSyncTime}`}
      trailing={
        <Badge label={t(`sync.label.${condition}`)} tone={CONDITION_STYLES[condition].tone} />
      }
    />
  );
}
