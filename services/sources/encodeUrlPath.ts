/** Encodes each segment, so that `#`, `?` and `%` in a name stay part of the path. */
export function encodeUrlPath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}
