import {
  HttpTransportError,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '@/platform/http';
import { encodeText } from '@/services/files/bytes';

type Transport = HttpClient['sendRequest'];
type RequestMatcher = (request: HttpRequest) => boolean;
type Interceptor = (
  request: HttpRequest,
  forward: Transport,
) => HttpResponse | Promise<HttpResponse>;

/** Intercepts the requests of a source, to record them and to simulate other servers. */
export class InterceptedHttp {
  readonly requests: HttpRequest[] = [];
  private rules: { matchesRequest: RequestMatcher; interceptor: Interceptor }[] = [];

  constructor(private readonly transport: Transport) {}

  /** `filter` is a method name or a predicate. */
  interceptAll(filter: string | RequestMatcher, interceptor: Interceptor): void {
    const matchesRequest: RequestMatcher =
      typeof filter === 'string' ? ({ method }) => method === filter : filter;
    this.rules.push({ matchesRequest, interceptor });
  }

  interceptNext(filter: string | RequestMatcher, interceptor: Interceptor): void {
    const interceptOnce: Interceptor = (request, forward) => {
      this.rules = this.rules.filter((rule) => rule.interceptor !== interceptOnce);
      return interceptor(request, forward);
    };
    this.interceptAll(filter, interceptOnce);
  }

  readonly sendRequest: Transport = async (request) => {
    this.requests.push(request);
    const rule = this.rules.find(({ matchesRequest }) => matchesRequest(request));
    return rule ? rule.interceptor(request, this.transport) : this.transport(request);
  };
}

export function createResponse(status: number, headers = {}, body = ''): HttpResponse {
  return { status, headers, body: encodeText(body) };
}

export function matchUrl(urlPart: string): RequestMatcher {
  return ({ url }) => url.includes(urlPart);
}

/** The server applies the request, but the client never learns that. */
export const dropResponse: Interceptor = async (request, forward) => {
  await forward(request);
  throw new HttpTransportError('timeout', 'The test dropped the response');
};
