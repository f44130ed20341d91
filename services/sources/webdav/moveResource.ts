import { createStatusError } from '@/services/sources/httpProtocol';
import { SourceError } from '@/services/sources/sourceError';

import { acquireLock, releaseLock, retryWhileLocked } from './locking';
import { getOperationStatus } from './multistatus';
import { assertParentExists, getProperties } from './propfind';
import { getTemporaryPath } from './temporaryPath';
import type { WebDavClient } from './webDavClient';

/** A server behind a TLS proxy takes an `https:` destination for another server. */
const DESTINATION_REFUSED_STATUSES = [400, 502];

interface Move {
  sourcePath: string;
  destinationPath: string;
  isDirectory: boolean;
}

/**
 * Moves without replacing the destination. On Apache two simultaneous MOVEs to one name can both
 * succeed, so devices take turns through a lock. It is on a hidden sibling, because locking the
 * destination itself would create it.
 */
export async function moveResource(client: WebDavClient, move: Move): Promise<void> {
  const { sourcePath, destinationPath, isDirectory } = move;
  const lock = await acquireLock(client, getTemporaryPath(destinationPath, 'move'));
  const status = await sendMove(client, move).finally(() =>
    releaseLock(client, lock, { deletesFile: lock.token !== null }),
  );
  if (status < 300) return;

  // Servers disagree on the status for a missing source or parent.
  if (!(await getProperties(client, sourcePath, isDirectory))) {
    throw new SourceError('notFound', `MOVE source "${sourcePath}" does not exist`);
  }
  if (status === 412) {
    throw new SourceError('alreadyExists', `MOVE destination "${destinationPath}" exists`);
  }
  await assertParentExists(client, destinationPath);
  throw createStatusError(`MOVE "${sourcePath}"`, status);
}

async function sendMove(client: WebDavClient, move: Move): Promise<number> {
  const { href, pathname, host } = new URL(client.getUrl(move.destinationPath, move.isDirectory));
  let status = 0;
  for (const destination of new Set([href, pathname, `http://${host}${pathname}`])) {
    const response = await retryWhileLocked(() =>
      client.sendRequest('MOVE', move.sourcePath, {
        url: client.getUrl(move.sourcePath, move.isDirectory),
        // Repeated after a lost response, `Overwrite: T` deletes the destination on some servers.
        headers: { Destination: destination, Overwrite: 'F' },
      }),
    );
    status = await getOperationStatus(response);
    if (!DESTINATION_REFUSED_STATUSES.includes(status)) break;
  }
  return status;
}
