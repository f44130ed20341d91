import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRowPosition } from '@/components/ui/CardRow';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { formatDirectoryPath } from '@/i18n/formatters';
import { getNoteTitle, getParentPath } from '@/services/files/paths';

interface PathListProps<Item> {
  items: readonly Item[];
  title?: string;
  maxRowCount?: number;
  getRowProps?(item: Item): Partial<ListRowProps>;
}

/** The first rows of a list of files, and a count of the rest. Renders nothing when empty. */
export function PathList<Item extends { path: string }>({
  items,
  title,
  maxRowCount = 30,
  getRowProps,
}: PathListProps<Item>) {
  const { t } = useTranslation();
  const visibleItems = items.slice(0, maxRowCount);
  if (items.length === 0) return null;

  return (
    <View>
      {title && <SectionHeader title={title} />}
      {visibleItems.map((item, index) => (
        <ListRow
          key={index}
          {...getRowPosition(index, visibleItems.length)}
          icon={FileText}
          title={getNoteTitle(item.path)}
          subtitle={formatDirectoryPath(getParentPath(item.path)) || undefined}
          {...getRowProps?.(item)}
        />
      ))}
      {items.length > maxRowCount && (
        <Text variant="caption" color="textTertiary" style={styles.remainingCount}>
          {t('sync.remainingCount', { count: items.length - maxRowCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  remainingCount: { marginTop: spacing.sm, textAlign: 'center' },
});
