import type { HttpClient, HttpRequest, HttpResponse } from '@/platform/http';
import { isRedirect } from '@/services/sources/httpProtocol';

import { resolveSameOriginUrl } from './webDavUrl';

const MAX_REDIRECT_COUNT = 5;

export interface ResolvedResponse extends HttpResponse {
  /** The URL that gave this response. */
  url: string;
}

/**
 * Repeats `request` at each redirect within its origin. A redirect to another origin is returned
 * as the response, because following it would disclose the password.
 */
export async function followRedirects(
  sendRequest: HttpClient['sendRequest'],
  request: HttpRequest,
  remainingRedirectCount = MAX_REDIRECT_COUNT,
): Promise<ResolvedResponse> {
  const response = await sendRequest(request);
  const { location } = response.headers;
  const url = isRedirect(response) && location && resolveSameOriginUrl(location, request.url);
  return url && remainingRedirectCount > 0
    ? followRedirects(sendRequest, { ...request, url }, remainingRedirectCount - 1)
    : { ...response, url: request.url };
}
