import { encodeText } from '@/services/files/bytes';
import { getVaultStorage } from '@/services/vaults/vaultStorage';
import { getEntryId } from '@/test/support/vaultEntries';
import { waitUntil } from '@/test/support/waitUntil';

import { connectWebDavVault, launchApp, relaunchApp } from './appHarness';

test('reopens the vault that was active last', async () => {
  const app = await launchApp();
  const firstVault = await app.connector.addLocalVault();
  await app.connector.addLocalVault();
  await app.vaults.activateVault(firstVault.id);

  const { vaults } = await relaunchApp(app);

  expect(vaults.store.getState().activeVaultId).toBe(firstVault.id);
});

test('keeps a new display name after a relaunch', async () => {
  const app = await launchApp();
  const { id } = await app.connector.addLocalVault();
  await app.vaults.updateRecord(id, { name: "연구 노트'; --" });

  const { vaults } = await relaunchApp(app);

  expect(vaults.getRecord(id).name).toBe("연구 노트'; --");
});

test('uploads the pending edit of a vault that is not active', async () => {
  const { app, vault, server } = await connectWebDavVault();
  app.platform.network.setConnectionType('none');
  await vault.files.createFile('Offline.md', encodeText('typed offline'));
  await app.connector.addLocalVault();

  app.platform.network.setConnectionType('unmetered');

  await waitUntil(() => vault.sync.getStatus().pendingCount === 0);
  expect(server.readText('Offline.md')).toBe('typed offline');
});

test('opens the other vaults when one database is from a newer version', async () => {
  const app = await launchApp();
  const newerVault = await app.connector.addLocalVault();
  const intactVault = await app.connector.addLocalVault();
  await newerVault.database.runScript('PRAGMA user_version = 999');

  const { vaults } = await relaunchApp(app);

  expect(Object.keys(vaults.store.getState().openVaults)).toEqual([intactVault.id]);
});

describe('disconnecting', () => {
  test('leaves the files at the source', async () => {
    const { app, vault, server } = await connectWebDavVault({ 'Note.md': 'text' });

    await app.vaults.disconnectVault(vault.id);

    expect(server.readText('Note.md')).toBe('text');
  });

  test('deletes the vault database', async () => {
    const { app, vault } = await connectWebDavVault();

    await app.vaults.disconnectVault(vault.id);

    expect(app.platform.sqlite.listDatabaseNames()).not.toContain(
      getVaultStorage(vault.id).databaseName,
    );
  });

  test('deletes cached attachments', async () => {
    const { app, vault } = await connectWebDavVault({ 'Report.pdf': '%PDF' });
    const cachedPath = await vault.downloads.fetchFile(await getEntryId(vault, 'Report.pdf'));

    await app.vaults.disconnectVault(vault.id);

    expect(await app.platform.sandbox.getFile(cachedPath)).toBeNull();
  });

  test('deletes the password', async () => {
    const { app, vault } = await connectWebDavVault();
    const { credentialKey } = app.vaults.getRecord(vault.id);

    await app.vaults.disconnectVault(vault.id);

    expect(await app.platform.keychain.getItem(credentialKey)).toBeNull();
  });
});
