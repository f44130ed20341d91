import { visitInSlices } from '@/services/common/visitInSlices';
import { getPathKey, joinPath } from '@/services/files/paths';
import type { SourceEntry } from '@/services/sources/vaultSource';

import type { DavResource } from './multistatus';
import { isTemporaryName } from './temporaryPath';
import { getHrefSegments } from './webDavUrl';

/** Dates have a resolution of one second, or two on FAT. */
const DATE_RESOLUTION_MS = 2000;

/** False for a 404, and for the name without a file that Apache lists while it is locked. */
export function isExistingResource(resource: DavResource): boolean {
  if (resource.status >= 300) return resource.status !== 404;
  const { isCollection, etag, sizeBytes, modifiedAt } = resource;
  return isCollection || etag !== null || sizeBytes !== null || modifiedAt !== null;
}

/** `serverTime` is the response's `Date` header, or NaN without one. */
export function toSourceEntry(
  path: string,
  resource: DavResource,
  serverTime: number,
): SourceEntry {
  const { isCollection, sizeBytes, modifiedAt } = resource;
  return {
    path,
    isDirectory: isCollection,
    sizeBytes: isCollection ? 0 : (sizeBytes ?? 0),
    modifiedAt: modifiedAt ?? 0,
    validator: isCollection ? null : getValidator(resource, serverTime),
  };
}

function getValidator({ etag, sizeBytes, modifiedAt }: DavResource, serverTime: number) {
  // Without an ETag, a second write within the date's resolution would go unnoticed.
  const isDateFinal = modifiedAt !== null && serverTime - modifiedAt > DATE_RESOLUTION_MS;
  if (etag === null && !isDateFinal) return null;
  // Apache's ETag is weak just after a write, and compression adds a suffix.
  const stableEtag = etag?.replace(/^W\/|-gzip(?="?$)|"/g, '');
  return [stableEtag, sizeBytes, modifiedAt].join('|');
}

interface DirectoryResponse {
  directoryPath: string;
  url: string;
  resources: DavResource[];
  serverTime: number;
}

/** Returns the children in a depth 1 response. A name that is not UTF-8 is left out. */
export async function toChildEntries(response: DirectoryResponse): Promise<SourceEntry[]> {
  const { directoryPath, url, resources, serverTime } = response;
  const members: { resource: DavResource; segments: string[] }[] = [];
  await visitInSlices(resources, (resource) => {
    const segments = getHrefSegments(resource.href);
    if (segments) members.push({ resource, segments });
  });
  const directoryDepth = getDirectoryDepth(
    getHrefSegments(url) ?? [],
    members.map(({ segments }) => segments),
  );

  const entries: SourceEntry[] = [];
  await visitInSlices(members, ({ resource, segments }) => {
    const name = segments.length === directoryDepth + 1 ? segments.at(-1) : undefined;
    if (!name || !isEntryName(name) || !isExistingResource(resource)) return;
    entries.push(toSourceEntry(joinPath(directoryPath, name), resource, serverTime));
  });
  return entries;
}

/** A proxy can rewrite the path prefix. The shortest href is then the directory's own. */
function getDirectoryDepth(requestSegments: string[], hrefs: string[][]): number {
  const hrefPrefix = (hrefs[0] ?? []).slice(0, requestSegments.length);
  return getPathKey(joinPath(...hrefPrefix)) === getPathKey(joinPath(...requestSegments))
    ? requestSegments.length
    : hrefs.reduce((depth, segments) => Math.min(depth, segments.length), Infinity);
}

function isEntryName(name: string): boolean {
  return name !== '.' && name !== '..' && !/[/\0]/.test(name) && !isTemporaryName(name);
}
