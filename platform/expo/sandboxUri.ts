import { Paths } from 'expo-file-system';

import type { SandboxPath } from '../sandbox';

/** The percent-encoded `file://` URI of `path` in the current app container. */
export function getSandboxUri(path: SandboxPath): string {
  const [rootName, ...segments] = path.split('/');
  const rootUri = rootName === 'cache' ? Paths.cache.uri : Paths.document.uri;
  return [rootUri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}
