import { HttpTransportError, type HttpClient } from '@/platform/http';

import type { HttpCall, HttpOutcome } from './httpWorker';
import { WorkerClient } from './workerCalls';

/** Like URLSession, does the work of a request on another thread. */
export function createWorkerRequestSender(): HttpClient['sendRequest'] {
  const client = new WorkerClient<HttpCall>(
    new Worker(new URL('./httpWorker', window.location.href)),
  );
  let nextRequestId = 0;

  return async ({ signal, ...request }) => {
    if (signal?.aborted) throw new HttpTransportError('aborted', 'Request was aborted');
    const requestId = nextRequestId++;
    const abortRequest = () => void client.sendCall({ method: 'abort', requestId });

    signal?.addEventListener('abort', abortRequest);
    const outcome = await client
      .sendCall<HttpOutcome>({ method: 'send', requestId, request })
      .finally(() => signal?.removeEventListener('abort', abortRequest));
    if ('reason' in outcome) throw new HttpTransportError(outcome.reason, outcome.message);
    return outcome;
  };
}
