import { GalpiHttp, type NativeHttpRequest } from '@/modules/galpi-http';

import {
  HttpTransportError,
  IDLE_TIMEOUT_MS,
  TRANSPORT_FAILURES,
  type FileTransferRequest,
  type HttpClient,
  type HttpResponse,
} from '../http';
import { findErrorCode } from './nativeError';
import { getSandboxUri } from './sandboxUri';

const ORIGIN_PATTERN = /^https?:\/\/[^/]*/i;
const NON_RFC_3986_PATTERN = /[^\w.~:/?#@!$&'()*+,;=%-]+|%(?![\da-f]{2})/gi;

let lastRequestId = 0;

/**
 * A URL from a server can contain a raw `[` or `|`. Foundation rejects such a URL on iOS 16, and
 * from iOS 17 encodes its existing escapes a second time.
 */
function encodeForFoundation(url: string): string {
  const origin = ORIGIN_PATTERN.exec(url)?.[0] ?? '';
  return origin + url.slice(origin.length).replace(NON_RFC_3986_PATTERN, encodeURIComponent);
}

async function runRequest(
  { method, url, headers = {}, signal }: FileTransferRequest,
  startTask: (request: NativeHttpRequest) => Promise<HttpResponse>,
): Promise<HttpResponse> {
  if (signal?.aborted) throw new HttpTransportError('aborted', `${method} request was aborted`);

  const requestId = ++lastRequestId;
  const cancelRequest = () => void GalpiHttp.cancelRequest(requestId);
  signal?.addEventListener('abort', cancelRequest);
  try {
    return await startTask({
      requestId,
      method,
      url: encodeForFoundation(url),
      headers,
      idleTimeoutMs: IDLE_TIMEOUT_MS,
    });
  } catch (error) {
    const reason = findErrorCode(error, TRANSPORT_FAILURES);
    if (!reason) throw error;
    throw new HttpTransportError(reason, `${method} request failed: ${String(error)}`);
  } finally {
    signal?.removeEventListener('abort', cancelRequest);
  }
}

export const httpClient: HttpClient = {
  sendRequest({ body, ...request }) {
    const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : (body ?? null);
    return runRequest(request, (nativeRequest) => GalpiHttp.sendRequest(nativeRequest, bytes));
  },
  downloadFile: (request, destinationPath) =>
    runRequest(request, (nativeRequest) =>
      GalpiHttp.downloadFile(nativeRequest, getSandboxUri(destinationPath)),
    ),
  uploadFile: (request, sourcePath) =>
    runRequest(request, (nativeRequest) =>
      GalpiHttp.uploadFile(nativeRequest, getSandboxUri(sourcePath)),
    ),
};
