import { createFiles, listPaths, writeText } from '@/test/sources/support/sourceText';

import type { CreateSourceFixture } from './sourceFixture';

export function describeListing(createFixture: CreateSourceFixture) {
  describe('listing', () => {
    test('lists an empty vault as empty and readable', async () => {
      const { source } = await createFixture();

      expect(await source.listTree()).toEqual({ entries: [], unreadablePaths: [] });
    });

    test('lists files and directories at every depth', async () => {
      const { source } = await createFixture();
      await createFiles(source, { 'a.md': '', 'a/a/a/a.png': '' });

      expect(await listPaths(source)).toEqual(['a.md', 'a/', 'a/a/', 'a/a/a/', 'a/a/a/a.png']);
    });

    test('enters .trash and .obsidian', async () => {
      const { source } = await createFixture();
      await createFiles(source, { '.obsidian/app.json': '{}', '.trash/old/a.md': '' });

      expect(await listPaths(source)).toEqual([
        '.obsidian/',
        '.obsidian/app.json',
        '.trash/',
        '.trash/old/',
        '.trash/old/a.md',
      ]);
    });

    test.each(['.git/HEAD', 'a/.trash/b.md', '.obsidian/plugins/main.js'])(
      'leaves out %s',
      async (path) => {
        const { source } = await createFixture();
        await createFiles(source, { [path]: '' });

        expect(await listPaths(source)).not.toContain(path);
      },
    );

    test('reports the number of visible notes as progress', async () => {
      const { source } = await createFixture();
      await createFiles(source, { 'a.md': '', 'b/C.MD': '', 'd.png': '', '.trash/e.md': '' });
      const counts: number[] = [];

      await source.listTree({ onProgress: (count) => counts.push(count) });

      expect(counts.at(-1)).toBe(2);
    });

    test('rejects when its signal is aborted', async () => {
      const { source } = await createFixture();
      const controller = new AbortController();
      controller.abort();

      await expect(source.listTree({ signal: controller.signal })).rejects.toThrow('aborted');
    });

    test('lists only the direct children of one directory', async () => {
      const { source } = await createFixture();
      await createFiles(source, { 'a.md': '', 'b/c.md': '', 'b/d/e.md': '' });

      const entries = await source.listDirectory('b');

      expect(entries.map(({ path }) => path).sort()).toEqual(['b/c.md', 'b/d']);
    });

    test('rejects listing a missing directory with notFound', async () => {
      const { source } = await createFixture();

      await expect(source.listDirectory('missing')).rejects.toMatchObject({ code: 'notFound' });
    });

    test('describes a file by its size in bytes and its date', async () => {
      const { source } = await createFixture();
      await createFiles(source, { 'a/b.md': '회의' });

      const entry = await source.getEntry('a/b.md');

      expect(entry).toMatchObject({ path: 'a/b.md', isDirectory: false, sizeBytes: 6 });
      expect(entry?.modifiedAt).toBeGreaterThan(Date.UTC(2020, 0));
    });

    test('describes a directory', async () => {
      const { source } = await createFixture();
      await source.createDirectory('회의 #1');

      expect(await source.getEntry('회의 #1')).toMatchObject({
        path: '회의 #1',
        isDirectory: true,
      });
    });

    test('describes the vault root', async () => {
      const { source } = await createFixture();

      expect(await source.getEntry('')).toMatchObject({ isDirectory: true });
    });

    test.each(['missing.md', 'missing/a.md'])('confirms that %s does not exist', async (path) => {
      const { source } = await createFixture();

      expect([await source.getEntry(path), await source.readFile(path)]).toEqual([null, null]);
    });

    test('never repeats a validator after an immediate edit of the same size', async () => {
      const { source } = await createFixture();
      await createFiles(source, { 'a.md': 'one' });
      const [before] = (await source.listTree()).entries;

      await writeText(source, 'a.md', 'two', 'one');

      const [after] = (await source.listTree()).entries;
      const isUnchanged = after?.validator !== null && after?.validator === before?.validator;
      expect(isUnchanged).toBe(false);
    });
  });
}
