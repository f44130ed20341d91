import fs from 'node:fs/promises';
import { join } from 'node:path';

import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';
import { testWebDavConnection } from '@/services/sources/webdav/testConnection';
import { createFiles, listPaths, readText, writeText } from '@/test/sources/support/sourceText';
import { setUpWebDavServer } from '@/test/sources/support/webDavFixture';

import { SERVER_NAMES, startRealServer } from './startRealServer';

describe.each(SERVER_NAMES)('%s', (name) => {
  const createFixture = setUpWebDavServer(() => startRealServer(name));

  test.each([
    ['connected', '', WEBDAV_TEST_LOGIN.password],
    ['unauthorized', '', 'wrong'],
    ['notFound', 'missing/', WEBDAV_TEST_LOGIN.password],
  ])('gives the connection result %s', async (status, subpath, password) => {
    const { http, rootUrl } = await createFixture();
    const credentials = { ...WEBDAV_TEST_LOGIN, password };

    const result = await testWebDavConnection(http, rootUrl + subpath, credentials);

    expect(result.status).toBe(status);
  });

  test('creates, edits and moves 200 files in parallel', async () => {
    const { source } = await createFixture();
    const paths = Array.from({ length: 200 }, (_, index) => `${index}.md`);

    await Promise.all(
      paths.map(async (path) => {
        await writeText(source, `new ${path}`, 'draft', null);
        await writeText(source, `new ${path}`, path, 'draft');
        await source.moveEntry(`new ${path}`, path, false);
      }),
    );

    expect(await listPaths(source)).toEqual([...paths].sort());
    expect(await Promise.all(paths.map((path) => readText(source, path)))).toEqual(paths);
  });

  test('detects text that was just appended on the disk of the server', async () => {
    const { source, directoryPath } = await createFixture();
    await createFiles(source, { 'a.md': 'base' });
    await fs.appendFile(join(directoryPath, 'a.md'), ' theirs');

    const result = await writeText(source, 'a.md', 'mine', 'base');

    expect(result).toEqual({ status: 'mismatch', actualText: 'base theirs' });
  });

  test('does not list the lock of a move that another device is making', async () => {
    const { source, otherSource, network } = await createFixture();
    await createFiles(source, { 'a.md': '' });
    let pathsDuringMove: string[] = [];
    network.interceptNext('MOVE', async (request, forward) => {
      pathsDuringMove = await listPaths(otherSource);
      return forward(request);
    });

    await source.moveEntry('a.md', 'b.md', false);

    expect(pathsDuringMove).toEqual(['a.md']);
  });

  test('leaves no temporary file on the disk after an upload', async () => {
    const { source, sandbox, directoryPath } = await createFixture();
    await sandbox.writeFile('data/upload', new Uint8Array(10));

    await source.uploadFile('a.m4a', 'data/upload');

    // `.DAV` is Apache's own state directory.
    const names = (await fs.readdir(directoryPath)).filter((entryName) => entryName !== '.DAV');
    expect(names).toEqual(['a.m4a']);
  });

  test('refuses a case-only rename when both spellings exist', async () => {
    const { source } = await createFixture();
    await createFiles(source, { 'a.md': 'lower', 'A.md': 'upper' });

    const move = source.moveEntry('a.md', 'A.md', false);

    await expect(move).rejects.toMatchObject({ code: 'alreadyExists' });
    expect(await listPaths(source)).toEqual(['A.md', 'a.md']);
  });
});
