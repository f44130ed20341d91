import type { HttpRequest } from '@/platform/http';
import { areBytesEqual, decodeText, encodeText } from '@/services/files/bytes';
import {
  getDriveDirectory,
  listDriveDirectories,
} from '@/services/sources/onedrive/driveDirectories';

import { createResponse, dropResponse, matchUrl } from './support/InterceptedHttp';
import { createOneDriveFixture } from './support/oneDriveFixture';
import { readText, writeText } from './support/sourceText';

describe('directory picker', () => {
  test('lists the directories of one level, across pages', async () => {
    const { graph, fakeGraph, rootItemId } = await createOneDriveFixture({
      'a.md': '',
      'B/Nested/c.md': '',
      'D/e.md': '',
      'D/f.md': '',
    });
    fakeGraph.listings.pageSize = 1;

    expect(await listDriveDirectories(graph, rootItemId)).toMatchObject([
      { name: 'B', childCount: 1 },
      { name: 'D', childCount: 2 },
    ]);
  });

  test('gives the real id of the drive root', async () => {
    const { graph, drive } = await createOneDriveFixture();

    expect((await getDriveDirectory(graph))?.id).toBe(drive.requireItem('').id);
  });

  test('finds no directory for an id from another account', async () => {
    const { graph } = await createOneDriveFixture();

    expect(await getDriveDirectory(graph, 'OTHER!1')).toBeNull();
  });
});

describe('reading', () => {
  test('reads the listed item although another file has taken its name', async () => {
    const { source, drive } = await createOneDriveFixture({ 'a.md': 'listed' });
    const entry = await source.getEntry('a.md');
    drive.moveEntry('Vault/a.md', 'Vault/b.md');
    drive.writeFile('Vault/a.md', encodeText('other'));

    const bytes = await source.readFile('a.md', undefined, entry?.itemId);

    expect(bytes && decodeText(bytes)).toBe('listed');
  });

  test.each([401, 404])(
    'treats %i from a download URL as a failure of that file',
    async (status) => {
      const { source, network } = await createOneDriveFixture({ 'a.md': 'text' });
      network.interceptAll(matchUrl('/download/'), () => createResponse(status));

      await expect(source.readFile('a.md')).rejects.toMatchObject({ code: 'serverError' });
    },
  );

  test('keeps the download URL out of error messages', async () => {
    const { source, network } = await createOneDriveFixture({ 'a.md': 'text' });
    network.interceptAll(matchUrl('/download/'), () => createResponse(500));

    await expect(source.readFile('a.md')).rejects.toMatchObject({
      message: 'GET to a transfer URL returned status 500',
    });
  });
});

describe('saving', () => {
  test.each([
    ['an edit', 'a.md', 'base'],
    ['a new file', 'b.md', null],
  ])('keeps %s that arrives just before the PUT', async (_, path, baseText) => {
    const { source, drive, network } = await createOneDriveFixture({ 'a.md': 'base' });
    network.interceptNext('PUT', (request, forward) => {
      drive.writeFile(`Vault/${path}`, encodeText('theirs'));
      return forward(request);
    });

    const result = await writeText(source, path, 'mine', baseText);

    expect(result).toEqual({ status: 'mismatch', actualText: 'theirs' });
  });

  test('succeeds when only the eTag changes just before the PUT', async () => {
    const { source, drive, network } = await createOneDriveFixture({ 'a.md': 'base' });
    network.interceptNext('PUT', (request, forward) => {
      drive.recordChange(drive.requireItem('Vault/a.md'));
      return forward(request);
    });

    await writeText(source, 'a.md', 'mine', 'base');

    expect(await readText(source, 'a.md')).toBe('mine');
  });

  test('returns the entry that the next listing reports', async () => {
    const { source } = await createOneDriveFixture();

    const result = await writeText(source, 'a.md', 'mine', null);

    expect(result).toEqual({ status: 'written', entry: (await source.listTree()).entries[0] });
  });

  test.each(['왜?.md', '회의 10:30.md'])('rejects %s with invalidName', async (path) => {
    const { source } = await createOneDriveFixture();

    await expect(writeText(source, path, '', null)).rejects.toMatchObject({ code: 'invalidName' });
  });

  test.each([
    [412, 'locked'],
    [423, 'locked'],
    [507, 'quotaExceeded'],
  ])('reports a lasting %i as %s', async (status, code) => {
    const { source, network } = await createOneDriveFixture({ 'a.md': 'base' });
    network.interceptAll('PUT', () => createResponse(status));

    await expect(writeText(source, 'a.md', 'mine', 'base')).rejects.toMatchObject({ code });
  });
});

describe('uploading a large file', () => {
  const FILE_BYTES = new Uint8Array(11_000_000).map((_, index) => index % 251);
  const RANGES = ['0-5242879', '5242880-10485759', '10485760-10999999'].map(
    (range) => `bytes ${range}/11000000`,
  );
  const getRange = ({ headers }: HttpRequest) => headers?.['Content-Range'] ?? [];
  const isSecondRange = (request: HttpRequest) => getRange(request) === RANGES[1];

  async function createUploadFixture() {
    const fixture = await createOneDriveFixture();
    await fixture.sandbox.writeFile('data/upload', FILE_BYTES);
    return {
      ...fixture,
      uploadFile: () => fixture.source.uploadFile('a.m4a', 'data/upload'),
      isUploaded: () => areBytesEqual(fixture.drive.readFile('Vault/a.m4a'), FILE_BYTES),
    };
  }

  test('sends it in ranges of 5 MiB', async () => {
    const { uploadFile, isUploaded, network } = await createUploadFixture();

    await uploadFile();

    expect(network.requests.flatMap(getRange)).toEqual(RANGES);
    expect(isUploaded()).toBe(true);
  });

  test('resumes after a lost response without repeating a range', async () => {
    const { uploadFile, isUploaded, network } = await createUploadFixture();
    network.interceptNext(isSecondRange, dropResponse);
    await expect(uploadFile()).rejects.toMatchObject({ code: 'unreachable' });

    await uploadFile();

    expect(network.requests.flatMap(getRange)).toEqual(RANGES);
    expect(isUploaded()).toBe(true);
  });

  test('starts again when the session has expired', async () => {
    const { uploadFile, isUploaded, network, fakeGraph } = await createUploadFixture();
    network.interceptNext(isSecondRange, dropResponse);
    await expect(uploadFile()).rejects.toThrow();
    fakeGraph.contentHost.expireUploadSessions();

    await uploadFile();

    expect(isUploaded()).toBe(true);
  });

  test('keeps a file that appears under the name during the transfer', async () => {
    const { uploadFile, source, drive, network } = await createUploadFixture();
    network.interceptNext(isSecondRange, (request, forward) => {
      drive.writeFile('Vault/a.m4a', encodeText('theirs'));
      return forward(request);
    });

    await expect(uploadFile()).rejects.toMatchObject({ code: 'alreadyExists' });

    expect(await readText(source, 'a.m4a')).toBe('theirs');
  });
});

test('keeps an edit that arrives just before the DELETE', async () => {
  const { source, drive, network } = await createOneDriveFixture({ 'a.md': 'base' });
  network.interceptNext('DELETE', (request, forward) => {
    drive.writeFile('Vault/a.md', encodeText('theirs'));
    return forward(request);
  });

  await expect(source.deleteFile('a.md', encodeText('base'))).rejects.toMatchObject({
    code: 'alreadyExists',
  });

  expect(await readText(source, 'a.md')).toBe('theirs');
});
