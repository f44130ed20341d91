import { MicrosoftSession } from '@/services/sources/onedrive/microsoftSession';

import { createResponse, matchUrl } from './support/InterceptedHttp';
import { createOneDriveFixture } from './support/oneDriveFixture';
import { readText } from './support/sourceText';

const isTokenRequest = matchUrl('/oauth2/v2.0/token');
const createFixture = () => createOneDriveFixture({ 'a.md': 'text' });

afterEach(() => jest.useRealTimers());

describe('signIn', () => {
  test('gives access after a relaunch, although the access token is not a JWT', async () => {
    const { reopenSource } = await createFixture();

    expect(await readText(reopenSource(), 'a.md')).toBe('text');
  });

  test('stores nothing when the user cancels', async () => {
    const { account, fakeGraph } = await createFixture();
    const session = new MicrosoftSession({ ...account, credentialKey: 'other' });
    fakeGraph.identity.isSignInCancelled = true;

    expect(await session.signIn(fakeGraph.authBrowser)).toBe('cancelled');
    expect(await account.keychain.getItem('other')).toBeNull();
  });

  test('reports a build without a client id', async () => {
    const { account, fakeGraph } = await createFixture();
    const session = new MicrosoftSession({ ...account, clientId: null });

    expect(await session.signIn(fakeGraph.authBrowser)).toBe('notConfigured');
  });

  test('restores the access of an open source whose tokens were revoked', async () => {
    const { source, account, fakeGraph } = await createFixture();
    fakeGraph.identity.revokeTokens();
    await expect(source.listTree()).rejects.toMatchObject({ code: 'unauthorized' });

    await new MicrosoftSession(account).signIn(fakeGraph.authBrowser);

    expect(await readText(source, 'a.md')).toBe('text');
  });
});

describe('token refresh', () => {
  test('happens before the access token expires', async () => {
    const { source, network } = await createFixture();
    jest.useFakeTimers({ now: Date.now() + 3400 * 1000 });

    await source.getEntry('a.md');

    expect(network.requests.map(isTokenRequest)).toEqual([true, false]);
  });

  test('is shared by concurrent requests that get a 401', async () => {
    const { source, network, fakeGraph } = await createFixture();
    fakeGraph.identity.expireAccessTokens();

    await Promise.all(Array.from({ length: 20 }, () => source.readFile('a.md')));

    expect(network.requests.filter(isTokenRequest)).toHaveLength(1);
  });

  test('is tried only once when Graph keeps answering 401', async () => {
    const { source, network } = await createFixture();
    network.interceptAll('GET', () => createResponse(401));

    await expect(source.readFile('a.md')).rejects.toMatchObject({ code: 'unauthorized' });

    expect(network.requests.filter(isTokenRequest)).toHaveLength(1);
  });

  test('replaces the refresh token in the keychain', async () => {
    const { reopenSource, account } = await createFixture();
    const previousToken = await account.keychain.getItem(account.credentialKey);

    await reopenSource().listTree();

    const nextToken = await account.keychain.getItem(account.credentialKey);
    expect(nextToken).toEqual(expect.any(String));
    expect(nextToken).not.toBe(previousToken);
  });

  test('succeeds when the keychain rejects the new refresh token', async () => {
    const { reopenSource, account } = await createFixture();
    account.keychain.setItem = () => Promise.reject(new Error('errSecParam'));

    expect(await readText(reopenSource(), 'a.md')).toBe('text');
  });

  test('stores no token when the user signs out while it runs', async () => {
    const { reopenSource, account, network } = await createFixture();
    network.interceptNext(isTokenRequest, async (request, forward) => {
      await account.keychain.removeItem(account.credentialKey);
      return forward(request);
    });

    await reopenSource().listTree();

    expect(account.keychain.items.size).toBe(0);
  });

  test.each([
    [400, '{"error":"invalid_grant"}', 'unauthorized'],
    [400, '{"error":"interaction_required"}', 'unauthorized'],
    [400, '{"error":"temporarily_unavailable"}', 'unreachable'],
    [502, '<html></html>', 'unreachable'],
  ])('reports the response %i %s as %s', async (status, body, code) => {
    const { reopenSource, network } = await createFixture();
    network.interceptAll(isTokenRequest, () => createResponse(status, {}, body));

    await expect(reopenSource().listTree()).rejects.toMatchObject({ code });
  });
});

test('has no access after a sign-out', async () => {
  const { source, account } = await createFixture();

  await account.keychain.removeItem(account.credentialKey);
  await source.close();

  await expect(source.listTree()).rejects.toMatchObject({ code: 'unauthorized' });
});
