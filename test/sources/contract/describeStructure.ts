import { encodeText } from '@/services/files/bytes';
import { createFiles, listPaths, readText } from '@/test/sources/support/sourceText';

import type { CreateSourceFixture } from './sourceFixture';

export function describeStructure(createFixture: CreateSourceFixture) {
  describe('createDirectory', () => {
    test('keeps the contents of a directory that already exists', async () => {
      const { source } = await createFixture();
      await createFiles(source, { 'a/b.md': '' });

      await source.createDirectory('a');

      expect(await listPaths(source)).toEqual(['a/', 'a/b.md']);
    });

    test('rejects with alreadyExists when a file has the name', async () => {
      const { source } = await createFixture();
      await createFiles(source, { a: 'text' });

      await expect(source.createDirectory('a')).rejects.toMatchObject({ code: 'alreadyExists' });
    });

    test('rejects with notFound when the parent directory is missing', async () => {
      const { source } = await createFixture();

      await expect(source.createDirectory('missing/a')).rejects.toMatchObject({ code: 'notFound' });
    });
  });

  describe('moveEntry', () => {
    test('moves a file into another directory under a new name', async () => {
      const { source } = await createFixture();
      await createFiles(source, { 'a.md': 'text' });
      await source.createDirectory('.trash');

      await source.moveEntry('a.md', '.trash/b.md', false);

      expect(await listPaths(source)).toEqual(['.trash/', '.trash/b.md']);
    });

    test('moves a directory with its descendants', async () => {
      const { source } = await createFixture();
      await createFiles(source, { 'a/b/c.md': 'text' });

      await source.moveEntry('a', 'z', true);

      expect(await listPaths(source)).toEqual(['z/', 'z/b/', 'z/b/c.md']);
    });

    test.each([
      ['file', 'notes/todo.md', 'notes/Todo.md', ['notes/', 'notes/Todo.md']],
      ['directory', 'notes', 'Notes', ['Notes/', 'Notes/todo.md']],
    ])('changes only the case of a %s name', async (kind, fromPath, toPath, expectedPaths) => {
      const { source } = await createFixture();
      await createFiles(source, { 'notes/todo.md': 'text' });

      await source.moveEntry(fromPath, toPath, kind === 'directory');

      expect(await listPaths(source)).toEqual(expectedPaths);
    });

    test.each([
      ['file', 'a/x.md', 'b/x.md'],
      ['directory', 'a', 'b'],
    ])('does not replace an existing %s', async (kind, fromPath, toPath) => {
      const { source } = await createFixture();
      await createFiles(source, { 'a/x.md': 'A', 'b/x.md': 'B' });

      const move = source.moveEntry(fromPath, toPath, kind === 'directory');

      await expect(move).rejects.toMatchObject({ code: 'alreadyExists' });
      expect(await readText(source, 'a/x.md')).toBe('A');
      expect(await readText(source, 'b/x.md')).toBe('B');
    });

    test('rejects a repeated move with notFound, and keeps the destination', async () => {
      const { source } = await createFixture();
      await createFiles(source, { 'a.md': 'text' });
      await source.moveEntry('a.md', 'b.md', false);

      const move = source.moveEntry('a.md', 'b.md', false);

      await expect(move).rejects.toMatchObject({ code: 'notFound' });
      expect(await readText(source, 'b.md')).toBe('text');
    });

    test('rejects a move into a missing directory, and keeps the source', async () => {
      const { source } = await createFixture();
      await createFiles(source, { 'a.md': 'text' });

      const move = source.moveEntry('a.md', 'missing/a.md', false);

      await expect(move).rejects.toMatchObject({ code: 'notFound' });
      expect(await listPaths(source)).toEqual(['a.md']);
    });
  });

  describe('deleteFile', () => {
    test.each([
      ['deletes a file with the expected text', { 'a.md': 'base' }, []],
      ['keeps a file with another text', { 'a.md': 'edited' }, ['a.md']],
      ['creates nothing in place of a missing file', {}, []],
    ])('%s', async (_, textsByPath, expectedPaths) => {
      const { source } = await createFixture();
      await createFiles(source, textsByPath);

      await source.deleteFile('a.md', encodeText('base'));

      expect(await listPaths(source)).toEqual(expectedPaths);
    });

    test('leaves the name available at once', async () => {
      const { source } = await createFixture();
      await createFiles(source, { 'a.md': 'base' });
      await source.deleteFile('a.md', encodeText('base'));

      await createFiles(source, { 'a.md': 'new' });

      expect(await readText(source, 'a.md')).toBe('new');
    });
  });

  describe('deleteEntry', () => {
    test.each([
      ['a file', 'a/b/c.md', false, ['a/', 'a/b/', 'ab.md']],
      ['a directory tree', 'a', true, ['ab.md']],
    ])('deletes %s and nothing else', async (_, path, isDirectory, expectedPaths) => {
      const { source } = await createFixture();
      await createFiles(source, { 'a/b/c.md': '', 'ab.md': '' });

      await source.deleteEntry(path, isDirectory);

      expect(await listPaths(source)).toEqual(expectedPaths);
    });

    test.each([
      ['missing.md', false],
      ['missing/a.md', false],
      ['missing', true],
    ])('succeeds for %s, which does not exist', async (path, isDirectory) => {
      const { source } = await createFixture();

      await expect(source.deleteEntry(path, isDirectory)).resolves.toBeUndefined();
    });
  });
}
