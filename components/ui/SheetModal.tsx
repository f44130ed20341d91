import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radii, spacing } from '@/constants/spacing';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { createThemedStyles } from '@/hooks/useTheme';

import { ToastHost } from './ToastHost';
import { useSheetAnimation } from './useSheetAnimation';

const PRESENTATION_RETRY_MS = 1000;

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
  const { top: topInset } = useSafeAreaInsets();
  const isCompactHeight = useIsCompactHeight();
  const isCentered = useIsWideWindow() && !isCompactHeight;
  const topMargin = isCompactHeight ? spacing.xs : spacing.xl;
  const { hasExited, panelHeight, dragGesture, backdropStyle, slideStyle, bottomSpacerStyle } =
    useSheetAnimation(isVisible, isCentered, onClose);
  const [modalKey, setModalKey] = useState(0);
  const [shownModalKey, setShownModalKey] = useState<number | null>(null);
  const wasShown = shownModalKey === modalKey;

  useEffect(() => {
    // iOS refuses a modal while a system picker is up, and only a new Modal presents again.
    if (wasShown) return;
    const timer = setInterval(() => setModalKey((key) => key + 1), PRESENTATION_RETRY_MS);
    return () => clearInterval(timer);
  }, [wasShown]);

  useEffect(() => {
    // iOS presents no modal from a covered screen, and then reports no dismissal either.
    if (hasExited && !wasShown) onDismissed();
  }, [hasExited, wasShown, onDismissed]);

  function handleBackdropPress() {
    // A tap that is meant to hide the keyboard must not discard the typed text.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      key={modalKey}
      transparent
      aria-label={label}
      visible={!hasExited}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onShow={() => setShownModalKey(modalKey)}
      onDismiss={onDismissed}
    >
      <GestureHandlerRootView
        style={[
          styles.root,
          isCentered && styles.centeredRoot,
          { paddingTop: topInset + topMargin },
        ]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={handleBackdropPress}
            style={styles.fill}
          />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={onClose}
          onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
          style={[
            styles.panel,
            isCentered && styles.centeredPanel,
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
          {!isCentered && <Animated.View style={bottomSpacerStyle} />}
        </Animated.View>
        {isCentered && <Animated.View style={bottomSpacerStyle} />}
      </GestureHandlerRootView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredRoot: { justifyContent: 'center' },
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
  centeredPanel: {
    maxWidth: layout.centeredSheetMaxWidth,
    maxHeight: layout.centeredSheetMaxHeight,
    paddingBottom: spacing.screenMargin,
    borderRadius: radii.sheet,
    boxShadow: `0px 0px 0px 1px ${colors.floatingBorder}`,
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
