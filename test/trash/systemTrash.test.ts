import { encodeText } from '@/services/files/bytes';
import { connectWebDavVault, launchApp } from '@/test/vaults/appHarness';

// The Files app creates `.Trash` in the directories that it manages.
const TEXTS_BY_PATH = { '.Trash/Old.md': 'old', 'Plan.md': 'plan' };

async function connectLocalVault() {
  const { connector, platform } = await launchApp();
  for (const [path, text] of Object.entries(TEXTS_BY_PATH)) {
    platform.directoryAccess.putFile(path, encodeText(text));
  }
  return connector.addLocalVault();
}

async function connectOneDriveVault() {
  const { connector, platform } = await launchApp();
  const directory = platform.graph.drive.createDirectory('Notes');
  for (const [path, text] of Object.entries(TEXTS_BY_PATH)) {
    platform.graph.drive.writeFile(`Notes/${path}`, encodeText(text));
  }
  return connector.addOneDriveVault((await connector.signInToOneDrive()).credentialKey, directory);
}

test.each([
  ['WebDAV', async () => (await connectWebDavVault(TEXTS_BY_PATH)).vault],
  ['OneDrive', connectOneDriveVault],
  ['local', connectLocalVault],
])('a %s vault with a .Trash directory lists a trashed note', async (_source, connectVault) => {
  const { files, sync, trash } = await connectVault();
  await sync.syncNow();

  await trash.trashEntries([(await files.findEntry('Plan.md')).id]);
  await sync.syncNow();
  // Only the second listing shows the result of the move.
  await sync.syncNow();

  expect(await trash.listItems()).toContainEqual(
    expect.objectContaining({
      entry: expect.objectContaining({ path: '.trash/Plan.md', isUploadPending: false }),
    }),
  );
});
