import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layout } from '@/constants/spacing';

const CHEVRON_WIDTH = 20;
const CHEVRON_ICON_SIZE = 14;

/** Spaces its buttons so that a whole number of them is visible. A chevron points to the rest. */
export function ToolbarScrollView({ children: buttons }: { children: ReactElement[] }) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(0);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const isOverflowing = width > 0 && width < buttons.length * layout.touchTarget;
  const viewportWidth = width - CHEVRON_WIDTH;
  const visibleCount = Math.floor(viewportWidth / layout.touchTarget);
  const slotWidth = isOverflowing ? viewportWidth / visibleCount : layout.touchTarget;
  const nextIndex = firstVisibleIndex + visibleCount;
  const isAtEnd = nextIndex >= buttons.length;

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="always"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollsToTop={false}
        snapToInterval={slotWidth}
        decelerationRate="fast"
        scrollEventThrottle={50}
        contentContainerStyle={[styles.content, { width: buttons.length * slotWidth }]}
        onScroll={({ nativeEvent }) =>
          setFirstVisibleIndex(Math.round(nativeEvent.contentOffset.x / slotWidth))
        }
      >
        {buttons}
      </ScrollView>
      {isOverflowing && (
        // VoiceOver scrolls to the hidden buttons by itself.
        <Pressable
          accessible={false}
          onPress={() =>
            scrollViewRef.current?.scrollTo({ x: isAtEnd ? 0 : nextIndex * slotWidth })
          }
          style={styles.chevron}
        >
          <Icon
            icon={isAtEnd ? ChevronLeft : ChevronRight}
            size={CHEVRON_ICON_SIZE}
            color="textTertiary"
          />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  content: { justifyContent: 'space-around' },
  chevron: { width: CHEVRON_WIDTH, justifyContent: 'center' },
});
