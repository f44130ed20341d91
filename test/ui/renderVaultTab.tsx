import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { createStore } from 'zustand';

import { AppServicesContext } from '@/hooks/useAppServices';
import { startQueryRefresh } from '@/hooks/vaults/vaultQueryRefresh';
import { createVaultEvents } from '@/services/vaults/vaultEvents';

const Tabs = createBottomTabNavigator();

/** Runs `action`, and lets every refresh interval elapse. Requires fake timers. */
export async function runAndSettle(action: () => void) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(10_000));
}

/** Renders `component` in the tab `Main`, beside the tab `Empty`, in a vault of `vaultServices`. */
export async function renderVaultTab(component: ComponentType, vaultServices: object) {
  const vault = { id: 'vault', events: createVaultEvents(), ...vaultServices };
  const store = createStore(() => ({ activeVaultId: vault.id, openVaults: { vault } }));
  const queryClient = new QueryClient();
  const stopRefresh = startQueryRefresh(queryClient, vault);
  const navigationRef = createNavigationContainerRef();

  await render(
    <QueryClientProvider client={queryClient}>
      <AppServicesContext value={{ vaults: { store } }}>
        <NavigationContainer ref={navigationRef}>
          <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
            <Tabs.Screen name="Main" component={component} />
            <Tabs.Screen name="Empty">{() => null}</Tabs.Screen>
          </Tabs.Navigator>
        </NavigationContainer>
      </AppServicesContext>
    </QueryClientProvider>,
  );

  return {
    events: vault.events,
    stopRefresh,
    showTab: (name: 'Main' | 'Empty') => runAndSettle(() => navigationRef.navigate(name)),
  };
}
