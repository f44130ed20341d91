import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompare from 'lucide-react-native/icons/git-compare';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useConflictList } from '@/hooks/sync/useConflictList';
import { useSyncValue } from '@/hooks/sync/useSyncStatus';
import { useDeferredCall } from '@/hooks/useDeferredCall';
import { useReconnectVault } from '@/hooks/vaults/useReconnectVault';
import { useVault, useVaultRecord } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { isSyncRunning } from '@/services/sync/syncStatus';

import { MassDeletionSheet } from './MassDeletionSheet';
import { PathList } from './PathList';
import { SyncSummary } from './SyncSummary';

export function SyncStatusSheet({ isVisible, onClose }: SheetControlProps) {
  const { t } = useTranslation();
  const vault = useVault();
  const record = useVaultRecord();
  const state = useSyncValue(vault, (status) => status.state);
  const massDeletion = useSyncValue(vault, (status) => status.massDeletion);
  const { reconnectVault } = useReconnectVault(record);
  const { deferCall, runDeferredCall } = useDeferredCall(reconnectVault);

  function requestReconnect() {
    deferCall();
    onClose();
  }

  const footer =
    state === 'authError' ? (
      <Button label={t(`sync.notice.reconnect.${record.source}`)} onPress={requestReconnect} />
    ) : (
      <Button
        label={t('sync.syncNow')}
        icon={RefreshCw}
        variant="tinted"
        isBusy={isSyncRunning({ state })}
        onPress={() => void vault.sync.syncNow()}
      />
    );

  return (
    <>
      <Sheet
        isVisible={isVisible && !massDeletion}
        title={t('sync.title')}
        subtitle={`${record.name} · ${t(`vaults.source.${record.source}`)}`}
        footer={footer}
        onClose={onClose}
        onDismissed={runDeferredCall}
      >
        <SyncDetails onNavigate={onClose} />
      </Sheet>
      <MassDeletionSheet
        isVisible={isVisible && massDeletion !== null}
        paths={massDeletion?.paths ?? []}
        onClose={onClose}
      />
    </>
  );
}

function SyncDetails({ onNavigate }: { onNavigate(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const vault = useVault();
  const failures = useSyncValue(vault, (status) => status.failures);
  const conflictCopies = useConflictList().map(({ copy }) => copy);
  const pendingChanges = useVaultQuery(['pendingChanges'], ({ sync }) => sync.listPendingChanges());
  const failedPaths = new Set(failures.map(({ path }) => path));

  function openConflict(entryId: number) {
    onNavigate();
    navigation.navigate('Conflict', { entryId });
  }

  return (
    <>
      <SyncSummary />
      <PathList
        title={t('sync.sections.failures')}
        items={failures}
        getRowProps={({ code }) => ({
          icon: CircleAlert,
          iconTone: 'error',
          subtitle: t(`sync.error.${code}`),
          subtitleLineCount: 0,
          trailing: (
            <TextButton label={t('common.retry')} onPress={() => void vault.sync.syncNow()} />
          ),
        })}
      />
      <PathList
        title={t('sync.sections.conflicts')}
        items={conflictCopies}
        getRowProps={({ id }) => ({
          icon: GitCompare,
          iconTone: 'warning',
          hasChevron: true,
          onPress: () => openConflict(id),
        })}
      />
      <PathList
        title={t('sync.sections.pending')}
        items={pendingChanges.data?.filter(({ path }) => !failedPaths.has(path)) ?? []}
        getRowProps={() => ({ icon: CloudUpload })}
      />
    </>
  );
}
