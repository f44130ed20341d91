import { Mutex } from 'async-mutex';

import { visitInSlices } from '@/services/common/visitInSlices';
import type { Database } from '@/services/database/database';
import { hasErrorCode, SourceError } from '@/services/sources/sourceError';
import type { ListingOptions, SourceEntry } from '@/services/sources/vaultSource';
import { countNotes, rethrowRootError } from '@/services/sources/walkTree';

import { DeltaStore } from './deltaStore';
import { getItemUrl, isFileOrDirectory, listChildItems } from './driveItems';
import { resolveTree, toDriveNode, type DriveNode, type NodesById } from './driveNodes';
import { fetchDelta, type Delta } from './fetchDelta';
import type { GraphClient } from './graphClient';

export interface DeltaTreeDependencies {
  graph: GraphClient;
  database: Database;
  /** The real id of the vault's directory, not the alias `root`. */
  rootItemId: string;
}

/** The vault's item tree, kept current with delta queries. */
export class DeltaTree {
  private readonly mutex = new Mutex();
  private readonly store: DeltaStore;

  constructor(private readonly dependencies: DeltaTreeDependencies) {
    this.store = new DeltaStore(dependencies.database, dependencies.rootItemId);
  }

  /** Resolves with null when the drive does not support delta on the vault's directory. */
  listEntries(options: ListingOptions): Promise<SourceEntry[] | null> {
    const { graph, rootItemId } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const { deltaLink, nodes: storedNodes } = await this.store.loadState();
      const request = { ...options, rootItemId, deltaLink };
      const delta = await fetchDelta(graph, request).catch(rethrowRootError);
      if (!delta) return null;

      const nodes = await applyDelta(storedNodes, delta, rootItemId);
      if (!delta.isEnumeration) await this.addMovedInItems(nodes, storedNodes, options.signal);
      const { reachableNodes, entries } = await resolveTree(nodes, rootItemId);
      await this.store.saveState(delta.deltaLink, reachableNodes);
      options.onProgress?.(await countNotes(entries));
      return entries;
    });
  }

  /** A directory that is moved into the vault appears in the delta without its descendants. */
  private async addMovedInItems(nodes: NodesById, storedNodes: NodesById, signal?: AbortSignal) {
    const isNewDirectory = ({ id, kind }: DriveNode) =>
      kind === 'directory' && !storedNodes.has(id);
    if (![...nodes.values()].some(isNewDirectory)) return;

    const { reachableNodes } = await resolveTree(nodes, this.dependencies.rootItemId);
    const addChildren = async (directory: DriveNode): Promise<void> => {
      const children = await this.listChildNodes(directory.id, signal);
      const missingNodes = children.filter(({ id }) => !reachableNodes.has(id));
      for (const node of missingNodes) nodes.set(node.id, node);
      await Promise.all(missingNodes.filter(({ kind }) => kind === 'directory').map(addChildren));
    };
    await Promise.all([...reachableNodes.values()].filter(isNewDirectory).map(addChildren));
  }

  private async listChildNodes(directoryId: string, signal?: AbortSignal): Promise<DriveNode[]> {
    try {
      const items = await listChildItems(this.dependencies.graph, getItemUrl(directoryId), signal);
      return items.map(toDriveNode);
    } catch (error) {
      // The directory was deleted after this delta, and the next one reports that.
      if (hasErrorCode(error, 'notFound')) return [];
      throw error;
    }
  }
}

async function applyDelta(storedNodes: NodesById, delta: Delta, rootItemId: string) {
  const nodes: NodesById = new Map(delta.isEnumeration ? [] : storedNodes);
  await visitInSlices(delta.items, (item) => {
    if (item.id === rootItemId && item.deleted) {
      throw new SourceError('rootMissing', `Delta reports the root item ${rootItemId} as deleted`);
    }
    // Deleting first moves a changed node to the end, where it wins over a stale one of its name.
    nodes.delete(item.id);
    if (item.id !== rootItemId && isFileOrDirectory(item)) nodes.set(item.id, toDriveNode(item));
  });
  return nodes;
}
