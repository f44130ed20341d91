import { loadScanDocuments, scanDocuments } from '@/bench/search/scanSearch';
import { Random } from '@/bench/support/random';
import { encodeText } from '@/services/files/bytes';
import { parseSearchQuery } from '@/services/search/searchQuery';
import type { VaultServices } from '@/services/vaults/createVaultServices';
import { createTestVault } from '@/test/support/createTestVault';
import { saveText } from '@/test/support/vaultEntries';

import { findPaths } from './findPaths';

const SEEDS = [1, 2, 3, 4];
// Within this age, recency can outweigh a hit.
const MAX_AGE_MS = 120 * 24 * 60 * 60 * 1000;
// Few characters, so that near misses are frequent, but one of each kind that the tokenizer knows.
const NAME_CHARACTERS = [...'aabbA가가나é😀-1'];
const TEXT_CHARACTERS = [
  ...NAME_CHARACTERS,
  ...'ab   \t\n\r"*^(:İΣς\u0301\u11a8\0\u0001\u0002\u0003',
];

function createText(random: Random, characters: string[], maxLength: number): string {
  const length = random.nextInteger(1, maxLength);
  return Array.from({ length }, () => random.pickItem(characters)).join('');
}

function createNoteText(random: Random): string {
  const alias = createText(random, NAME_CHARACTERS, 5);
  return `---\naliases: ["${alias}"]\n---\n${createText(random, TEXT_CHARACTERS, 1500)}`;
}

async function createRandomVault(random: Random) {
  const notes = Array.from({ length: 40 }, (_, index) => [
    `${index % 7}/${index}${createText(random, NAME_CHARACTERS, 6)}.md`,
    createNoteText(random),
  ]);
  const vault = await createTestVault(Object.fromEntries(notes));
  for (const { id } of await vault.files.listDescendants('')) {
    await vault.database.runStatement('UPDATE entries SET modified_at = ? WHERE id = ?', [
      Date.now() - random.nextInteger(0, MAX_AGE_MS),
      id,
    ]);
  }
  return vault;
}

async function listMismatches(vault: VaultServices, random: Random) {
  const documents = await loadScanDocuments(vault.database);
  const now = Date.now();
  const mismatches = [];
  for (let count = 0; count < 400; count++) {
    const queryText = createText(random, TEXT_CHARACTERS, 5);
    const options = {
      exact: random.pickItem([false, true]),
      titleOnly: random.pickItem([false, false, true]),
      sort: random.pickItem(['relevance', 'relevance', 'modified', 'title', 'directory'] as const),
    };
    const { terms } = parseSearchQuery(queryText, options.exact);
    const expectedIds = scanDocuments(documents, terms, options, now).map((note) => note.entryId);
    const { entryIds } = await vault.search.findNotes(queryText, options, now);
    if (entryIds.join() !== expectedIds.join()) mismatches.push({ queryText, options });
  }
  return mismatches;
}

test.each(SEEDS)('results and their order equal a scan (seed %i)', async (seed) => {
  const random = new Random(seed);
  const vault = await createRandomVault(random);

  expect(await listMismatches(vault, random)).toEqual([]);
});

test.each(SEEDS)('results equal a scan after changes during indexing (seed %i)', async (seed) => {
  const random = new Random(seed);
  const vault = await createRandomVault(random);
  const { files } = vault;

  for (let step = 0; step < 150; step++) {
    const notes = (await files.listDescendants('')).filter((entry) => entry.kind === 'note');
    const { id, path } = random.pickItem(notes);
    const newName = `${step}-${createText(random, NAME_CHARACTERS, 4)}`;
    await random.pickItem<() => Promise<unknown>>([
      () => saveText(vault, path, createNoteText(random)),
      () => saveText(vault, path, '').then(() => saveText(vault, path, createNoteText(random))),
      () => files.createFile(`${newName}.md`, encodeText(createNoteText(random))),
      () => files.createFile(`${newName}.md`, encodeText('')),
      () => files.moveEntry(id, `${newName}.${random.pickItem(['md', 'md', 'txt'])}`),
      () => files.moveEntry(id, `.trash/${newName}.md`),
      () => files.deleteEntry(id),
    ])();
  }
  await vault.index.waitUntilIdle();

  expect(await listMismatches(vault, random)).toEqual([]);
});

test('finds a term wherever it is in a long line', async () => {
  const words = Array.from({ length: 3000 }, (_, index) => `가${index}ab`);
  const vault = await createTestVault({ 'long.md': words.join('') });

  for (let from = 0; from < words.length; from += 20) {
    expect(await findPaths(vault, words.slice(from, from + 22).join(''))).toEqual(['long.md']);
  }
});
