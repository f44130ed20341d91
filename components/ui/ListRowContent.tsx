import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { iconSizes, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon } from './Icon';
import { IconTile, type TileTone } from './IconTile';
import { Text } from './Text';

export interface ListRowContentProps {
  /** A string, or inline text such as `HighlightedText`. */
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  /** 0 shows every line. */
  subtitleLineCount?: number;
  icon?: LucideIcon;
  iconTone?: TileTone;
  leading?: ReactNode;
  /** A date or a value, at the right of the title. */
  detail?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isLarge?: boolean;
}

function RowTexts({
  title,
  subtitle,
  titleColor = 'text',
  subtitleColor = 'textTertiary',
  subtitleLineCount,
  detail,
  isLarge,
  isStacked,
}: ListRowContentProps & { isStacked: boolean }) {
  const lineCount = isStacked ? 3 : 1;
  return (
    <>
      <View style={!isStacked && styles.line}>
        <Text
          variant={isLarge ? 'cardTitle' : 'rowTitle'}
          color={titleColor}
          numberOfLines={lineCount}
          style={!isStacked && styles.fill}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textTertiary" numberOfLines={lineCount}>
            {detail}
          </Text>
        ) : null}
      </View>
      {subtitle ? (
        <Text
          variant="caption"
          color={subtitleColor}
          numberOfLines={subtitleLineCount ?? lineCount}
        >
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}

/** At the accessibility text sizes, the text takes the full width below the tile and controls. */
export function ListRowContent(props: ListRowContentProps) {
  const { leading, icon, iconTone = 'muted', trailing, hasChevron, isLarge } = props;
  const isStacked = useIsLargeText();
  const texts = <RowTexts {...props} isStacked={isStacked} />;

  return (
    <>
      <View style={[styles.line, isLarge && styles.largeLine]}>
        {leading}
        {icon && <IconTile icon={icon} tone={iconTone} isLarge={isLarge} />}
        <View style={styles.fill}>{!isStacked && texts}</View>
        {trailing}
        {hasChevron && <Icon icon={ChevronRight} size={iconSizes.md} color="textTertiary" />}
      </View>
      {isStacked && texts}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  largeLine: { gap: 14 },
  fill: { flex: 1 },
});
