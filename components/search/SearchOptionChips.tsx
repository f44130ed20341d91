import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import Folder from 'lucide-react-native/icons/folder';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { spacing } from '@/constants/spacing';
import { updateSearch, useSearchStore } from '@/store/useSearchStore';
import { updateSettings, useSettingsStore } from '@/store/useSettingsStore';

const SORT_OPTIONS = [
  { value: 'relevance', icon: Sparkles },
  { value: 'modified', icon: Clock },
  { value: 'title', icon: ArrowDownAZ },
  { value: 'directory', icon: Folder },
] as const;

export function SearchOptionChips() {
  const { t } = useTranslation();
  const isTitleOnly = useSearchStore((search) => search.isTitleOnly);
  const isExactPhrase = useSearchStore((search) => search.isExactPhrase);
  const sort = useSettingsStore((settings) => settings.searchSort);
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const sortLabel = t(`search.sorts.${sort}`);

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="switch"
          aria-checked={isTitleOnly}
          label={t('search.titleOnly')}
          isSelected={isTitleOnly}
          onPress={() => updateSearch({ isTitleOnly: !isTitleOnly })}
        />
        <Chip
          role="switch"
          aria-checked={isExactPhrase}
          label={t('search.exactPhrase')}
          isSelected={isExactPhrase}
          onPress={() => updateSearch({ isExactPhrase: !isExactPhrase })}
        />
        <View style={styles.sort}>
          <Chip
            isSelected
            aria-label={t('search.sortButton', { sort: sortLabel })}
            label={sortLabel}
            trailingIcon={ChevronDown}
            onPress={() => setIsSortSheetVisible(true)}
          />
        </View>
      </ScrollView>
      <PickerSheet
        isVisible={isSortSheetVisible}
        title={t('search.sortTitle')}
        options={SORT_OPTIONS.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`search.sorts.${value}`),
          description: t(`search.sortDescriptions.${value}`),
        }))}
        value={sort}
        onChange={(searchSort) => updateSettings({ searchSort })}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.screenMargin },
  chips: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.md,
    paddingBottom: 6,
  },
  sort: { marginLeft: 'auto' },
});
