import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';
import { startWebDavServer } from '@/dev/webdav/startWebDavServer';
import { saveWebDavCredentials } from '@/services/sources/webdav/webDavCredentials';
import { WebDavSource } from '@/services/sources/webdav/webDavSource';
import { createBufferedHttpClient } from '@/test/fakes/createBufferedHttpClient';
import { createRequestSender } from '@/test/fakes/createRequestSender';
import { InMemoryKeyValueStore } from '@/test/fakes/InMemoryKeyValueStore';
import { InMemorySandbox } from '@/test/fakes/InMemorySandbox';

import { InterceptedHttp } from './InterceptedHttp';

export interface TestServer {
  url: string;
  directoryPath: string;
  stop(): Promise<void>;
}

export async function startTemporaryDevServer(): Promise<TestServer> {
  const directoryPath = await fs.mkdtemp(join(tmpdir(), 'galpi-webdav-'));
  const server = await startWebDavServer({ directoryPath });
  return {
    url: server.url,
    directoryPath,
    async stop() {
      await server.stop();
      await fs.rm(directoryPath, { recursive: true });
    },
  };
}

/** Runs a server for the enclosing test block. Returns a function that opens an empty vault. */
export function setUpWebDavServer(startServer = startTemporaryDevServer) {
  let server: TestServer;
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
      deleteRoot: () => serverRoot.deleteEntry(vaultName, true),
    };
  };
}

export async function connectToWebDav(rootUrl: string) {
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
