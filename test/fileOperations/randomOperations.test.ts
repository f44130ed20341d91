import * as fc from 'fast-check';

import { InvalidNameError } from '@/services/fileOperations/entryNames';
import { canMoveInto } from '@/services/fileOperations/planMoves';
import { getAssetsPath, getBaseName, isHiddenPath, isNotePath } from '@/services/files/paths';
import { createVaultDriver, type VaultDriver } from '@/test/support/createVaultDriver';
import { PROPERTY_SEED } from '@/test/support/propertySeed';

const NOTE_PATHS = ['a.md', 'b.md', 'x/a.md', 'x/y/b.md'];

const stepArbitrary = fc.record({
  operation: fc.constantFrom('rename', 'move', 'trash', 'restore', 'sync'),
  entryIndex: fc.nat(),
  directoryIndex: fc.nat(),
  name: fc.constantFrom('a', 'A', 'b', 'x', 'y', '회의'),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** `marker` identifies a note and its recording wherever they move. */
function createRecordedNote(notePath: string, marker: string) {
  const assetsPath = getAssetsPath(notePath);
  return {
    [notePath]: `${marker}\n![[${getBaseName(assetsPath)}/r.m4a]]`,
    [`${assetsPath}/r.m4a`]: marker,
  };
}

function ignoreNameError(error: unknown) {
  if (!(error instanceof InvalidNameError)) throw error;
}

async function runStep(vault: VaultDriver, { operation, entryIndex, directoryIndex, name }: Step) {
  const entries = (await vault.files.listDescendants('')).filter(
    ({ path }) => !isHiddenPath(path) && !path.includes('.assets'),
  );
  const directoryPaths = [
    '',
    ...entries.filter(({ kind }) => kind === 'directory').map(({ path }) => path),
  ];
  const trashItems = await vault.trash.listItems();
  const entry = entries[entryIndex % entries.length];
  const directoryPath = directoryPaths[directoryIndex % directoryPaths.length];
  const trashItem = trashItems[entryIndex % trashItems.length];

  if (operation === 'sync') await vault.sync.syncNow();
  if (operation === 'restore' && trashItem) await vault.restorePaths([trashItem.entry.path]);
  if (!entry) return;
  if (operation === 'rename') await vault.renamePath(entry.path, name).catch(ignoreNameError);
  if (operation === 'trash') await vault.trashPaths([entry.path]);
  if (operation === 'move' && canMoveInto(entry, directoryPath)) {
    await vault.movePaths([entry.path], directoryPath);
  }
}

test('any sequence of operations leaves each note at the source once, with its recording', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1, maxLength: 25, size: 'max' }),
    async (steps) => {
      const vault = await createVaultDriver(
        Object.assign({}, ...NOTE_PATHS.map((path) => createRecordedNote(path, path))),
      );

      for (const step of steps) await runStep(vault, step);
      await vault.restorePaths((await vault.trash.listItems()).map(({ entry }) => entry.path));

      const texts = await vault.syncAndReadSource();
      const notePaths = (await vault.files.listDescendants(''))
        .map(({ path }) => path)
        .filter(isNotePath);
      const markers = notePaths.map((path) => texts[path]?.split('\n')[0]);
      expect([...markers].sort()).toEqual(NOTE_PATHS);
      expect(texts).toEqual(
        Object.assign(
          {},
          ...notePaths.map((path, index) => createRecordedNote(path, markers[index])),
        ),
      );
    },
  );

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 30 });
});
