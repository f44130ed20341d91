import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  caption?: string;
  trailing?: ReactNode;
}

/** The large title of a top-level screen. */
export function ScreenTitle({ title, caption, trailing }: ScreenTitleProps) {
  return (
    <View style={styles.container}>
      <View style={styles.titles}>
        <Text role="heading" variant="largeTitle" numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="textTertiary">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.cardGap,
  },
  titles: { flex: 1, gap: 2 },
});
