import { encodeText } from '@/services/files/bytes';
import { getEntryId } from '@/test/support/vaultEntries';
import { waitUntil } from '@/test/support/waitUntil';

import { connectLocalVault, connectWebDavVault, relaunchApp } from './appHarness';

test('lists the notes at launch while the source does not answer', async () => {
  const { app } = await connectWebDavVault({ 'Plan.md': 'plan' });
  app.platform.http.sendRequest = ({ signal }) =>
    new Promise((_resolve, reject) => {
      signal.throwIfAborted();
      signal.addEventListener('abort', reject);
    });

  const { vaults } = await relaunchApp(app);

  const vault = vaults.getOpenVault(vaults.store.getState().activeVaultId);
  expect((await vault.browser.listDirectory('', 'name')).notes).toMatchObject([
    { path: 'Plan.md' },
  ]);
});

test('an open note shows a file that was replaced by an older one in the background', async () => {
  const { app, vault } = await connectLocalVault({ 'Plan.md': 'v1' });
  const session = await vault.notes.openSession(await getEntryId(vault, 'Plan.md'));
  app.platform.lifecycle.setState('background');
  app.platform.directoryAccess.putFile('Plan.md', encodeText('v2'), 0);

  app.platform.lifecycle.setState('foreground');

  await waitUntil(() => session.document.toString() !== 'v1');
  expect(session.document.toString()).toBe('v2');
});
