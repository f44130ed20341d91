import { encodeText } from '@/services/files/bytes';
import { createVaultDriver } from '@/test/support/createVaultDriver';

const MAX_NAME_BYTES = 255;

function listOversizedNames(paths: readonly string[]): string[] {
  const names = paths.flatMap((path) => path.split('/'));
  return names.filter((name) => encodeText(name.normalize('NFD')).length > MAX_NAME_BYTES);
}

test.each([
  ['note', `${'a'.repeat(252)}.md`, {}],
  ['Korean note', `${'한'.repeat(28)}.md`, {}],
  ['note with assets', `${'a'.repeat(248)}.md`, { [`${'a'.repeat(248)}.assets/r.m4a`]: 'audio' }],
])('shortens the numbered name of a copied %s', async (_kind, path, assets) => {
  const vault = await createVaultDriver({ [path]: 'text', ...assets });

  const copy = await vault.copyPath(path);

  const sourcePaths = await vault.syncAndListSource();
  expect(sourcePaths).toContain(copy.path);
  expect(listOversizedNames(sourcePaths)).toEqual([]);
});

test('shortens a directory name in the trash without leaving a trailing space', async () => {
  const directoryName = `${'a'.repeat(234)} ${'b'.repeat(20)}`;
  const vault = await createVaultDriver({ [`${directoryName}/Plan.md`]: 'text' });

  await vault.trashPaths([directoryName]);

  expect(await vault.syncAndListSource()).toContain(`.trash/${'a'.repeat(234)}/Plan.md`);
});
