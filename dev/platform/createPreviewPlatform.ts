import { expo as appConfig } from '@/app.json';
import type { DevicePlatform } from '@/platform/devicePlatform';
import type { HttpRequest } from '@/platform/http';
import { createBufferedHttpClient } from '@/test/fakes/createBufferedHttpClient';
import { InMemoryKeyValueStore } from '@/test/fakes/InMemoryKeyValueStore';

import { createBrowserAudioEngine } from '../audio/browserAudioEngine';
import { createSampleSpeechRecognizer } from '../audio/sampleSpeechRecognizer';
import { MICROSOFT_TEST_CLIENT_ID } from '../testLogins';
import { lifecycle, networkMonitor } from './browserEvents';
import { BrowserSandbox } from './BrowserSandbox';
import { DragRefreshControl } from './DragRefreshControl';
import { FailableSqliteProvider } from './FailableSqliteProvider';
import { IframeHost } from './IframeHost';
import { KeyCommandHost } from './KeyCommandHost';
import { PersistentMap } from './PersistentMap';
import { createSampleSources } from './sampleSources';
import { createSqliteProvider } from './sqliteProvider';
import { createSystemUi } from './systemUi';
import { createWorkerRequestSender } from './workerRequestSender';

export async function createPreviewPlatform(): Promise<DevicePlatform> {
  const sandbox = new BrowserSandbox(await PersistentMap.load('sandbox'));
  const { graph, directoryAccess } = await createSampleSources(sandbox);
  const audio = createBrowserAudioEngine(sandbox);
  const speech = createSampleSpeechRecognizer();
  const sqliteCounters = { callCount: 0, selectedRowCount: 0 };
  const sqlite = new FailableSqliteProvider(createSqliteProvider(sqliteCounters));
  const sendBrowserRequest = createWorkerRequestSender();

  function sendRequest(request: HttpRequest) {
    graph.isOffline = !navigator.onLine;
    return graph.isGraphUrl(request.url) ? graph.sendRequest(request) : sendBrowserRequest(request);
  }

  // Lets a developer's console or an end-to-end test act as another device, cause a failure
  // or count SQLite calls.
  Object.assign(window, {
    previewFakes: { graph, directoryAccess, sandbox, audio, speech, sqlite, sqliteCounters },
  });

  return {
    appVersion: appConfig.version,
    microsoftClientId: MICROSOFT_TEST_CLIENT_ID,
    getPreferredLanguages: () => [...navigator.languages],
    createUuid: () => crypto.randomUUID(),
    sqlite,
    sandbox,
    preferences: new InMemoryKeyValueStore(await PersistentMap.load('preferences')),
    keychain: new InMemoryKeyValueStore(await PersistentMap.load('keychain')),
    directoryAccess,
    http: createBufferedHttpClient(sendRequest, sandbox),
    network: networkMonitor,
    authBrowser: graph.authBrowser,
    audio,
    speech,
    lifecycle,
    systemUi: createSystemUi(sandbox),
    // A browser has no haptic engine.
    haptics: { playSelection: () => undefined, playImpact: () => undefined },
    WebViewHost: IframeHost,
    KeyCommandHost,
    RefreshControl: DragRefreshControl,
  };
}
