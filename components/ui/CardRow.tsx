import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

export interface RowPosition {
  isFirst?: boolean;
  isLast?: boolean;
}

export function getRowPosition(index: number, rowCount: number): Required<RowPosition> {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row's part of a card. Rows draw the card's edges themselves so that a list can recycle them. */
export function CardRow({ isFirst, isLast, children }: RowPosition & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
