import fs from 'node:fs/promises';
import { join } from 'node:path';

import type { HttpRequest } from '@/platform/http';
import { encodeText } from '@/services/files/bytes';

import { createResponse, dropResponse } from './support/InterceptedHttp';
import { createFiles, listPaths, readText, writeText } from './support/sourceText';
import { setUpWebDavServer } from './support/webDavFixture';

const createEmptyFixture = setUpWebDavServer();

async function createFixture(textsByPath: Record<string, string> = { 'a.md': 'base' }) {
  const fixture = await createEmptyFixture();
  await createFiles(fixture.otherSource, textsByPath);
  return fixture;
}

afterEach(() => jest.restoreAllMocks());

describe('saving', () => {
  test('lets only one of two simultaneous saves succeed', async () => {
    const { source, otherSource } = await createFixture();

    const results = await Promise.all([
      writeText(source, 'a.md', 'A', 'base'),
      writeText(otherSource, 'a.md', 'B', 'base'),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['mismatch', 'written']);
  });

  test.each([403, 405, 501])('saves on a server that answers LOCK with %i', async (status) => {
    const { source, network } = await createFixture();
    network.interceptAll('LOCK', () => createResponse(status));

    await writeText(source, 'a.md', 'mine', 'base');

    expect(await readText(source, 'a.md')).toBe('mine');
  });

  test('does not save without a lock when locking fails with a server error', async () => {
    const { source, network } = await createFixture();
    network.interceptAll('LOCK', () => createResponse(500));

    const write = writeText(source, 'a.md', 'mine', 'base');

    await expect(write).rejects.toMatchObject({ code: 'serverError' });
    expect(await readText(source, 'a.md')).toBe('base');
  });

  test.each([
    ['an edit', 'a.md', 'base'],
    ['a new file', 'b.md', null],
  ])(
    'keeps %s that arrives just before the PUT despite a simulated lock',
    async (_, path, base) => {
      const { source, otherSource, network } = await createFixture();
      network.interceptAll('LOCK', () => createResponse(200, { 'lock-token': '<urn:simulated>' }));
      network.interceptNext('PUT', async (request, forward) => {
        await writeText(otherSource, path, 'theirs', base);
        return forward(request);
      });

      const result = await writeText(source, path, 'mine', base);

      expect(result).toEqual({ status: 'mismatch', actualText: 'theirs' });
    },
  );

  test('does not write after a suspension that outlasted the lock', async () => {
    const { source, network } = await createFixture();
    const resumeTime = Date.now() + 600_000;
    network.interceptNext('GET', (request, forward) => {
      jest.spyOn(Date, 'now').mockReturnValue(resumeTime);
      return forward(request);
    });

    const write = writeText(source, 'a.md', 'mine', 'base');

    await expect(write).rejects.toMatchObject({ code: 'locked' });
    expect(await readText(source, 'a.md')).toBe('base');
  });

  test('saves when a proxy makes every If-Match fail', async () => {
    const { source, network } = await createFixture();
    const hasIfMatch = ({ headers = {} }: HttpRequest) => 'If-Match' in headers;
    network.interceptAll(hasIfMatch, () => createResponse(412));

    await writeText(source, 'a.md', 'mine', 'base');

    expect(await readText(source, 'a.md')).toBe('mine');
  });

  test.each([
    [403, 'forbidden'],
    [412, 'invalidResponse'],
    [413, 'tooLarge'],
    [423, 'locked'],
    [507, 'quotaExceeded'],
  ])('reports a PUT refused with %i as %s, and leaves no empty file', async (status, code) => {
    const { source, network } = await createFixture({});
    network.interceptAll('PUT', () => createResponse(status));

    await expect(writeText(source, 'a.md', 'mine', null)).rejects.toMatchObject({ code });

    expect(await listPaths(source)).toEqual([]);
  });

  test('keeps a new file whose PUT response was lost', async () => {
    const { source, network } = await createFixture({});
    network.interceptNext('PUT', dropResponse);

    await expect(writeText(source, 'a.md', 'mine', null)).rejects.toThrow();

    expect(await readText(source, 'a.md')).toBe('mine');
  });

  test('releases the lock after a failed save', async () => {
    const { source, otherSource, network } = await createFixture();
    network.interceptNext('PUT', () => createResponse(500));
    await expect(writeText(source, 'a.md', 'mine', 'base')).rejects.toThrow();

    const { status } = await writeText(otherSource, 'a.md', 'theirs', 'base');

    expect(status).toBe('written');
  });

  test('does not report success when the server stored a truncated file', async () => {
    const { source, network } = await createFixture();
    network.interceptNext('PUT', (request, forward) => forward({ ...request, body: 'mi' }));

    const write = writeText(source, 'a.md', 'mine', 'base');

    await expect(write).rejects.toMatchObject({ code: 'invalidResponse' });
  });
});

describe('moving', () => {
  const isOntoItself = ({ url, headers }: HttpRequest) =>
    url.toLowerCase() === headers?.Destination?.toLowerCase();

  test('sends a path as the destination when a proxy refuses the full URL', async () => {
    const { source, network } = await createFixture();
    const hasFullUrl = ({ headers }: HttpRequest) => /^http/.test(headers?.Destination ?? '');
    network.interceptAll(hasFullUrl, () => createResponse(502));

    await source.moveEntry('a.md', 'b.md', false);

    expect(await listPaths(source)).toEqual(['b.md']);
  });

  test('changes the case of a name on a server that sees both spellings as one', async () => {
    const { source, network } = await createFixture();
    network.interceptAll(isOntoItself, () => createResponse(412));

    await source.moveEntry('a.md', 'A.md', false);

    expect(await listPaths(source)).toEqual(['A.md']);
  });

  test('completes a case-only rename that was interrupted halfway', async () => {
    const { source, network } = await createFixture();
    network.interceptAll(isOntoItself, () => createResponse(412));
    network.interceptNext('MOVE', dropResponse);
    await expect(source.moveEntry('a.md', 'A.md', false)).rejects.toThrow();

    await source.moveEntry('a.md', 'A.md', false);

    expect(await listPaths(source)).toEqual(['A.md']);
  });
});

describe('uploading', () => {
  test('keeps a file that appears under the name during the transfer', async () => {
    const { source, sandbox, network, directoryPath } = await createFixture({});
    await sandbox.writeFile('data/upload', new Uint8Array(10));
    network.interceptNext('PUT', async (request, forward) => {
      await fs.writeFile(join(directoryPath, 'a.m4a'), 'theirs');
      return forward(request);
    });

    const upload = source.uploadFile('a.m4a', 'data/upload');

    await expect(upload).rejects.toMatchObject({ code: 'alreadyExists' });
    expect(await readText(source, 'a.m4a')).toBe('theirs');
  });

  test('reuses the temporary file of an interrupted attempt', async () => {
    const { source, sandbox, network, directoryPath } = await createFixture({});
    await sandbox.writeFile('data/upload', new Uint8Array(10));
    network.interceptNext('PUT', dropResponse);
    network.interceptNext('DELETE', () => createResponse(502));
    await expect(source.uploadFile('a.m4a', 'data/upload')).rejects.toThrow();

    await source.uploadFile('a.m4a', 'data/upload');

    expect(await fs.readdir(directoryPath)).toEqual(['a.m4a']);
  });
});

test('keeps an edit that arrives just before the DELETE despite a simulated lock', async () => {
  const { source, otherSource, network } = await createFixture();
  network.interceptAll('LOCK', () => createResponse(200, { 'lock-token': '<urn:simulated>' }));
  network.interceptNext('DELETE', async (request, forward) => {
    await writeText(otherSource, 'a.md', 'theirs', 'base');
    return forward(request);
  });

  await source.deleteFile('a.md', encodeText('base'));

  expect(await readText(source, 'a.md')).toBe('theirs');
});
