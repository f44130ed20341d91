import { encodeText } from '@/services/files/bytes';
import { MAX_INDEXED_NOTE_BYTES } from '@/services/files/fileStore';
import type { VaultServices } from '@/services/vaults/createVaultServices';
import { findPaths } from '@/test/search/findPaths';
import { createTestVault, openTestVault } from '@/test/support/createTestVault';
import { createNoteTexts } from '@/test/support/noteTexts';
import { getEntryId, movePath, saveText } from '@/test/support/vaultEntries';

function waitForBatch({ events }: VaultServices): Promise<void> {
  return new Promise((resolve) => events.on('indexChanged', resolve));
}

afterEach(() => jest.useRealTimers());

test('indexes an edit in the background', async () => {
  const vault = await createTestVault({ '1.md': 'before' });
  const batch = waitForBatch(vault);

  await saveText(vault, '1.md', 'after');
  await batch;

  expect(await findPaths(vault, 'after')).toEqual(['1.md']);
  expect(await findPaths(vault, 'before')).toEqual([]);
});

test('indexes a change that sync downloads', async () => {
  const vault = await createTestVault({ '1.md': 'before' });
  vault.source.setText('1.md', 'after');

  await vault.sync.syncNow();
  await vault.index.waitUntilIdle();

  expect(await findPaths(vault, 'after')).toEqual(['1.md']);
  expect(await findPaths(vault, 'before')).toEqual([]);
});

test('finds a renamed note only by its new title', async () => {
  const vault = await createTestVault({ 'before.md': '글' });

  await movePath(vault, 'before.md', 'after.md');
  await vault.index.waitUntilIdle();

  expect(await findPaths(vault, 'after')).toEqual(['after.md']);
  expect(await findPaths(vault, 'before')).toEqual([]);
});

test('indexes only notes outside dot directories', async () => {
  const vault = await createTestVault({
    '1.MD': '글',
    '2.txt': '글',
    '.trash/3.md': '글',
    'a/.git/4.md': '글',
    '1.assets/5.json': '"글"',
  });

  expect(await findPaths(vault, '글')).toEqual(['1.MD']);
});

test.each([
  ['is over the size limit', encodeText('body '.padEnd(MAX_INDEXED_NOTE_BYTES + 1))],
  ['is not UTF-8', Uint8Array.of(...encodeText('body '), 0xc0, 0xc7)],
])('finds a note that %s by its title alone', async (_, bytes) => {
  const vault = await createTestVault();

  await vault.files.createFile('title.md', bytes);
  await vault.index.waitUntilIdle();

  expect(await findPaths(vault, 'title')).toEqual(['title.md']);
  expect(await findPaths(vault, 'body')).toEqual([]);
});

test('stores a plain text preview of each note', async () => {
  const vault = await createTestVault({ '회의.md': '# 회의\n\n**3월**로 확정' });
  const entryId = await getEntryId(vault, '회의.md');

  expect(await vault.index.getPreviews([entryId])).toEqual(new Map([[entryId, '3월로 확정']]));
});

test('indexes the edit of a large note only after editing pauses', async () => {
  const text = 'line\n'.repeat(30_000);
  const vault = await createTestVault({ '1.md': text });
  jest.useFakeTimers();

  await saveText(vault, '1.md', `${text}added`);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await findPaths(vault, 'added')).toEqual([]);

  await jest.advanceTimersByTimeAsync(10_000);
  expect(await findPaths(vault, 'added')).toEqual(['1.md']);
});

test('retries a batch that fails to commit', async () => {
  const vault = await createTestVault({ '1.md': 'before' });
  jest.useFakeTimers();
  await vault.database.runScript(
    `CREATE TRIGGER failure BEFORE INSERT ON indexed_notes BEGIN SELECT raise(FAIL, 'disk full'); END`,
  );
  await saveText(vault, '1.md', 'after');
  await jest.advanceTimersByTimeAsync(1000);

  await vault.database.runScript('DROP TRIGGER failure');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await findPaths(vault, 'after')).toEqual(['1.md']);
});

test('keeps committed batches and indexes the rest after a crash', async () => {
  const vault = await createTestVault(createNoteTexts(250, '', '글'));
  await vault.database.runScript('UPDATE index_state SET version = 0');
  const interrupted = await openTestVault(vault);
  interrupted.events.on('indexChanged', () => void interrupted.database.close());
  await waitForBatch(interrupted);

  const relaunched = await openTestVault(vault);

  expect(await relaunched.index.getPendingCount()).toBe(150);
  await relaunched.index.waitUntilIdle();
  expect(await findPaths(relaunched, '글')).toHaveLength(250);
});

test('rebuilds an index of another version at launch', async () => {
  const vault = await createTestVault({ '1.md': '글' });
  await vault.database.runScript('UPDATE index_state SET version = -1; DROP TABLE text_search');

  const relaunched = await openTestVault(vault);
  await relaunched.index.waitUntilIdle();

  expect(await findPaths(relaunched, '글')).toEqual(['1.md']);
});

test('a rebuild keeps and indexes an edit that is not yet uploaded', async () => {
  const vault = await createTestVault({ '1.md': 'before' });
  await saveText(vault, '1.md', 'after');

  await vault.index.rebuild();

  expect(await findPaths(vault, 'after')).toEqual(['1.md']);
  expect(await vault.files.findEntry('1.md')).toMatchObject({ isUploadPending: true });
});

test('indexes the last link of a note with more links than one statement holds', async () => {
  const text = Array.from({ length: 5001 }, (_, index) => `- [[Note ${index}]]`).join('\n');
  const vault = await createTestVault({ 'Links.md': text, 'Note 5000.md': '' });

  expect(await vault.links.countBacklinks(await getEntryId(vault, 'Note 5000.md'))).toBe(1);
});
