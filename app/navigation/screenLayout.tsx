import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { ScreenErrorBoundary } from '@/components/ui/ScreenErrorBoundary';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useActiveVault } from '@/hooks/vaults/useVault';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS 26 defaults to a full-width back swipe, which competes with swipe rows and wide tables.
  fullScreenGestureEnabled: false,
};

interface LayoutProps {
  children: ReactElement;
}

/** Route params hold entry ids, which are valid only in the vault that the screen opened in. */
function VaultScreenLayout({ children }: LayoutProps) {
  const navigation = useAppNavigation();
  const activeVault = useActiveVault();
  const [initialVault] = useState(activeVault);
  if (!activeVault || activeVault !== initialVault) return null;
  return <ScreenErrorBoundary onBack={navigation.goBack}>{children}</ScreenErrorBoundary>;
}

export function renderScreenLayout({ children }: LayoutProps): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

export function renderVaultScreenLayout({ children }: LayoutProps): ReactElement {
  return <VaultScreenLayout>{children}</VaultScreenLayout>;
}
