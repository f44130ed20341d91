import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';

import { BackButton } from './BackButton';
import { HeaderFade } from './HeaderFade';
import { Text } from './Text';

interface PushedHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Replaces the default, which pops the screen. */
  onBack?(): void;
}

export function PushedHeader({ title, subtitle, actions, onBack }: PushedHeaderProps) {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.side}>
          <BackButton onPress={onBack} />
        </View>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="section"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.text}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="textTertiary"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              style={styles.text}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={[styles.side, styles.actions]}>{actions}</View>
      </View>
      <HeaderFade />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  // Leaves room for two icon buttons on either side at 375 pt.
  titles: { maxWidth: '50%' },
  text: { textAlign: 'center' },
});
