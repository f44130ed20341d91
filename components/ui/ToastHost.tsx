import { Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { layout, radii, spacing } from '@/constants/spacing';
import { durationsMs } from '@/constants/theme';
import { INLINE_MAX_FONT_SCALE } from '@/constants/typography';
import { hideToast, type ToastContent } from '@/hooks/toast';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TONE_ICONS } from './toneIcons';

function ToastMessage({ message, tone = 'success', action }: ToastContent) {
  const styles = useStyles();
  return (
    // The toast covers the header, so a tap dismisses it.
    <Pressable accessible={false} role="status" onPress={hideToast} style={styles.toast}>
      <Icon icon={TONE_ICONS[tone]} color={tone} />
      <Text
        variant="label"
        numberOfLines={6}
        maxFontSizeMultiplier={INLINE_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Pressable>
  );
}

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where VoiceOver would still reach it.
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : durationsMs.sheetExit;
  return (
    <Toast
      type="message"
      config={toastConfig}
      topOffset={top + spacing.sm}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  toast: {
    width: '92%',
    maxWidth: layout.floatingBarMaxWidth,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
  message: { flex: 1 },
}));
