import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';
import { HttpTransportError, type TransportFailure } from '@/platform/http';
import { testWebDavConnection } from '@/services/sources/webdav/testConnection';
import { saveWebDavCredentials } from '@/services/sources/webdav/webDavCredentials';
import { normalizeWebDavUrl } from '@/services/sources/webdav/webDavUrl';

import { createResponse } from './support/InterceptedHttp';
import { listPaths } from './support/sourceText';
import { setUpWebDavServer } from './support/webDavFixture';

const createFixture = setUpWebDavServer();
const WRONG_LOGIN = { ...WEBDAV_TEST_LOGIN, password: 'wrong' };

describe('normalizeWebDavUrl', () => {
  test.each([
    ['https://nas.example/dav/Notes', 'https://nas.example/dav/Notes/'],
    ['https://nas.example/dav/Notes/', 'https://nas.example/dav/Notes/'],
    ['https://nas.example/dav/Notes//', 'https://nas.example/dav/Notes/'],
    [' NAS.example:5006 ', 'https://nas.example:5006/'],
    ['Http://nas.example', 'http://nas.example/'],
    ['nas.example/내 글', 'https://nas.example/%EB%82%B4%20%EA%B8%80/'],
    ['nas.example/My%20Notes', 'https://nas.example/My%20Notes/'],
    ['[::1]:8443/[2027]', 'https://[::1]:8443/%5B2027%5D/'],
    ['nas.example/C#/100%', 'https://nas.example/C%23/100%25/'],
  ])('turns "%s" into %s', (input, expectedUrl) => {
    expect(normalizeWebDavUrl(input)).toBe(expectedUrl);
  });

  test.each(['', 'https://', 'my nas', 'ftp://nas.example', 'https://me:secret@nas.example'])(
    'refuses "%s"',
    (input) => {
      expect(normalizeWebDavUrl(input)).toBeNull();
    },
  );
});

describe('testWebDavConnection', () => {
  test('connects with one PROPFIND of depth 0', async () => {
    const { http, rootUrl, network } = await createFixture();

    const result = await testWebDavConnection(http, rootUrl, WEBDAV_TEST_LOGIN);

    expect(result).toEqual({ status: 'connected', rootUrl });
    expect(network.requests).toMatchObject([{ method: 'PROPFIND', headers: { Depth: '0' } }]);
  });

  test('reports a wrong password', async () => {
    const { http, rootUrl } = await createFixture();

    const result = await testWebDavConnection(http, rootUrl, WRONG_LOGIN);

    expect(result).toEqual({ status: 'unauthorized' });
  });

  test('sends credentials outside Latin-1 as UTF-8', async () => {
    const { http, rootUrl, network } = await createFixture();

    await testWebDavConnection(http, rootUrl, { username: '홍길동', password: '암호' });

    expect(network.requests[0]?.headers?.Authorization).toBe('Basic 7ZmN6ri464+ZOuyVlO2YuA==');
  });

  test.each([
    ['unsupportedAuthentication', 401, { 'www-authenticate': 'Digest realm="dav"' }],
    ['forbidden', 403, {}],
    ['notFound', 404, {}],
    ['notWebDav', 200, {}],
    ['notWebDav', 207, {}],
    ['notWebDav', 405, {}],
    ['notWebDav', 501, {}],
    ['redirected', 301, { location: 'https://other.invalid/' }],
    ['serverError', 502, {}],
  ])('reports %s for an HTML page with status %i', async (expectedStatus, status, headers) => {
    const { http, rootUrl, network } = await createFixture();
    network.interceptAll('PROPFIND', () => createResponse(status, headers, '<html></html>'));

    const result = await testWebDavConnection(http, rootUrl, WEBDAV_TEST_LOGIN);

    expect(result).toEqual({ status: expectedStatus });
  });

  test.each<[string, TransportFailure]>([
    ['unreachable', 'unreachable'],
    ['unreachable', 'timeout'],
    ['certificate', 'certificate'],
  ])('reports %s for the transport failure %s', async (expectedStatus, reason) => {
    const { http, rootUrl, network } = await createFixture();
    network.interceptAll('PROPFIND', () => Promise.reject(new HttpTransportError(reason, reason)));

    const result = await testWebDavConnection(http, rootUrl, WEBDAV_TEST_LOGIN);

    expect(result).toEqual({ status: expectedStatus });
  });

  test('returns the address that a redirect on the same server leads to', async () => {
    const { http, rootUrl, network } = await createFixture();
    const location = new URL(rootUrl).pathname;
    network.interceptNext('PROPFIND', () => createResponse(301, { location }));

    const result = await testWebDavConnection(http, `${rootUrl}old/`, WEBDAV_TEST_LOGIN);

    expect(result).toEqual({ status: 'connected', rootUrl });
  });
});

describe('credentials of a WebDAV source', () => {
  test('uses a password that was saved after a 401', async () => {
    const { source, keychain, credentialKey } = await createFixture();
    await saveWebDavCredentials(keychain, credentialKey, WRONG_LOGIN);
    await expect(source.listTree()).rejects.toMatchObject({ code: 'unauthorized' });

    await saveWebDavCredentials(keychain, credentialKey, WEBDAV_TEST_LOGIN);

    expect(await listPaths(source)).toEqual([]);
  });

  test('has no access after a sign-out', async () => {
    const { source, keychain, credentialKey } = await createFixture();
    await source.listTree();

    await keychain.removeItem(credentialKey);
    await source.close();

    await expect(source.listTree()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('does not ask for a sign-in while the keychain is locked', async () => {
    const { source, keychain } = await createFixture();
    keychain.getItem = () => Promise.reject(new Error('errSecInteractionNotAllowed'));

    await expect(source.listTree()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('does not follow a redirect to another origin', async () => {
    const { source, network, rootUrl } = await createFixture();
    network.interceptAll('GET', () => createResponse(302, { location: '//other.invalid/a.md' }));

    await expect(source.readFile('a.md')).rejects.toMatchObject({ code: 'invalidResponse' });

    expect(network.requests.map(({ url }) => url)).toEqual([`${rootUrl}a.md`]);
  });
});
