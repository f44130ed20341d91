import { useWindowDimensions } from 'react-native';

import { layout } from '@/constants/spacing';

export function useIsTwoPane(): boolean {
  return useWindowDimensions().width >= layout.twoPaneMinWidth;
}
