import type { SandboxPath } from './sandbox';

/** A request fails after this long without sending or receiving a byte. */
export const IDLE_TIMEOUT_MS = 15_000;

/** The `httpMaximumConnectionsPerHost` of the device's URL session. */
export const MAX_CONNECTIONS_PER_HOST = 16;

export interface HttpRequest {
  method: string;
  url: string;
  headers?: Record<string, string>;
  body?: Uint8Array | string;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: Uint8Array;
}

export type FileTransferRequest = Omit<HttpRequest, 'body'>;

export const TRANSPORT_FAILURES = ['unreachable', 'timeout', 'certificate', 'aborted'] as const;

export type TransportFailure = (typeof TRANSPORT_FAILURES)[number];

/** No complete response arrived. The server may or may not have applied the request. */
export class HttpTransportError extends Error {
  constructor(
    readonly reason: TransportFailure,
    message: string,
  ) {
    super(message);
    this.name = 'HttpTransportError';
  }
}

/**
 * HTTP without cookies, a cache or automatic redirects. Every method resolves for any status, 3xx
 * included, and rejects with `HttpTransportError` when no complete response arrives.
 */
export interface HttpClient {
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  /**
   * Streams a 2xx body to `destinationPath`, which is left untouched otherwise. The response has
   * an empty body.
   */
  downloadFile(request: FileTransferRequest, destinationPath: SandboxPath): Promise<HttpResponse>;
  /** Streams `sourcePath` as the request body. */
  uploadFile(request: FileTransferRequest, sourcePath: SandboxPath): Promise<HttpResponse>;
}
