import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { SyncGroup } from '@/components/settings/SyncGroup';
import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';
import { AppServicesContext } from '@/hooks/useAppServices';
import { createAppServices, type AppServices } from '@/services/appServices';
import { updateSettings, useSettingsStore } from '@/store/useSettingsStore';
import { createTestPlatform } from '@/test/support/createTestPlatform';
import { TestServer } from '@/test/support/TestServer';

const SYNC_WAIT_OPTIONS = { timeout: 20_000 };

let server: TestServer;
let services: AppServices;

async function renderOnCellular(settings: { isWifiOnly: boolean }) {
  updateSettings(settings);
  const platform = { ...createTestPlatform(), haptics: { playSelection: jest.fn() } };
  platform.network.setConnectionType('cellular');
  server = await TestServer.start();
  services = await createAppServices({ platform, getSettings: useSettingsStore.getState });
  const vault = await services.connector.addWebDavVault(
    { rootUrl: server.url, ...WEBDAV_TEST_LOGIN },
    'Notes',
  );
  await vault.sync.syncNow();
  await render(
    <AppServicesContext value={services}>
      <SyncGroup />
    </AppServicesContext>,
    { wrapper: NavigationContainer },
  );
}

afterEach(async () => {
  for (const { id } of services.vaults.store.getState().records)
    await services.vaults.closeVault(id);
  await server.dispose();
});

test('turning Wi-Fi only on pauses sync on a cellular connection', async () => {
  await renderOnCellular({ isWifiOnly: false });

  await fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText('Waiting for Wi-Fi', {}, SYNC_WAIT_OPTIONS)).toBeOnTheScreen();
});

test('turning Wi-Fi only off syncs at once', async () => {
  await renderOnCellular({ isWifiOnly: true });

  await fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText('Synced just now', {}, SYNC_WAIT_OPTIONS)).toBeOnTheScreen();
});
