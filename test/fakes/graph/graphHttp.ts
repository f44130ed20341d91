import type { HttpResponse } from '@/platform/http';
import { decodeText, encodeText } from '@/services/files/bytes';

export const GRAPH_ORIGIN = 'https://graph.microsoft.com';
export const LOGIN_ORIGIN = 'https://login.microsoftonline.com';
export const CONTENT_ORIGIN = 'https://my.microsoftpersonalcontent.com';

export interface GraphRequest {
  method: string;
  url: URL;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: Uint8Array;
}

/** Thrown by a handler to answer with Graph's error shape. */
export class GraphError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`${status} ${code}`);
  }
}

export function createJsonResponse(status: number, body: object, headers = {}): HttpResponse {
  return {
    status,
    headers: { 'content-type': 'application/json', ...headers },
    body: encodeText(JSON.stringify(body)),
  };
}

export function createErrorResponse(status: number, code: string, headers = {}): HttpResponse {
  return createJsonResponse(status, { error: { code, message: code } }, headers);
}

export function parseJsonBody<Body>({ headers, body }: GraphRequest): Body {
  if (headers['content-type'] !== 'application/json') throw new GraphError(400, 'BadRequest');
  return JSON.parse(decodeText(body) ?? '') as Body;
}
