import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { RefreshControl } from 'react-native';

import type { DevicePlatform } from '../devicePlatform';
import { createAudioEngine } from './audioEngine';
import { authBrowser } from './authBrowser';
import { directoryAccess } from './directoryAccess';
import { haptics } from './haptics';
import { httpClient } from './httpClient';
import { keychain } from './keychain';
import { KeyCommandHost } from './KeyCommandHost';
import { lifecycle } from './lifecycle';
import { createNetworkMonitor } from './networkMonitor';
import { sandbox } from './sandbox';
import { createSpeechRecognizer } from './speechRecognizer';
import { sqliteProvider } from './sqliteProvider';
import { createSystemUi } from './systemUi';
import { WebViewHost } from './WebViewHost';

export function createIosPlatform(): DevicePlatform {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    microsoftClientId: Constants.expoConfig?.extra?.microsoftClientId || null,
    getPreferredLanguages: () => getLocales().map(({ languageTag }) => languageTag),
    createUuid: randomUUID,
    sqlite: sqliteProvider,
    sandbox,
    preferences: AsyncStorage,
    keychain,
    directoryAccess,
    http: httpClient,
    network: createNetworkMonitor(),
    authBrowser,
    audio: createAudioEngine(),
    speech: createSpeechRecognizer(),
    lifecycle,
    systemUi: createSystemUi(),
    haptics,
    WebViewHost,
    KeyCommandHost,
    RefreshControl,
  };
}
