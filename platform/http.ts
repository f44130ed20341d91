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

export type TransportFailure = 'unreachable' | 'timeout' | 'certificate' | 'aborted';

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
 * HTTP without cookies or a cache. Every method resolves for any status, and rejects with
 * `HttpTransportError` when no complete response arrives.
 */
export interface HttpClient {
  /** Does not follow redirects: a 3xx response is returned with its `location` header. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  /**
   * Streams a 2xx body to `destinationPath`, which is left untouched otherwise. The response has
   * an empty body. The caller resolves redirects first.
   */
  downloadFile(request: FileTransferRequest, destinationPath: SandboxPath): Promise<HttpResponse>;
  /** Streams `sourcePath` as the request body. The caller resolves redirects first. */
  uploadFile(request: FileTransferRequest, sourcePath: SandboxPath): Promise<HttpResponse>;
}
