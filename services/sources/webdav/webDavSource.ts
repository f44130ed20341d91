import { MAX_CONNECTIONS_PER_HOST } from '@/platform/http';
import type { Sandbox, SandboxPath } from '@/platform/sandbox';
import { createStatusError } from '@/services/sources/httpProtocol';
import { moveWithCaseFallback } from '@/services/sources/moveWithCaseFallback';
import { hasErrorCode, SourceError } from '@/services/sources/sourceError';
import type { ListingOptions, VaultSource } from '@/services/sources/vaultSource';
import { walkTree } from '@/services/sources/walkTree';

import { deleteFileIfUnchanged, writeFileIfUnchanged } from './conditionalWrite';
import { retryWhileLocked } from './locking';
import { moveResource } from './moveResource';
import { getOperationStatus } from './multistatus';
import { assertParentExists, getProperties, listChildren } from './propfind';
import { getTemporaryPath } from './temporaryPath';
import { WebDavClient, type WebDavClientDependencies } from './webDavClient';

interface WebDavSourceDependencies extends WebDavClientDependencies {
  sandbox: Pick<Sandbox, 'hashFile'>;
}

export class WebDavSource implements VaultSource {
  readonly maxConcurrency = MAX_CONNECTIONS_PER_HOST;
  private readonly client: WebDavClient;

  constructor(private readonly dependencies: WebDavSourceDependencies) {
    this.client = new WebDavClient(dependencies);
  }

  listTree(options: ListingOptions = {}) {
    return walkTree({
      ...options,
      concurrency: this.maxConcurrency,
      listDirectory: (directoryPath) => this.listForWalk(directoryPath, options.signal),
    });
  }

  listDirectory(directoryPath: string) {
    return listChildren(this.client, directoryPath);
  }

  async getEntry(path: string) {
    return (await getProperties(this.client, path))?.entry ?? null;
  }

  readFile(path: string, signal?: AbortSignal) {
    return this.client.readFile(path, signal);
  }

  writeFile(path: string, bytes: Uint8Array, expectedBytes: Uint8Array | null) {
    return writeFileIfUnchanged(this.client, { path, bytes, expectedBytes });
  }

  downloadFile(path: string, destinationPath: SandboxPath, signal?: AbortSignal) {
    return this.client.downloadFile(path, destinationPath, signal);
  }

  /** Uploads to a temporary file: a long PUT outlasts a lock, and rclone keeps an interrupted one. */
  async uploadFile(path: string, sourcePath: SandboxPath, signal?: AbortSignal) {
    await assertParentExists(this.client, path);
    if (await this.getEntry(path)) throw new SourceError('alreadyExists', `"${path}" exists`);

    const contentHash = await this.dependencies.sandbox.hashFile(sourcePath);
    const temporaryPath = getTemporaryPath(path, contentHash);
    try {
      await this.client.uploadFile(temporaryPath, sourcePath, signal);
      await this.moveEntry(temporaryPath, path, false);
    } catch (error) {
      // If this fails too, the next attempt replaces the temporary file.
      await this.client.sendRequest('DELETE', temporaryPath).catch(() => undefined);
      throw error;
    }

    const entry = await this.getEntry(path);
    if (!entry) throw new SourceError('invalidResponse', `"${path}" is absent after its upload`);
    return entry;
  }

  async createDirectory(path: string) {
    const url = this.client.getUrl(path, true);
    const { status } = await retryWhileLocked(() =>
      this.client.sendRequest('MKCOL', path, { url }),
    );
    if (status === 201) return;

    const entry = await this.getEntry(path);
    if (entry?.isDirectory) return;
    if (entry) throw new SourceError('alreadyExists', `"${path}" is a file, expected a directory`);
    await assertParentExists(this.client, path);
    throw createStatusError(`MKCOL "${path}"`, status);
  }

  moveEntry(sourcePath: string, destinationPath: string, isDirectory: boolean): Promise<void> {
    return moveWithCaseFallback(this, {
      sourcePath,
      destinationPath,
      sendMove: (fromPath, toPath) =>
        moveResource(this.client, { sourcePath: fromPath, destinationPath: toPath, isDirectory }),
    });
  }

  deleteFile(path: string, expectedBytes: Uint8Array) {
    return deleteFileIfUnchanged(this.client, path, expectedBytes);
  }

  async deleteEntry(path: string, isDirectory: boolean) {
    const url = this.client.getUrl(path, isDirectory);
    const response = await retryWhileLocked(() => this.client.sendRequest('DELETE', path, { url }));
    const status = await getOperationStatus(response);
    if (status >= 300 && status !== 404) throw createStatusError(`DELETE "${path}"`, status);
  }

  async close() {
    this.client.clearCredentials();
  }

  /** A 401 or a lasting 503 concerns only one directory if the root still answers. */
  private async listForWalk(directoryPath: string, signal?: AbortSignal) {
    try {
      return await listChildren(this.client, directoryPath, signal);
    } catch (error) {
      if (directoryPath === '' || !hasErrorCode(error, 'unauthorized', 'throttled')) throw error;
      await this.getEntry('');
      throw new SourceError('forbidden', error.message);
    }
  }
}
