import { getNaturalSortKey } from '@/services/browsing/sortEntries';
import type { TimeSlice } from '@/services/common/timeSlice';
import { decodeText } from '@/services/files/bytes';
import { getNoteTitle } from '@/services/files/paths';
import { getLinkKey } from '@/services/links/linkKeys';
import { createNameMatchKey } from '@/services/links/nameMatching';
import { normalizeText } from '@/services/markdown/normalizeText';
import { createPreview } from '@/services/markdown/plainText';
import { type NoteProperties, parseProperties } from '@/services/markdown/properties';

import type { QueuedNote } from './indexQueue';
import { collectLinksAndTags, type LinkRecord } from './linkRecords';
import { createTokens } from './tokenizer';

export type NoteTokens = Record<'body' | 'title' | 'aliases' | 'names', Uint8Array>;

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
  const { links, tags } = await collectLinksAndTags(text);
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
    links,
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
