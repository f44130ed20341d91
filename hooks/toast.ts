import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Tone } from '@/constants/colors';
import { durationsMs } from '@/constants/theme';
import { i18n } from '@/i18n/i18n';

export interface ToastContent {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

let activeToast: { content: ToastContent; expiresAt: number } | null = null;

/** Shows the active toast in the topmost `ToastHost` for the rest of its duration. */
export function presentActiveToast(): void {
  if (!activeToast) return;
  const remainingMs = activeToast.expiresAt - Date.now();
  if (remainingMs > 0)
    Toast.show({ type: 'message', props: activeToast.content, visibilityTime: remainingMs });
}

export function showToast(content: ToastContent): void {
  activeToast = { content, expiresAt: Date.now() + durationsMs.toast };
  presentActiveToast();
  AccessibilityInfo.announceForAccessibility(content.message);
}

/** Reports a failure that has no more specific message. */
export function showFailureToast(): void {
  showToast({ message: i18n.t('common.actionFailed'), tone: 'error' });
}

export function hideToast(): void {
  activeToast = null;
  Toast.hide();
}
