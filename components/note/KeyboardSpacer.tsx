import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

/** At the bottom of the window, takes the keyboard's height frame by frame. */
export function KeyboardSpacer({ minHeight, color }: { minHeight: number; color: ColorName }) {
  const { colors } = useTheme();
  // The library reports the keyboard as a negative translation.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(minHeight, -keyboardOffset.get()),
  }));
  return <Animated.View style={[{ backgroundColor: colors[color] }, heightStyle]} />;
}
