import { isNotePath } from '@/services/files/paths';
import { SourceError } from '@/services/sources/sourceError';
import type { ListingOptions } from '@/services/sources/vaultSource';

import { getItemUrl, itemPageSchema, SELECT_QUERY, type DriveItem } from './driveItems';
import type { GraphClient } from './graphClient';
import { parseResponse } from './parseResponse';

export interface Delta {
  /** The last occurrence of each item, in the order of those occurrences. */
  items: DriveItem[];
  deltaLink: string;
  /** True when `items` is the whole tree instead of the changes to it. */
  isEnumeration: boolean;
}

interface DeltaRequest extends ListingOptions {
  rootItemId: string;
  /** Null starts an enumeration. */
  deltaLink: string | null;
}

/** Collects every page. Resolves with null when the drive supports delta only on its root. */
export async function fetchDelta(graph: GraphClient, request: DeltaRequest): Promise<Delta | null> {
  const { rootItemId, signal, onProgress } = request;
  const isEnumeration = request.deltaLink === null;
  const itemsById = new Map<string, DriveItem>();
  let noteCount = 0;
  let url = request.deltaLink ?? `${getItemUrl(rootItemId)}/delta?${SELECT_QUERY}`;

  for (;;) {
    const response = await graph.sendRequest({ method: 'GET', url, signal });
    if (response.status === 501) return null;
    if (response.status === 410 && !isEnumeration) {
      return fetchDelta(graph, { ...request, deltaLink: null });
    }

    const page = parseResponse(response, itemPageSchema);
    for (const item of page.value) {
      const isRepeated = itemsById.delete(item.id);
      itemsById.set(item.id, item);
      if (!isRepeated && item.file && isNotePath(item.name ?? '')) noteCount += 1;
    }
    if (isEnumeration) onProgress?.(noteCount);

    const { '@odata.nextLink': nextLink, '@odata.deltaLink': deltaLink } = page;
    if (deltaLink) return { items: [...itemsById.values()], deltaLink, isEnumeration };
    if (!nextLink) {
      throw new SourceError('invalidResponse', 'Delta page has neither nextLink nor deltaLink');
    }
    url = nextLink;
  }
}
