import { z } from 'zod';

import { encodeUrlPath } from '@/services/sources/encodeUrlPath';
import { BINARY_CONTENT_TYPE } from '@/services/sources/httpProtocol';

import { DRIVE_ITEMS_URL, type GraphClient } from './graphClient';
import { parseResponse } from './parseResponse';

/** Without it, a PUT replaces an item of the same name. */
export const FAIL_ON_CONFLICT_QUERY = '@microsoft.graph.conflictBehavior=fail';
export const FAIL_ON_CONFLICT_PROPERTY = { '@microsoft.graph.conflictBehavior': 'fail' };

/** A deleted item in a delta can lack everything but its id. */
export const driveItemSchema = z.object({
  id: z.string(),
  name: z.string().nullish(),
  size: z.number().nullish(),
  eTag: z.string().nullish(),
  cTag: z.string().nullish(),
  lastModifiedDateTime: z.string().nullish(),
  parentReference: z.object({ id: z.string().nullish() }).nullish(),
  file: z.object({ hashes: z.object({ quickXorHash: z.string().nullish() }).nullish() }).nullish(),
  folder: z.object({ childCount: z.number().nullish() }).nullish(),
  remoteItem: z.object({}).nullish(),
  deleted: z.object({}).nullish(),
});

export type DriveItem = z.infer<typeof driveItemSchema>;

export const itemPageSchema = z.object({
  value: z.array(driveItemSchema),
  '@odata.nextLink': z.string().nullish(),
  '@odata.deltaLink': z.string().nullish(),
});

export const SELECT_QUERY = `$select=${Object.keys(driveItemSchema.shape).join(',')}`;

/** Addresses the item at `relativePath` below the item `itemId`. */
export function getItemUrl(itemId: string, relativePath = ''): string {
  const itemUrl = `${DRIVE_ITEMS_URL}/${encodeURIComponent(itemId)}`;
  // OData can take raw parentheses for a key or a function call.
  const encodedPath = encodeUrlPath(relativePath).replaceAll('(', '%28').replaceAll(')', '%29');
  return relativePath === '' ? itemUrl : `${itemUrl}:/${encodedPath}:`;
}

export async function getItem(graph: GraphClient, itemUrl: string): Promise<DriveItem | null> {
  const response = await graph.sendRequest({ method: 'GET', url: `${itemUrl}?${SELECT_QUERY}` });
  if (response.status === 404) return null;
  const item = parseResponse(response, driveItemSchema);
  return item.deleted ? null : item;
}

export async function listChildItems(
  graph: GraphClient,
  itemUrl: string,
  signal?: AbortSignal,
): Promise<DriveItem[]> {
  const items: DriveItem[] = [];
  let url: string | null | undefined = `${itemUrl}/children?${SELECT_QUERY}`;
  while (url) {
    const response = await graph.sendRequest({ method: 'GET', url, signal });
    const page = parseResponse(response, itemPageSchema);
    items.push(...page.value);
    url = page['@odata.nextLink'];
  }
  return items.filter(isFileOrDirectory);
}

/** False for a deleted item, a OneNote notebook, and a link to an item in another drive. */
export function isFileOrDirectory(item: DriveItem): boolean {
  return !item.deleted && !item.remoteItem && Boolean(item.file ?? item.folder);
}

interface ContentUpload {
  itemUrl: string;
  bytes: Uint8Array;
  /** The version to replace. Null creates the file, and fails when its name is taken. */
  eTag: string | null;
  signal?: AbortSignal;
}

export function putContent(graph: GraphClient, { itemUrl, bytes, eTag, signal }: ContentUpload) {
  return graph.sendRequest({
    method: 'PUT',
    url: eTag === null ? `${itemUrl}/content?${FAIL_ON_CONFLICT_QUERY}` : `${itemUrl}/content`,
    headers: { 'Content-Type': BINARY_CONTENT_TYPE, ...(eTag !== null && { 'If-Match': eTag }) },
    body: bytes,
    signal,
  });
}
