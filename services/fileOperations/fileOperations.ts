import { encodeText } from '@/services/files/bytes';
import type { FileStore, VaultEntry } from '@/services/files/fileStore';
import { getBaseName, getParentPath, isHiddenPath, joinPath } from '@/services/files/paths';
import { findNumberedPath } from '@/services/files/uniquePaths';
import type { Links } from '@/services/links/links';
import { isExplicitlyRelative, resolveRelativePath } from '@/services/links/relativePaths';

import { planMove } from './destinations';
import { InvalidNameError, parseEntryName, splitEntryName } from './entryNames';
import type { FileTaskQueue } from './fileTaskQueue';
import {
  copyWithAssets,
  findAssetsDirectory,
  listNotesWithAssets,
  qualifyAssetsLinks,
  updateAssetsLinks,
} from './noteAssets';
import { chooseDestinations, planMoveTasks } from './planMoves';

const NOTE_EXTENSION = '.md';

interface FileOperationsDependencies {
  files: FileStore;
  fileTasks: FileTaskQueue;
  links: Pick<Links, 'planLinkUpdates'>;
  flushOpenNotes(): Promise<void>;
}

/**
 * Creates, renames, copies and moves entries without overwriting any. A note's assets directory
 * follows the note. Methods that take a typed name reject with `InvalidNameError`; the `resolve`
 * methods make the same checks and change nothing.
 */
export class FileOperations {
  constructor(private readonly dependencies: FileOperationsDependencies) {}

  resolveNewNotePath(directoryPath: string, typedName: string): Promise<string> {
    return this.resolveNewPath(directoryPath, typedName, NOTE_EXTENSION);
  }

  resolveNewDirectoryPath(parentPath: string, typedName: string): Promise<string> {
    return this.resolveNewPath(parentPath, typedName, '');
  }

  async resolveRenamedPath(entry: VaultEntry, typedName: string): Promise<string> {
    const { stem, extension } = splitEntryName(entry);
    if (typedName === stem) return entry.path;

    const path = joinPath(getParentPath(entry.path), parseEntryName(typedName, extension));
    const { destinationPath } = await planMove(this.dependencies.files, entry, path);
    if (destinationPath !== path) throw new InvalidNameError('collision', typedName);
    return path;
  }

  /** Creates the missing directories of `directoryPath` too. */
  async createNote(directoryPath: string, typedName: string, text = ''): Promise<VaultEntry> {
    const path = await this.resolveNewNotePath(directoryPath, typedName);
    return this.dependencies.files.createFile(path, encodeText(text));
  }

  /**
   * Creates the note that an unresolved link in `sourceDirectoryPath` names. A link without a
   * directory creates it in `defaultDirectoryPath`.
   */
  async createLinkedNote(
    linkPath: string,
    sourceDirectoryPath: string,
    defaultDirectoryPath: string,
  ) {
    if (!linkPath.includes('/')) return this.createNote(defaultDirectoryPath, linkPath);
    const basePath = isExplicitlyRelative(linkPath) ? sourceDirectoryPath : '';
    const path = resolveRelativePath(basePath, linkPath);
    if (path === null) throw new InvalidNameError('leadingPeriod', linkPath);
    return this.createNote(getParentPath(path), getBaseName(path));
  }

  /** Creates an empty note, and numbers `defaultName` when that is in use. */
  async createUntitledNote(directoryPath: string, defaultName: string): Promise<VaultEntry> {
    const parentPath = await this.resolveDirectoryPath(directoryPath);
    const preferredPath = joinPath(parentPath, parseEntryName(defaultName, NOTE_EXTENSION));
    return this.dependencies.files.runTransaction(async (files) => {
      const path = await findNumberedPath(files, preferredPath);
      return files.createFile(path, new Uint8Array());
    });
  }

  async createDirectory(parentPath: string, typedName: string): Promise<VaultEntry> {
    const path = await this.resolveNewDirectoryPath(parentPath, typedName);
    return this.dependencies.files.createDirectory(path);
  }

  /** Links that the rename breaks are offered through `FileTaskQueue.getLinkUpdateOffer`. */
  renameEntry(entryId: number, typedName: string): Promise<void> {
    const { files, fileTasks, links } = this.dependencies;
    return fileTasks.runTasks(async () => {
      const entry = await files.requireEntry(entryId);
      const destinationPath = await this.resolveRenamedPath(entry, typedName);
      if (destinationPath === entry.path) return [];
      const assets = await findAssetsDirectory(files, entry);
      return planMoveTasks(links, [{ entry, assets, destinationPath }]);
    });
  }

  /** An entry whose name is in use in `directoryPath` gets a numeric suffix. */
  async moveEntries(entryIds: readonly number[], directoryPath: string): Promise<VaultEntry[]> {
    const { files, fileTasks, links } = this.dependencies;
    await fileTasks.runTasks(async () => {
      const entries = await files.getEntries(entryIds);
      return planMoveTasks(links, await chooseDestinations(files, entries, directoryPath));
    });
    return files.getEntries(entryIds);
  }

  /** Creates a numbered copy beside the entry. */
  async copyEntry(entryId: number): Promise<VaultEntry> {
    await this.dependencies.flushOpenNotes();
    return this.dependencies.files.runTransaction(async (files) => {
      const entry = await files.requireEntry(entryId);
      const isOriginalPath = (path: string) => path === entry.path;
      const { destinationPath } = await planMove(files, entry, entry.path, isOriginalPath);
      const copy = await copyWithAssets(files, entry, destinationPath);
      await updateAssetsLinks(files, [{ id: copy.id, path: entry.path }]);
      const notes = copy.kind === 'directory' ? await listNotesWithAssets(files, copy) : [copy];
      for (const note of notes) await qualifyAssetsLinks(files, note);
      return copy;
    });
  }

  private async resolveNewPath(directoryPath: string, typedName: string, extension: string) {
    const name = parseEntryName(typedName, extension);
    const path = joinPath(await this.resolveDirectoryPath(directoryPath), name);
    if (await this.dependencies.files.findEntry(path))
      throw new InvalidNameError('collision', name);
    return path;
  }

  /** A visible directory keeps its spelling, whatever it is. Any other needs a valid name. */
  private async resolveDirectoryPath(directoryPath: string): Promise<string> {
    if (directoryPath === '') return '';
    const entry = await this.dependencies.files.findEntry(directoryPath);
    if (entry?.kind === 'directory' && !isHiddenPath(entry.path)) return entry.path;
    return this.resolveNewDirectoryPath(getParentPath(directoryPath), getBaseName(directoryPath));
  }
}
