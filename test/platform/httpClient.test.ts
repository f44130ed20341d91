import { GalpiHttp } from '@/modules/galpi-http';
import { httpClient } from '@/platform/expo/httpClient';

jest.mock('@/modules/galpi-http', () => ({ GalpiHttp: {} }));

const request = { method: 'GET', url: 'https://nas.example.com/notes/' };

function createNativeError(code) {
  return Object.assign(new Error('URLError'), { code });
}

test.each(['unreachable', 'timeout', 'certificate'])(
  'reports the native code %s as the transport failure',
  async (code) => {
    GalpiHttp.sendRequest = () => Promise.reject(createNativeError(code));

    await expect(httpClient.sendRequest(request)).rejects.toMatchObject({
      name: 'HttpTransportError',
      reason: code,
    });
  },
);

test('sends a string body as UTF-8 bytes', async () => {
  GalpiHttp.sendRequest = async (_request, body) => ({ status: 200, headers: {}, body });

  const { body } = await httpClient.sendRequest({ ...request, body: '회' });

  expect([...body]).toEqual([0xed, 0x9a, 0x8c]);
});

test.each([
  ['https://nas.example.com/[%ED%9A%8C]|/', 'https://nas.example.com/%5B%ED%9A%8C%5D%7C/'],
  ['https://nas.example.com/100% 회.md', 'https://nas.example.com/100%25%20%ED%9A%8C.md'],
])('encodes %s as an RFC 3986 URL', async (url, expectedUrl) => {
  GalpiHttp.sendRequest = jest.fn();

  await httpClient.sendRequest({ ...request, url });

  expect(GalpiHttp.sendRequest.mock.lastCall[0].url).toBe(expectedUrl);
});

test.each([
  'http://[fd00::1]:5005/notes/',
  "https://graph.microsoft.com/v1.0/me/drive/items/A!1:/a%20b.md:/delta(token='a%3D')?$select=id,name",
])('leaves the valid URL %s unchanged', async (url) => {
  GalpiHttp.sendRequest = jest.fn();

  await httpClient.sendRequest({ ...request, url });

  expect(GalpiHttp.sendRequest.mock.lastCall[0].url).toBe(url);
});

test('cancels the native task when the signal aborts', async () => {
  const rejectersByRequestId = new Map();
  GalpiHttp.sendRequest = ({ requestId }) =>
    new Promise((_resolve, reject) => rejectersByRequestId.set(requestId, reject));
  GalpiHttp.cancelRequest = async (requestId) =>
    rejectersByRequestId.get(requestId)(createNativeError('aborted'));
  const controller = new AbortController();

  const response = httpClient.sendRequest({ ...request, signal: controller.signal });
  controller.abort();

  await expect(response).rejects.toMatchObject({ reason: 'aborted' });
});
