import { encodeText } from '@/services/files/bytes';

import { createResponse } from './support/InterceptedHttp';
import { createFiles, readText } from './support/sourceText';
import { setUpWebDavServer } from './support/webDavFixture';

const createFixture = setUpWebDavServer();

test('reads the current text through a cache that holds an older one', async () => {
  const { source, network } = await createFixture();
  await createFiles(source, { 'Plan.md': 'v2' });
  network.interceptAll(
    ({ method, headers }) => method === 'GET' && headers?.['Cache-Control'] !== 'no-cache',
    () => createResponse(200, { 'cache-control': 'max-age=3600' }, 'v1'),
  );

  expect(await readText(source, 'Plan.md')).toBe('v2');
});

test('does not send back a cookie that the server sets', async () => {
  const { source, network } = await createFixture();
  network.interceptAll('GET', () => createResponse(200, { 'set-cookie': 'session=first-user' }));

  await source.readFile('Plan.md');
  await source.readFile('Plan.md');

  expect(JSON.stringify(network.requests)).not.toContain('first-user');
});

test('transfers an attachment only through the streaming methods of the HTTP client', async () => {
  const { source, http, sandbox } = await createFixture();
  await sandbox.writeFile('cache/recording', encodeText('audio'));
  const sendRequest = jest.spyOn(http, 'sendRequest');

  await source.uploadFile('r.m4a', 'cache/recording');
  await source.downloadFile('r.m4a', 'cache/download');

  const bufferedMethods = sendRequest.mock.calls.map(([request]) => request.method);
  expect(bufferedMethods.filter((method) => ['GET', 'PUT'].includes(method))).toEqual([]);
});
