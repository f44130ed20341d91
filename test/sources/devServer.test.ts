import { parseRequestPath } from '@/dev/webdav/webDavHandler';

import { setUpWebDavServer } from './support/webDavFixture';

const createFixture = setUpWebDavServer();

test.each([
  ['/%ED%9A%8C%EC%9D%98/', '회의'],
  ['/../a.md', 'a.md'],
  ['/..%2Fa.md', null],
  ['/a%00.md', null],
  ['/100%.md', null],
])('maps the request target %s to the path %s', (target, expectedPath) => {
  expect(parseRequestPath(target)).toBe(expectedPath);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://localhost.example', undefined],
])('answers a preflight from %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const { http, rootUrl } = await createFixture();

  const response = await http.sendRequest({ method: 'OPTIONS', url: rootUrl, headers: { origin } });

  expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
});
