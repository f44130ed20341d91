import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Text } from './Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
}

export function SheetHeader({ title, subtitle, headerAction }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="sheetTitle"
          numberOfLines={3}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="bodySmall"
            color="textSecondary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {headerAction}
    </View>
  );
}

export interface SheetBodyProps {
  children?: ReactNode;
  /** False when the children contain their own list. */
  isScrollable?: boolean;
  /** Stays in view below the scrolling content, unless it would leave that too little height. */
  footer?: ReactNode;
}

export function SheetBody({ children, isScrollable = true, footer }: SheetBodyProps) {
  const isLargeText = useIsLargeText();
  const isCompactHeight = useIsCompactHeight();
  const isFooterInline = isScrollable && (isLargeText || isCompactHeight);

  return (
    <>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
          {footer && isFooterInline && <View style={styles.inlineFooter}>{footer}</View>}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.flexibleContent]}>{children}</View>
      )}
      {footer && !isFooterInline && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.cardGap,
  },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screenMargin },
  flexibleContent: { flexGrow: 1, flexShrink: 1 },
  footer: { paddingTop: spacing.screenMargin },
  inlineFooter: { gap: spacing.md, paddingTop: spacing.sm },
});
