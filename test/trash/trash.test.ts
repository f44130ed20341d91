import { InMemoryVaultSource } from '@/test/fakes/InMemoryVaultSource';
import { createTestPlatform } from '@/test/support/createTestPlatform';
import { openTestVault } from '@/test/support/createTestVault';
import { createVaultDriver, syncAndReadSource } from '@/test/support/createVaultDriver';
import { getEntryId } from '@/test/support/vaultEntries';

function createSidecar(originalPath: string, deletedAt = '2027-01-09T09:00:00.000Z') {
  return JSON.stringify({ originalPath, deletedAt });
}

describe('deleting', () => {
  test('moves the note to .trash and records its original path beside it', async () => {
    const vault = await createVaultDriver({ 'a/Plan.md': 'text' });

    await vault.trashPaths(['a/Plan.md']);

    expect(await vault.syncAndReadSource()).toEqual({
      '.trash/Plan.md': 'text',
      '.trash/Plan.md.trashinfo.json': expect.stringContaining('"originalPath": "a/Plan.md"'),
    });
  });

  test('numbers a name that is already in the trash', async () => {
    const vault = await createVaultDriver({ '.trash/plan.md': 'first', 'Plan.md': 'second' });

    await vault.trashPaths(['Plan.md']);

    expect(await vault.syncAndReadSource()).toMatchObject({
      '.trash/plan.md': 'first',
      '.trash/Plan 2.md': 'second',
    });
  });

  test('keeps the sidecar of the longest name within 255 bytes', async () => {
    const path = `${'a'.repeat(252)}.md`;
    const vault = await createVaultDriver({ [path]: 'text' });

    await vault.trashPaths([path]);

    const nameLengths = (await vault.syncAndListSource()).map(
      ({ length }) => length - '.trash/'.length,
    );
    expect(Math.max(...nameLengths)).toBeLessThanOrEqual(255);
  });

  test('excludes the note from link suggestions', async () => {
    const vault = await createVaultDriver({ 'Plan.md': '' });

    await vault.trashPaths(['Plan.md']);
    await vault.index.waitUntilIdle();

    expect(await vault.links.suggestNotes('plan')).toEqual([]);
  });
});

describe('listing', () => {
  test('lists the latest deletion first and the items of other apps last', async () => {
    const vault = await createVaultDriver({
      '.trash/a.md': '',
      '.trash/b.md': '',
      '.trash/b.md.trashinfo.json': createSidecar('x/b.md', '2027-01-01T00:00:00Z'),
      '.trash/c 2.md': '',
      '.trash/c 2.md.trashinfo.json': createSidecar('c.md', '2027-01-02T00:00:00Z'),
    });

    expect(await vault.trash.listItems()).toMatchObject([
      { name: 'c', sidecar: { originalPath: 'c.md', deletedAt: Date.UTC(2027, 0, 2) } },
      { name: 'b', sidecar: { originalPath: 'x/b.md' } },
      { name: 'a', sidecar: null },
    ]);
  });

  test('counts a note, its assets and its sidecar as one item', async () => {
    const vault = await createVaultDriver({ 'a.md': '', 'a.assets/r.m4a': '' });

    await vault.trashPaths(['a.md', 'a.assets']);

    expect(await vault.trash.countItems()).toBe(1);
  });
});

describe('restoring', () => {
  test('restores a directory with its contents', async () => {
    const texts = { 'a/b/c.md': 'C', 'a/b/d.png': 'D' };
    const vault = await createVaultDriver(texts);
    await vault.trashPaths(['a/b']);
    await vault.sync.syncNow();

    await vault.restorePaths(['.trash/b']);

    expect(await vault.syncAndReadSource()).toEqual(texts);
  });

  test('restores to the vault root when the original directory is missing', async () => {
    const vault = await createVaultDriver({ 'a/Plan.md': 'text' });
    await vault.trashPaths(['a/Plan.md']);
    await vault.trashPaths(['a']);

    expect(await vault.restorePaths(['.trash/Plan.md'])).toMatchObject([{ path: 'Plan.md' }]);
  });

  test('restores the full name of a note that was shortened in the trash', async () => {
    const path = `${'한'.repeat(28)}.md`;
    const vault = await createVaultDriver({ [path]: 'text' });
    const entryId = await getEntryId(vault, path);
    await vault.trash.trashEntries([entryId]);

    expect(await vault.trash.restoreEntries([entryId])).toMatchObject([{ path }]);
  });

  test('restores on another device', async () => {
    const vault = await createVaultDriver({ 'a/Plan.md': 'text' });
    await vault.trashPaths(['a/Plan.md']);
    await vault.sync.syncNow();
    const platform = createTestPlatform();
    const source = new InMemoryVaultSource(platform.sandbox, vault.source.storage);
    const otherVault = await openTestVault({ platform, source });
    await otherVault.sync.syncNow();

    const [item] = await otherVault.trash.listItems();
    await otherVault.trash.restoreEntries([item.entry.id]);

    expect(await syncAndReadSource(otherVault)).toEqual({ 'a/Plan.md': 'text' });
  });

  test('restores an item without a sidecar to the vault root', async () => {
    const vault = await createVaultDriver({ '.trash/a.md': 'text' });

    await vault.restorePaths(['.trash/a.md']);

    expect(await vault.syncAndReadSource()).toEqual({ 'a.md': 'text' });
  });

  test.each([
    '{',
    ...['../b.md', '.obsidian/b.md', '/b.md', ''].map((path) => createSidecar(path)),
  ])('ignores the invalid sidecar %s', async (sidecar) => {
    const vault = await createVaultDriver({
      '.trash/a.md': 'text',
      '.trash/a.md.trashinfo.json': sidecar,
    });

    await vault.restorePaths(['.trash/a.md']);

    expect(await vault.syncAndReadSource()).toEqual({ 'a.md': 'text' });
  });
});

describe('deleting permanently', () => {
  test('deletes a note with its assets and sidecar, and no other item', async () => {
    const vault = await createVaultDriver({ 'a.md': '', 'a.assets/r.m4a': '', '.trash/b.md': '' });
    await vault.trashPaths(['a.md']);
    await vault.sync.syncNow();

    await vault.trash.deleteEntries([await getEntryId(vault, '.trash/a.md')]);

    expect(await vault.syncAndListSource()).toEqual(['.trash/b.md']);
  });

  test('does not delete an entry that is outside the trash', async () => {
    const vault = await createVaultDriver({ 'a.md': 'text' });

    await vault.trash.deleteEntries([await getEntryId(vault, 'a.md')]);

    expect(await vault.syncAndReadSource()).toEqual({ 'a.md': 'text' });
  });

  test('empties the trash, including sidecars whose items are missing', async () => {
    const vault = await createVaultDriver({
      'kept.md': '',
      '.trash/a/b.md': '',
      '.trash/c.md': '',
      '.trash/d.md.trashinfo.json': createSidecar('d.md'),
    });

    await vault.trash.emptyTrash();

    expect(await vault.syncAndListSource()).toEqual(['kept.md']);
  });
});
