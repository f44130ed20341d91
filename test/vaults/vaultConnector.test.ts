import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';
import { decodeText, encodeText } from '@/services/files/bytes';
import { FakeDirectoryAccess } from '@/test/fakes/FakeDirectoryAccess';
import { createTestPlatform } from '@/test/support/createTestPlatform';

import {
  connectLocalVault,
  connectOneDriveVault,
  connectWebDavVault,
  launchApp,
  relaunchApp,
} from './appHarness';

test('stores no WebDAV password outside the keychain', async () => {
  const { app } = await connectWebDavVault();

  const storedValues = [app.vaults.store.getState().records, [...app.platform.preferences.items]];

  expect(JSON.stringify(storedValues)).not.toContain(WEBDAV_TEST_LOGIN.password);
});

test('deletes the credentials that a previous installation left in the keychain', async () => {
  const { keychain } = (await connectWebDavVault()).app.platform;

  await launchApp({ ...createTestPlatform(), keychain });

  expect([...keychain.items.values()].join()).not.toContain(WEBDAV_TEST_LOGIN.password);
});

test.each([
  ['WebDAV', connectWebDavVault],
  ['OneDrive', connectOneDriveVault],
])(
  'a %s vault enters authError once its credentials are deleted',
  async (_source, connectVault) => {
    const { app, vault } = await connectVault();

    await app.connector.deleteCredentials(vault.id);
    await vault.sync.syncNow();

    expect(vault.sync.getStatus().state).toBe('authError');
  },
);

test('uploads an edit made while signed out of WebDAV after the password is entered again', async () => {
  const { app, vault, server } = await connectWebDavVault();
  await app.connector.deleteCredentials(vault.id);
  await vault.files.createFile('Queued.md', encodeText('queued'));

  await app.connector.reconnectWebDavVault(vault.id, WEBDAV_TEST_LOGIN);
  await vault.sync.syncNow();

  expect(server.readText('Queued.md')).toBe('queued');
});

test('uploads an edit made with a revoked OneDrive token after signing in again', async () => {
  const { app, vault, graph } = await connectOneDriveVault();
  graph.identity.revokeTokens();
  await vault.files.createFile('Queued.md', encodeText('queued'));
  await vault.sync.syncNow();

  await app.connector.reconnectOneDriveVault(vault.id);
  await vault.sync.syncNow();

  expect(decodeText(graph.drive.readFile('Notes/Queued.md'))).toBe('queued');
});

test('refuses a OneDrive account that lacks the vault directory', async () => {
  const { app, vault, graph } = await connectOneDriveVault();
  graph.drive.deleteEntry('Notes');

  expect(await app.connector.reconnectOneDriveVault(vault.id)).toBe('wrongAccount');
});

test('reports a build without a Microsoft client id', async () => {
  const { connector } = await launchApp({ ...createTestPlatform(), microsoftClientId: null });

  expect(await connector.signInToOneDrive()).toEqual({ status: 'notConfigured' });
});

test('uploads an edit made with a revoked bookmark after the directory is picked again', async () => {
  const { connector, platform } = await launchApp();
  const vault = await connector.addLocalVault();
  platform.directoryAccess.revokeBookmarks();
  await vault.files.createFile('Queued.md', encodeText('queued'));
  await vault.sync.syncNow();

  await connector.reconnectLocalVault(vault.id);
  await vault.sync.syncNow();

  expect(decodeText(platform.directoryAccess.getFileBytes('Queued.md'))).toBe('queued');
});

test('stores a bookmark that the system renewed', async () => {
  const app = await launchApp();
  const { id } = await app.connector.addLocalVault();
  const originalBookmark = app.vaults.getRecord(id).rootRef;
  app.platform.directoryAccess.isBookmarkStale = true;

  const { vaults } = await relaunchApp(app);
  await vaults.getOpenVault(id).sync.syncNow();

  expect(vaults.getRecord(id).rootRef).not.toBe(originalBookmark);
});

describe('picking the directory of a local vault again', () => {
  async function revokeLocalVault() {
    const { app, vault } = await connectLocalVault({ 'Plan.md': 'plan' });
    app.platform.directoryAccess.revokeBookmarks();
    return { ...app, vault };
  }

  test('accepts the directory that holds its notes', async () => {
    const { connector, vault } = await revokeLocalVault();

    expect(await connector.reconnectLocalVault(vault.id)).toBe('reconnected');
  });

  test('refuses a directory that holds other notes', async () => {
    const { connector, platform, vault } = await revokeLocalVault();
    platform.directoryAccess = new FakeDirectoryAccess(platform);
    platform.directoryAccess.putFile('Recipes.md', encodeText('recipes'));

    expect(await connector.reconnectLocalVault(vault.id)).toBe('wrongDirectory');
  });
});

test('refuses a WebDAV account that has other notes at the same address', async () => {
  const { app, vault, server } = await connectWebDavVault({ 'Plan.md': 'plan' });
  await app.connector.deleteCredentials(vault.id);
  server.deleteEntry('Plan.md');
  server.writeFiles({ 'Recipes.md': 'recipes' });

  const result = await app.connector.reconnectWebDavVault(vault.id, WEBDAV_TEST_LOGIN);

  expect(result).toBe('wrongAccount');
});
