const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

/**
 * Turns a typed address into a collection URL that ends in exactly one slash. Returns null for
 * another scheme, and for credentials in the URL, which would otherwise reach the database.
 */
export function normalizeWebDavUrl(input: string): string | null {
  const address = input.trim();
  const withScheme = SCHEME_PATTERN.test(address) ? address : `https://${address}`;
  // A collection has no query or fragment, so `?`, `#` and a bare `%` belong to a directory name.
  const url = parseUrl(withScheme.replace(/[?#]|%(?![\da-f]{2})/gi, encodeURIComponent));
  if (!url || !['http:', 'https:'].includes(url.protocol)) return null;
  if (url.username !== '' || url.password !== '' || url.hostname.includes('%')) return null;
  // `URL` leaves these characters raw, but Foundation accepts them only in encoded form.
  const path = url.pathname.replace(/[[\]|^]/g, encodeURIComponent);
  return url.origin + `${path}/`.replace(/\/{2,}/g, '/');
}

/** Resolves `reference` against `baseUrl`. Returns null when the result is on another origin. */
export function resolveSameOriginUrl(reference: string, baseUrl: string): string | null {
  const url = parseUrl(reference, baseUrl);
  return url?.origin === new URL(baseUrl).origin ? url.href : null;
}

/** Returns the decoded segments of a URL or an absolute path, or null when they are not UTF-8. */
export function getHrefSegments(href: string): string[] | null {
  const segments = href.replace(/^https?:\/\/[^/]*/i, '').split('/');
  try {
    return segments
      .filter((segment) => segment !== '')
      .map((segment) => decodeURIComponent(segment.replace(/%(?![\da-f]{2})/gi, '%25')));
  } catch {
    return null;
  }
}

function parseUrl(reference: string, baseUrl?: string): URL | null {
  try {
    return new URL(reference, baseUrl);
  } catch {
    return null;
  }
}
