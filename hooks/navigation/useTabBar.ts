import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '@/constants/spacing';
import { useTabBarStore } from '@/store/useTabBarStore';

/** The distance from the window's bottom edge to the bottom of a floating bar. */
export function useFloatingBarOffset(): number {
  // The pill may overlap the top of the inset and still clear the home indicator.
  return Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.md);
}

/** The bottom padding that lets a tab's content scroll clear of the tab bar. */
export function useTabBarInset(): number {
  return useFloatingBarOffset() + layout.floatingBarHeight + spacing.cardGap;
}

/** Hides the tab bar while `isHidden` is true and the calling screen is focused. */
export function useHideTabBar(isHidden: boolean): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isHidden || !isFocused) return;
    useTabBarStore.setState({ isHidden: true });
    return () => useTabBarStore.setState({ isHidden: false });
  }, [isHidden, isFocused]);
}
