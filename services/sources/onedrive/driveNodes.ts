import { visitInSlices } from '@/services/common/visitInSlices';
import { isNotePath, joinPath } from '@/services/files/paths';
import type { SourceEntry } from '@/services/sources/vaultSource';
import { normalizeHiddenPath, shouldEnterDirectory } from '@/services/sources/walkTree';

import type { DriveItem } from './driveItems';

/** What the app keeps of a drive item. A delta has no paths, so they derive from `parentId`. */
export interface DriveNode {
  id: string;
  parentId: string;
  name: string;
  kind: 'file' | 'directory';
  sizeBytes: number;
  modifiedAt: number;
  validator: string | null;
}

export type NodesById = Map<string, DriveNode>;

export function toDriveNode(item: DriveItem): DriveNode {
  const modifiedAt = Date.parse(item.lastModifiedDateTime ?? '') || 0;
  return {
    id: item.id,
    parentId: item.parentReference?.id ?? '',
    name: item.name ?? '',
    kind: item.folder ? 'directory' : 'file',
    sizeBytes: item.folder ? 0 : (item.size ?? 0),
    modifiedAt,
    validator: item.folder ? null : getValidator(item, modifiedAt),
  };
}

/** Prefers the hash, because the tags of audio and images change by themselves after an upload. */
function getValidator({ name, file, cTag, eTag }: DriveItem, modifiedAt: number): string | null {
  const hash = file?.hashes?.quickXorHash;
  if (!hash) return cTag ?? eTag ?? null;
  // quickXorHash misses an exchange of bytes that are a multiple of 160 apart, such as a moved
  // check mark, so a note's validator includes its date.
  return isNotePath(name ?? '') ? `${hash}|${Math.floor(modifiedAt / 1000)}` : hash;
}

export function toSourceEntry(directoryPath: string, node: DriveNode): SourceEntry {
  const { id, name, kind, sizeBytes, modifiedAt, validator } = node;
  const path = normalizeHiddenPath(joinPath(directoryPath, name));
  return { path, isDirectory: kind === 'directory', sizeBytes, modifiedAt, validator, itemId: id };
}

/** Returns the nodes whose ancestors reach `rootItemId`, and the entries of those that sync. */
export async function resolveTree(nodes: NodesById, rootItemId: string) {
  const childrenByParentId = await groupByParent(nodes);
  const reachableNodes: NodesById = new Map();
  const entries: SourceEntry[] = [];
  const queue: { node: DriveNode; directoryPath: string; isListed: boolean }[] = [];

  function enqueueChildren(directoryId: string, directoryPath: string, isListed: boolean) {
    for (const node of childrenByParentId.get(directoryId)?.values() ?? []) {
      queue.push({ node, directoryPath, isListed });
    }
  }

  enqueueChildren(rootItemId, '', true);
  await visitInSlices(queue, ({ node, directoryPath, isListed }) => {
    const entry = toSourceEntry(directoryPath, node);
    reachableNodes.set(node.id, node);
    if (isListed) entries.push(entry);
    if (entry.isDirectory) {
      enqueueChildren(node.id, entry.path, isListed && shouldEnterDirectory(entry.path));
    }
  });
  return { reachableNodes, entries };
}

/** A replaced item's deletion can be missing from a delta, so the later node of a name wins. */
async function groupByParent(nodes: NodesById) {
  const childrenByParentId = new Map<string, Map<string, DriveNode>>();
  await visitInSlices(nodes.values(), (node) => {
    const childrenByName = childrenByParentId.get(node.parentId) ?? new Map<string, DriveNode>();
    childrenByParentId.set(node.parentId, childrenByName.set(node.name, node));
  });
  return childrenByParentId;
}
