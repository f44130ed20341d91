import { HttpTransportError, type HttpResponse } from '@/platform/http';

import { SourceError, type SourceErrorCode } from './sourceError';

export const BINARY_CONTENT_TYPE = 'application/octet-stream';

const REDIRECT_STATUSES = [301, 302, 307, 308];

const ERROR_CODE_BY_STATUS: Record<number, SourceErrorCode> = {
  400: 'invalidName',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  405: 'forbidden',
  413: 'tooLarge',
  414: 'invalidName',
  423: 'locked',
  507: 'quotaExceeded',
};

export function isSuccessful({ status }: HttpResponse): boolean {
  return status >= 200 && status < 300;
}

export function isRedirect({ status }: HttpResponse): boolean {
  return REDIRECT_STATUSES.includes(status);
}

/** `requestName` is a method and a path. It is never a whole URL, which can carry a token. */
export function createStatusError(requestName: string, status: number): SourceError {
  const code = ERROR_CODE_BY_STATUS[status] ?? (status >= 500 ? 'serverError' : 'invalidResponse');
  return new SourceError(code, `${requestName} returned status ${status}`);
}

/** Converts an `HttpTransportError` to a `SourceError`, and rethrows any other error as it is. */
export function rethrowTransportError(requestName: string, error: unknown): never {
  if (!(error instanceof HttpTransportError)) throw error;
  const code = error.reason === 'certificate' ? 'certificate' : 'unreachable';
  throw new SourceError(code, `${requestName} got no response: ${error.message}`);
}
