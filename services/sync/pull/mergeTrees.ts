import { appendToGroup } from '@/services/common/appendToGroup';
import { visitInSlices } from '@/services/common/visitInSlices';
import { getBaseName, getParentPath, getPathKey, joinPath } from '@/services/files/paths';
import { getNumberedPath } from '@/services/files/uniquePaths';
import type { SourceEntry } from '@/services/sources/vaultSource';

import type { SyncRecord } from '../syncRecords';
import type { ListingMatch } from './matchListing';

export interface MergedNode {
  /** Null for an entry that is new at the source. */
  record: SyncRecord | null;
  /** Null when the listing does not contain the entry. */
  sourceEntry: SourceEntry | null;
  /** The local path after the merge. Null when the entry does not exist locally any more. */
  path: string | null;
  /** The entry's parent and name are a local change that is still to be sent. */
  hasPendingLocation: boolean;
}

interface TreeNode extends MergedNode {
  /** Null directly below the root. */
  parent: TreeNode | null;
  name: string;
}

interface MergeInput {
  records: readonly SyncRecord[];
  /** Each directory comes before its descendants. */
  entries: readonly SourceEntry[];
  match: ListingMatch;
  /** Create absent notes again instead of removing them. */
  keepsAbsentFiles: boolean;
}

/**
 * Merges the source's tree into the local one, without I/O. Each entry takes its parent and name
 * from the source, unless a local creation or move is pending.
 */
export async function mergeTrees(input: MergeInput): Promise<MergedNode[]> {
  const localNodes = await createLocalNodes(input);
  const nodes = [...localNodes, ...(await attachSourceEntries(localNodes, input))];
  breakCycles(nodes);
  await assignPaths(selectRetainedNodes(nodes, input));
  return nodes;
}

function createNode(record: SyncRecord | null): TreeNode {
  return {
    record,
    sourceEntry: null,
    parent: null,
    name: '',
    hasPendingLocation: false,
    path: null,
  };
}

async function createLocalNodes({ records, match }: MergeInput): Promise<TreeNode[]> {
  const nodes = records.map(createNode);
  const nodesByPath = new Map(nodes.map((node) => [node.record?.path, node]));
  await visitInSlices(nodes, (node) => {
    const { record } = node;
    if (!record?.path) return;
    node.parent = nodesByPath.get(getParentPath(record.path)) ?? null;
    node.name = getBaseName(record.path);
    node.hasPendingLocation =
      record.sourcePath === null || record.isMoved || match.absentRecords.has(record);
  });
  return nodes;
}

function getLocationKey(parent: TreeNode | null, name: string, isDirectory: boolean): string {
  return `${parent ? parent.record?.id : 'root'}/${isDirectory}/${getPathKey(name)}`;
}

function takeSourceLocation(node: TreeNode, parent: TreeNode | undefined, entry: SourceEntry) {
  node.parent = parent ?? null;
  node.name = getBaseName(entry.path).normalize('NFC');
  node.hasPendingLocation = false;
}

/**
 * Gives each listed entry a node, and returns the nodes that it had to create. An entry that both
 * sides created at one location is one node: directories merge, and the content of files decides.
 */
async function attachSourceEntries(localNodes: TreeNode[], { entries, match }: MergeInput) {
  const nodesByRecord = new Map(localNodes.map((node) => [node.record, node]));
  const unsentNodes = new Map<string, TreeNode>();
  for (const node of localNodes) {
    if (node.record?.sourcePath !== null) continue;
    unsentNodes.set(getLocationKey(node.parent, node.name, node.record.isDirectory), node);
  }

  function claimUnsentNode(parent: TreeNode | undefined, entry: SourceEntry) {
    if (unsentNodes.size === 0) return undefined;
    const key = getLocationKey(parent ?? null, getBaseName(entry.path), entry.isDirectory);
    const node = unsentNodes.get(key);
    unsentNodes.delete(key);
    return node;
  }

  const nodesBySourcePath = new Map<string, TreeNode>();
  await visitInSlices(entries, (entry) => {
    const parent = nodesBySourcePath.get(getParentPath(entry.path));
    const record = match.recordsByEntry.get(entry);
    const node =
      (record ? nodesByRecord.get(record) : claimUnsentNode(parent, entry)) ?? createNode(null);
    node.sourceEntry = entry;
    if (!record || !node.hasPendingLocation) takeSourceLocation(node, parent, entry);
    nodesBySourcePath.set(entry.path, node);
  });
  return [...nodesBySourcePath.values()].filter((node) => node.record === null);
}

function isOwnAncestor(node: TreeNode): boolean {
  const ancestors = new Set<TreeNode>();
  for (let next = node.parent; next && !ancestors.has(next); next = next.parent) {
    ancestors.add(next);
  }
  return ancestors.has(node);
}

/** When A moved into B here and B moved into A at the source, the local move is dropped. */
function breakCycles(nodes: readonly TreeNode[]) {
  const node = nodes.find(
    (item) => item.hasPendingLocation && item.sourceEntry && isOwnAncestor(item),
  );
  if (!node?.sourceEntry) return;
  const parentPath = getParentPath(node.sourceEntry.path);
  const parent = nodes.find(({ sourceEntry }) => sourceEntry?.path === parentPath);
  takeSourceLocation(node, parent, node.sourceEntry);
  breakCycles(nodes);
}

/** A directory that one side deleted stays while it has a retained descendant. */
function selectRetainedNodes(nodes: readonly TreeNode[], input: MergeInput): Set<TreeNode> {
  function isRetained({ record }: TreeNode): boolean {
    if (!record) return true;
    if (record.entryId === null) return false;
    if (!input.match.absentRecords.has(record)) return true;
    return record.isDirty || (input.keepsAbsentFiles && record.hasContent);
  }

  const retainedNodes = new Set(nodes.filter(isRetained));
  // Iteration also visits the parents that it adds.
  for (const { parent } of retainedNodes) if (parent) retainedNodes.add(parent);
  return retainedNodes;
}

/**
 * A local name yields to a name at the source that has the same key. Two names at the source can
 * differ in letter case alone, but an NFC and NFD pair needs a second local name.
 */
function makeNamesUnique(siblings: readonly TreeNode[]) {
  const names = new Set<string>();
  const nameKeys = new Set<string>();
  const collidingNodes: TreeNode[] = [];
  const sourceNodes = siblings.filter((node) => !node.hasPendingLocation);
  for (const node of [...sourceNodes, ...siblings.filter((item) => item.hasPendingLocation)]) {
    const nameKey = getPathKey(node.name);
    if (node.hasPendingLocation ? nameKeys.has(nameKey) : names.has(node.name)) {
      collidingNodes.push(node);
    }
    names.add(node.name);
    nameKeys.add(nameKey);
  }

  for (const node of collidingNodes) {
    const { name } = node;
    const isDirectory = (node.record ?? node.sourceEntry)?.isDirectory;
    for (let ordinal = 2; nameKeys.has(getPathKey(node.name)); ordinal++) {
      node.name = getNumberedPath(name, ordinal, isDirectory);
    }
    nameKeys.add(getPathKey(node.name));
  }
}

async function assignPaths(nodes: Iterable<TreeNode>) {
  const childrenByParent = new Map<TreeNode | null, TreeNode[]>();
  await visitInSlices(nodes, (node) => appendToGroup(childrenByParent, node.parent, node));
  await visitInSlices(childrenByParent.values(), makeNamesUnique);

  const queue = [...(childrenByParent.get(null) ?? [])];
  // Iteration also visits the children that it adds.
  await visitInSlices(queue, (node) => {
    node.path = joinPath(node.parent?.path ?? '', node.name);
    for (const child of childrenByParent.get(node) ?? []) queue.push(child);
  });
}
