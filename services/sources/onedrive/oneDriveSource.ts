import type { Sandbox, SandboxPath } from '@/platform/sandbox';
import { areBytesEqual } from '@/services/files/bytes';
import { getBaseName, getParentPath } from '@/services/files/paths';
import { SourceError } from '@/services/sources/sourceError';
import type {
  ListingOptions,
  SourceEntry,
  SourceListing,
  VaultSource,
  WriteResult,
} from '@/services/sources/vaultSource';
import { walkTree } from '@/services/sources/walkTree';

import { DeltaTree, type DeltaTreeDependencies } from './deltaTree';
import {
  driveItemSchema,
  FAIL_ON_CONFLICT_PROPERTY,
  FAIL_ON_CONFLICT_QUERY,
  getItem,
  getItemUrl,
  listChildItems,
  putContent,
  type DriveItem,
} from './driveItems';
import { toDriveNode, toSourceEntry } from './driveNodes';
import { FileUploader } from './fileUploader';
import { MAX_GRAPH_CONCURRENCY, type GraphClient } from './graphClient';
import { assertSuccessful, parseResponse } from './parseResponse';

/** The item changed after it was read. Graph also sends these when only its metadata did. */
const CONCURRENT_CHANGE_STATUSES = [404, 409, 412];
const MAX_WRITE_ATTEMPT_COUNT = 3;

interface OneDriveSourceDependencies extends DeltaTreeDependencies {
  sandbox: Sandbox;
}

export class OneDriveSource implements VaultSource {
  readonly maxConcurrency = MAX_GRAPH_CONCURRENCY;
  private readonly graph: GraphClient;
  private readonly rootItemId: string;
  private readonly tree: DeltaTree;
  private readonly uploader: FileUploader;

  constructor(dependencies: OneDriveSourceDependencies) {
    this.graph = dependencies.graph;
    this.rootItemId = dependencies.rootItemId;
    this.tree = new DeltaTree(dependencies);
    this.uploader = new FileUploader(dependencies.graph, dependencies.sandbox);
  }

  async listTree(options: ListingOptions = {}): Promise<SourceListing> {
    const entries = await this.tree.listEntries(options);
    if (entries) return { entries, unreadablePaths: [] };
    return walkTree({
      ...options,
      concurrency: this.maxConcurrency,
      listDirectory: (directoryPath) => this.listDirectory(directoryPath),
    });
  }

  async listDirectory(directoryPath: string) {
    const items = await listChildItems(this.graph, this.getUrl(directoryPath));
    return items.map((item) => toSourceEntry(directoryPath, toDriveNode(item)));
  }

  async getEntry(path: string) {
    const item = await getItem(this.graph, this.getUrl(path));
    return item && describeItem(path, item);
  }

  readFile(path: string, signal?: AbortSignal, itemId?: string | null) {
    return this.graph.readContent(itemId ? getItemUrl(itemId) : this.getUrl(path), signal);
  }

  async writeFile(
    path: string,
    bytes: Uint8Array,
    expectedBytes: Uint8Array | null,
  ): Promise<WriteResult> {
    for (let attemptIndex = 0; attemptIndex < MAX_WRITE_ATTEMPT_COUNT; attemptIndex++) {
      // The eTag is read before the content, so If-Match covers every change after the comparison.
      const item = await getItem(this.graph, this.getUrl(path));
      if (item?.folder) {
        throw new SourceError('alreadyExists', `"${path}" is a directory, expected a file`);
      }
      const actualBytes = item && (await this.graph.readContent(getItemUrl(item.id)));
      if (!areBytesEqual(actualBytes, expectedBytes)) return { status: 'mismatch', actualBytes };

      const itemUrl = item ? getItemUrl(item.id) : await this.getNewItemUrl(path);
      const response = await putContent(this.graph, { itemUrl, bytes, eTag: item?.eTag ?? null });
      if (!CONCURRENT_CHANGE_STATUSES.includes(response.status)) {
        const writtenItem = parseResponse(response, driveItemSchema);
        return { status: 'written', entry: describeItem(path, writtenItem) };
      }
    }
    throw new SourceError(
      'locked',
      `"${path}" changed during each of ${MAX_WRITE_ATTEMPT_COUNT} write attempts`,
    );
  }

  downloadFile(path: string, destinationPath: SandboxPath, signal?: AbortSignal) {
    return this.graph.downloadContent(this.getUrl(path), destinationPath, signal);
  }

  async uploadFile(path: string, sourcePath: SandboxPath, signal?: AbortSignal) {
    const itemUrl = await this.getNewItemUrl(path);
    return describeItem(path, await this.uploader.uploadFile(itemUrl, sourcePath, signal));
  }

  async createDirectory(path: string) {
    const url = `${this.getUrl(getParentPath(path))}/children`;
    const body = { name: getBaseName(path), folder: {}, ...FAIL_ON_CONFLICT_PROPERTY };
    const response = await this.graph.sendJson('POST', url, body);
    if (response.status === 409 && (await this.getEntry(path))?.isDirectory) return;
    assertSuccessful(response);
  }

  async moveEntry(sourcePath: string, destinationPath: string) {
    const url = `${this.getUrl(sourcePath)}?${FAIL_ON_CONFLICT_QUERY}`;
    const body = {
      name: getBaseName(destinationPath),
      parentReference: { id: await this.getParentId(destinationPath) },
    };
    assertSuccessful(await this.graph.sendJson('PATCH', url, body));
  }

  async deleteFile(path: string, expectedBytes: Uint8Array) {
    const item = await getItem(this.graph, this.getUrl(path));
    if (!item?.file) return false;
    const url = getItemUrl(item.id);
    if (!areBytesEqual(await this.graph.readContent(url), expectedBytes)) return false;

    const headers = item.eTag ? { 'If-Match': item.eTag } : undefined;
    const response = await this.graph.sendRequest({ method: 'DELETE', url, headers });
    if (response.status === 412) {
      throw new SourceError('alreadyExists', `"${path}" changed during its deletion`);
    }
    assertSuccessful(response);
    return true;
  }

  async deleteEntry(path: string) {
    const response = await this.graph.sendRequest({ method: 'DELETE', url: this.getUrl(path) });
    if (response.status !== 404) assertSuccessful(response);
  }

  close() {
    return this.graph.clearCredentials();
  }

  private getUrl(path: string): string {
    return getItemUrl(this.rootItemId, path);
  }

  /** Addresses `path` from its parent, because an upload by full path creates missing parents. */
  private async getNewItemUrl(path: string): Promise<string> {
    return getItemUrl(await this.getParentId(path), getBaseName(path));
  }

  private async getParentId(path: string): Promise<string> {
    const parentPath = getParentPath(path);
    const parent = await getItem(this.graph, this.getUrl(parentPath));
    if (!parent?.folder) {
      throw new SourceError('notFound', `Parent directory "${parentPath}" does not exist`);
    }
    return parent.id;
  }
}

function describeItem(path: string, item: DriveItem): SourceEntry {
  return toSourceEntry(getParentPath(path), toDriveNode(item));
}
