import { useWindowDimensions } from 'react-native';

const MIN_ACCESSIBILITY_FONT_SCALE = 1.5;

/** True at Dynamic Type's accessibility sizes, where side-by-side text has to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_ACCESSIBILITY_FONT_SCALE;
}
