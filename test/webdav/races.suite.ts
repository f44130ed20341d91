import { SourceError } from '@/services/sources/sourceError';
import type { VaultSource } from '@/services/sources/vaultSource';
import { createFiles, readText, writeText } from '@/test/sources/support/sourceText';
import { setUpWebDavServer } from '@/test/sources/support/webDavFixture';

import { SERVER_NAMES, startRealServer } from './startRealServer';

const ROUND_COUNT = 200;

/** Tries to put `text` at `path`, and resolves with whether the source reported success. */
type Attempt = (source: VaultSource, path: string, text: string) => Promise<boolean>;

const attemptSave: Attempt = async (source, path, text) =>
  (await writeText(source, path, text, 'base')).status === 'written';

const attemptCreate: Attempt = async (source, path, text) =>
  (await writeText(source, path, text, null)).status === 'written';

const attemptMove: Attempt = async (source, path, text) => {
  try {
    await source.moveEntry(`${text} ${path}`, path, false);
    return true;
  } catch (error) {
    if (!(error instanceof SourceError) || error.code !== 'alreadyExists') throw error;
    expect(await readText(source, `${text} ${path}`)).toBe(text);
    return false;
  }
};

const getMoveSources = (path: string) => ({ [`A ${path}`]: 'A', [`B ${path}`]: 'B' });

const RACES: [string, Attempt, Attempt, (path: string) => Record<string, string>][] = [
  ['two saves', attemptSave, attemptSave, (path) => ({ [path]: 'base' })],
  ['two creates', attemptCreate, attemptCreate, () => ({})],
  ['two moves', attemptMove, attemptMove, getMoveSources],
  ['a move and a create', attemptMove, attemptCreate, getMoveSources],
];

describe.each(SERVER_NAMES)('%s', (name) => {
  const createFixture = setUpWebDavServer(() => startRealServer(name));

  test.concurrent.each(RACES)(
    `lets exactly one of %s to one name succeed, in each of ${ROUND_COUNT} rounds`,
    async (_, attemptA, attemptB, getInitialFiles) => {
      const { source, otherSource } = await createFixture();

      for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
        const path = `${roundIndex}.md`;
        await createFiles(source, getInitialFiles(path));

        const results = await Promise.all([
          attemptA(source, path, 'A'),
          attemptB(otherSource, path, 'B'),
        ]);

        const acceptedTexts = ['A', 'B'].filter((_, index) => results[index]);
        expect(acceptedTexts).toEqual([await readText(source, path)]);
      }
    },
  );
});
