import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderFade } from '@/components/ui/HeaderFade';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { layout, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import type { EntrySelection } from '@/hooks/files/useEntrySelection';

export function SelectionHeader({ selection }: { selection: EntrySelection }) {
  const { t } = useTranslation();
  const { selectedEntries, isAllSelected, toggleAll, endSelection } = selection;
  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon={X}
          variant="muted"
          label={t('files.selection.cancel')}
          onPress={endSelection}
        />
        <Text
          role="heading"
          variant="section"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.count}
        >
          {t('files.selection.count', { count: selectedEntries.length })}
        </Text>
        <TextButton
          label={t(isAllSelected ? 'files.selection.deselectAll' : 'files.selection.selectAll')}
          onPress={toggleAll}
        />
      </View>
      <HeaderFade />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
  },
  count: { flexGrow: 1 },
});
