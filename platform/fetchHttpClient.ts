import {
  HttpTransportError,
  IDLE_TIMEOUT_MS,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from './http';

/** `fetch` reports no upload progress, so a request body extends the timeout at this rate. */
const MIN_UPLOAD_BYTES_PER_MS = 16;

// expo/fetch exposes only URLError's localized description, in one of the app's two languages.
const CERTIFICATE_MESSAGE_PATTERN = /certificate|인증서|\b(SSL|TLS)\b/i;

type FetchResponse = Pick<Response, 'status' | 'headers' | 'body'>;

interface FetchOptions {
  method: string;
  headers?: Record<string, string>;
  body?: BodyInit;
  signal: AbortSignal;
  credentials: 'omit';
  redirect: 'manual';
}

/** The part of `fetch` that expo/fetch, browsers and Node share. */
type FetchFunction = (url: string, options: FetchOptions) => Promise<FetchResponse>;

/** Drops the native message, which can contain a pre-authenticated URL. */
export function toTransportError(error: unknown): HttpTransportError {
  const cause = typeof error === 'object' && error !== null && 'cause' in error ? error.cause : '';
  return CERTIFICATE_MESSAGE_PATTERN.test(`${String(error)} ${String(cause)}`)
    ? new HttpTransportError('certificate', 'TLS handshake failed')
    : new HttpTransportError('unreachable', 'Connection failed');
}

/** Implements `HttpClient.sendRequest` over `fetchResponse`. */
export function createRequestSender(
  fetchResponse: FetchFunction,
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
      // expo/fetch rejects with FetchError instead of AbortError, so the signals tell the cause.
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

function readHeaders(response: FetchResponse): Record<string, string> {
  const headers: Record<string, string> = {};
  response.headers.forEach((value, name) => {
    headers[name.toLowerCase()] = value;
  });
  return headers;
}

async function readBody(response: FetchResponse, onProgress: () => void): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  if (!reader) return new Uint8Array();

  const chunks: Uint8Array[] = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    onProgress();
  }

  const body = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let byteOffset = 0;
  for (const chunk of chunks) {
    body.set(chunk, byteOffset);
    byteOffset += chunk.length;
  }
  return body;
}
