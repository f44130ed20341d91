import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

/** Follows a header and takes no height. It fades the content that scrolls under the header. */
export function HeaderFade() {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.page, applyOpacity(colors.page, 0)]} style={styles.fade} />
  );
}

const styles = StyleSheet.create({
  fade: { height: spacing.sm, marginBottom: -spacing.sm, zIndex: 1, pointerEvents: 'none' },
});
