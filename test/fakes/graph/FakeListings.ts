import type { HttpResponse } from '@/platform/http';

import type { FakeDrive, StoredItem } from './FakeDrive';
import { formatItem } from './formatItem';
import { createErrorResponse, createJsonResponse } from './graphHttp';

interface DeltaToken {
  generation: number;
  sequence: number;
  isEnumeration: boolean;
}

/** The paged collections: `children` and `delta`. */
export class FakeListings {
  pageSize = 200;
  private tokenGeneration = 0;

  constructor(private readonly drive: FakeDrive) {}

  /** Makes every issued delta link answer 410. */
  expireDeltaTokens(): void {
    this.tokenGeneration += 1;
  }

  listChildren(directory: StoredItem, url: URL): HttpResponse {
    const children = this.drive.listChildren(directory.id);
    const startIndex = Number(url.searchParams.get('$skiptoken') ?? 0);
    const endIndex = startIndex + this.pageSize;
    return createJsonResponse(200, {
      value: children.slice(startIndex, endIndex).map((item) => formatItem(this.drive, item, url)),
      '@odata.nextLink':
        endIndex < children.length ? setParameter(url, '$skiptoken', `${endIndex}`) : undefined,
    });
  }

  /**
   * Has the awkward parts of the real delta: no paths or cTags, children before their parents,
   * repeated ancestors, and no descendants for a directory that was moved or deleted.
   */
  listDelta(directory: StoredItem, url: URL): HttpResponse {
    const firstToken = { generation: this.tokenGeneration, sequence: 0, isEnumeration: true };
    const encodedToken = url.searchParams.get('token');
    const token = encodedToken ? (JSON.parse(atob(encodedToken)) as DeltaToken) : firstToken;
    if (token.generation !== this.tokenGeneration) {
      const location = formatDeltaUrl(url, firstToken);
      return createErrorResponse(410, 'resyncChangesApplyDifferences', { location });
    }

    const changes = this.drive
      .listChangesAfter(token.sequence)
      .filter((item) => this.isReported(item, directory.id, token.isEnumeration));
    const nextChange = changes[this.pageSize];
    const nextToken = nextChange
      ? { ...token, sequence: nextChange.sequence - 1 }
      : { ...token, sequence: this.drive.getSequence(), isEnumeration: false };
    const page = changes.slice(0, this.pageSize);
    const ancestors = new Set(page.flatMap((item) => this.drive.listAncestors(item)));
    return createJsonResponse(200, {
      value: [...page, ...ancestors].map((item) => ({
        ...formatItem(this.drive, item, url),
        cTag: undefined,
      })),
      [nextChange ? '@odata.nextLink' : '@odata.deltaLink']: formatDeltaUrl(url, nextToken),
    });
  }

  private isReported(item: StoredItem, directoryId: string, isEnumeration: boolean): boolean {
    const lineage = [item, ...this.drive.listAncestors(item)];
    const isInside = lineage.some(({ id }) => id === directoryId);
    return isEnumeration
      ? isInside && lineage.every(({ isDeleted }) => !isDeleted)
      : isInside || item.formerAncestorIds.includes(directoryId);
  }
}

function formatDeltaUrl(url: URL, token: DeltaToken): string {
  return setParameter(url, 'token', btoa(JSON.stringify(token)));
}

function setParameter(url: URL, name: string, value: string): string {
  const nextUrl = new URL(url.href);
  nextUrl.searchParams.set(name, value);
  return nextUrl.href;
}
