import { FlashList } from '@shopify/flash-list';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useVaultQuery } from '@/hooks/useVaultQuery';
import type { VaultEntry } from '@/services/files/fileStore';

import { createEntryItems } from './entryItems';
import { EntryRow } from './EntryRow';

export function TemplateList({ onSelect }: { onSelect(template: VaultEntry): void }) {
  const { t } = useTranslation();
  const query = useVaultQuery(['templates'], (vault) => vault.templates.listTemplates());
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (!query.data) return <LoadingState />;

  const { directoryPath, templates } = query.data;
  const emptyMessage = directoryPath
    ? t('files.templates.emptyMessage', { directory: directoryPath })
    : t('files.templates.noDirectoryMessage');

  return (
    <FlashList
      data={createEntryItems([templates])}
      keyExtractor={({ entry }) => String(entry.id)}
      renderItem={({ item }) => (
        <EntryRow
          {...item}
          hasChevron
          icon={LayoutTemplate}
          iconTone="accent"
          isSelected={false}
          onPress={() => onSelect(item.entry)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={LayoutTemplate}
          title={t('files.templates.emptyTitle')}
          message={emptyMessage}
        />
      }
    />
  );
}
