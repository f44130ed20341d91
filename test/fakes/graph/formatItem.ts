import { DRIVE_ID, type FakeDrive, type StoredItem } from './FakeDrive';

export function formatETag({ id, sequence }: StoredItem): string {
  return `"{${id}},${sequence}"`;
}

/** The driveItem resource, reduced to the properties that the `$select` of `url` names. */
export function formatItem(drive: FakeDrive, item: StoredItem, url: URL): Record<string, unknown> {
  const { id, name, parentId, content } = item;
  const resource = {
    id,
    name,
    eTag: formatETag(item),
    lastModifiedDateTime: new Date(item.modifiedAt).toISOString().replace(/\.\d+Z$/, 'Z'),
    parentReference: { driveId: DRIVE_ID, driveType: 'personal', id: parentId ?? undefined },
    size: content?.bytes.length ?? 0,
    ...(content
      ? {
          cTag: `"c:{${id}},${content.sequence}"`,
          file: { mimeType: 'application/octet-stream', hashes: { quickXorHash: content.hash } },
        }
      : { folder: { childCount: drive.listChildren(id).length } }),
    ...(parentId === null && { root: {} }),
    ...(item.isDeleted && { deleted: { state: 'deleted' }, name: undefined, size: undefined }),
  };
  const selectedNames = url.searchParams.get('$select')?.split(',') ?? Object.keys(resource);
  return Object.fromEntries(
    Object.entries(resource).filter(([propertyName]) => selectedNames.includes(propertyName)),
  );
}
