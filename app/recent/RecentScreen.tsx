import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRowType } from '@/components/files/entryItems';
import { createRecentItems } from '@/components/files/recentItems';
import { RecentRow } from '@/components/files/RecentRow';
import { SyncableList } from '@/components/files/SyncableList';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { VaultHeader } from '@/components/vaults/VaultHeader';
import { spacing } from '@/constants/spacing';
import { useCreateNote } from '@/hooks/files/useCreateNote';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';

const MAX_RECENT_NOTE_COUNT = 100;

export function RecentScreen() {
  const { t } = useTranslation();
  const { createUntitledNote } = useCreateNote();
  const query = useVaultQuery(
    ['recentItems'],
    async ({ recents }) =>
      createRecentItems(
        await recents.listPinnedNotes(),
        await recents.listRecentNotes(MAX_RECENT_NOTE_COUNT),
      ),
    { refreshOn: ['entriesChanged', 'metadataChanged'] },
  );
  const items = query.data ?? [];

  function renderEmptyList() {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending) return <LoadingState />;
    return (
      <EmptyState
        icon={Clock}
        title={t('files.recent.emptyTitle')}
        message={t('files.recent.emptyMessage')}
        action={{ label: t('files.empty.action'), icon: Plus, onPress: () => createUntitledNote() }}
      />
    );
  }

  return (
    <Screen hasGradient>
      <VaultHeader />
      <SyncableList
        data={items}
        keyExtractor={({ entry }) => String(entry.id)}
        getItemType={getRowType}
        renderItem={({ item }) => <RecentRow item={item} />}
        ListHeaderComponent={
          <View style={items.length > 0 && styles.headerAboveSection}>
            <ScreenTitle title={t('common.tabs.Recent')} />
            <SyncNotice />
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ headerAboveSection: { marginBottom: -spacing.lg } });
