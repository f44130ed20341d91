import { z } from 'zod';

import type { HttpResponse } from '@/platform/http';
import { decodeJson } from '@/services/common/json';
import { createStatusError, isSuccessful } from '@/services/sources/httpProtocol';
import { SourceError } from '@/services/sources/sourceError';

const graphErrorSchema = z.object({ error: z.object({ code: z.string() }) });

export interface NamedResponse extends HttpResponse {
  /** Identifies the request in error messages. */
  requestName: string;
}

export function assertSuccessful(response: NamedResponse): void {
  if (isSuccessful(response)) return;
  const error = createStatusError(response.requestName, response.status);
  const graphCode = decodeJson(response.body, graphErrorSchema)?.error.code;
  if (!graphCode) throw error;
  // 409 can also mean `resourceModified`, so only the error code proves that a name is taken.
  const code = graphCode === 'nameAlreadyExists' ? 'alreadyExists' : error.code;
  throw new SourceError(code, `${error.message} (${graphCode})`);
}

/** Returns the JSON body of a successful response. */
export function parseResponse<Body>(response: NamedResponse, schema: z.ZodType<Body>): Body {
  assertSuccessful(response);
  const body = decodeJson(response.body, schema);
  if (body === null) {
    throw new SourceError('invalidResponse', `${response.requestName} returned an unexpected body`);
  }
  return body;
}
