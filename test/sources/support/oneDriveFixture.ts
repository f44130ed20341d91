import { MICROSOFT_TEST_CLIENT_ID } from '@/dev/testLogins';
import { openDatabase } from '@/services/database/database';
import { encodeText } from '@/services/files/bytes';
import { GraphClient } from '@/services/sources/onedrive/graphClient';
import { MicrosoftSession } from '@/services/sources/onedrive/microsoftSession';
import { OneDriveSource } from '@/services/sources/onedrive/oneDriveSource';
import { ONE_DRIVE_SCHEMA } from '@/services/sources/onedrive/schema';
import { createBufferedHttpClient } from '@/test/fakes/createBufferedHttpClient';
import { FakeGraph } from '@/test/fakes/graph/FakeGraph';
import { InMemoryKeyValueStore } from '@/test/fakes/InMemoryKeyValueStore';
import { InMemorySandbox } from '@/test/fakes/InMemorySandbox';
import { InMemorySqliteProvider } from '@/test/fakes/InMemorySqliteProvider';

import { InterceptedHttp } from './InterceptedHttp';

/** A signed-in source on the drive's directory `Vault`, which holds `textsByPath`. */
export async function createOneDriveFixture(textsByPath: Record<string, string> = {}) {
  const fakeGraph = new FakeGraph();
  const { drive } = fakeGraph;
  const rootItemId = drive.createDirectory('Vault').id;
  for (const [path, text] of Object.entries(textsByPath)) {
    drive.writeFile(`Vault/${path}`, encodeText(text));
  }

  const sandbox = new InMemorySandbox();
  const network = new InterceptedHttp(fakeGraph.sendRequest);
  const account = {
    http: createBufferedHttpClient(network.sendRequest, sandbox),
    keychain: new InMemoryKeyValueStore(),
    credentialKey: 'vault.test',
    clientId: MICROSOFT_TEST_CLIENT_ID,
  };
  const session = new MicrosoftSession(account);
  await session.signIn(fakeGraph.authBrowser);
  network.requests.length = 0;

  const graph = new GraphClient({ http: account.http, session });
  const database = await openDatabase(new InMemorySqliteProvider(), 'vault', [ONE_DRIVE_SCHEMA]);
  const dependencies = { graph, sandbox, database, rootItemId };

  /** A source that shares only the keychain and the database, as after a relaunch. */
  function reopenSource() {
    const newGraph = new GraphClient({ ...account, session: new MicrosoftSession(account) });
    return new OneDriveSource({ ...dependencies, graph: newGraph });
  }

  const source = new OneDriveSource(dependencies);
  return { ...dependencies, source, reopenSource, account, fakeGraph, drive, network };
}
