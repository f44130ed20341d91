import type { HttpResponse } from '@/platform/http';
import { createStatusError, isSuccessful } from '@/services/sources/httpProtocol';
import { waitForTimeout } from '@/services/sources/waitForTimeout';

import { XML_CONTENT_TYPE } from './multistatus';
import { assertParentExists } from './propfind';
import type { WebDavClient } from './webDavClient';

/** Short, because a lock whose owner lost its connection blocks every device until it expires. */
export const LOCK_TIMEOUT_SECONDS = 30;

/** Another device holds a lock for a few round trips. */
const RETRY_DELAYS_MS = [50, 150, 400, 1000, 2000];

const LOCK_BODY =
  '<?xml version="1.0" encoding="utf-8"?><d:lockinfo xmlns:d="DAV:">' +
  '<d:lockscope><d:exclusive/></d:lockscope><d:locktype><d:write/></d:locktype>' +
  '<d:owner>Galpi</d:owner></d:lockinfo>';

const BODY_TOKEN_PATTERN = /locktoken[^>]*>\s*<[^>]*href[^>]*>\s*([^<\s]+)/;

export interface Lock {
  path: string;
  /** Null when the server does not support locking. */
  token: string | null;
  /** True when the server created an empty file in order to lock an unmapped name. */
  hasPlaceholder: boolean;
}

export async function acquireLock(
  client: WebDavClient,
  path: string,
  timeoutSeconds = LOCK_TIMEOUT_SECONDS,
): Promise<Lock> {
  const response = await retryWhileLocked(() =>
    client.sendRequest('LOCK', path, {
      headers: {
        Depth: '0',
        Timeout: `Second-${timeoutSeconds}`,
        'Content-Type': XML_CONTENT_TYPE,
      },
      body: LOCK_BODY,
    }),
  );
  const { status } = response;
  if (isLockConflict(response)) throw createStatusError(`LOCK "${path}"`, 423);
  if (isSuccessful(response)) {
    return { path, token: getLockToken(response), hasPlaceholder: status === 201 };
  }

  await assertParentExists(client, path);
  // Servers without locking answer 501 or one of several 4xx. If the status means that writing is
  // refused, the write that follows reports it.
  const isUnsupported = status === 501 || (status >= 400 && status < 500);
  if (!isUnsupported) throw createStatusError(`LOCK "${path}"`, status);
  return { path, token: null, hasPlaceholder: false };
}

export function getLockHeaders({ token }: Lock): Record<string, string> {
  return token === null ? {} : { If: `(<${token}>)` };
}

/** Never rejects: the lock expires by itself, and the caller's own result matters more. */
export async function releaseLock(
  client: WebDavClient,
  lock: Lock,
  { deletesFile }: { deletesFile: boolean },
): Promise<void> {
  try {
    if (deletesFile) {
      await client.sendRequest('DELETE', lock.path, { headers: getLockHeaders(lock) });
    }
    if (lock.token !== null) {
      const headers = { 'Lock-Token': `<${lock.token}>` };
      await client.sendRequest('UNLOCK', lock.path, { headers });
    }
  } catch {
    return;
  }
}

export async function retryWhileLocked(sendRequest: () => Promise<HttpResponse>) {
  for (const delayMs of RETRY_DELAYS_MS) {
    const response = await sendRequest();
    if (!isLockConflict(response)) return response;
    await waitForTimeout(delayMs);
  }
  return sendRequest();
}

/** lighttpd reports the conflict inside a multistatus. */
function isLockConflict({ status, body }: HttpResponse): boolean {
  return status === 423 || (status === 207 && new TextDecoder().decode(body).includes(' 423 '));
}

function getLockToken({ headers, body }: HttpResponse): string | null {
  const headerToken = headers['lock-token']?.replace(/[<>\s]/g, '');
  return headerToken || (BODY_TOKEN_PATTERN.exec(new TextDecoder().decode(body))?.[1] ?? null);
}
