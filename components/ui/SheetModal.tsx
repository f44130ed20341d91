import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { layout, radii, spacing } from '@/constants/spacing';
import { durationsMs } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { ToastHost } from './ToastHost';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
const ENTER_TIMING = { duration: durationsMs.sheetEnter, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: durationsMs.sheetExit };

interface SheetModalProps {
  label: string;
  isVisible: boolean;
  isFullHeight: boolean;
  /** The area that can be dragged to dismiss the sheet. */
  header: ReactNode;
  children: ReactNode;
  onClose(): void;
  onDismissed(): void;
}

/** One presentation of a `Sheet`: it animates in on mount, and out when `isVisible` turns false. */
export function SheetModal({
  label,
  isVisible,
  isFullHeight,
  header,
  children,
  onClose,
  onDismissed,
}: SheetModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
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
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * panelHeight.get() + dragOffset.get() }],
  }));
  const bottomSpacerStyle = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, spacing.xs, -keyboardTranslation.get()) + spacing.lg,
  }));

  return (
    <Modal
      transparent
      aria-label={label}
      visible={!hasExited}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <GestureHandlerRootView style={[styles.root, { paddingTop: topInset + spacing.xl }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => onClose()}
            style={styles.fill}
          />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={onClose}
          onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            !isVisible && styles.inert,
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View>
              <View style={styles.handle} />
              {header}
            </View>
          </GestureDetector>
          {children}
          <Animated.View style={bottomSpacerStyle} />
        </Animated.View>
      </GestureHandlerRootView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    width: '100%',
    maxWidth: layout.sheetMaxWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised,
    boxShadow: `0px 0px 0px 1px ${colors.divider}`,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.md,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.floatingBorder,
  },
}));
