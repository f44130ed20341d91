import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable as NativePressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Action } from '@/components/ui/action';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { closeOpenSwipeRow } from '@/components/ui/SwipeRow';
import { layout, radii, spacing } from '@/constants/spacing';
import { durationsMs } from '@/constants/theme';
import { useHideTabBar, useTabBarInset } from '@/hooks/navigation/useTabBar';
import { createThemedStyles } from '@/hooks/useTheme';

import { CreatePanel } from './CreatePanel';

export const CREATE_BUTTON_HEIGHT = 56;

/** The floating "+" and its panel. It fills its parent, so that the backdrop covers the screen. */
export function CreateButton({ actions }: { actions: readonly Action[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabBarInset = useTabBarInset();
  const [isOpen, setIsOpen] = useState(false);
  useHideTabBar(isOpen);

  const duration = isOpen ? durationsMs.sheetEnter : durationsMs.sheetExit;
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpen ? 1 : 0, { duration }),
  }));
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isOpen ? '45deg' : '0deg', { duration }) }],
  }));

  function closePanel() {
    setIsOpen(false);
  }

  function runAction(action: Action) {
    closePanel();
    action.onPress();
  }

  return (
    <View aria-modal={isOpen} onAccessibilityEscape={closePanel} style={styles.overlay}>
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      {isOpen && (
        <NativePressable accessible={false} onPress={closePanel} style={StyleSheet.absoluteFill} />
      )}
      <View style={[styles.column, { paddingBottom: tabBarInset }]}>
        {isOpen && <CreatePanel actions={actions} onSelect={runAction} />}
        <Pressable
          aria-label={t(isOpen ? 'common.close' : 'files.createMenu.open')}
          aria-expanded={isOpen}
          pressedScale={0.94}
          onPressIn={closeOpenSwipeRow}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.button}
        >
          <Animated.View style={iconStyle}>
            <Icon icon={Plus} size={28} color="onAccent" />
          </Animated.View>
        </Pressable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
  column: {
    width: '100%',
    maxWidth: layout.columnMaxWidth,
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  button: {
    width: 88,
    height: CREATE_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
    boxShadow: floatingShadow,
  },
}));
