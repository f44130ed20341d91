import { visitInSlices } from '@/services/common/visitInSlices';
import { encodeText } from '@/services/files/bytes';
import { getLinkName } from '@/services/links/linkKeys';
import { iterateLinksAndTags } from '@/services/markdown/linksAndTags';

export interface LinkRecord {
  byteOffset: number;
  linkCount: number;
  linkName: string;
  linkPath: string;
}

/** The tags in `text`, and one record for each distinct link path, at its first occurrence. */
export async function collectLinksAndTags(text: string) {
  const recordByPath = new Map<string, LinkRecord>();
  const tags: string[] = [];
  let offset = 0;
  let byteOffset = 0;

  await visitInSlices(iterateLinksAndTags(text), (element) => {
    if (element.kind === 'tag') {
      tags.push(element.name);
      return;
    }

    const { path, pathRange } = element.link;
    const record = recordByPath.get(path);
    if (record) {
      record.linkCount++;
    } else if (path !== '') {
      byteOffset += encodeText(text.slice(offset, pathRange.from)).length;
      offset = pathRange.from;
      const linkName = getLinkName(path);
      recordByPath.set(path, { byteOffset, linkCount: 1, linkName, linkPath: path });
    }
  });
  return { links: [...recordByPath.values()], tags };
}
