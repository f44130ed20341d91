import { StyleSheet, View } from 'react-native';

import { SearchOptionChips } from '@/components/search/SearchOptionChips';
import { SearchQueryField } from '@/components/search/SearchQueryField';
import { SearchResultList } from '@/components/search/SearchResultList';
import { SearchSuggestions } from '@/components/search/SearchSuggestions';
import { Screen } from '@/components/ui/Screen';
import { VaultHeader } from '@/components/vaults/VaultHeader';
import { spacing } from '@/constants/spacing';
import { useSearchStore } from '@/store/useSearchStore';

export function SearchScreen() {
  const hasQuery = useSearchStore(({ query }) => query.trim() !== '');
  return (
    <Screen hasGradient>
      <VaultHeader />
      <View style={styles.controls}>
        <SearchQueryField />
        <SearchOptionChips />
      </View>
      {hasQuery ? <SearchResultList /> : <SearchSuggestions />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing.sm },
});
