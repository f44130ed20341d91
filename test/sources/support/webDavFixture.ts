import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';
import { saveWebDavCredentials } from '@/services/sources/webdav/webDavCredentials';
import { WebDavSource } from '@/services/sources/webdav/webDavSource';
import { createBufferedHttpClient } from '@/test/fakes/createBufferedHttpClient';
import { createRequestSender } from '@/test/fakes/createRequestSender';
import { InMemoryKeyValueStore } from '@/test/fakes/InMemoryKeyValueStore';
import { InMemorySandbox } from '@/test/fakes/InMemorySandbox';
import { TestServer } from '@/test/support/TestServer';

import { InterceptedHttp } from './InterceptedHttp';

interface RunningServer {
  url: string;
  directoryPath: string;
  stop(): Promise<void>;
}

async function startDevServer(): Promise<RunningServer> {
  const server = await TestServer.start();
  return { url: server.url, directoryPath: server.directoryPath, stop: () => server.dispose() };
}

/** Runs a server for the enclosing test block. Returns a function that opens an empty vault. */
export function setUpWebDavServer(startServer = startDevServer) {
  let server: RunningServer;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());

  return async function createFixture() {
    const vaultName = `내 노트 ${randomUUID()}`;
    const rootUrl = `${server.url}${encodeURIComponent(vaultName)}/`;
    const { source: serverRoot } = await connectToWebDav(server.url);
    await serverRoot.createDirectory(vaultName);
    return {
      ...(await connectToWebDav(rootUrl)),
      otherSource: (await connectToWebDav(rootUrl)).source,
      directoryPath: join(server.directoryPath, vaultName),
    };
  };
}

async function connectToWebDav(rootUrl: string) {
  const sandbox = new InMemorySandbox();
  const network = new InterceptedHttp(createRequestSender(nodeFetch));
  const dependencies = {
    http: createBufferedHttpClient(network.sendRequest, sandbox),
    keychain: new InMemoryKeyValueStore(),
    credentialKey: 'vault.test',
    sandbox,
    rootUrl,
  };
  await saveWebDavCredentials(dependencies.keychain, dependencies.credentialKey, WEBDAV_TEST_LOGIN);
  return { ...dependencies, network, source: new WebDavSource(dependencies) };
}
