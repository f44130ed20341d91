import { encodeText } from '@/services/files/bytes';

import { createFilesVault, type FilesVault } from './createFilesVault';

const MAX_NAME_BYTES = 255;

async function listOversizedNames(vault: FilesVault): Promise<string[]> {
  const names = (await vault.listSourcePaths()).flatMap((path) => path.split('/'));
  return names.filter((name) => encodeText(name.normalize('NFD')).length > MAX_NAME_BYTES);
}

test.each([
  ['note', `${'a'.repeat(252)}.md`, {}],
  ['Korean note', `${'한'.repeat(28)}.md`, {}],
  ['note with assets', `${'a'.repeat(248)}.md`, { [`${'a'.repeat(248)}.assets/r.m4a`]: 'audio' }],
])('shortens the numbered name of a copied %s', async (_kind, path, assets) => {
  const vault = await createFilesVault({ [path]: 'text', ...assets });

  await vault.copyPath(path);

  expect(await listOversizedNames(vault)).toEqual([]);
});

test('shortens a directory name in the trash without leaving a trailing space', async () => {
  const directoryName = `${'a'.repeat(234)} ${'b'.repeat(20)}`;
  const vault = await createFilesVault({ [`${directoryName}/Plan.md`]: 'text' });

  await vault.trashPaths([directoryName]);

  expect(await vault.listSourcePaths()).toContain(`.trash/${'a'.repeat(234)}/Plan.md`);
});
