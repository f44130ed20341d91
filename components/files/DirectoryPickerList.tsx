import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getRowPosition } from '@/components/ui/CardRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/spacing';
import { useDirectoryListing } from '@/hooks/files/useDirectoryListing';
import { getBaseName } from '@/services/files/paths';

import { formatDirectoryCounts, getEntryTile } from './entryAppearance';
import { getRowType } from './entryItems';

interface DirectoryPickerListProps {
  directoryPath: string;
  canOpen(directoryPath: string): boolean;
  onOpen(directoryPath: string): void;
}

/** The subdirectories of `directoryPath`. */
export function DirectoryPickerList({ directoryPath, canOpen, onOpen }: DirectoryPickerListProps) {
  const { t } = useTranslation();
  const listing = useDirectoryListing(directoryPath);
  if (listing.isError) return <ErrorState onRetry={listing.refetch} />;
  if (listing.isPending) return <LoadingState />;

  const directories = listing.data?.directories ?? [];
  return (
    <VirtualList
      data={directories}
      keyExtractor={(directory) => String(directory.id)}
      getItemType={(_directory, index) => getRowType(getRowPosition(index, directories.length))}
      renderItem={({ item: directory, index }) => (
        <ListRow
          hasChevron
          title={getBaseName(directory.path)}
          subtitle={formatDirectoryCounts(t, directory.counts)}
          isDisabled={!canOpen(directory.path)}
          onPress={() => onOpen(directory.path)}
          {...getEntryTile(directory)}
          {...getRowPosition(index, directories.length)}
        />
      )}
      ListEmptyComponent={
        <Text variant="bodySmall" color="textTertiary" style={styles.emptyMessage}>
          {t('files.moving.noDirectories')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ emptyMessage: { padding: spacing.xxl, textAlign: 'center' } });
