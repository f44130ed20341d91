import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BreadcrumbHeader } from '@/components/files/BreadcrumbHeader';
import { EmptyTrashButton } from '@/components/files/EmptyTrashButton';
import { getRowType } from '@/components/files/entryItems';
import { SyncableList } from '@/components/files/SyncableList';
import { TrashRow } from '@/components/files/TrashRow';
import { SyncNotice } from '@/components/sync/SyncNotice';
import type { Action } from '@/components/ui/action';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { getRowPosition } from '@/components/ui/CardRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useEntryActions } from '@/hooks/files/useEntryActions';
import { useFormatters } from '@/hooks/useFormatters';
import { useVault } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { TrashItem } from '@/services/trash/trash';

export function TrashScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { trash } = useVault();
  const { restoreEntries } = useEntryActions();
  const query = useVaultQuery(['trashItems'], (vault) => vault.trash.listItems());
  const [menuItem, setMenuItem] = useState<TrashItem | null>(null);
  const [itemToDelete, setItemToDelete] = useState<TrashItem | null>(null);
  const items = query.data ?? [];

  function getItemActions(item: TrashItem): Action[] {
    return [
      {
        label: t('files.trash.restore'),
        icon: RotateCcw,
        onPress: () => restoreEntries([item.entry]),
      },
      {
        label: t('files.trash.deletePermanently'),
        icon: Trash2,
        isDestructive: true,
        onPress: () => setItemToDelete(item),
      },
    ];
  }

  function renderEmptyList() {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending) return <LoadingState />;
    return (
      <EmptyState
        icon={Trash2}
        title={t('files.trash.emptyTitle')}
        message={t('files.trash.explanation')}
      />
    );
  }

  return (
    <Screen hasGradient>
      <BreadcrumbHeader segments={[t('files.trash.title')]} />
      <SyncableList
        data={items}
        keyExtractor={({ entry }) => String(entry.id)}
        getItemType={(_item, index) => getRowType(getRowPosition(index, items.length))}
        renderItem={({ item, index }) => (
          <TrashRow
            item={item}
            swipeActions={getItemActions(item)}
            onPress={() => setMenuItem(item)}
            {...getRowPosition(index, items.length)}
          />
        )}
        ListHeaderComponent={
          <>
            <ScreenTitle
              title={t('files.trash.title')}
              caption={items.length > 0 ? t('files.itemCount', { count: items.length }) : undefined}
              trailing={<EmptyTrashButton itemCount={items.length} />}
            />
            <SyncNotice />
          </>
        }
        ListEmptyComponent={renderEmptyList()}
      />
      <ActionSheet
        isVisible={menuItem !== null}
        title={menuItem?.name ?? ''}
        subtitle={
          menuItem?.sidecar
            ? t('files.trash.deletedAt', { date: formatDateTime(menuItem.sidecar.deletedAt) })
            : t('files.trash.unknownOrigin')
        }
        actions={menuItem ? getItemActions(menuItem) : []}
        onClose={() => setMenuItem(null)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={itemToDelete !== null}
        title={t('files.trash.deleteTitle', { name: itemToDelete?.name })}
        message={t('files.trash.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => itemToDelete && trash.deleteEntries([itemToDelete.entry.id])}
        onClose={() => setItemToDelete(null)}
      />
    </Screen>
  );
}
