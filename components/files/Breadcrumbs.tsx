import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text, type TextProps } from '@/components/ui/Text';
import { iconSizes, layout, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';

interface BreadcrumbsProps {
  segments: readonly string[];
  /** `depth` is 0 for the vault root. */
  onSelectAncestor(depth: number): void;
}

function SegmentLabel(textProps: TextProps) {
  return (
    <Text
      variant="rowTitle"
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={styles.label}
      {...textProps}
    />
  );
}

/** A path from the vault root. A long path scrolls, and shows its end. */
export function Breadcrumbs({ segments, onSelectAncestor }: BreadcrumbsProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const labels = [t('common.tabs.Files'), ...segments];

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {labels.slice(0, -1).map((label, depth) => (
        <Pressable key={depth} onPress={() => onSelectAncestor(depth)} style={styles.content}>
          <SegmentLabel color="accent">{label}</SegmentLabel>
          <Icon icon={ChevronRight} size={iconSizes.sm} color="textTertiary" />
        </Pressable>
      ))}
      <SegmentLabel color="textSecondary">{labels.at(-1)}</SegmentLabel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { maxWidth: 140 },
});
