import type { Stats } from 'node:fs';

import { encodeUrlPath } from '@/services/sources/encodeUrlPath';

interface Resource {
  path: string;
  stats: Stats;
}

export function formatEtag(stats: Stats): string {
  return `"${stats.ino}-${stats.size}-${stats.mtimeMs}"`;
}

export function formatMultistatus(resources: Resource[]): string {
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<D:multistatus xmlns:D="DAV:">',
    ...resources.map(formatResponse),
    '</D:multistatus>',
  ].join('\n');
}

function formatResponse({ path, stats }: Resource): string {
  const trailingSlash = stats.isDirectory() && path !== '' ? '/' : '';
  const typeProperties = stats.isDirectory()
    ? '<D:resourcetype><D:collection/></D:resourcetype>'
    : `<D:resourcetype/><D:getcontentlength>${stats.size}</D:getcontentlength>` +
      `<D:getetag>${formatEtag(stats)}</D:getetag>`;
  return (
    `<D:response><D:href>/${encodeUrlPath(path)}${trailingSlash}</D:href><D:propstat><D:prop>` +
    `${typeProperties}<D:getlastmodified>${stats.mtime.toUTCString()}</D:getlastmodified>` +
    '</D:prop><D:status>HTTP/1.1 200 OK</D:status></D:propstat></D:response>'
  );
}
