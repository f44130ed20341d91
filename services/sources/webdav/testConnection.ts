import { HttpTransportError, type HttpClient, type HttpResponse } from '@/platform/http';
import { isRedirect } from '@/services/sources/httpProtocol';

import { followRedirects } from './followRedirects';
import { parseMultistatus, PROPFIND_BODY, XML_CONTENT_TYPE } from './multistatus';
import { formatBasicAuthorization, type WebDavCredentials } from './webDavCredentials';
import { normalizeWebDavUrl } from './webDavUrl';

type ConnectionFailure =
  | 'unauthorized'
  /** The server offers only schemes other than Basic, such as Digest or NTLM. */
  | 'unsupportedAuthentication'
  | 'forbidden'
  | 'unreachable'
  | 'certificate'
  | 'notFound'
  | 'notWebDav'
  /** The server redirects to another origin, for example from http to https. */
  | 'redirected'
  | 'serverError';

type ConnectionResult =
  /** `rootUrl` is the address after redirects, which is the one to store. */
  { status: 'connected'; rootUrl: string } | { status: ConnectionFailure };

/** Checks with one PROPFIND of depth 0 that `rootUrl` is a readable WebDAV collection. */
export async function testWebDavConnection(
  http: HttpClient,
  rootUrl: string,
  credentials: WebDavCredentials,
  signal?: AbortSignal,
): Promise<ConnectionResult> {
  try {
    const response = await followRedirects((request) => http.sendRequest(request), {
      method: 'PROPFIND',
      url: rootUrl,
      headers: {
        Authorization: formatBasicAuthorization(credentials),
        'Content-Type': XML_CONTENT_TYPE,
        Depth: '0',
      },
      body: PROPFIND_BODY,
      signal,
    });
    if (response.status !== 207) return { status: classifyFailure(response) };

    const [root] = (await parseMultistatus(response.body)) ?? [];
    if (root && root.status >= 300) {
      return { status: classifyFailure({ ...response, status: root.status }) };
    }
    if (!root?.isCollection) return { status: 'notWebDav' };
    return { status: 'connected', rootUrl: normalizeWebDavUrl(response.url) ?? rootUrl };
  } catch (error) {
    if (!(error instanceof HttpTransportError)) throw error;
    return { status: error.reason === 'certificate' ? 'certificate' : 'unreachable' };
  }
}

function classifyFailure(response: HttpResponse): ConnectionFailure {
  const { status, headers } = response;
  if (status === 401) {
    const offersBasic = /\bbasic\b/i.test(headers['www-authenticate'] ?? 'Basic');
    return offersBasic ? 'unauthorized' : 'unsupportedAuthentication';
  }
  if (status === 403) return 'forbidden';
  if (status === 404) return 'notFound';
  if (isRedirect(response)) return 'redirected';
  // A web server that does not know PROPFIND answers 501.
  return status === 429 || (status >= 500 && status !== 501) ? 'serverError' : 'notWebDav';
}
