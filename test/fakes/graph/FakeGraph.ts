import type { AuthBrowser } from '@/platform/authBrowser';
import { HttpTransportError, type HttpRequest, type HttpResponse } from '@/platform/http';
import { encodeText } from '@/services/files/bytes';

import { FakeContentHost } from './FakeContentHost';
import { FakeDrive, type StoredItem } from './FakeDrive';
import { FakeDriveApi } from './FakeDriveApi';
import { FakeIdentity } from './FakeIdentity';
import { FakeListings } from './FakeListings';
import {
  CONTENT_ORIGIN,
  createErrorResponse,
  GRAPH_ORIGIN,
  GraphError,
  LOGIN_ORIGIN,
  type GraphRequest,
} from './graphHttp';

/** Microsoft Graph, its sign-in and its content host, at the HTTP level. It opens no socket. */
export class FakeGraph {
  isOffline = false;
  readonly identity = new FakeIdentity();
  readonly authBrowser: AuthBrowser = this.identity;
  readonly drive: FakeDrive;
  readonly listings: FakeListings;
  readonly contentHost: FakeContentHost;
  private readonly driveApi: FakeDriveApi;

  constructor(items = new Map<string, StoredItem>()) {
    this.drive = new FakeDrive(items);
    this.listings = new FakeListings(this.drive);
    this.contentHost = new FakeContentHost(this.drive);
    this.driveApi = new FakeDriveApi(this.drive, this.listings, this.contentHost);
  }

  isGraphUrl(url: string): boolean {
    return [GRAPH_ORIGIN, LOGIN_ORIGIN, CONTENT_ORIGIN].includes(new URL(url).origin);
  }

  readonly sendRequest = async (request: HttpRequest): Promise<HttpResponse> => {
    if (request.signal?.aborted) throw new HttpTransportError('aborted', 'Request was aborted');
    if (this.isOffline || !this.isGraphUrl(request.url)) {
      throw new HttpTransportError('unreachable', 'Connection failed');
    }
    try {
      return this.routeRequest(toGraphRequest(request));
    } catch (error) {
      if (error instanceof GraphError) return createErrorResponse(error.status, error.code);
      throw error;
    }
  };

  private routeRequest(request: GraphRequest): HttpResponse {
    if (request.url.origin === LOGIN_ORIGIN) return this.identity.handleRequest(request);
    if (request.url.origin === CONTENT_ORIGIN) return this.contentHost.handleRequest(request);
    this.identity.assertAuthorized(request);
    return this.driveApi.handleRequest(request);
  }
}

function toGraphRequest({ method, url, headers = {}, body = '' }: HttpRequest): GraphRequest {
  return {
    method,
    url: new URL(url),
    headers: Object.fromEntries(
      Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
    ),
    body: typeof body === 'string' ? encodeText(body) : body,
  };
}
