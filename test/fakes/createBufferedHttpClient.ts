import type { HttpClient } from '@/platform/http';
import type { Sandbox } from '@/platform/sandbox';
import { isSuccessful } from '@/services/sources/httpProtocol';

/** Fakes the device's streaming transfers by holding each file in memory. */
export function createBufferedHttpClient(
  sendRequest: HttpClient['sendRequest'],
  sandbox: Sandbox,
): HttpClient {
  return {
    sendRequest,
    async downloadFile(request, destinationPath) {
      const response = await sendRequest(request);
      if (isSuccessful(response)) {
        await sandbox.writeFile(destinationPath, response.body);
      }
      return { ...response, body: new Uint8Array() };
    },
    async uploadFile(request, sourcePath) {
      return sendRequest({ ...request, body: await sandbox.readFile(sourcePath) });
    },
  };
}
