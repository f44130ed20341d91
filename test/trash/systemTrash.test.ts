import { getEntryId } from '@/test/support/vaultEntries';
import { VAULT_CONNECTORS } from '@/test/vaults/appHarness';

// The Files app creates `.Trash` in the directories that it manages.
const TEXTS_BY_PATH = { '.Trash/Old.md': 'old', 'Plan.md': 'plan' };

test.each(VAULT_CONNECTORS)(
  'a %s vault with a .Trash directory lists a trashed note',
  async (_source, connectVault) => {
    const { vault } = await connectVault(TEXTS_BY_PATH);
    const { sync, trash } = vault;

    await trash.trashEntries([await getEntryId(vault, 'Plan.md')]);
    await sync.syncNow();
    // Only the second listing shows the result of the move.
    await sync.syncNow();

    expect(await trash.listItems()).toContainEqual(
      expect.objectContaining({
        entry: expect.objectContaining({ path: '.trash/Plan.md', isUploadPending: false }),
      }),
    );
  },
);
