import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchOptionChips } from '@/components/search/SearchOptionChips';
import { SearchResultList } from '@/components/search/SearchResultList';
import { SearchSuggestions } from '@/components/search/SearchSuggestions';
import type { InputHandle } from '@/components/ui/InputBox';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { VaultHeader } from '@/components/vaults/VaultHeader';
import { spacing } from '@/constants/spacing';
import { useSearchActions } from '@/hooks/search/useSearchActions';
import { MAX_QUERY_LENGTH } from '@/services/search/searchQuery';
import { updateSearch, useSearchStore } from '@/store/useSearchStore';

export function SearchScreen() {
  const { t } = useTranslation();
  const { query, isFocusRequested } = useSearchStore();
  const { saveRecentSearch } = useSearchActions();
  const isScreenFocused = useIsFocused();
  const fieldRef = useRef<InputHandle>(null);

  useEffect(() => {
    if (!isFocusRequested || !isScreenFocused) return;
    fieldRef.current?.focus();
    updateSearch({ isFocusRequested: false });
  }, [isFocusRequested, isScreenFocused]);

  return (
    <Screen hasGradient>
      <VaultHeader />
      <View style={styles.controls}>
        <SearchField
          ref={fieldRef}
          label={t('search.fieldLabel')}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={(text) => updateSearch({ query: text })}
          onSubmitEditing={saveRecentSearch}
        />
        <SearchOptionChips />
      </View>
      {query.trim() === '' ? <SearchSuggestions /> : <SearchResultList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing.sm },
});
