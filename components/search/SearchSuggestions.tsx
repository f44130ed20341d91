import ChevronDown from 'lucide-react-native/icons/chevron-down';
import History from 'lucide-react-native/icons/history';
import TextSearch from 'lucide-react-native/icons/text-search';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { useTabBarInset } from '@/hooks/navigation/useTabBar';
import { useSearchActions } from '@/hooks/search/useSearchActions';
import { useFormatters } from '@/hooks/useFormatters';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { formatTagQuery } from '@/services/search/searchQuery';
import { showQuickOpen } from '@/store/useQuickOpenStore';
import { resetSearch, updateSearch } from '@/store/useSearchStore';

import { IncompleteIndexNotice } from './IncompleteIndexNotice';

const INITIAL_TAG_COUNT = 24;

function RecentSearches({ queries }: { queries: readonly string[] }) {
  const { t } = useTranslation();
  const { saveRecentSearch, clearRecentSearches } = useSearchActions();

  function rerunSearch(query: string) {
    Keyboard.dismiss();
    updateSearch({ query });
    saveRecentSearch();
  }

  if (queries.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('search.recentSearches')}
        action={{ label: t('search.clearRecentSearches'), onPress: clearRecentSearches }}
      />
      <View style={styles.chips}>
        {queries.map((query) => (
          <Chip key={query} icon={History} label={query} onPress={() => rerunSearch(query)} />
        ))}
      </View>
    </>
  );
}

function Tags({ tags }: { tags: readonly { name: string; noteCount: number }[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(INITIAL_TAG_COUNT);

  if (tags.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('search.tags')} />
      <View style={styles.chips}>
        {tags.slice(0, visibleCount).map(({ name, noteCount }) => (
          <Chip
            key={name}
            aria-label={t('search.tagLabel', { name, count: noteCount })}
            label={`#${name}`}
            detail={formatNumber(noteCount)}
            onPress={() => resetSearch(formatTagQuery(name))}
          />
        ))}
        {tags.length > visibleCount && (
          <Chip
            isSelected
            label={t('search.showMoreTags')}
            trailingIcon={ChevronDown}
            onPress={() => setVisibleCount(visibleCount * 2)}
          />
        )}
      </View>
    </>
  );
}

/** What the Search screen shows while its field is empty. */
export function SearchSuggestions() {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset();
  const { data: queries } = useVaultQuery(
    ['recentSearches'],
    (vault) => vault.recentSearches.listSearches(),
    { refreshOn: ['metadataChanged'] },
  );
  const { data: tags } = useVaultQuery(['tags'], (vault) => vault.tags.listTags());

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <IncompleteIndexNotice />
      <View style={styles.card}>
        <ListRow
          isFirst
          isLast
          hasChevron
          icon={Zap}
          iconTone="accent"
          title={t('search.quickOpen.title')}
          subtitle={t('search.quickOpen.description')}
          subtitleLineCount={0}
          onPress={showQuickOpen}
        />
      </View>
      <RecentSearches queries={queries ?? []} />
      <Tags tags={tags ?? []} />
      {queries?.length === 0 && tags?.length === 0 && (
        <EmptyState
          icon={TextSearch}
          title={t('search.introTitle')}
          message={t('search.introMessage')}
          style={styles.card}
        />
      )}
      <Text variant="caption" color="textTertiary" style={styles.hint}>
        {t('search.filterHint')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin },
  card: { marginVertical: spacing.sm },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
    paddingBottom: spacing.sm,
  },
  hint: { marginTop: spacing.md },
});
