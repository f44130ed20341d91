import fs from 'node:fs/promises';
import { join } from 'node:path';

import { createResponse, dropResponse, matchUrl } from './support/InterceptedHttp';
import { createFiles, listPaths } from './support/sourceText';
import { setUpWebDavServer } from './support/webDavFixture';

const createFixture = setUpWebDavServer();

const MODIFIED_DATE = 'Sat, 09 Jan 2027 10:00:00 GMT';
const DATE_PROPERTY = `<D:getlastmodified>${MODIFIED_DATE}</D:getlastmodified>`;
const FILE_PROPERTIES = `<D:resourcetype/><D:getcontentlength>4</D:getcontentlength>${DATE_PROPERTY}`;
const DIRECTORY_PROPERTIES = '<D:resourcetype><D:collection/></D:resourcetype>';

function formatResponse(href: string, properties = FILE_PROPERTIES): string {
  return (
    `<D:response><D:href>${href}</D:href><D:propstat><D:prop>${properties}</D:prop>` +
    '<D:status>HTTP/1.1 200 OK</D:status></D:propstat></D:response>'
  );
}

function formatListing(...responses: string[]): string {
  const ownResponse = formatResponse('/dav/', DIRECTORY_PROPERTIES);
  return `<?xml version="1.0"?><D:multistatus xmlns:D="DAV:">${responses.join('')}${ownResponse}</D:multistatus>`;
}

/** Lists the vault root, for which the server answers with `xml`. */
async function listFromXml(xml: string, headers = {}) {
  const { source, network } = await createFixture();
  network.interceptAll('PROPFIND', () => createResponse(207, headers, xml));
  return source.listDirectory('');
}

describe('multistatus variants', () => {
  const listing = formatListing(formatResponse('/dav/a.md'));
  const missingPropstat =
    '<D:propstat><D:prop><D:getcontentlength/></D:prop><D:status>HTTP/1.1 404 Not Found</D:status></D:propstat>';

  test.each([
    ['no namespace prefix', listing.replaceAll('D:', '').replace('xmlns:D', 'xmlns')],
    ['mixed prefixes', listing.replaceAll('D:get', 'lp1:get')],
    ['full URLs', listing.replaceAll('/dav/', 'https://nas.example:8443/dav/')],
    ['attributes on the date', listing.replace('<D:getlastmodified', '$& b:dt="dateTime.rfc1123"')],
    ['a 404 propstat', listing.replace('</D:propstat>', `$&${missingPropstat}`)],
    ['a BOM and line breaks', `\uFEFF${listing.replaceAll('><', '>\r\n  <')}\r\n`],
  ])('reads a listing with %s', async (_, xml) => {
    expect(await listFromXml(xml)).toMatchObject([
      { path: 'a.md', isDirectory: false, sizeBytes: 4, modifiedAt: Date.parse(MODIFIED_DATE) },
    ]);
  });

  test.each([
    ['%ed%9a%8c%EC%9D%98.md', '회의.md'],
    ['&#xD55C;&amp;&#39;.md', "한&'.md"],
    ['100% a+b.md', '100% a+b.md'],
  ])('decodes the href %s', async (encodedName, expectedPath) => {
    const entries = await listFromXml(formatListing(formatResponse(`/dav/${encodedName}`)));

    expect(entries).toMatchObject([{ path: expectedPath }]);
  });

  test.each(['..', 'a%2Fb.md', '%C8%B8%C0%C7.md'])(
    'leaves out the unusable name %s',
    async (name) => {
      expect(await listFromXml(formatListing(formatResponse(`/dav/${name}`)))).toEqual([]);
    },
  );

  test('reads a directory without a date or a trailing slash', async () => {
    const entries = await listFromXml(
      formatListing(formatResponse('/dav/a', DIRECTORY_PROPERTIES)),
    );

    expect(entries).toMatchObject([{ path: 'a', isDirectory: true, modifiedAt: 0 }]);
  });

  test.each([
    ['is cut off after a complete response', listing.replace('</D:multistatus>', '')],
    ['has no response at all', '<D:multistatus xmlns:D="DAV:"></D:multistatus>'],
    ['is an HTML page', '<html><body>Sign in</body></html>'],
  ])('rejects a body that %s', async (_, xml) => {
    await expect(listFromXml(xml)).rejects.toMatchObject({ code: 'invalidResponse' });
  });

  test('reads 10,000 entries whose ETags hold entities', async () => {
    const expectedPaths = Array.from({ length: 10_000 }, (_, index) => `${index}.md`);
    const properties = `${FILE_PROPERTIES}<D:getetag>&quot;1&quot;</D:getetag>`;
    const responses = expectedPaths.map((path) => formatResponse(`/dav/${path}`, properties));

    const entries = await listFromXml(formatListing(...responses));

    expect(entries.map(({ path }) => path)).toEqual(expectedPaths);
  });
});

describe('validators', () => {
  async function getValidator(etag: string, serverDate = MODIFIED_DATE) {
    const response = formatResponse(
      '/dav/a.md',
      `${FILE_PROPERTIES}<D:getetag>${etag}</D:getetag>`,
    );
    const [entry] = await listFromXml(formatListing(response), { date: serverDate });
    return entry?.validator;
  }

  test.each(['W/"abc"', '"abc-gzip"', '&#34;abc&#34;'])('treats %s like "abc"', async (etag) => {
    expect(await getValidator(etag)).toBe(await getValidator('"abc"'));
  });

  test('distinguishes ETags that are equal as numbers', async () => {
    expect(await getValidator('1e3')).not.toBe(await getValidator('1000'));
  });

  test('is null without an ETag while a second write could get the same date', async () => {
    expect(await getValidator('', 'Sat, 09 Jan 2027 10:00:02 GMT')).toBeNull();
  });

  test('relies on the date without an ETag once that date has passed', async () => {
    expect(await getValidator('', 'Sat, 09 Jan 2027 10:00:03 GMT')).toEqual(expect.any(String));
  });
});

describe('listTree', () => {
  test('asks for each directory at depth 1, with one trailing slash', async () => {
    const { source, network, rootUrl, directoryPath } = await createFixture();
    await fs.mkdir(join(directoryPath, 'a/b'), { recursive: true });

    await source.listTree();

    const requestLines = network.requests.map(
      ({ method, url, headers }) => `${method} ${url.replace(rootUrl, '/')} ${headers?.Depth}`,
    );
    expect(requestLines.sort()).toEqual(
      ['/', '/.obsidian/', '/.trash/', '/a/', '/a/b/'].map((path) => `PROPFIND ${path} 1`),
    );
  });

  test.each([401, 403, 404, 405, 500, 503])(
    'reports and skips a directory that answers %i',
    async (status) => {
      const { source, network } = await createFixture();
      await createFiles(source, { 'open/a.md': '', 'private/b.md': '' });
      network.interceptAll(matchUrl('/private/'), () =>
        createResponse(status, { 'retry-after': '0' }),
      );

      const { entries, unreadablePaths } = await source.listTree();

      expect(entries.map(({ path }) => path).sort()).toEqual(['open', 'open/a.md', 'private']);
      expect(unreadablePaths).toEqual(['private']);
    },
  );

  test('rejects instead of returning a partial tree when the connection drops', async () => {
    const { source, network } = await createFixture();
    await createFiles(source, { 'sub/a.md': '' });
    network.interceptAll(matchUrl('/sub/'), dropResponse);

    await expect(source.listTree()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('rejects with rootMissing when the vault directory is gone', async () => {
    const { source, directoryPath } = await createFixture();
    await fs.rmdir(directoryPath);

    await expect(source.listTree()).rejects.toMatchObject({ code: 'rootMissing' });
  });

  test('follows the Link header of a paged listing', async () => {
    const { source, network } = await createFixture();
    const firstPage = formatListing(formatResponse('/dav/a.md'));
    const secondPage = formatListing(formatResponse('/dav/b.md'));
    const link = '<?page=2>; rel="next"';
    network.interceptNext('PROPFIND', () => createResponse(207, { link }, firstPage));
    network.interceptAll(matchUrl('?page=2'), () => createResponse(207, {}, secondPage));

    expect(await listPaths(source)).toEqual(['a.md', 'b.md']);
  });
});
