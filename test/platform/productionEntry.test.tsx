import { render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '@/index';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  requireNativeView: () => jest.requireActual('react-native').View,
}));
jest.mock('@/modules/galpi-http', () => ({}));
jest.mock('@/modules/galpi-audio', () => ({ GalpiAudio: { addListener: jest.fn() } }));
jest.mock('@/modules/galpi-directory', () => jest.requireActual('./fakeNativeModules'));
jest.mock('@/modules/galpi-system', () => jest.requireActual('./fakeNativeModules'));
jest.mock('expo-sqlite', () => jest.requireActual('./fakeNativeModules'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-audio', () => ({ IOSOutputFormat: {}, AudioQuality: {} }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Fake timers end with the test; real ones for cached queries would keep Jest running for minutes.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const FIND_OPTIONS = { timeout: 20_000 };

test('the production entry opens a Files vault through the iOS adapters', async () => {
  const [App] = jest.mocked(registerRootComponent).mock.lastCall;
  await render(<App />);

  await userEvent.press(await screen.findByRole('button', { name: 'Add a vault' }, FIND_OPTIONS));
  await userEvent.press(await screen.findByText('On this device or iCloud Drive'));

  expect(await screen.findByText('입례송은 새찬송가 21장', {}, FIND_OPTIONS)).toBeOnTheScreen();
});
