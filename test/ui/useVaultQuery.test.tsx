import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand';

import { AppServicesContext } from '@/hooks/useAppServices';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { startQueryRefresh } from '@/hooks/vaults/vaultQueryRefresh';
import { createVaultEvents } from '@/services/vaults/vaultEvents';

const Tabs = createBottomTabNavigator();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs `action`, and lets every refresh interval elapse. */
async function runAndSettle(action: () => void) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(10_000));
}

/** Renders a tab that shows how often its query has read, and an empty tab. */
async function renderQuery(options = {}) {
  const vault = {
    id: 'vault',
    events: createVaultEvents(),
    sync: {
      getStatus: () => ({
        progress: { phase: 'downloading', completedCount: 0, totalCount: 1000 },
      }),
    },
  };
  const store = createStore(() => ({ activeVaultId: vault.id, openVaults: { vault } }));
  const queryClient = new QueryClient();
  const stopRefresh = startQueryRefresh(queryClient, vault);
  const navigationRef = createNavigationContainerRef();
  let readCount = 0;

  function QueryTab() {
    const { data } = useVaultQuery(['readCount'], async () => ++readCount, options);
    return <Text>Read {data}</Text>;
  }

  await render(
    <QueryClientProvider client={queryClient}>
      <AppServicesContext value={{ vaults: { store } }}>
        <NavigationContainer ref={navigationRef}>
          <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
            <Tabs.Screen name="Query" component={QueryTab} />
            <Tabs.Screen name="Empty">{() => null}</Tabs.Screen>
          </Tabs.Navigator>
        </NavigationContainer>
      </AppServicesContext>
    </QueryClientProvider>,
  );
  await screen.findByText('Read 1');

  return {
    events: vault.events,
    stopRefresh,
    getReadCount: () => readCount,
    showTab: (name: string) => runAndSettle(() => navigationRef.navigate(name)),
  };
}

test('a query reads again after an event', async () => {
  const { events } = await renderQuery();

  await runAndSettle(() => events.emit('metadataChanged'));

  expect(screen.getByText('Read 2')).toBeOnTheScreen();
});

test('a query ignores events that are not in refreshOn', async () => {
  const { events, getReadCount } = await renderQuery({ refreshOn: ['indexChanged'] });

  await runAndSettle(() => events.emit('metadataChanged'));

  expect(getReadCount()).toBe(1);
});

test('a query on a hidden tab does not read', async () => {
  const { events, showTab, getReadCount } = await renderQuery();
  await showTab('Empty');

  await runAndSettle(() => events.emit('indexChanged'));

  expect(getReadCount()).toBe(1);
});

test('a tab shows the changes made while it was hidden', async () => {
  const { events, showTab } = await renderQuery({ refreshOn: ['indexChanged'] });
  await showTab('Empty');
  await runAndSettle(() => events.emit('indexChanged'));

  await showTab('Query');

  expect(screen.getByText('Read 2')).toBeOnTheScreen();
});

test('returning to a tab reads nothing when no event in refreshOn occurred', async () => {
  const { showTab, getReadCount } = await renderQuery({ refreshOn: ['indexChanged'] });
  await showTab('Empty');

  await showTab('Query');

  expect(getReadCount()).toBe(1);
});

test('a result is not reused after its vault has been inactive', async () => {
  const { showTab, stopRefresh } = await renderQuery({ refreshOn: ['indexChanged'] });
  await showTab('Empty');
  await runAndSettle(stopRefresh);

  await showTab('Query');

  expect(screen.getByText('Read 2')).toBeOnTheScreen();
});

test('a local change is read at once during a large download', async () => {
  const { events, getReadCount } = await renderQuery();
  await act(async () => events.emit('entriesChanged', { origin: 'sync', entryIds: [1] }));
  await screen.findByText('Read 2');

  await act(async () => events.emit('entriesChanged', { origin: 'local', entryIds: [2] }));

  expect(getReadCount()).toBe(3);
});
