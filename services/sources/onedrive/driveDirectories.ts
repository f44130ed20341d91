import { hasErrorCode } from '@/services/sources/sourceError';

import { getItem, getItemUrl, listChildItems, type DriveItem } from './driveItems';
import type { GraphClient } from './graphClient';

export interface DriveDirectory {
  id: string;
  name: string;
  childCount: number;
}

/** Resolves with null when the signed-in account has no such directory. */
export async function getDriveDirectory(
  graph: GraphClient,
  itemId = 'root',
): Promise<DriveDirectory | null> {
  try {
    const item = await getItem(graph, getItemUrl(itemId));
    return item?.folder ? toDriveDirectory(item) : null;
  } catch (error) {
    // The id of an item in another account's drive can also give 400 or 403.
    if (itemId !== 'root' && hasErrorCode(error, 'invalidName', 'forbidden')) return null;
    throw error;
  }
}

export async function listDriveDirectories(
  graph: GraphClient,
  itemId: string,
): Promise<DriveDirectory[]> {
  const items = await listChildItems(graph, getItemUrl(itemId));
  return items
    .filter((item) => item.folder)
    .map(toDriveDirectory)
    .sort((first, second) => first.name.localeCompare(second.name));
}

function toDriveDirectory({ id, name, folder }: DriveItem): DriveDirectory {
  return { id, name: name ?? '', childCount: folder?.childCount ?? 0 };
}
