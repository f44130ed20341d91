import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/constants/spacing';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

interface ScreenProps {
  children: ReactNode;
  /** Draws the accent gradient behind the header of a top-level screen. */
  hasGradient?: boolean;
  /** Opts out of the centered column on wide windows. */
  isFullWidth?: boolean;
}

/** The page background with the top and side safe areas. Content applies the bottom inset. */
export function Screen({ children, hasGradient, isFullWidth }: ScreenProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {hasGradient && (
        <LinearGradient
          colors={[colors.gradientStart, colors.gradientEnd]}
          style={[styles.gradient, { height: top + layout.headerHeight }]}
        />
      )}
      <View style={[styles.content, !isFullWidth && styles.column]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  column: { maxWidth: layout.columnMaxWidth },
}));
