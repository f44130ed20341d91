import type { UseQueryResult } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderX from 'lucide-react-native/icons/folder-x';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { spacing } from '@/constants/spacing';
import { useCreateNote } from '@/hooks/files/useCreateNote';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useVault } from '@/hooks/vaults/useVault';
import type { DirectoryListing } from '@/services/browsing/vaultBrowser';

interface DirectoryEmptyStateProps {
  directoryPath: string;
  listing: UseQueryResult<DirectoryListing | null>;
}

/** Explains why `directoryPath` has no rows. */
export function DirectoryEmptyState({ directoryPath, listing }: DirectoryEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sync } = useVault();
  const { failures, lastSyncAt, progress } = useSyncStatus();
  const { createUntitledNote } = useCreateNote();
  const isRoot = directoryPath === '';

  if (listing.isError) return <ErrorState onRetry={listing.refetch} />;
  if (listing.isPending) return <LoadingState />;
  if (listing.data === null) {
    return (
      <EmptyState
        icon={FolderX}
        title={t('files.empty.missingTitle')}
        message={t('files.empty.missingMessage')}
        action={{ label: t('files.empty.missingAction'), onPress: navigation.popToTop }}
      />
    );
  }
  const listFailure = failures.find(
    ({ operation, path }) => operation === 'list' && path === directoryPath,
  );
  if (listFailure) {
    return (
      <EmptyState
        icon={FolderX}
        title={t('files.empty.unreadableTitle')}
        message={t(`sync.error.${listFailure.code}`)}
        action={{ label: t('common.retry'), onPress: () => sync.syncNow() }}
        style={styles.card}
      />
    );
  }
  if (isRoot && lastSyncAt === null) {
    if (progress) return <LoadingState message={t('files.empty.listing')} />;
    return (
      <EmptyState
        icon={CloudDownload}
        title={t('files.empty.unsyncedTitle')}
        message={t('files.empty.unsyncedMessage')}
        action={{ label: t('sync.syncNow'), onPress: () => sync.syncNow() }}
        style={styles.card}
      />
    );
  }

  return (
    <EmptyState
      icon={FolderOpen}
      title={t(isRoot ? 'files.empty.rootTitle' : 'files.empty.directoryTitle')}
      message={t(isRoot ? 'files.empty.rootMessage' : 'files.empty.directoryMessage')}
      action={{
        label: t('files.empty.action'),
        icon: Plus,
        onPress: () => createUntitledNote(directoryPath),
      }}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.cardGap } });
