import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ListRowProps } from '@/components/ui/ListRow';
import { spacing } from '@/constants/spacing';
import { useOpenEntry } from '@/hooks/files/useOpenEntry';
import { useFormatters } from '@/hooks/useFormatters';

import type { EntryItem } from './entryItems';
import { EntryRow } from './EntryRow';
import { SelectionMark } from './SelectionMark';
import { useSwipeActions } from './useSwipeActions';

interface DirectoryListRowProps {
  item: EntryItem;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  onToggle(entryId: number): void;
}

export const DirectoryListRow = memo(function DirectoryListRow({
  item,
  isChecked,
  onToggle,
}: DirectoryListRowProps) {
  const { t } = useTranslation();
  const { formatListDate } = useFormatters();
  const openEntry = useOpenEntry();
  const { entry } = item;
  const isDirectory = entry.kind === 'directory';
  const { renameAction, copyAction, moveAction, deleteAction } = useSwipeActions(entry);
  const swipeActions = [renameAction, copyAction, moveAction, deleteAction];

  const modeProps: Partial<ListRowProps> =
    isChecked === undefined
      ? {
          swipeActions,
          hasChevron: isDirectory,
          longPressLabel: t('files.selection.start'),
          onPress: () => openEntry(entry),
        }
      : {
          swipeActions: [],
          role: 'checkbox',
          'aria-checked': isChecked,
          isSelected: isChecked,
          leading: <SelectionMark isChecked={isChecked} />,
          onPress: () => onToggle(entry.id),
        };

  return (
    <View style={item.isLast && styles.lastRow}>
      <EntryRow
        {...item}
        {...modeProps}
        detail={isDirectory ? undefined : formatListDate(entry.modifiedAt)}
        onLongPress={() => onToggle(entry.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({ lastRow: { paddingBottom: spacing.cardGap } });
