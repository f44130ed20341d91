import { decodeText, encodeText } from '@/services/files/bytes';
import { findLinksAndTags } from '@/services/markdown/linksAndTags';
import type { LinkSyntax } from '@/services/markdown/linkSyntax';
import { encodeLinkDestination } from '@/services/markdown/linkTarget';

import { canWriteInWikiLink } from './linkFormat';

/**
 * Replaces the path of each link for which `getNewPath` returns one, and changes no other byte.
 * Returns `bytes` itself when no link changes or `bytes` is not UTF-8.
 */
export function rewriteLinkPaths(
  bytes: Uint8Array,
  getNewPath: (linkPath: string) => string | null,
): Uint8Array {
  const text = decodeText(bytes);
  if (text === null) return bytes;

  const parts: string[] = [];
  let offset = 0;
  for (const { path, pathRange, syntax } of findLinksAndTags(text).links) {
    const newPath = path === '' ? null : getNewPath(path);
    const escapedPath = newPath === null ? null : escapePath(newPath, syntax);
    if (escapedPath === null) continue;
    parts.push(text.slice(offset, pathRange.from), escapedPath);
    offset = pathRange.to;
  }
  return parts.length === 0 ? bytes : encodeText(parts.join('') + text.slice(offset));
}

/** Returns null when `syntax` cannot express `path`. */
function escapePath(path: string, syntax: LinkSyntax): string | null {
  if (syntax === 'markdown') return encodeLinkDestination(path);
  if (syntax === 'bracketedMarkdown') return path.replace(/[^ ()]+/g, encodeLinkDestination);
  if (!canWriteInWikiLink(path)) return null;
  if (syntax === 'singleQuotedWiki') return path.replaceAll("'", "''");
  if (syntax === 'doubleQuotedWiki') return path.replace(/["\\]/g, '\\$&');
  return path;
}
