import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { layout, radii } from '@/constants/spacing';
import { useFloatingBarOffset } from '@/hooks/navigation/useTabBar';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

/** A pill that floats above the bottom edge of its parent. Content fades out behind it. */
export function FloatingBar({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useFloatingBarOffset();
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <LinearGradient
        colors={[applyOpacity(colors.page, 0), colors.page]}
        locations={[0, 0.7]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View style={[styles.bar, style]} {...viewProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: layout.floatingBarMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  bar: {
    width: '100%',
    maxWidth: layout.floatingBarMaxWidth,
    minHeight: layout.floatingBarHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
}));
