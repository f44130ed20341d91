import {
  HttpTransportError,
  IDLE_TIMEOUT_MS,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '@/platform/http';
import { concatenateBytes } from '@/services/files/bytes';

/** `fetch` reports no upload progress, so a request body extends the timeout at this rate. */
const MIN_UPLOAD_BYTES_PER_MS = 16;

/** Implements `HttpClient.sendRequest` with the `fetch` of Node or a browser. */
export function createRequestSender(
  fetchResponse: typeof fetch,
  idleTimeoutMs = IDLE_TIMEOUT_MS,
): HttpClient['sendRequest'] {
  return async ({ method, url, headers, body, signal }: HttpRequest): Promise<HttpResponse> => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const uploadAllowanceMs = (body?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS;
    let timer = setTimeout(abortRequest, idleTimeoutMs + uploadAllowanceMs);

    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, idleTimeoutMs);
    }

    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetchResponse(url, {
        method,
        headers,
        body: body as BodyInit | undefined,
        signal: controller.signal,
        credentials: 'omit',
        redirect: 'manual',
      });
      restartTimer();
      return {
        status: response.status,
        headers: readHeaders(response),
        body: await readBody(response, restartTimer),
      };
    } catch (error) {
      if (signal?.aborted) throw new HttpTransportError('aborted', 'Request was aborted');
      if (controller.signal.aborted) {
        throw new HttpTransportError('timeout', `No progress for ${idleTimeoutMs} ms`);
      }
      throw toTransportError(error);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}

function readHeaders(response: Response): Record<string, string> {
  const headers: Record<string, string> = {};
  response.headers.forEach((value, name) => {
    headers[name.toLowerCase()] = value;
  });
  return headers;
}

async function readBody(response: Response, onProgress: () => void): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  if (!reader) return new Uint8Array();

  const chunks: Uint8Array[] = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    onProgress();
  }

  return concatenateBytes(chunks);
}

/** Node names a TLS failure in `cause`. A browser does not say why a request failed. */
function toTransportError(error: unknown): HttpTransportError {
  const description = String((error as Error).cause ?? error);
  const reason = /certificate/i.test(description) ? 'certificate' : 'unreachable';
  return new HttpTransportError(reason, description);
}
