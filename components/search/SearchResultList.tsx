import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/spacing';
import { useTabBarInset } from '@/hooks/navigation/useTabBar';
import { useSearchMatches, type SearchMatches } from '@/hooks/search/useSearchResults';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { resetSearch, useSearchStore } from '@/store/useSearchStore';
import { useSettingsStore } from '@/store/useSettingsStore';

import { IncompleteIndexNotice } from './IncompleteIndexNotice';
import { SearchResultRow } from './SearchResultRow';

function NoResults() {
  const { t } = useTranslation();
  const { query, isTitleOnly, isExactPhrase } = useSearchStore();
  const hasOptions = isTitleOnly || isExactPhrase;
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.noResultsTitle')}
      message={t(hasOptions ? 'search.noResultsWithOptionsMessage' : 'search.noResultsMessage')}
      action={
        hasOptions
          ? { label: t('search.clearOptions'), onPress: () => resetSearch(query) }
          : undefined
      }
    />
  );
}

/** Memoised, so that a keystroke renders no row until its matches arrive. */
const MatchList = memo(function MatchList({ matches }: { matches: SearchMatches }) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset();
  const countLabel = t('search.resultCount', { count: matches.entryIds.length });
  useAnnouncement(countLabel);

  const listRef = useRef<FlashListRef<number>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [matches.searchKey]);

  return (
    <View role="region" aria-label={t('search.results')} style={styles.results}>
      <VirtualList
        ref={listRef}
        data={matches.entryIds}
        keyExtractor={String}
        renderItem={({ index }) => <SearchResultRow matches={matches} index={index} />}
        ListHeaderComponent={
          <>
            <IncompleteIndexNotice />
            <SectionHeader title={countLabel} />
          </>
        }
        ListEmptyComponent={NoResults}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.screenMargin, paddingBottom }}
      />
    </View>
  );
});

export function SearchResultList() {
  const { t } = useTranslation();
  const { query, isTitleOnly, isExactPhrase } = useSearchStore();
  const sort = useSettingsStore((settings) => settings.searchSort);
  const {
    data: matches,
    isError,
    refetch,
  } = useSearchMatches(query, { titleOnly: isTitleOnly, exact: isExactPhrase, sort });

  if (isError)
    return <ErrorState title={t('search.failedTitle')} onRetry={refetch} style={styles.error} />;
  if (!matches) return <LoadingState />;
  return <MatchList matches={matches} />;
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  error: { margin: spacing.screenMargin },
});
