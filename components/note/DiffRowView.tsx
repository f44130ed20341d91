import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HighlightedText } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { iconSizes, layout, radii, spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';
import type { DiffRow, DiffSide } from '@/services/conflicts/diffRows';
import { truncateEnd } from '@/services/markdown/plainText';

/** iOS draws nothing for a text view beyond the maximum texture height. */
const MAX_SHOWN_LINE_LENGTH = 5000;
const SIDE_BAR_WIDTH = 3;
const SIDE_COLORS = { mine: 'accent', theirs: 'textSecondary' } as const;

interface DiffRowViewProps {
  row: DiffRow;
  sideLabels: Record<DiffSide, string>;
  onExpand(blockIndex: number): void;
}

export function DiffRowView({ row, sideLabels, onExpand }: DiffRowViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (row.type === 'collapsed') {
    return (
      <Pressable onPress={() => onExpand(row.blockIndex)} style={styles.collapsed}>
        <Icon icon={UnfoldVertical} size={iconSizes.sm} color="textSecondary" />
        <Text variant="label" color="textSecondary" style={styles.collapsedLabel}>
          {t('note.preview.unchangedLines', { count: row.lineCount })}
        </Text>
      </Pressable>
    );
  }
  if (row.type === 'line' && row.side && row.text === '') {
    return (
      <View style={[styles.line, styles[row.side]]}>
        <Text variant="caption" color="textTertiary">
          {t('note.preview.emptyLine')}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.line, row.side && styles[row.side]]}>
      {row.type === 'label' ? (
        <Text role="heading" variant="badge" color={SIDE_COLORS[row.side]} style={styles.label}>
          {sideLabels[row.side]}
        </Text>
      ) : (
        <Text selectable variant="snippet" color={row.side ? 'text' : 'textSecondary'}>
          <HighlightedText
            text={truncateEnd(row.text, MAX_SHOWN_LINE_LENGTH)}
            ranges={row.changedRange ? [row.changedRange] : []}
          />
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    minHeight: spacing.lg,
    paddingVertical: 3,
    paddingLeft: spacing.lg - SIDE_BAR_WIDTH,
    paddingRight: spacing.lg,
    borderLeftWidth: SIDE_BAR_WIDTH,
    borderColor: colors.transparent,
  },
  mine: {
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
  theirs: {
    borderColor: colors.controlOutline,
    backgroundColor: colors.mutedFill,
  },
  label: { paddingTop: spacing.xs },
  collapsed: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.mutedFill,
  },
  collapsedLabel: { flex: 1 },
}));
