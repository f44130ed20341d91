import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '@/constants/spacing';
import { durationsMs } from '@/constants/theme';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
const CENTERED_SLIDE_DISTANCE = 48;
const ENTER_TIMING = { duration: durationsMs.sheetEnter, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: durationsMs.sheetExit };

/** Slides a sheet in and out, follows a drag, and lifts its content above the keyboard. */
export function useSheetAnimation(isVisible: boolean, isCentered: boolean, onClose: () => void) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [hasExited, setHasExited] = useState(false);
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  // The library reports the keyboard as a negative translation.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();

  useEffect(() => {
    if (isVisible) {
      openProgress.set(withTiming(1, ENTER_TIMING));
      return;
    }
    openProgress.set(
      withTiming(0, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(setHasExited, true);
      }),
    );
  }, [isVisible, openProgress]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      // Also after onClose, because a busy owner may keep the sheet open.
      dragOffset.set(withTiming(0, { duration: 2 * EXIT_TIMING.duration }));
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => {
    const slideDistance = isCentered ? CENTERED_SLIDE_DISTANCE : panelHeight.get();
    return {
      opacity: isCentered ? openProgress.get() : 1,
      transform: [{ translateY: (1 - openProgress.get()) * slideDistance + dragOffset.get() }],
    };
  });
  const bottomSpacerStyle = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, spacing.xs, -keyboardTranslation.get()) + spacing.lg,
  }));

  return { hasExited, panelHeight, dragGesture, backdropStyle, slideStyle, bottomSpacerStyle };
}
