import type { Random } from '@/bench/support/random';
import type { SqlExecutor } from '@/platform/sqlite';
import { encodeText } from '@/services/files/bytes';
import { readContent } from '@/services/files/entryTable';
import { type FileSnapshot, PathCollisionError, type VaultEntry } from '@/services/files/fileStore';
import {
  getBaseName,
  getPathKey,
  isDescendantPath,
  joinPath,
  TRASH_DIRECTORY_PATH,
} from '@/services/files/paths';
import { selectRecords } from '@/services/sync/syncRecords';
import type { TestDevice } from '@/test/sync/TestDevice';

import type { SavedTextTracker } from './SavedTextTracker';

// Few names, so that the devices often choose the same path.
const NAMES_BY_KIND = {
  note: ['a.md', 'A.md', 'b.md', 'c.md', '회의.md'],
  attachment: ['x.png', 'y.m4a'],
  directory: ['d', 'D', 'e', '자료'],
};

/** Truncation can split a character, so this decoder is not fatal. */
const decoder = new TextDecoder();

/** Makes random changes through the same calls as the screens. */
export class SimulatedUser {
  /** The open note, which sync can change or delete before it is saved. */
  private openNote: FileSnapshot | null = null;

  constructor(
    public device: TestDevice,
    private readonly random: Random,
    private readonly textTracker: SavedTextTracker,
  ) {}

  /** Returns a description for the trace. */
  async performAction(): Promise<string> {
    const allEntries = await this.device.files.listDescendants('');
    const entries = allEntries.filter(({ path }) => path !== TRASH_DIRECTORY_PATH);
    const notes = entries.filter(({ kind }) => kind === 'note');
    const pickEntry = () => this.random.pickItem(entries);
    const createNote = () => this.createNote(this.pickPath(entries, 'note'));
    const editNote = () => this.editNote(this.random.pickItem(notes));
    const moveEntry = () => this.relocateEntry('moveEntry', pickEntry(), entries);
    const actions = [
      ...[createNote, createNote, editNote, editNote, editNote, editNote, editNote],
      ...[moveEntry, moveEntry, moveEntry],
      () => this.relocateEntry('copyEntry', pickEntry(), entries),
      () => this.swapNames(pickEntry(), pickEntry()),
      () => this.createDirectory(this.pickPath(entries, 'directory')),
      () => this.importAttachment(this.pickPath(entries, 'attachment')),
      () => this.trashEntry(pickEntry()),
      () => this.deleteEntry(pickEntry()),
      () => this.resolveConflict(),
    ];
    try {
      return await (notes.length === 0 ? createNote : this.random.pickItem(actions))();
    } catch (error) {
      if (error instanceof PathCollisionError) return `collision at ${error.path}`;
      throw error;
    }
  }

  private pickPath(entries: readonly VaultEntry[], kind: VaultEntry['kind']): string {
    const directoryPaths = entries.flatMap((entry) =>
      entry.kind === 'directory' ? entry.path : [],
    );
    const directoryPath = this.random.pickItem(['', ...directoryPaths]);
    return joinPath(directoryPath, this.random.pickItem(NAMES_BY_KIND[kind]));
  }

  private async createNote(path: string) {
    const line = this.textTracker.createLine();
    await this.device.createNote(path, line);
    this.textTracker.recordSave(line);
    return `create ${path} ${line}`;
  }

  private async importAttachment(path: string) {
    const line = this.textTracker.createLine();
    await this.device.importAttachment(path, line);
    this.textTracker.recordSave(line);
    return `import ${path} ${line}`;
  }

  private async createDirectory(path: string) {
    await this.device.files.createDirectory(path);
    return `create directory ${path}`;
  }

  private async editNote(note: VaultEntry) {
    const { files } = this.device;
    const staysInOpenNote = this.random.nextBoolean(0.3);
    const base = (staysInOpenNote && this.openNote) || (await files.readFile(note.id));
    if (!base) return `skip ${note.path}, which is not downloaded`;

    const baseText = decoder.decode(base.bytes);
    const retainedText = this.random.nextBoolean(0.1) ? '' : baseText;
    const line = this.textTracker.createLine();
    const text = this.random.nextBoolean(0.5) ? line + retainedText : retainedText + line;
    const bytes = encodeText(text);
    this.openNote = { entry: await files.saveFile(base, bytes), bytes };
    this.textTracker.recordDiscard(baseText, text);
    this.textTracker.recordSave(line);
    return `edit ${this.openNote.entry.path} ${line}`;
  }

  private async relocateEntry(
    method: 'moveEntry' | 'copyEntry',
    entry: VaultEntry,
    entries: readonly VaultEntry[],
  ) {
    const path = this.pickPath(entries, entry.kind);
    if (isDescendantPath(getPathKey(path), getPathKey(entry.path))) return `skip ${method}`;
    await this.device.files[method](entry.id, path);
    return `${method} ${entry.path} to ${path}`;
  }

  private async swapNames(first: VaultEntry, second: VaultEntry) {
    const [firstKey, secondKey] = [getPathKey(first.path), getPathKey(second.path)];
    if (
      first.kind !== second.kind ||
      firstKey.startsWith(secondKey) ||
      secondKey.startsWith(firstKey)
    ) {
      return 'skip swap';
    }
    await this.device.files.runTransaction(async (files) => {
      await files.moveEntry(first.id, `swap ${getBaseName(first.path)}`);
      await files.moveEntry(second.id, first.path);
      await files.moveEntry(first.id, second.path);
    });
    return `swap ${first.path} and ${second.path}`;
  }

  private async trashEntry({ id, path }: VaultEntry) {
    await this.device.files.moveEntry(id, joinPath(TRASH_DIRECTORY_PATH, getBaseName(path)));
    return `trash ${path}`;
  }

  private async deleteEntry(root: VaultEntry) {
    await this.device.files.runTransaction(async (files, transaction) => {
      for (const { id } of [root, ...(await files.listDescendants(root.path))]) {
        this.textTracker.recordDiscard(await this.readKnownText(transaction, id));
      }
      await files.deleteEntry(root.id);
    });
    return `delete ${root.path}`;
  }

  /** For a file that is not on the device, this is the version that the device has listed. */
  private async readKnownText(transaction: SqlExecutor, entryId: number): Promise<string> {
    const { sandbox, remote } = this.device;
    const [record] = await selectRecords(transaction, 'entry_id = ?', [entryId]);
    const bytes =
      (await readContent(transaction, entryId)) ??
      (record?.stagedPath && (await sandbox.readFile(record.stagedPath))) ??
      remote.storage.bytesByModifiedAt.get(record?.sourceModifiedAt ?? 0);
    return bytes ? decoder.decode(bytes) : '';
  }

  private async resolveConflict() {
    const { conflicts } = this.device;
    const [conflict] = await conflicts.listConflicts();
    const comparison = conflict && (await conflicts.compareConflict(conflict.copy.id));
    if (!comparison?.isReadable) return 'skip resolution';

    const { copy, mineText, theirsText, mergedText } = comparison;
    const resolution = mergedText
      ? 'merge'
      : this.random.pickItem(['mine', 'theirs', 'both'] as const);
    await conflicts.resolveConflict(copy.id, resolution);
    if (resolution === 'mine') this.textTracker.recordDiscard(theirsText, mineText);
    if (resolution === 'theirs') this.textTracker.recordDiscard(mineText, theirsText);
    return `resolve ${copy.path} with ${resolution}`;
  }
}
