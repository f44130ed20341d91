import type { ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';

import type { AudioEngine } from './audio';
import type { AuthBrowser } from './authBrowser';
import type { DirectoryAccess } from './directoryAccess';
import type { Haptics } from './haptics';
import type { HttpClient } from './http';
import type { KeyCommandHostProps } from './keyCommands';
import type { KeyValueStore } from './keyValueStore';
import type { AppLifecycle } from './lifecycle';
import type { NetworkMonitor } from './network';
import type { Sandbox } from './sandbox';
import type { SpeechRecognizer } from './speech';
import type { SqliteProvider } from './sqlite';
import type { SystemUi } from './systemUi';
import type { WebViewHostProps } from './webView';

/** Every device capability that the app uses. The entry point creates it and passes it in. */
export interface DevicePlatform {
  appVersion: string;
  /** Null when the build has no Microsoft app registration. */
  microsoftClientId: string | null;
  /** BCP 47 tags, most preferred first. */
  getPreferredLanguages(): string[];
  createUuid(): string;

  sqlite: SqliteProvider;
  sandbox: Sandbox;
  preferences: KeyValueStore;
  /** Keys match `[\w.-]+`. A read rejects while the keychain is unavailable. */
  keychain: KeyValueStore;
  directoryAccess: DirectoryAccess;

  http: HttpClient;
  network: NetworkMonitor;
  authBrowser: AuthBrowser;

  audio: AudioEngine;
  speech: SpeechRecognizer;

  lifecycle: AppLifecycle;
  systemUi: SystemUi;
  haptics: Haptics;
  WebViewHost: ComponentType<WebViewHostProps>;
  KeyCommandHost: ComponentType<KeyCommandHostProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
}
