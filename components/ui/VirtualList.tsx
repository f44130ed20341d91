import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** FlashList's default on iOS. In a browser it would render twice as far beyond the screen. */
const DRAW_DISTANCE = 250;

const ItemCountContext = createContext({ current: 0 });

function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const itemCountRef = use(ItemCountContext);

  function handleLayout(event: LayoutChangeEvent) {
    if (index < itemCountRef.current) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/**
 * A FlashList whose `data` can shrink safely. FlashList 2.3 throws when the layout event of a
 * removed index arrives late: https://github.com/Shopify/flash-list/issues/2291
 */
export function VirtualList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  const itemCount = listProps.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList CellRendererComponent={Cell} drawDistance={DRAW_DISTANCE} {...listProps} />
    </ItemCountContext>
  );
}
