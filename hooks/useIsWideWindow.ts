import { useWindowDimensions } from 'react-native';

import { layout } from '@/constants/spacing';

/** True when the window is at least as wide as the content column. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= layout.columnMaxWidth;
}
