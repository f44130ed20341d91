import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Search from 'lucide-react-native/icons/search';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/ui/AppMark';
import { getRowPosition } from '@/components/ui/CardRow';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { useCreateNote } from '@/hooks/files/useCreateNote';
import { useOpenSearch } from '@/hooks/navigation/useOpenSearch';
import { showQuickOpen } from '@/store/useQuickOpenStore';

/** The ways to open a note, with their keyboard shortcuts. */
export function EmptyNotePane() {
  const { t } = useTranslation();
  const { createUntitledNote, openDailyNote } = useCreateNote();
  const openSearch = useOpenSearch();
  const rows: ListRowProps[] = [
    {
      title: t('files.createMenu.note'),
      icon: FilePlus,
      detail: '⌘ N',
      onPress: () => createUntitledNote(),
    },
    { title: t('files.createMenu.dailyNote'), icon: CalendarDays, onPress: () => openDailyNote() },
    { title: t('search.quickOpen.title'), icon: Zap, detail: '⌘ O', onPress: showQuickOpen },
    { title: t('search.fieldLabel'), icon: Search, detail: '⌘ F', onPress: () => openSearch() },
  ];

  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      contentContainerStyle={styles.content}
    >
      <AppMark size={56} />
      <View>
        <Text role="heading" variant="sheetTitle" style={styles.text}>
          {t('common.notePane.emptyTitle')}
        </Text>
        <Text variant="bodySmall" color="textSecondary" style={styles.text}>
          {t('common.notePane.emptyMessage')}
        </Text>
      </View>
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <ListRow key={index} {...row} {...getRowPosition(index, rows.length)} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  text: { textAlign: 'center' },
  rows: { width: '100%', maxWidth: 400, marginTop: spacing.sm },
});
