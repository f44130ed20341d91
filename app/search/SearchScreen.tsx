import { StyleSheet, View } from 'react-native';

import { SearchOptionChips } from '@/components/search/SearchOptionChips';
import { SearchQueryField } from '@/components/search/SearchQueryField';
import { SearchResultList } from '@/components/search/SearchResultList';
import { SearchSuggestions } from '@/components/search/SearchSuggestions';
import { Screen } from '@/components/ui/Screen';
import { VaultHeader } from '@/components/vaults/VaultHeader';
import { spacing } from '@/constants/spacing';
import { useSearchStore } from '@/store/useSearchStore';

function SearchContent() {
  const hasQuery = useSearchStore(({ query }) => query.trim() !== '');
  return hasQuery ? <SearchResultList /> : <SearchSuggestions />;
}

export function SearchScreen() {
  return (
    <Screen hasGradient>
      <VaultHeader />
      <View style={styles.controls}>
        <SearchQueryField />
        <SearchOptionChips />
      </View>
      <SearchContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing.sm },
});
