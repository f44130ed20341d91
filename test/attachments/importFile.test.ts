import { encodeText } from '@/services/files/bytes';
import { createTestVault } from '@/test/support/createTestVault';

const PICKED_PATH = 'cache/picked';

async function importPickedFile(name: string, textsByPath: Record<string, string> = {}) {
  const vault = await createTestVault({ 'Trips/Jeju.md': '', ...textsByPath });
  await vault.platform.sandbox.writeFile(PICKED_PATH, encodeText('picked'));
  const embedText = await vault.attachments.importFile('Trips/Jeju.md', {
    name,
    path: PICKED_PATH,
  });
  await vault.sync.syncNow();
  return { vault, embedText, sourceTexts: vault.source.getTexts() };
}

test('uploads the file to the attachment directory of the vault', async () => {
  const { sourceTexts } = await importPickedFile('map.png', {
    '.obsidian/app.json': '{"attachmentFolderPath":"./files"}',
  });

  expect(sourceTexts['Trips/files/map.png']).toBe('picked');
});

test('keeps an existing file of the same name', async () => {
  const { sourceTexts } = await importPickedFile('map.png', { 'Map.png': 'existing' });

  expect(sourceTexts).toMatchObject({ 'Map.png': 'existing', 'map 2.png': 'picked' });
});

test.each([
  ['지도.png', /^!\[\[지도\.png\]\]$/],
  ['a#b [1]: c?.pdf', /^!\[\[a-b -1- c-\.pdf\]\]$/],
  ['../up.pdf', /^!\[\[[\d. -]+\.pdf\]\]$/],
  ['CON.txt', /^!\[\[[\d. -]+\.txt\]\]$/],
])('embeds %s under a name that links and sources accept', async (name, expectedPattern) => {
  const { embedText } = await importPickedFile(name);

  expect(embedText).toMatch(expectedPattern);
});

test("deletes the picker's copy", async () => {
  const { vault } = await importPickedFile('map.png');

  expect(await vault.platform.sandbox.getFile(PICKED_PATH)).toBeNull();
});
