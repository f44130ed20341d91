import { encodeText } from '@/services/files/bytes';
import type { VaultServices } from '@/services/vaults/createVaultServices';
import { createTestVault } from '@/test/support/createTestVault';
import { createNoteTexts } from '@/test/support/noteTexts';
import { saveText } from '@/test/support/vaultEntries';

import { findPaths } from './findPaths';

const CACHED_MATCH_COUNT = 2000;

async function createSearchedVault(): Promise<VaultServices> {
  const vault = await createTestVault({
    'oldest.md': '예배',
    ...createNoteTexts(CACHED_MATCH_COUNT, '', '예배'),
    'older.md': '찬송가',
    'newer.md': '찬송가',
  });
  await findPaths(vault, '예배');
  return vault;
}

test('ranks notes that the previous search did not match', async () => {
  const vault = await createSearchedVault();

  expect(await findPaths(vault, '찬송가')).toEqual(['newer.md', 'older.md']);
});

test('ranks a note first when it was edited after the previous search', async () => {
  const vault = await createSearchedVault();

  await saveText(vault, 'oldest.md', '예배!');

  expect((await findPaths(vault, '예배'))[0]).toBe('oldest.md');
});

test('finds a note that was created after the previous search', async () => {
  const vault = await createSearchedVault();

  await vault.files.createFile('created.md', encodeText('예배'));
  await vault.index.waitUntilIdle();

  expect(await findPaths(vault, '예배')).toContain('created.md');
});
