import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);
const PRESSED_OPACITY = 0.75;

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
}

/** A button that shrinks and fades while pressed. It owns `opacity` and `transform`. */
export function Pressable({
  pressedScale = 0.97,
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableProps) {
  const targetScale = useReducedMotion() ? 1 : pressedScale;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, targetScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, pressStyle]}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, { duration: durationsMs.press }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, { duration: durationsMs.press }));
        onPressOut?.(event);
      }}
    />
  );
}
