import { LinearGradient } from 'expo-linear-gradient';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { applyOpacity } from '@/constants/colors';
import { layout, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

const HINT_ICON_SIZE = 14;
const SCROLL_STEP = 6 * layout.touchTarget;

/** A row of buttons that fades into a chevron while more of them are off screen to the right. */
export function ToolbarScrollView({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hiddenWidth = contentWidth - viewportWidth - scrollOffset;

  function scrollForward(): void {
    scrollViewRef.current?.scrollTo({ x: scrollOffset + Math.min(hiddenWidth, SCROLL_STEP) });
  }

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="always"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollsToTop={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
      >
        {children}
      </ScrollView>
      {hiddenWidth > spacing.sm && (
        // VoiceOver scrolls to the hidden buttons by itself.
        <Pressable accessible={false} onPress={scrollForward} style={styles.hint}>
          <LinearGradient
            colors={[applyOpacity(colors.raised, 0), colors.raised]}
            locations={[0, 0.3]}
            start={[0, 0]}
            end={[1, 0]}
            style={styles.fade}
          >
            <Icon icon={ChevronRight} size={HINT_ICON_SIZE} color="textTertiary" />
          </LinearGradient>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hint: { position: 'absolute', top: 0, right: 0, bottom: 0, width: spacing.xl },
  fade: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
