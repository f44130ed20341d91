import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { ScreenErrorBoundary } from '@/components/ui/ScreenErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { dispatchKeyCommand } from '@/hooks/navigation/useKeyCommand';
import { AppServicesContext, useAppServices } from '@/hooks/useAppServices';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { useVaultQueryRefresh } from '@/hooks/vaults/useVaultQueryRefresh';
import type { DevicePlatform } from '@/platform/devicePlatform';

import { RootNavigator } from './navigation/RootNavigator';
import { startApp, subscribeToSettings } from './startApp';

function RunningApp() {
  const { platform } = useAppServices();
  useVaultQueryRefresh();
  useEffect(() => subscribeToSettings(platform), [platform]);

  return (
    <platform.KeyCommandHost onCommand={dispatchKeyCommand}>
      <RootNavigator />
    </platform.KeyCommandHost>
  );
}

function AppRoot({ platform }: { platform: DevicePlatform }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const {
    data: services,
    isPending,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['appServices'],
    queryFn: () => startApp(platform),
    // The services own open databases, so invalidation must never create them a second time.
    staleTime: 'static',
    gcTime: Infinity,
  });

  useEffect(() => {
    if (!isPending) platform.systemUi.hideSplashScreen();
  }, [isPending, platform]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {isError && (
        <ErrorScreen
          title={t('common.startupFailedTitle')}
          message={t('common.startupFailedMessage')}
          onRetry={refetch}
        />
      )}
      {services && (
        <AppServicesContext value={services}>
          <ScreenErrorBoundary>
            <RunningApp />
          </ScreenErrorBoundary>
        </AppServicesContext>
      )}
      <ToastHost />
    </GestureHandlerRootView>
  );
}

/** Returns the root component, which reaches the device only through `platform`. */
export function createApp(platform: DevicePlatform): ComponentType {
  // Queries read the local database, so they run offline and a retry would only delay the error.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  return function App() {
    return (
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppRoot platform={platform} />
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    );
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
