import type { HttpClient, HttpRequest } from '@/platform/http';
import type { SandboxPath } from '@/platform/sandbox';
import { isRedirect, rethrowTransportError } from '@/services/sources/httpProtocol';
import { RequestThrottle } from '@/services/sources/requestThrottle';
import { SourceError } from '@/services/sources/sourceError';

import type { MicrosoftSession } from './microsoftSession';
import { assertSuccessful, type NamedResponse } from './parseResponse';

export const MAX_GRAPH_CONCURRENCY = 8;

const GRAPH_ORIGIN = 'https://graph.microsoft.com';
export const DRIVE_ITEMS_URL = `${GRAPH_ORIGIN}/v1.0/me/drive/items`;

const MAX_DOWNLOAD_REDIRECT_COUNT = 3;

type Transport = HttpClient['sendRequest'];

interface GraphClientDependencies {
  http: HttpClient;
  session: MicrosoftSession;
}

/** Authenticated, throttled HTTP to Microsoft Graph and to the transfer URLs that it issues. */
export class GraphClient {
  private readonly throttle = new RequestThrottle(MAX_GRAPH_CONCURRENCY);
  private readonly bufferedTransport: Transport = (request) =>
    this.dependencies.http.sendRequest(request);

  constructor(private readonly dependencies: GraphClientDependencies) {}

  /** Resolves for any status. After a 401, refreshes the access token and retries once. */
  async sendRequest(request: HttpRequest, transport = this.bufferedTransport) {
    const response = await this.sendAuthorized(request, transport);
    return response.status === 401 ? this.sendAuthorized(request, transport) : response;
  }

  sendJson(method: string, url: string, body: object): Promise<NamedResponse> {
    const headers = { 'Content-Type': 'application/json' };
    return this.sendRequest({ method, url, headers, body: JSON.stringify(body) });
  }

  /** A download or upload URL is itself a credential, and its host rejects `Authorization`. */
  async sendPreauthenticated(request: HttpRequest, transport = this.bufferedTransport) {
    const requestName = `${request.method} to a transfer URL`;
    if (!request.url.startsWith('https://')) {
      throw new SourceError('invalidResponse', `${requestName} requires https`);
    }
    const response = await this.sendThrottled(requestName, request, transport);
    // The URL has expired, which says nothing about the user's sign-in.
    if (response.status === 401) {
      throw new SourceError('serverError', `${requestName} returned status 401`);
    }
    return response;
  }

  /** Resolves with null when the item at `itemUrl` does not exist. */
  async readContent(itemUrl: string, signal?: AbortSignal): Promise<Uint8Array | null> {
    const response = await this.requestContent(itemUrl, this.bufferedTransport, signal);
    if (response.status === 404) return null;
    assertSuccessful(response);
    return response.body;
  }

  async downloadContent(itemUrl: string, destinationPath: SandboxPath, signal?: AbortSignal) {
    const transport: Transport = (request) =>
      this.dependencies.http.downloadFile(request, destinationPath);
    assertSuccessful(await this.requestContent(itemUrl, transport, signal));
  }

  clearCredentials(): Promise<void> {
    return this.dependencies.session.clearCredentials();
  }

  private async requestContent(itemUrl: string, transport: Transport, signal?: AbortSignal) {
    const request = { method: 'GET', url: `${itemUrl}/content`, signal };
    let response = await this.sendRequest(request, transport);
    for (let count = 0; isRedirect(response) && count < MAX_DOWNLOAD_REDIRECT_COUNT; count++) {
      const url = response.headers.location ?? '';
      response = await this.sendPreauthenticated({ ...request, url }, transport);
      // Only a 404 from Graph itself proves that the item is absent.
      if (response.status === 404) {
        throw new SourceError('serverError', `${response.requestName} returned status 404`);
      }
    }
    return response;
  }

  private async sendAuthorized(request: HttpRequest, transport: Transport) {
    // Page links come from response bodies, and the token must not follow one to another origin.
    if (!request.url.startsWith(`${GRAPH_ORIGIN}/`)) {
      throw new SourceError('invalidResponse', `Request URL is not on ${GRAPH_ORIGIN}`);
    }
    const { session } = this.dependencies;
    const accessToken = await session.getAccessToken();
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    const requestName = `${request.method} ${request.url.slice(GRAPH_ORIGIN.length).split('?')[0]}`;
    const response = await this.sendThrottled(requestName, { ...request, headers }, transport);
    if (response.status === 401) session.discardAccessToken(accessToken);
    return response;
  }

  private async sendThrottled(
    requestName: string,
    request: HttpRequest,
    transport: Transport,
  ): Promise<NamedResponse> {
    const response = await this.throttle
      .runRequest(() => transport(request), request.signal)
      .catch((error: unknown) => rethrowTransportError(requestName, error));
    return { ...response, requestName };
  }
}
