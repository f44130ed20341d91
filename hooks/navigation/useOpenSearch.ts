import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';

import { setSidebarHidden } from '@/store/useNotePaneStore';
import { resetSearch, updateSearch } from '@/store/useSearchStore';

import { useAppNavigation } from './useAppNavigation';

/** Shows the Search tab with the results of `query`, or with its field focused. */
export function useOpenSearch(): (query?: string) => void {
  const navigation = useAppNavigation();

  return useCallback(
    (query) => {
      if (query === undefined) updateSearch({ isFocusRequested: true });
      else resetSearch(query);
      setSidebarHidden(false);
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Search' }));
    },
    [navigation],
  );
}
