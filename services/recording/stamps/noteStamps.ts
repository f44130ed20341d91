import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { FileStore } from '@/services/files/fileStore';
import type { NoteChange, NoteSession } from '@/services/notes/noteSession';

import type { Recording } from '../recording';
import { writeStamps, type StoredSidecar, type StoredStamp } from '../sidecar';
import { listChangedLines } from './lineContent';
import { StampTracker, type LineStamp } from './stampTracker';

interface StampCapture {
  getOffsetMs(): number;
  saveStamps(stamps: StoredStamp[]): Promise<void>;
}

/** Omits line numbers, so that a line added elsewhere does not upload the sidecar again. */
function getStampsSignature(stamps: readonly StoredStamp[]): string {
  return stamps
    .map((stamp) => `${stamp.offsetMs} ${stamp.lineKey} ${stamp.previousLineHash}`)
    .join();
}

/** The stamps of one open note. They are saved whenever the note is. */
export class NoteStamps {
  /** Changes when a stamp appears, disappears or may have moved, and not on every keystroke. */
  readonly store = createStore<{ stamps: Omit<LineStamp, 'position'>[] }>(() => ({ stamps: [] }));
  private readonly tracker: StampTracker;
  private readonly sidecars = new Map<number, { sidecar: StoredSidecar; isWritable: boolean }>();
  private readonly mutex = new Mutex();
  private capture: StampCapture | null = null;
  private hasUnsavedEdits = false;

  constructor(
    private readonly files: FileStore,
    session: NoteSession,
  ) {
    this.tracker = new StampTracker(session.document);
    session.addChangeListener((change) => this.followChange(change));
    session.store.subscribe(({ entry }, previousState) => {
      if (entry.revision === previousState.entry.revision) return;
      // After a failure the stored anchors still find most lines, and the next edit tries again.
      this.mutex.runExclusive(() => this.saveStamps()).catch(() => undefined);
    });
  }

  listStamps(): LineStamp[] {
    return this.tracker.listStamps();
  }

  /** Loads new and changed sidecars, and drops the stamps of recordings that are gone. */
  setRecordings(recordings: readonly Recording[]): Promise<void> {
    return this.mutex.runExclusive(() => {
      for (const audioId of [...this.sidecars.keys()]) {
        if (recordings.some(({ audio, sidecar }) => audio.id === audioId && sidecar)) continue;
        this.sidecars.delete(audioId);
        this.importStamps(audioId, []);
      }
      for (const recording of recordings) this.loadSidecar(recording);
    });
  }

  startCapture(capture: StampCapture): void {
    this.capture = capture;
  }

  /** Stops stamping, and saves the stamps of the capture. Loading its sidecar restores them. */
  endCapture(): Promise<void> {
    const { capture } = this;
    const stamps = this.tracker.exportStamps(null);
    this.capture = null;
    this.importStamps(null, []);
    return this.mutex.runExclusive(() => capture?.saveStamps(stamps));
  }

  private async saveStamps(): Promise<void> {
    await this.capture?.saveStamps(this.tracker.exportStamps(null));
    // Viewing a note must write nothing to the vault, even when the note changes remotely.
    if (!this.hasUnsavedEdits) return;
    this.hasUnsavedEdits = false;

    for (const [audioId, loaded] of this.sidecars) {
      if (!loaded.isWritable) continue;
      const stamps = this.tracker.exportStamps(audioId);
      if (getStampsSignature(stamps) === getStampsSignature(loaded.sidecar.stamps)) continue;
      loaded.sidecar = await writeStamps(this.files, loaded.sidecar, stamps);
    }
  }

  private loadSidecar({ audio, sidecar, isOwnedByNote }: Recording): void {
    if (!sidecar) return;
    const loaded = this.sidecars.get(audio.id)?.sidecar;
    if (loaded?.entryId === sidecar.entryId && loaded.revision >= sidecar.revision) return;
    this.sidecars.set(audio.id, { sidecar, isWritable: isOwnedByNote });
    this.importStamps(audio.id, sidecar.stamps);
  }

  private importStamps(audioId: number | null, stamps: readonly StoredStamp[]): void {
    this.tracker.importStamps(audioId, stamps);
    this.store.setState({ stamps: this.listStamps() });
  }

  private followChange({ changes, previousDocument, document, origin }: NoteChange): void {
    if (origin !== 'storage') this.hasUnsavedEdits = true;
    // Other change sets come from a diff, which represents a moved line as an unrelated edit.
    if (origin === 'user') this.tracker.applyEdit(changes, document, this.capture?.getOffsetMs);
    else this.tracker.replaceDocument(document);

    const stamps = this.listStamps();
    const publishedStamps = this.store.getState().stamps;
    const isUnchanged =
      origin === 'user' &&
      document.lines === previousDocument.lines &&
      stamps.length === publishedStamps.length &&
      stamps.every((stamp, index) => stamp.id === publishedStamps[index]?.id) &&
      listChangedLines(changes, document).length === 1;
    if (!isUnchanged) this.store.setState({ stamps });
  }
}
