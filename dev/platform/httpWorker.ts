import {
  HttpTransportError,
  type HttpRequest,
  type HttpResponse,
  type TransportFailure,
} from '@/platform/http';
import { createRequestSender } from '@/test/fakes/createRequestSender';

import { serveCalls } from './workerCalls';

export type HttpCall =
  | { method: 'send'; requestId: number; request: Omit<HttpRequest, 'signal'> }
  | { method: 'abort'; requestId: number };

/** A failure is a value, because an error loses its class on the way to the page. */
export type HttpOutcome = HttpResponse | { reason: TransportFailure; message: string };

const sendRequest = createRequestSender((url, init) => fetch(url, { ...init, cache: 'no-store' }));
const abortControllers = new Map<number, AbortController>();

async function sendAbortableRequest(requestId: number, request: HttpRequest): Promise<HttpOutcome> {
  const controller = new AbortController();
  abortControllers.set(requestId, controller);
  try {
    return await sendRequest({ ...request, signal: controller.signal });
  } catch (error) {
    if (!(error instanceof HttpTransportError)) throw error;
    return { reason: error.reason, message: error.message };
  } finally {
    abortControllers.delete(requestId);
  }
}

serveCalls<HttpCall>(async (call) =>
  call.method === 'send'
    ? sendAbortableRequest(call.requestId, call.request)
    : abortControllers.get(call.requestId)?.abort(),
);
