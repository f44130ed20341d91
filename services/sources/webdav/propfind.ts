import { getParentPath } from '@/services/files/paths';
import { createStatusError } from '@/services/sources/httpProtocol';
import { SourceError } from '@/services/sources/sourceError';
import type { SourceEntry } from '@/services/sources/vaultSource';

import { isExistingResource, toChildEntries, toSourceEntry } from './davEntries';
import { parseMultistatus, PROPFIND_BODY, XML_CONTENT_TYPE } from './multistatus';
import type { WebDavClient } from './webDavClient';
import { resolveSameOriginUrl } from './webDavUrl';

const NEXT_LINK_PATTERN = /<([^>]+)>\s*;\s*rel="?next"?/i;

interface PropfindOptions {
  url: string;
  depth: '0' | '1';
  signal?: AbortSignal;
}

export interface EntryProperties {
  entry: SourceEntry;
  etag: string | null;
}

/** Resolves with null when the server confirms that `path` does not exist. */
export async function getProperties(
  client: WebDavClient,
  path: string,
  isDirectory = false,
): Promise<EntryProperties | null> {
  const url = client.getUrl(path, isDirectory);
  const page = await sendPropfind(client, path, { url, depth: '0' });
  const resource = page?.resources[0];
  if (!resource || !isExistingResource(resource)) return null;
  return { entry: toSourceEntry(path, resource, page.serverTime), etag: resource.etag };
}

export async function listChildren(
  client: WebDavClient,
  directoryPath: string,
  signal?: AbortSignal,
): Promise<SourceEntry[]> {
  const directoryUrl = client.getUrl(directoryPath, true);
  const entriesByPath = new Map<string, SourceEntry>();
  // Iteration also visits the URLs that are added during it, each once.
  const pageUrls = new Set([directoryUrl]);

  for (const url of pageUrls) {
    const page = await sendPropfind(client, directoryPath, { url, depth: '1', signal });
    if (!page) throw createStatusError(`PROPFIND "${directoryPath}"`, 404);
    for (const entry of await toChildEntries({ ...page, directoryPath, url: directoryUrl })) {
      entriesByPath.set(entry.path, entry);
    }
    if (page.nextUrl) pageUrls.add(page.nextUrl);
  }
  return [...entriesByPath.values()];
}

/** Servers report a missing parent as 403, 404, 409 or 500, so the caller asks directly. */
export async function assertParentExists(client: WebDavClient, path: string): Promise<void> {
  const parentPath = getParentPath(path);
  if (!(await getProperties(client, parentPath, true))) {
    throw new SourceError('notFound', `Parent directory "${parentPath}" does not exist`);
  }
}

async function sendPropfind(client: WebDavClient, path: string, options: PropfindOptions) {
  const { url, depth, signal } = options;
  const response = await client.sendRequest('PROPFIND', path, {
    url,
    headers: { Depth: depth, 'Content-Type': XML_CONTENT_TYPE },
    body: PROPFIND_BODY,
    signal,
  });
  if (response.status === 404) return null;
  if (response.status !== 207) throw createStatusError(`PROPFIND "${path}"`, response.status);

  const resources = await parseMultistatus(response.body);
  if (!resources?.[0]) {
    throw new SourceError('invalidResponse', `PROPFIND "${path}" returned a malformed multistatus`);
  }
  // Some servers wrap the failure of the whole request in a multistatus.
  const wrappedStatus = resources.length === 1 ? resources[0].status : 200;
  if (wrappedStatus === 404) return null;
  if (wrappedStatus >= 300) throw createStatusError(`PROPFIND "${path}"`, wrappedStatus);

  // Jianguoyun returns 750 entries at a time.
  const nextLink = NEXT_LINK_PATTERN.exec(response.headers.link ?? '')?.[1];
  return {
    resources,
    serverTime: Date.parse(response.headers.date ?? ''),
    nextUrl: nextLink ? resolveSameOriginUrl(nextLink, response.url) : null,
  };
}
