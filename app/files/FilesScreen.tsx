import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BreadcrumbHeader } from '@/components/files/BreadcrumbHeader';
import { CREATE_BUTTON_HEIGHT } from '@/components/files/CreateButton';
import { CreateMenu } from '@/components/files/CreateMenu';
import { DirectoryEmptyState } from '@/components/files/DirectoryEmptyState';
import { DirectoryListRow } from '@/components/files/DirectoryListRow';
import { DirectoryTitle } from '@/components/files/DirectoryTitle';
import { createEntryItems, getRowType } from '@/components/files/entryItems';
import { SelectionBar } from '@/components/files/SelectionBar';
import { SelectionHeader } from '@/components/files/SelectionHeader';
import { SyncableList } from '@/components/files/SyncableList';
import { TrashLinkRow } from '@/components/files/TrashLinkRow';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Screen } from '@/components/ui/Screen';
import { VaultHeader } from '@/components/vaults/VaultHeader';
import { spacing } from '@/constants/spacing';
import { useDirectoryListing } from '@/hooks/files/useDirectoryListing';
import { useEntrySelection } from '@/hooks/files/useEntrySelection';
import type { FilesScreenProps } from '@/hooks/navigation/useAppNavigation';

export function FilesScreen({ route }: FilesScreenProps<'Directory'>) {
  const { directoryPath } = route.params;
  const isRoot = directoryPath === '';
  const query = useDirectoryListing(directoryPath);
  const listing = query.data;
  const { entries, items } = useMemo(() => {
    const groups = listing ? [listing.directories, listing.notes, listing.attachments] : [];
    return { entries: groups.flat(), items: createEntryItems(groups) };
  }, [listing]);
  const selection = useEntrySelection(entries);
  const { selectedIds, toggleEntry } = selection;

  function renderHeader() {
    if (selectedIds) return <SelectionHeader selection={selection} />;
    return isRoot ? <VaultHeader /> : <BreadcrumbHeader segments={directoryPath.split('/')} />;
  }

  return (
    <View style={styles.container}>
      <Screen hasGradient>
        {renderHeader()}
        <SyncableList
          data={items}
          extraBottomInset={CREATE_BUTTON_HEIGHT + spacing.cardGap}
          keyExtractor={({ entry }) => String(entry.id)}
          getItemType={getRowType}
          renderItem={({ item }) => (
            <DirectoryListRow
              item={item}
              isChecked={selectedIds?.has(item.entry.id)}
              onToggle={toggleEntry}
            />
          )}
          ListHeaderComponent={
            <>
              <DirectoryTitle directoryPath={directoryPath} noteCount={listing?.noteCount} />
              <SyncNotice />
            </>
          }
          ListEmptyComponent={<DirectoryEmptyState directoryPath={directoryPath} listing={query} />}
          ListFooterComponent={listing && isRoot ? <TrashLinkRow /> : null}
        />
      </Screen>
      {selectedIds && <SelectionBar selection={selection} />}
      {!selectedIds && listing !== null && <CreateMenu directoryPath={directoryPath} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
