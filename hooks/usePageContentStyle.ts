import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/spacing';

/** The margins and card spacing of a scrolling page that has no tab bar. */
export function usePageContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: bottom + spacing.lg,
  };
}
