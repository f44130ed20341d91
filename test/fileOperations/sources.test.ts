import type { OpenVault } from '@/services/vaults/openVault';
import { readText } from '@/test/sources/support/sourceText';
import { getEntryId } from '@/test/support/vaultEntries';
import { VAULT_CONNECTORS } from '@/test/vaults/appHarness';

const TEXTS_BY_PATH = {
  '회의/plan.md': '![[plan.assets/r.m4a]]',
  '회의/plan.assets/r.m4a': 'audio',
  'Index.md': '\uFEFF[[회의/plan]]\r\n',
};

async function syncAndReadTexts({ source, sync }: OpenVault) {
  await sync.syncNow();
  const texts: Record<string, string | null> = {};
  for (const { isDirectory, path } of (await source.listTree()).entries) {
    if (!isDirectory) texts[path] = await readText(source, path);
  }
  return texts;
}

describe.each(VAULT_CONNECTORS)('a %s vault', (_source, connectVault) => {
  async function connectRecordedNote() {
    const { vault } = await connectVault(TEXTS_BY_PATH);
    return { vault, noteId: await getEntryId(vault, '회의/plan.md') };
  }

  test('moves a note with its assets and updates its links', async () => {
    const { vault, noteId } = await connectRecordedNote();

    await vault.operations.moveEntries([noteId], '보관');
    await vault.fileTasks.confirmLinkUpdates();

    expect(await syncAndReadTexts(vault)).toEqual({
      '보관/plan.md': '![[plan.assets/r.m4a]]',
      '보관/plan.assets/r.m4a': 'audio',
      'Index.md': '\uFEFF[[보관/plan]]\r\n',
    });
  });

  test('changes the letter case of a note and its assets', async () => {
    const { vault, noteId } = await connectRecordedNote();

    await vault.operations.renameEntry(noteId, 'Plan');

    expect(await syncAndReadTexts(vault)).toEqual({
      '회의/Plan.md': '![[Plan.assets/r.m4a]]',
      '회의/Plan.assets/r.m4a': 'audio',
      'Index.md': TEXTS_BY_PATH['Index.md'],
    });
  });

  test('copies a note with its assets', async () => {
    const { vault, noteId } = await connectRecordedNote();

    await vault.operations.copyEntry(noteId);

    expect(await syncAndReadTexts(vault)).toEqual({
      ...TEXTS_BY_PATH,
      '회의/plan 2.md': '![[plan 2.assets/r.m4a]]',
      '회의/plan 2.assets/r.m4a': 'audio',
    });
  });

  test('restores a note with its assets from the trash', async () => {
    const { vault, noteId } = await connectRecordedNote();
    await vault.trash.trashEntries([noteId]);
    await vault.sync.syncNow();

    await vault.trash.restoreEntries([noteId]);

    expect(await syncAndReadTexts(vault)).toEqual(TEXTS_BY_PATH);
  });

  test('empties the trash', async () => {
    const { vault, noteId } = await connectRecordedNote();
    await vault.trash.trashEntries([noteId]);
    await vault.sync.syncNow();

    await vault.trash.emptyTrash();

    expect(Object.keys(await syncAndReadTexts(vault))).toEqual(['Index.md']);
  });
});
