import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

import { closeOpenSwipeRow } from '@/components/ui/SwipeRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/spacing';
import { useTabBarInset } from '@/hooks/navigation/useTabBar';
import { useAppServices } from '@/hooks/useAppServices';
import { useTheme } from '@/hooks/useTheme';
import { useVault } from '@/hooks/vaults/useVault';

/** FlashList would otherwise keep a note that sorts to the top just out of view. */
const MAINTAIN_POSITION_OPTIONS = { disabled: true };

interface SyncableListProps<Item> extends FlashListProps<Item> {
  /** The height of whatever floats above the tab bar. */
  extraBottomInset?: number;
}

/** The list of a tab. It scrolls clear of the tab bar, and pulling it down syncs the vault. */
export function SyncableList<Item>({
  extraBottomInset = 0,
  ...listProps
}: SyncableListProps<Item>) {
  const { colors } = useTheme();
  const { RefreshControl } = useAppServices().platform;
  const { sync } = useVault();
  const paddingBottom = useTabBarInset() + extraBottomInset;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  async function syncVault() {
    setIsRefreshing(true);
    await sync.syncNow();
    setIsRefreshing(false);
  }

  return (
    <VirtualList
      ref={listRef}
      contentContainerStyle={{ paddingHorizontal: spacing.screenMargin, paddingBottom }}
      maintainVisibleContentPosition={MAINTAIN_POSITION_OPTIONS}
      onScrollBeginDrag={closeOpenSwipeRow}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} tintColor={colors.accent} onRefresh={syncVault} />
      }
      {...listProps}
    />
  );
}
