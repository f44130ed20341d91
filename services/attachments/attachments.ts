import pLimit from 'p-limit';

import type { Sandbox } from '@/platform/sandbox';
import type { PickedFile } from '@/platform/systemUi';
import type { Downloads } from '@/services/downloads/downloads';
import { encodeBase64 } from '@/services/files/base64';
import type { FileStore, VaultEntry } from '@/services/files/fileStore';
import { getNoteTitle, joinPath } from '@/services/files/paths';
import { findNumberedPath } from '@/services/files/uniquePaths';
import type { Links } from '@/services/links/links';
import type { LinkTarget } from '@/services/markdown/linkTarget';
import { truncateEnd } from '@/services/markdown/plainText';
import { findSubpathRange } from '@/services/markdown/sections';
import { createDocument } from '@/services/notes/noteBuffer';
import { readNote } from '@/services/notes/noteReader';
import { getReadFailure } from '@/services/notes/readFailure';
import type { VaultConfig } from '@/services/vaultConfig/vaultConfig';
import { getAttachmentDirectoryPath } from '@/services/vaultConfig/vaultSettings';

import { createAttachmentName } from './attachmentName';
import { getImageMimeType, isAudioPath } from './attachmentTypes';

/** An inline image passes through JavaScript as base64. A larger one is shown as a file card. */
export const MAX_INLINE_IMAGE_BYTES = 10 * 1024 * 1024;
const MAX_EMBEDDED_TEXT_LENGTH = 20_000;

export type Embed =
  | { kind: 'image'; dataUri: string }
  | { kind: 'note'; path: string; title: string; text: string }
  | { kind: 'audio' | 'file'; entry: VaultEntry }
  | { kind: 'unavailable'; reason: 'missing' | 'offline' | 'failed' };

interface AttachmentsDependencies {
  files: FileStore;
  config: VaultConfig;
  links: Links;
  downloads: Downloads;
  sandbox: Sandbox;
}

/** Adds files to a vault, and loads what a note embeds. */
export class Attachments {
  /** Bounds the image bytes that are in memory at once. */
  private readonly limitImageReads = pLimit(2);

  constructor(private readonly dependencies: AttachmentsDependencies) {}

  /** Moves `file` into the attachment directory, and returns the embed to write in the note. */
  async importFile(notePath: string, file: PickedFile): Promise<string> {
    const { files, config, links, sandbox } = this.dependencies;
    try {
      const directoryPath = getAttachmentDirectoryPath(await config.getSettings(), notePath);
      const preferredPath = joinPath(directoryPath, createAttachmentName(file.name));
      const path = await findNumberedPath(files, preferredPath);
      const entry = await files.importFile(path, file.path);
      return await links.formatLink({
        sourcePath: notePath,
        targetPath: entry.path,
        isEmbed: true,
      });
    } finally {
      await sandbox.deleteEntry(file.path);
    }
  }

  /** Null when the link is unresolved. An empty `linkPath` targets the note at `sourcePath`. */
  async findLinkedEntry(sourcePath: string, linkPath: string): Promise<VaultEntry | null> {
    const { files, links } = this.dependencies;
    const target = (await links.resolveLinks(sourcePath, [linkPath])).get(linkPath);
    return target ? files.getEntry(target.entryId) : null;
  }

  /** Never rejects: a failure is an `unavailable` embed. */
  async loadEmbed(sourcePath: string, link: LinkTarget): Promise<Embed> {
    try {
      const entry = await this.findLinkedEntry(sourcePath, link.path);
      if (!entry) return { kind: 'unavailable', reason: 'missing' };
      if (entry.kind === 'note') return await this.loadNoteEmbed(entry, link.subpath);

      const mimeType = getImageMimeType(entry.path);
      if (mimeType && entry.sizeBytes <= MAX_INLINE_IMAGE_BYTES) {
        return await this.loadImageEmbed(entry, mimeType);
      }
      return { kind: isAudioPath(entry.path) ? 'audio' : 'file', entry };
    } catch (error) {
      const failure = getReadFailure(error);
      const reason = failure === 'missing' || failure === 'offline' ? failure : 'failed';
      return { kind: 'unavailable', reason };
    }
  }

  private async loadNoteEmbed({ id, path }: VaultEntry, subpath: string): Promise<Embed> {
    const { fileText } = await readNote(this.dependencies, id);
    const noteText = createDocument(fileText).toString();
    const range = findSubpathRange(noteText, subpath);
    if (!range) return { kind: 'unavailable', reason: 'missing' };
    const text = truncateEnd(noteText.slice(range.from, range.to).trim(), MAX_EMBEDDED_TEXT_LENGTH);
    return { kind: 'note', path, title: getNoteTitle(path), text };
  }

  private async loadImageEmbed(entry: VaultEntry, mimeType: string): Promise<Embed> {
    const { downloads, sandbox } = this.dependencies;
    const cachedPath = await downloads.fetchFile(entry.id);
    const base64 = await this.limitImageReads(async () =>
      encodeBase64(await sandbox.readFile(cachedPath)),
    );
    return { kind: 'image', dataUri: `data:${mimeType};base64,${base64}` };
  }
}
