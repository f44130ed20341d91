import { areBytesEqual } from '@/services/files/bytes';
import {
  BINARY_CONTENT_TYPE,
  createStatusError,
  isSuccessful,
} from '@/services/sources/httpProtocol';
import { SourceError } from '@/services/sources/sourceError';
import type { SourceEntry, WriteResult } from '@/services/sources/vaultSource';

import { acquireLock, getLockHeaders, releaseLock, type Lock } from './locking';
import { getOperationStatus } from './multistatus';
import { assertParentExists, getProperties, type EntryProperties } from './propfind';
import type { WebDavClient } from './webDavClient';

const CONDITIONAL_ATTEMPT_COUNT = 2;

interface Write {
  path: string;
  bytes: Uint8Array;
  expectedBytes: Uint8Array | null;
}

interface FileState extends EntryProperties {
  bytes: Uint8Array;
}

/**
 * Compares and writes under a lock. Preconditions alone lose edits on Apache, nginx and rclone,
 * and a lock alone loses them on Nextcloud, which only simulates locking.
 */
export async function writeFileIfUnchanged(
  client: WebDavClient,
  write: Write,
): Promise<WriteResult> {
  const sizeBytes = Math.max(write.bytes.length, write.expectedBytes?.length ?? 0);
  const lock = await acquireLock(client, write.path, sizeBytes);
  let isWritten = false;
  try {
    const result = await compareAndWrite(client, write, lock);
    isWritten = result.status === 'written';
    return result;
  } finally {
    const deletesFile = lock.hasPlaceholder && !isWritten && (await isEmptyFile(client, lock.path));
    await releaseLock(client, lock, { deletesFile });
  }
}

async function compareAndWrite(
  client: WebDavClient,
  { path, bytes, expectedBytes }: Write,
  lock: Lock,
): Promise<WriteResult> {
  // After a write to its disk, rclone cuts the next response to the length that it has cached.
  if (!lock.hasPlaceholder) await client.readFile(path);

  for (let attemptIndex = 0; ; attemptIndex++) {
    const state = await readFileState(client, path);
    const isAbsent = !state || (lock.hasPlaceholder && state.bytes.length === 0);
    const actualBytes = isAbsent ? null : state.bytes;
    if (!areBytesEqual(actualBytes, expectedBytes)) return { status: 'mismatch', actualBytes };

    // A 412 that repeats for unchanged content means that a proxy alters ETags.
    const isConditional = attemptIndex < CONDITIONAL_ATTEMPT_COUNT;
    const response = await client.sendRequest('PUT', path, {
      headers: {
        'Content-Type': BINARY_CONTENT_TYPE,
        ...getLockHeaders(lock),
        ...(isConditional && getPreconditionHeaders(state)),
      },
      body: bytes,
      // The app can be suspended or throttled after comparing, and nginx accepts an expired token.
      deadline: lock.expiresAt,
    });
    if (isSuccessful(response)) {
      return { status: 'written', entry: await verifyWrite(client, path, bytes) };
    }
    if (response.status !== 412 || !isConditional) {
      await assertParentExists(client, path);
      throw createStatusError(`PUT "${path}"`, response.status);
    }
  }
}

/** Compares and deletes under the lock that a save takes, so that no save lands between the two. */
export async function deleteFileIfUnchanged(
  client: WebDavClient,
  path: string,
  expectedBytes: Uint8Array,
): Promise<boolean> {
  const lock = await acquireLock(client, path, expectedBytes.length);
  try {
    return await compareAndDelete(client, expectedBytes, lock);
  } finally {
    const deletesFile = lock.hasPlaceholder && (await isEmptyFile(client, path));
    await releaseLock(client, lock, { deletesFile });
  }
}

async function compareAndDelete(client: WebDavClient, expectedBytes: Uint8Array, lock: Lock) {
  for (let attemptIndex = 0; ; attemptIndex++) {
    const state = await readFileState(client, lock.path);
    if (!state || !areBytesEqual(state.bytes, expectedBytes)) return false;

    const isConditional = attemptIndex < CONDITIONAL_ATTEMPT_COUNT;
    const status = await sendDelete(
      client,
      lock,
      isConditional ? getPreconditionHeaders(state) : {},
    );
    if (status < 300) return true;
    if (status !== 412 || !isConditional) throw createStatusError(`DELETE "${lock.path}"`, status);
  }
}

/** Apache answers 424 unless the token names its file, because it also checks the parent. */
async function sendDelete(client: WebDavClient, lock: Lock, preconditions: Record<string, string>) {
  async function sendRequest(lockHeaders: Record<string, string>) {
    const options = { headers: { ...lockHeaders, ...preconditions }, deadline: lock.expiresAt };
    return getOperationStatus(await client.sendRequest('DELETE', lock.path, options));
  }
  const status = await sendRequest(getLockHeaders(lock));
  if (status !== 424 || lock.token === null) return status;
  return sendRequest({ If: `<${client.getUrl(lock.path)}> (<${lock.token}>)` });
}

/** Reads the properties first, so that the validator is never newer than the bytes. */
async function readFileState(client: WebDavClient, path: string): Promise<FileState | null> {
  const properties = await getProperties(client, path);
  if (!properties) return null;
  if (properties.entry.isDirectory) {
    throw new SourceError('alreadyExists', `"${path}" is a directory, expected a file`);
  }
  const bytes = await client.readFile(path);
  return bytes && { ...properties, bytes };
}

function getPreconditionHeaders(state: FileState | null): Record<string, string> {
  if (!state) return { 'If-None-Match': '*' };
  // Apache returns a weak ETag just after a write; If-Match rejects weak ETags.
  return state.etag?.startsWith('"') ? { 'If-Match': state.etag } : {};
}

async function verifyWrite(
  client: WebDavClient,
  path: string,
  bytes: Uint8Array,
): Promise<SourceEntry> {
  const state = await readFileState(client, path);
  if (!state || !areBytesEqual(state.bytes, bytes)) {
    throw new SourceError('invalidResponse', `GET "${path}" differs from the bytes of its PUT`);
  }
  return state.entry;
}

/** False when the server cannot be asked: a PUT whose response was lost may have been applied. */
function isEmptyFile(client: WebDavClient, path: string): Promise<boolean> {
  return client.readFile(path).then(
    (bytes) => bytes?.length === 0,
    () => false,
  );
}
