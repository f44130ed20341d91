import FolderIcon from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { getRowPosition } from '@/components/ui/CardRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { Footnote } from '@/components/vaults/Footnote';
import { spacing } from '@/constants/spacing';
import type { RootScreenProps } from '@/hooks/navigation/useAppNavigation';
import { usePageContentStyle } from '@/hooks/usePageContentStyle';
import { useDrivePicker } from '@/hooks/vaults/useDrivePicker';

export function OneDrivePickerScreen({ route }: RootScreenProps<'OneDrivePicker'>) {
  const { t } = useTranslation();
  const contentStyle = usePageContentStyle();
  const { listing, selection, ...picker } = useDrivePicker(route.params.credentialKey);
  const directories = listing.data ?? [];

  function renderEmptyList() {
    if (listing.isPending) return <LoadingState />;
    if (listing.isError)
      return <ErrorState message={t('vaults.drivePicker.loadFailed')} onRetry={listing.refetch} />;
    return (
      <EmptyState
        icon={FolderOpen}
        title={t('vaults.drivePicker.emptyTitle')}
        message={t('vaults.drivePicker.emptyMessage')}
      />
    );
  }

  return (
    <Screen>
      <PushedHeader
        title={t('vaults.drivePicker.title')}
        subtitle={picker.pathNames.slice(-2).join(' / ')}
        onBack={picker.isAtRoot ? undefined : picker.openParent}
      />
      <VirtualList
        key={picker.directoryId}
        data={directories}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item, index }) => (
          <ListRow
            {...getRowPosition(index, directories.length)}
            hasChevron
            icon={FolderIcon}
            iconTone="accent"
            title={item.name}
            subtitle={t('files.itemCount', { count: item.childCount })}
            onPress={() => picker.openDirectory(item)}
          />
        )}
      />
      <View style={[contentStyle, styles.footer]}>
        {selection.isError && <Notice tone="error" message={t('vaults.drivePicker.loadFailed')} />}
        <Footnote icon={ShieldCheck} text={t('vaults.drivePicker.footnote')} />
        <Button
          label={t('vaults.drivePicker.use')}
          isBusy={selection.isPending}
          isDisabled={!listing.isSuccess}
          onPress={selection.mutate}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.sm },
  footer: { flexGrow: 0, gap: spacing.sm, paddingTop: spacing.sm },
});
