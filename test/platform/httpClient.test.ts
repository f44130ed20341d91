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
