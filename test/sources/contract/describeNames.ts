import { createFiles, listPaths, readText, writeText } from '@/test/sources/support/sourceText';

import type { CreateSourceFixture } from './sourceFixture';

/** Stems that every source allows. */
const PORTABLE_STEMS = [
  'two  spaces',
  '회의 (conflict 2027-01-09)',
  'NFD 회의'.normalize('NFD'),
  '#1 100% a%20b',
  "a+b&c;d'e=f,g@h",
  '&amp; &#39;',
  '[x] {y} $z! ^`~',
  '🎵 찬송',
  '007',
  '1e3',
];

export function describeNames(createFixture: CreateSourceFixture, stems = PORTABLE_STEMS) {
  test.each(stems)('creates, edits, moves and lists the name %s', async (stem) => {
    const { source } = await createFixture();
    const movedPath = `${stem}/${stem}.md`;
    await createFiles(source, { [`${stem}.md`]: 'one' });
    await source.createDirectory(stem);

    await writeText(source, `${stem}.md`, 'two', 'one');
    await source.moveEntry(`${stem}.md`, movedPath, false);

    expect(await listPaths(source)).toEqual([`${stem}/`, movedPath]);
    expect(await readText(source, movedPath)).toBe('two');
  });
}
