import { randomUUID } from 'node:crypto';

import { MICROSOFT_TEST_CLIENT_ID } from '@/dev/testLogins';
import { createBufferedHttpClient } from '@/test/fakes/createBufferedHttpClient';
import { createRequestSender } from '@/test/fakes/createRequestSender';
import { FakeAppLifecycle } from '@/test/fakes/FakeAppLifecycle';
import { FakeAudioEngine } from '@/test/fakes/FakeAudioEngine';
import { FakeDirectoryAccess } from '@/test/fakes/FakeDirectoryAccess';
import { FakeNetworkMonitor } from '@/test/fakes/FakeNetworkMonitor';
import { FakeSpeechRecognizer } from '@/test/fakes/FakeSpeechRecognizer';
import { FakeGraph } from '@/test/fakes/graph/FakeGraph';
import { InMemoryKeyValueStore } from '@/test/fakes/InMemoryKeyValueStore';
import { InMemorySandbox } from '@/test/fakes/InMemorySandbox';
import { InMemorySqliteProvider } from '@/test/fakes/InMemorySqliteProvider';

/** The part of `DevicePlatform` that services use, and the fake OneDrive behind its `http`. */
export function createTestPlatform() {
  const sandbox = new InMemorySandbox();
  const graph = new FakeGraph();
  const sendLoopbackRequest = createRequestSender(globalThis.nodeFetch);
  return {
    graph,
    microsoftClientId: MICROSOFT_TEST_CLIENT_ID,
    createUuid: randomUUID,
    sqlite: new InMemorySqliteProvider(),
    sandbox,
    preferences: new InMemoryKeyValueStore(),
    keychain: new InMemoryKeyValueStore(),
    directoryAccess: new FakeDirectoryAccess({ sandbox }),
    http: createBufferedHttpClient(
      (request) =>
        graph.isGraphUrl(request.url) ? graph.sendRequest(request) : sendLoopbackRequest(request),
      sandbox,
    ),
    network: new FakeNetworkMonitor(),
    authBrowser: graph.authBrowser,
    audio: new FakeAudioEngine(sandbox),
    speech: new FakeSpeechRecognizer(),
    lifecycle: new FakeAppLifecycle(),
  };
}
