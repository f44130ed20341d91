import { ChangeSet, type ChangeSpec, type Text } from '@codemirror/state';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { encodeText } from '@/services/files/bytes';
import type { VaultEntry } from '@/services/files/fileStore';

import { diffDocuments } from './documentDiff';
import { NoteBuffer } from './noteBuffer';
import { decodeNote, type NoteReaderDependencies, readNote, type StoredNote } from './noteReader';

export const AUTOSAVE_DELAY_MS = 1000;
/** Bounds what a crash can cost during uninterrupted typing, and spaces retries of a failed save. */
export const MAX_UNSAVED_DURATION_MS = 10_000;

export interface NoteState {
  /** Follows renames, and becomes the conflict copy when a save meets a remote change. */
  entry: VaultEntry;
  saveStatus: 'saved' | 'unsaved' | 'failed';
  /** The entry no longer exists. The next save creates it again. */
  isDeleted: boolean;
}

export interface NoteChange {
  changes: ChangeSet;
  previousDocument: Text;
  document: Text;
  /** `user` is typing, `host` an edit by the app, and `storage` another version of the file. */
  origin: 'user' | 'host' | 'storage';
}

let sessionCount = 0;

/** One open note. It holds the text outside React and the web view, and saves it. */
export class NoteSession {
  /** Unlike the entry id, this stays the same for the life of the session. */
  readonly id = ++sessionCount;
  readonly store: StoreApi<NoteState>;
  private buffer: NoteBuffer;
  private readonly mutex = new Mutex();
  private readonly changeListeners = new Set<(change: NoteChange) => void>();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly dependencies: NoteReaderDependencies,
    private base: StoredNote,
  ) {
    this.buffer = new NoteBuffer(base.fileText);
    this.store = createStore<NoteState>(() => ({
      entry: base.entry,
      saveStatus: 'saved',
      isDeleted: false,
    }));
  }

  get document(): Text {
    return this.buffer.document;
  }

  getState(): NoteState {
    return this.store.getState();
  }

  /** `listener` must not edit the note synchronously. Returns a function that removes it. */
  addChangeListener(listener: (change: NoteChange) => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  applyEdit(changeSpec: ChangeSpec, origin: 'user' | 'host' = 'host'): void {
    const previousDocument = this.document;
    const changes = ChangeSet.of(changeSpec, previousDocument.length);
    if (changes.empty) return;
    this.buffer.applyChanges(changes);
    this.scheduleSave();
    this.emitChange({ changes, previousDocument, document: this.document, origin });
  }

  /** Stores the current text in the local copy. On failure it rejects, and retries later. */
  flush(): Promise<void> {
    return this.mutex.runExclusive(() => this.saveText({ isForced: false }));
  }

  /** Creates a deleted note again from the text that is still open. */
  recreate(): Promise<void> {
    return this.mutex.runExclusive(() => this.saveText({ isForced: true }));
  }

  /** Applies a rename, a deletion or new content from the local copy. */
  followStoredFile(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { files, downloads } = this.dependencies;
      const entry = await files.getEntry(this.base.entry.id);
      if (!entry) return this.store.setState({ isDeleted: true });
      // Every save of any note causes this call, and a new state would render the note's header.
      if (shallow(entry, this.base.entry)) return;
      if (entry.revision === this.base.entry.revision) return this.setBase({ ...this.base, entry });

      const snapshot = await files.readFile(entry.id);
      if (snapshot) return this.adoptNote(decodeNote(snapshot));
      // Saves must not wait for a download. It emits `entriesChanged`, which calls this again.
      downloads.fetchNote(entry.id).catch(() => undefined);
    });
  }

  switchEntry(entryId: number): Promise<void> {
    return this.mutex.runExclusive(async () =>
      this.adoptNote(await readNote(this.dependencies, entryId)),
    );
  }

  private async adoptNote(storedNote: StoredNote): Promise<void> {
    if (storedNote.fileText === this.base.fileText) return this.setBase(storedNote);
    // Saving over the outdated base makes the file store keep both versions.
    if (this.buffer.getFileText() !== this.base.fileText) return this.saveText({ isForced: false });
    this.replaceText(storedNote);
  }

  private scheduleSave(): void {
    if (this.getState().saveStatus === 'saved') this.store.setState({ saveStatus: 'unsaved' });
    clearTimeout(this.idleTimer);
    this.idleTimer = this.startSaveTimer(AUTOSAVE_DELAY_MS);
    this.deadlineTimer ??= this.startSaveTimer(MAX_UNSAVED_DURATION_MS);
  }

  private startSaveTimer(delayMs: number) {
    // `saveStatus` reports a failure.
    return setTimeout(() => this.flush().catch(() => undefined), delayMs);
  }

  private async saveText({ isForced }: { isForced: boolean }): Promise<void> {
    clearTimeout(this.idleTimer);
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;

    const { document } = this;
    const fileText = this.buffer.getFileText();
    try {
      if (isForced || fileText !== this.base.fileText) {
        const bytes = encodeText(fileText);
        const entry = await this.dependencies.files.saveFile(this.base, bytes);
        this.setBase({ entry, bytes, fileText });
      }
      this.store.setState({ saveStatus: document === this.document ? 'saved' : 'unsaved' });
    } catch (error) {
      this.store.setState({ saveStatus: 'failed' });
      this.deadlineTimer ??= this.startSaveTimer(MAX_UNSAVED_DURATION_MS);
      throw error;
    }
  }

  private replaceText(storedNote: StoredNote): void {
    const previousDocument = this.document;
    this.buffer = new NoteBuffer(storedNote.fileText);
    this.setBase(storedNote);
    const changes = diffDocuments(previousDocument, this.document);
    if (changes.empty) return;
    this.emitChange({ changes, previousDocument, document: this.document, origin: 'storage' });
  }

  private setBase(base: StoredNote): void {
    this.base = base;
    this.store.setState({ entry: base.entry, isDeleted: false });
  }

  private emitChange(change: NoteChange): void {
    for (const listener of this.changeListeners) listener(change);
  }
}
