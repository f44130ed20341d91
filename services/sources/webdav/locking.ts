import type { HttpResponse } from '@/platform/http';
import { waitForTimeout } from '@/services/common/waitForTimeout';
import { createStatusError, isSuccessful } from '@/services/sources/httpProtocol';

import { XML_CONTENT_TYPE } from './multistatus';
import { assertParentExists } from './propfind';
import type { WebDavClient } from './webDavClient';

/** Short, because a lock whose owner lost its connection blocks every device until it expires. */
const LOCK_TIMEOUT_SECONDS = 30;

/** A save transfers the file four times, which the lock has to outlast on a slow link. */
const BYTES_PER_LOCK_SECOND = 16_000;

/** Another device holds a lock for a few round trips. */
const RETRY_DELAYS_MS = [50, 150, 400, 1000, 2000];

const LOCK_BODY =
  '<?xml version="1.0" encoding="utf-8"?><d:lockinfo xmlns:d="DAV:">' +
  '<d:lockscope><d:exclusive/></d:lockscope><d:locktype><d:write/></d:locktype>' +
  '<d:owner>Galpi</d:owner></d:lockinfo>';

const GRANTED_TIMEOUT_PATTERN = /Second-(\d+)/;
const BODY_TOKEN_PATTERN = /locktoken[^>]*>\s*<[^>]*href[^>]*>\s*([^<\s]+)/;

export interface Lock {
  path: string;
  /** Null when the server does not support locking. */
  token: string | null;
  /** True when the server created an empty file in order to lock an unmapped name. */
  hasPlaceholder: boolean;
  /** By the device's clock. Without a token, this limits how long a comparison is trusted. */
  expiresAt: number;
}

export async function acquireLock(
  client: WebDavClient,
  path: string,
  sizeBytes = 0,
): Promise<Lock> {
  const timeoutSeconds = LOCK_TIMEOUT_SECONDS + Math.floor(sizeBytes / BYTES_PER_LOCK_SECOND);
  const headers = {
    Depth: '0',
    Timeout: `Second-${timeoutSeconds}`,
    'Content-Type': XML_CONTENT_TYPE,
  };
  const requestedAt = Date.now();
  const response = await retryWhileLocked(() =>
    client.sendRequest('LOCK', path, { headers, body: LOCK_BODY }),
  );
  if (isLockConflict(response)) throw createStatusError(`LOCK "${path}"`, 423);
  if (!isSuccessful(response)) await assertLockingUnsupported(client, path, response.status);

  const xml = new TextDecoder().decode(response.body);
  const grantedSeconds = Number(GRANTED_TIMEOUT_PATTERN.exec(xml)?.[1]) || timeoutSeconds;
  const headerToken = response.headers['lock-token']?.replace(/[<>\s]/g, '');
  return {
    path,
    token: headerToken ?? BODY_TOKEN_PATTERN.exec(xml)?.[1] ?? null,
    hasPlaceholder: response.status === 201,
    expiresAt: requestedAt + Math.min(grantedSeconds, timeoutSeconds) * 1000,
  };
}

/**
 * Servers without locking answer 501 or one of several 4xx. If `status` means that writing is
 * refused, the write that follows reports it.
 */
async function assertLockingUnsupported(client: WebDavClient, path: string, status: number) {
  await assertParentExists(client, path);
  const isUnsupported = status === 501 || (status >= 400 && status < 500);
  if (!isUnsupported) throw createStatusError(`LOCK "${path}"`, status);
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
