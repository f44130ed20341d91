import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import { INLINE_MAX_FONT_SCALE } from '@/constants/typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  caption?: string;
  /** Shares the caption's line, so that the title has the full width. */
  trailing?: ReactNode;
}

/** The large title of a top-level screen. */
export function ScreenTitle({ title, caption, trailing }: ScreenTitleProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <Text role="heading" variant="largeTitle" numberOfLines={2}>
        {title}
      </Text>
      <View style={isLargeText ? styles.stacked : styles.captionLine}>
        {caption ? (
          <Text
            variant="caption"
            color="textTertiary"
            maxFontSizeMultiplier={INLINE_MAX_FONT_SCALE}
            style={!isLargeText && styles.caption}
          >
            {caption}
          </Text>
        ) : null}
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs, paddingBottom: spacing.cardGap },
  captionLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  stacked: { alignItems: 'flex-start', gap: spacing.sm },
  caption: { flex: 1 },
});
