import { areBytesEqual, encodeText } from '@/services/files/bytes';
import { createFiles, listPaths, readText, writeText } from '@/test/sources/support/sourceText';

import type { CreateSourceFixture } from './sourceFixture';

const BINARY_BYTES = Uint8Array.from({ length: 300_000 }, (_, index) => index * 7);

export function describeContents(createFixture: CreateSourceFixture) {
  describe('writeFile', () => {
    test.each([
      ['an empty file', new Uint8Array()],
      ['a BOM and CRLF', encodeText('\uFEFF# 회의\r\n\r\n')],
      ['bytes that are not UTF-8', BINARY_BYTES],
    ])('preserves %s', async (_, bytes) => {
      const { source } = await createFixture();

      await source.writeFile('a.md', bytes, null);

      expect(areBytesEqual(await source.readFile('a.md'), bytes)).toBe(true);
    });

    test('returns the entry of the written file', async () => {
      const { source } = await createFixture();

      expect(await writeText(source, 'a.md', 'text', null)).toMatchObject({
        status: 'written',
        entry: { path: 'a.md', isDirectory: false, sizeBytes: 4 },
      });
    });

    test('saves consecutive edits of a compressible note without a false conflict', async () => {
      const { source } = await createFixture();
      const text = '- 주일 예배\n'.repeat(500);
      await createFiles(source, { 'a.md': text });

      await writeText(source, 'a.md', `${text}1`, text);
      await writeText(source, 'a.md', `${text}2`, `${text}1`);

      expect(await readText(source, 'a.md')).toBe(`${text}2`);
    });

    test.each([
      ['a changed file', 'theirs', 'base'],
      ['a file that was expected to be absent', 'theirs', null],
      ['an empty file that was expected to be absent', '', null],
    ])('reports %s and leaves it untouched', async (_, actualText, expectedText) => {
      const { source } = await createFixture();
      await createFiles(source, { 'a.md': actualText });

      const result = await writeText(source, 'a.md', 'mine', expectedText);

      expect(result).toEqual({ status: 'mismatch', actualText });
      expect(await readText(source, 'a.md')).toBe(actualText);
    });

    test.each(['base', ''])('reports a deleted file that held "%s" as absent', async (baseText) => {
      const { source } = await createFixture();

      const result = await writeText(source, 'a.md', 'mine', baseText);

      expect(result).toEqual({ status: 'mismatch', actualText: null });
      expect(await listPaths(source)).toEqual([]);
    });

    test('creates a file right after reporting it as absent', async () => {
      const { source } = await createFixture();
      await writeText(source, 'a.md', 'mine', 'base');

      await writeText(source, 'a.md', 'mine', null);

      expect(await readText(source, 'a.md')).toBe('mine');
    });

    test('rejects with notFound when the parent directory is missing', async () => {
      const { source } = await createFixture();

      const write = writeText(source, 'missing/a.md', 'text', null);

      await expect(write).rejects.toMatchObject({ code: 'notFound' });
    });
  });

  describe('file transfers', () => {
    test('downloads the bytes that it uploaded', async () => {
      const { source, sandbox } = await createFixture();
      await sandbox.writeFile('data/upload', BINARY_BYTES);

      await source.uploadFile('녹음 1.m4a', 'data/upload');
      await source.downloadFile('녹음 1.m4a', 'cache/download');

      expect(await sandbox.hashFile('cache/download')).toBe(await sandbox.hashFile('data/upload'));
    });

    test('adds only the uploaded file, and returns its entry', async () => {
      const { source, sandbox } = await createFixture();
      await sandbox.writeFile('data/upload', BINARY_BYTES);

      const entry = await source.uploadFile('a.m4a', 'data/upload');

      expect(entry).toMatchObject({ path: 'a.m4a', sizeBytes: BINARY_BYTES.length });
      expect(await listPaths(source)).toEqual(['a.m4a']);
    });

    test('does not upload over an existing file', async () => {
      const { source, sandbox } = await createFixture();
      await createFiles(source, { 'a.m4a': 'theirs' });
      await sandbox.writeFile('data/upload', BINARY_BYTES);

      const upload = source.uploadFile('a.m4a', 'data/upload');

      await expect(upload).rejects.toMatchObject({ code: 'alreadyExists' });
      expect(await readText(source, 'a.m4a')).toBe('theirs');
    });

    test('rejects an upload into a missing directory with notFound', async () => {
      const { source, sandbox } = await createFixture();
      await sandbox.writeFile('data/upload', BINARY_BYTES);

      const upload = source.uploadFile('missing/a.m4a', 'data/upload');

      await expect(upload).rejects.toMatchObject({ code: 'notFound' });
    });

    test('rejects the download of a missing file, and writes nothing', async () => {
      const { source, sandbox } = await createFixture();

      const download = source.downloadFile('missing.m4a', 'cache/download');

      await expect(download).rejects.toMatchObject({ code: 'notFound' });
      expect(await sandbox.getFile('cache/download')).toBeNull();
    });
  });
}
