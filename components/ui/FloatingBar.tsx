import { View, type ViewProps } from 'react-native';

import { layout, radii } from '@/constants/spacing';
import { useFloatingBarOffset } from '@/hooks/useTabBar';
import { createThemedStyles } from '@/hooks/useTheme';

/** A pill that floats above the bottom edge of its parent. */
export function FloatingBar({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const bottom = useFloatingBarOffset();
  return (
    <View style={[styles.container, { bottom }]}>
      <View style={[styles.bar, style]} {...viewProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  container: {
    position: 'absolute',
    left: layout.floatingBarMargin,
    right: layout.floatingBarMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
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
