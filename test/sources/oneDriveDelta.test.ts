import { encodeText } from '@/services/files/bytes';
import { createNoteTexts } from '@/test/support/noteTexts';

import { createResponse, dropResponse, matchUrl } from './support/InterceptedHttp';
import { createOneDriveFixture } from './support/oneDriveFixture';
import { listPaths } from './support/sourceText';

const isDeltaRequest = matchUrl('/delta');

/** A source that has already enumerated `textsByPath`. */
async function createListedFixture(textsByPath: Record<string, string> = { 'A/x.md': 'text' }) {
  const fixture = await createOneDriveFixture(textsByPath);
  const { entries } = await fixture.source.listTree();
  fixture.network.requests.length = 0;
  return { ...fixture, entries };
}

test('collects every page, with children that come before their parents', async () => {
  const { source, drive, fakeGraph } = await createOneDriveFixture({ 'a/b/c.md': '', 'd.md': '' });
  drive.moveEntry('Vault/a', 'Vault/z');
  fakeGraph.listings.pageSize = 1;

  expect(await listPaths(source)).toEqual(['d.md', 'z/', 'z/b/', 'z/b/c.md']);
});

test('lists nothing from outside the vault', async () => {
  const { source, drive } = await createOneDriveFixture({ 'a.md': '' });
  drive.writeFile('Documents/b.md', encodeText(''));

  expect(await listPaths(source)).toEqual(['a.md']);
});

test('needs one request for an unchanged vault after a relaunch', async () => {
  const { reopenSource, network, fakeGraph, entries } = await createListedFixture();
  fakeGraph.listings.pageSize = 1;

  const listing = await reopenSource().listTree();

  expect(listing.entries).toEqual(entries);
  expect(network.requests.filter(matchUrl('graph.microsoft.com'))).toHaveLength(1);
});

test('lists every item of a large vault after a relaunch', async () => {
  const { reopenSource } = await createListedFixture(createNoteTexts(2500));

  expect((await reopenSource().listTree()).entries).toHaveLength(2500);
});

test('keeps the id and validator of a file whose directory was renamed', async () => {
  const { source, drive, entries } = await createListedFixture();

  drive.moveEntry('Vault/A', 'Vault/B');

  expect((await source.listTree()).entries[1]).toEqual({ ...entries[1], path: 'B/x.md' });
});

test('lists the descendants of a directory that was moved into the vault', async () => {
  const { source, drive } = await createOneDriveFixture();
  drive.writeFile('Outside/sub/a.md', encodeText(''));
  await source.listTree();

  drive.moveEntry('Outside', 'Vault/In');

  expect(await listPaths(source)).toEqual(['In/', 'In/sub/', 'In/sub/a.md']);
});

test('lists the contents of a hidden directory that was given a visible name', async () => {
  const { source, drive } = await createListedFixture({ '.drafts/a.md': '' });

  drive.moveEntry('Vault/.drafts', 'Vault/drafts');

  expect(await listPaths(source)).toEqual(['drafts/', 'drafts/a.md']);
});

test('drops the descendants of a directory that was moved out of the vault', async () => {
  const { source, drive } = await createListedFixture();

  drive.moveEntry('Vault/A', 'Outside');

  expect(await listPaths(source)).toEqual([]);
});

test('drops the descendants of a deleted directory', async () => {
  const { source, drive } = await createListedFixture();

  drive.deleteEntry('Vault/A');

  expect(await listPaths(source)).toEqual([]);
});

test('follows the vault when its own directory is renamed', async () => {
  const { source, drive } = await createListedFixture();

  drive.moveEntry('Vault', 'Archive/Notes');

  expect(await listPaths(source)).toEqual(['A/', 'A/x.md']);
});

test('rejects with rootMissing when the vault directory is deleted', async () => {
  const { source, drive } = await createListedFixture();

  drive.deleteEntry('Vault');

  await expect(source.listTree()).rejects.toMatchObject({ code: 'rootMissing' });
});

test('enumerates again after a 410', async () => {
  const { source, drive, fakeGraph } = await createListedFixture({ 'a.md': '', 'b.md': '' });
  drive.deleteEntry('Vault/a.md');
  drive.writeFile('Vault/c.md', encodeText(''));

  fakeGraph.listings.expireDeltaTokens();

  expect(await listPaths(source)).toEqual(['b.md', 'c.md']);
});

test('misses no change when the connection drops between two pages', async () => {
  const { source, drive, fakeGraph, network } = await createListedFixture({});
  drive.writeFile('Vault/a.md', encodeText(''));
  drive.writeFile('Vault/b.md', encodeText(''));
  fakeGraph.listings.pageSize = 1;
  network.interceptNext(() => network.requests.length === 2, dropResponse);
  await expect(source.listTree()).rejects.toMatchObject({ code: 'unreachable' });

  expect(await listPaths(source)).toEqual(['a.md', 'b.md']);
});

test('lists directory by directory on a drive that refuses delta', async () => {
  const { source, network } = await createOneDriveFixture({ 'A/x.md': '' });
  network.interceptAll(isDeltaRequest, () => createResponse(501));

  expect(await listPaths(source)).toEqual(['A/', 'A/x.md']);
});

test('does not send the access token to a page link on another origin', async () => {
  const { source, network } = await createOneDriveFixture();
  const page = { value: [], '@odata.nextLink': 'https://other.invalid/delta' };
  network.interceptAll(isDeltaRequest, () => createResponse(200, {}, JSON.stringify(page)));

  await expect(source.listTree()).rejects.toMatchObject({ code: 'invalidResponse' });

  expect(network.requests).toHaveLength(1);
});

describe('a delta with contradictory items', () => {
  async function listAfterDelta(files: { id: string; name: string }[]) {
    const { source, network, rootItemId } = await createListedFixture({ 'a.md': '' });
    const value = files.map((file) => ({ ...file, file: {}, parentReference: { id: rootItemId } }));
    network.interceptNext(isDeltaRequest, ({ url }) =>
      createResponse(200, {}, JSON.stringify({ value, '@odata.deltaLink': url })),
    );
    return (await source.listTree()).entries;
  }

  test('takes the last occurrence of an id', async () => {
    const entries = await listAfterDelta([
      { id: 'new', name: 'first.md' },
      { id: 'new', name: 'last.md' },
    ]);

    expect(entries.map(({ path }) => path)).toEqual(['a.md', 'last.md']);
  });

  test('takes the replacement of a file whose deletion is not reported', async () => {
    const entries = await listAfterDelta([{ id: 'new', name: 'a.md' }]);

    expect(entries).toMatchObject([{ path: 'a.md', itemId: 'new' }]);
  });
});

describe('validators', () => {
  test('stays equal when only the eTag of a recording changes', async () => {
    const { source, drive, entries } = await createListedFixture({ 'a.m4a': 'audio' });

    drive.recordChange(drive.requireItem('Vault/a.m4a'));

    expect((await source.listTree()).entries).toEqual(entries);
  });

  test('changes for an edit that keeps the quickXorHash of a note', async () => {
    const formatTasks = (marks: string) =>
      [...marks].map((mark) => `- [${mark}]`.padEnd(160)).join('');
    const { source, drive, entries } = await createListedFixture({ 'a.md': formatTasks('x ') });

    drive.writeFile('Vault/a.md', encodeText(formatTasks(' x')), Date.now() + 1000);

    expect((await source.listTree()).entries[0]?.validator).not.toBe(entries[0]?.validator);
  });
});
