import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../haptics';

export const haptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium),
};
