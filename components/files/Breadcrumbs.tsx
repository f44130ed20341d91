import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { iconSizes, spacing } from '@/constants/spacing';

interface BreadcrumbsProps {
  segments: readonly string[];
  /** `depth` is 0 for the vault root. */
  onSelectAncestor(depth: number): void;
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
        <Fragment key={depth}>
          <TextButton label={label} onPress={() => onSelectAncestor(depth)} />
          <Icon icon={ChevronRight} size={iconSizes.sm} color="textTertiary" />
        </Fragment>
      ))}
      <Text variant="rowTitle" color="textSecondary" style={styles.current}>
        {labels.at(-1)}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { alignItems: 'center', gap: 2, paddingVertical: spacing.md },
  current: { paddingHorizontal: 6 },
});
