import { encodeText } from '@/services/files/bytes';

import { createLocalFixture } from './support/localFixture';
import { createFiles, listPaths, readText, writeText } from './support/sourceText';

describe('bookmarks', () => {
  test('stores the bookmark that the system renewed', async () => {
    const { source, directoryAccess, vaultRecord } = await createLocalFixture();
    const staleBookmark = vaultRecord.bookmark;
    directoryAccess.isBookmarkStale = true;

    await source.listTree();

    expect(vaultRecord.bookmark).not.toBe(staleBookmark);
  });

  test('rejects with unauthorized when the bookmark no longer resolves', async () => {
    const { source, directoryAccess } = await createLocalFixture();
    directoryAccess.revokeBookmarks();

    await expect(source.listTree()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('works again after the user picks the directory again', async () => {
    const { source, directoryAccess, vaultRecord } = await createLocalFixture();
    await createFiles(source, { 'a.md': 'text' });
    directoryAccess.revokeBookmarks();
    await expect(source.listTree()).rejects.toThrow();

    vaultRecord.bookmark = (await directoryAccess.pickDirectory()).bookmark;

    expect(await readText(source, 'a.md')).toBe('text');
  });
});

describe('an evicted iCloud file', () => {
  async function createEvictedSource() {
    const { source, directoryAccess } = await createLocalFixture();
    directoryAccess.putFile('회의.md', encodeText('text'));
    directoryAccess.evictFile('회의.md');
    return source;
  }

  test('is listed under its real name', async () => {
    expect(await listPaths(await createEvictedSource())).toEqual(['회의.md']);
  });

  test('is not reported as absent when its download times out', async () => {
    const source = await createEvictedSource();

    await expect(source.readFile('회의.md')).rejects.toMatchObject({ code: 'notDownloaded' });
  });

  test('cannot be created again', async () => {
    const source = await createEvictedSource();

    const write = writeText(source, '회의.md', '', null);

    await expect(write).rejects.toMatchObject({ code: 'notDownloaded' });
  });
});

test('changes the validator when a file is replaced by an older one of the same size', async () => {
  const { source, directoryAccess } = await createLocalFixture();
  directoryAccess.putFile('a.md', encodeText('new'), 2000);
  const before = await source.getEntry('a.md');

  directoryAccess.putFile('a.md', encodeText('old'), 1000);

  expect((await source.getEntry('a.md'))?.validator).not.toBe(before?.validator);
});
