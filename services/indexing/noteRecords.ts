import { getNaturalSortKey } from '@/services/browsing/sortEntries';
import type { TimeSlice } from '@/services/common/timeSlice';
import { decodeText, encodeText } from '@/services/files/bytes';
import { getNoteTitle } from '@/services/files/paths';
import { getLinkKey, getLinkName } from '@/services/links/linkKeys';
import { createNameMatchKey } from '@/services/links/nameMatching';
import { findLinksAndTags } from '@/services/markdown/linksAndTags';
import type { NoteLink } from '@/services/markdown/linkSyntax';
import { normalizeText } from '@/services/markdown/normalizeText';
import { createPreview } from '@/services/markdown/plainText';
import { type NoteProperties, parseProperties } from '@/services/markdown/properties';

import type { QueuedNote } from './indexQueue';
import { createTokens } from './tokenizer';

export type NoteTokens = Record<'body' | 'title' | 'aliases' | 'names', Uint8Array>;

interface LinkRecord {
  byteOffset: number;
  linkCount: number;
  linkName: string;
  linkPath: string;
}

/** Everything that the index stores about one note. */
export interface NoteRecord {
  entryId: number;
  sizeBytes: number;
  title: string;
  sortKey: string;
  preview: string;
  tokens: NoteTokens;
  names: { matchKey: string; alias: string | null; aliasKey: string | null }[];
  links: LinkRecord[];
  tags: { tagKey: string; name: string }[];
}

export interface IndexChange {
  sequence: number;
  entryId: number;
  deletedTokens: NoteTokens | null;
  record: NoteRecord | null;
}

interface NoteSource extends NoteProperties {
  title: string;
  text: string;
}

export async function prepareIndexChange(note: QueuedNote, slice: TimeSlice): Promise<IndexChange> {
  const { sequence, entryId, path, bytes, indexedTitle, indexedBytes } = note;
  const indexedSource = indexedTitle === null ? null : parseSource(indexedTitle, indexedBytes);
  return {
    sequence,
    entryId,
    deletedTokens: indexedSource && (await createNoteTokens(indexedSource, slice)),
    record: path === null ? null : await createRecord(entryId, path, bytes, slice),
  };
}

/** A note whose content is absent or not UTF-8 is indexed by its title alone. */
function parseSource(title: string, bytes: Uint8Array | null): NoteSource {
  const text = (bytes && decodeText(bytes)) ?? '';
  return { title, text, ...parseProperties(text) };
}

async function createRecord(
  entryId: number,
  path: string,
  bytes: Uint8Array | null,
  slice: TimeSlice,
): Promise<NoteRecord> {
  const source = parseSource(getNoteTitle(path), bytes);
  const { title, text, aliases } = source;
  const { links, tags } = findLinksAndTags(text);
  return {
    entryId,
    sizeBytes: text === '' ? 0 : (bytes?.length ?? 0),
    title,
    sortKey: getNaturalSortKey(path),
    preview: createPreview(text, title),
    tokens: await createNoteTokens(source, slice),
    names: [null, ...aliases].map((alias) => ({
      matchKey: createNameMatchKey(alias ?? title),
      alias,
      aliasKey: alias && getLinkKey(alias),
    })),
    links: createLinkRecords(text, links),
    tags: createTagRecords([...source.tags, ...tags]),
  };
}

async function createNoteTokens(source: NoteSource, slice: TimeSlice): Promise<NoteTokens> {
  const { title, text, aliases } = source;
  return {
    body: await createTokens(normalizeText(text), slice),
    title: await createTokens(normalizeText(title), slice),
    aliases: await createTokens(normalizeText(aliases.join('\n')), slice),
    names: await createTokens([title, ...aliases].map(createNameMatchKey).join('\n'), slice),
  };
}

/** One record for each distinct path, located at its first occurrence. */
function createLinkRecords(text: string, links: readonly NoteLink[]): LinkRecord[] {
  const recordByPath = new Map<string, LinkRecord>();
  let offset = 0;
  let byteOffset = 0;

  for (const { path, pathRange } of links) {
    const record = recordByPath.get(path);
    if (record) {
      record.linkCount++;
    } else if (path !== '') {
      byteOffset += encodeText(text.slice(offset, pathRange.from)).length;
      offset = pathRange.from;
      recordByPath.set(path, {
        byteOffset,
        linkCount: 1,
        linkName: getLinkName(path),
        linkPath: path,
      });
    }
  }
  return [...recordByPath.values()];
}

function createTagRecords(tags: readonly string[]): NoteRecord['tags'] {
  const nameByKey = new Map<string, string>();
  for (const tag of new Set(tags)) {
    const segments = tag
      .normalize('NFC')
      .split('/')
      .filter((segment) => segment !== '');
    for (let depth = 1; depth <= segments.length; depth++) {
      const name = segments.slice(0, depth).join('/');
      const tagKey = normalizeText(name);
      if (!nameByKey.has(tagKey)) nameByKey.set(tagKey, name);
    }
  }
  return [...nameByKey].map(([tagKey, name]) => ({ tagKey, name }));
}
