import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { MenuRow } from '@/components/ui/MenuRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/spacing';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { formatDirectoryPath } from '@/i18n/formatters';
import type { VaultEntry } from '@/services/files/fileStore';
import { getNoteTitle, getParentPath } from '@/services/files/paths';

/** A virtualized list has no intrinsic height, so the sheet is sized from this estimate. */
const ESTIMATED_ROW_HEIGHT = 54;

export function TemplateList({ onSelect }: { onSelect(template: VaultEntry): void }) {
  const { t } = useTranslation();
  const rowHeight = ESTIMATED_ROW_HEIGHT * Math.max(useWindowDimensions().fontScale, 1);
  const query = useVaultQuery(['templates'], (vault) => vault.templates.listTemplates());
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (!query.data) return <LoadingState />;

  const { directoryPath, templates } = query.data;
  if (templates.length === 0) {
    const message = directoryPath
      ? t('files.templates.emptyMessage', { directory: directoryPath })
      : t('files.templates.noDirectoryMessage');
    return (
      <EmptyState icon={LayoutTemplate} title={t('files.templates.emptyTitle')} message={message} />
    );
  }

  function renderTemplate({ item: template }: { item: VaultEntry }) {
    const subdirectoryPath = getParentPath(template.path).slice(directoryPath.length + 1);
    return (
      <View style={styles.row}>
        <MenuRow
          icon={LayoutTemplate}
          label={getNoteTitle(template.path)}
          description={formatDirectoryPath(subdirectoryPath)}
          onPress={() => onSelect(template)}
        />
      </View>
    );
  }

  return (
    <View style={[styles.list, { height: templates.length * rowHeight }]}>
      <VirtualList
        data={templates}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderTemplate}
      />
    </View>
  );
}

// The list would otherwise clip the pressed highlight, which extends beyond a MenuRow's content.
const styles = StyleSheet.create({
  list: { flexShrink: 1, marginHorizontal: -spacing.md },
  row: { paddingHorizontal: spacing.md },
});
