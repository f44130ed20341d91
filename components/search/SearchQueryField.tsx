import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { InputHandle } from '@/components/ui/InputBox';
import { SearchField } from '@/components/ui/SearchField';
import { useSearchActions } from '@/hooks/search/useSearchActions';
import { MAX_QUERY_LENGTH } from '@/services/search/searchQuery';
import { updateSearch, useSearchStore } from '@/store/useSearchStore';

export function SearchQueryField() {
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
    <SearchField
      ref={fieldRef}
      label={t('search.fieldLabel')}
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChangeText={(text) => updateSearch({ query: text })}
      onSubmitEditing={saveRecentSearch}
    />
  );
}
