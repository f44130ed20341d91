import {
  MAX_CONNECTIONS_PER_HOST,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '@/platform/http';
import type { KeyValueStore } from '@/platform/keyValueStore';
import type { SandboxPath } from '@/platform/sandbox';
import { encodeUrlPath } from '@/services/sources/encodeUrlPath';
import {
  BINARY_CONTENT_TYPE,
  createStatusError,
  isSuccessful,
  rethrowTransportError,
} from '@/services/sources/httpProtocol';
import { RequestThrottle } from '@/services/sources/requestThrottle';
import { SourceError } from '@/services/sources/sourceError';

import { followRedirects, type ResolvedResponse } from './followRedirects';
import { formatBasicAuthorization, loadWebDavCredentials } from './webDavCredentials';

// Without `Translate: f`, IIS answers 404 for a file whose extension it does not know.
const READ_HEADERS = { 'Cache-Control': 'no-cache', Translate: 'f' };

export interface WebDavClientDependencies {
  http: HttpClient;
  keychain: KeyValueStore;
  credentialKey: string;
  /** As `normalizeWebDavUrl` returns it. */
  rootUrl: string;
}

interface RequestOptions extends Partial<Omit<HttpRequest, 'method'>> {
  /** From this time on, the request is not sent, and rejects with `locked`. */
  deadline?: number;
}

/** Authenticated, throttled HTTP below one WebDAV collection. */
export class WebDavClient {
  private readonly throttle = new RequestThrottle(MAX_CONNECTIONS_PER_HOST);
  private authorization: string | null = null;

  constructor(private readonly dependencies: WebDavClientDependencies) {}

  /** A directory URL ends with a slash, without which servers redirect or refuse the request. */
  getUrl(path: string, isDirectory = false): string {
    const trailingSlash = isDirectory && path !== '' ? '/' : '';
    return this.dependencies.rootUrl + encodeUrlPath(path) + trailingSlash;
  }

  /** Resolves for any status except 401. `options.url` defaults to the file URL of `path`. */
  sendRequest(
    method: string,
    path: string,
    { deadline = Infinity, ...options }: RequestOptions = {},
    transport: HttpClient['sendRequest'] = (request) => this.dependencies.http.sendRequest(request),
  ): Promise<ResolvedResponse> {
    const sendBeforeDeadline = async (request: HttpRequest) => {
      if (Date.now() < deadline) return transport(request);
      throw new SourceError('locked', `${method} "${path}" was not sent before its deadline`);
    };
    return followRedirects((request) => this.sendAuthorized(path, request, sendBeforeDeadline), {
      method,
      url: this.getUrl(path),
      ...options,
    });
  }

  async readFile(path: string, signal?: AbortSignal): Promise<Uint8Array | null> {
    const { status, body } = await this.sendRequest('GET', path, { headers: READ_HEADERS, signal });
    if (status === 404) return null;
    if (status !== 200) throw createStatusError(`GET "${path}"`, status);
    return body;
  }

  async downloadFile(path: string, destinationPath: SandboxPath, signal?: AbortSignal) {
    const options = { headers: READ_HEADERS, signal };
    const { status } = await this.sendRequest('GET', path, options, (request) =>
      this.dependencies.http.downloadFile(request, destinationPath),
    );
    if (status !== 200) throw createStatusError(`GET "${path}"`, status);
  }

  /** Replaces `path` unconditionally. */
  async uploadFile(path: string, sourcePath: SandboxPath, signal?: AbortSignal) {
    const options = { headers: { 'Content-Type': BINARY_CONTENT_TYPE }, signal };
    const response = await this.sendRequest('PUT', path, options, (request) =>
      this.dependencies.http.uploadFile(request, sourcePath),
    );
    if (!isSuccessful(response)) throw createStatusError(`PUT "${path}"`, response.status);
  }

  /** Makes the next request read the keychain again. */
  clearCredentials(): void {
    this.authorization = null;
  }

  private async sendAuthorized(
    path: string,
    request: HttpRequest,
    transport: HttpClient['sendRequest'],
  ): Promise<HttpResponse> {
    const requestName = `${request.method} "${path}"`;
    const headers = { ...request.headers, Authorization: await this.getAuthorization() };
    const response = await this.throttle
      .runRequest(() => transport({ ...request, headers }), request.signal)
      .catch((error: unknown) => rethrowTransportError(requestName, error));
    if (response.status !== 401) return response;

    this.clearCredentials();
    throw createStatusError(requestName, response.status);
  }

  private async getAuthorization(): Promise<string> {
    if (this.authorization !== null) return this.authorization;
    const { keychain, credentialKey } = this.dependencies;
    const credentials = await loadWebDavCredentials(keychain, credentialKey);
    if (!credentials) {
      throw new SourceError('unauthorized', `Keychain item "${credentialKey}" does not exist`);
    }
    this.authorization = formatBasicAuthorization(credentials);
    return this.authorization;
  }
}
