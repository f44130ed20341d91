import type { EditorPosition } from '@/editor/messages';
import type { AppLifecycle } from '@/platform/lifecycle';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

import { type NoteReaderDependencies, readNote } from './noteReader';
import { NoteSession } from './noteSession';

interface NoteSessionsDependencies extends NoteReaderDependencies {
  events: VaultEvents;
  lifecycle: AppLifecycle;
  requestUpload(): void;
}

/** The open notes of one vault. Everything that opens the same note shares one session. */
export class NoteSessions {
  /** Where the user left each note, by entry id. It outlives the note's session. */
  readonly positions = new Map<number, EditorPosition>();
  private readonly referenceCounts = new Map<NoteSession, number>();
  private readonly removeLifecycleListener: () => void;

  constructor(private readonly dependencies: NoteSessionsDependencies) {
    dependencies.events.on('entriesChanged', this.followStoredFiles);
    this.removeLifecycleListener = dependencies.lifecycle.addListener((state) => {
      if (state === 'background') this.flushBeforeSuspension();
    });
  }

  /** Each successful call needs one `releaseSession`. */
  async openSession(entryId: number): Promise<NoteSession> {
    let session = this.findSession(entryId);
    if (!session) {
      const storedNote = await readNote(this.dependencies, entryId);
      // Another caller may have opened the note during the read.
      session = this.findSession(entryId) ?? new NoteSession(this.dependencies, storedNote);
    }
    this.referenceCounts.set(session, (this.referenceCounts.get(session) ?? 0) + 1);
    return session;
  }

  /** Saves the note. If that rejects, the session keeps its text in memory and retries. */
  async releaseSession(session: NoteSession): Promise<void> {
    this.referenceCounts.set(session, (this.referenceCounts.get(session) ?? 1) - 1);
    await this.flushAndUpload(session);
    if (this.referenceCounts.get(session) === 0) this.referenceCounts.delete(session);
  }

  async flushAll(): Promise<void> {
    await Promise.all(this.listSessions().map((session) => session.flush()));
  }

  /** Moves an open note to the entry that has replaced its own, as after resolving a conflict. */
  async redirectSession(replacedEntryId: number, entryId: number): Promise<void> {
    await this.findSession(replacedEntryId)?.switchEntry(entryId);
  }

  /** Saves every note. Call it before closing the vault database. */
  async stop(): Promise<void> {
    await this.flushAll();
    this.dependencies.events.off('entriesChanged', this.followStoredFiles);
    this.removeLifecycleListener();
  }

  private listSessions(): NoteSession[] {
    return [...this.referenceCounts.keys()];
  }

  private findSession(entryId: number): NoteSession | undefined {
    return this.listSessions().find((session) => session.getState().entry.id === entryId);
  }

  private async flushAndUpload(session: NoteSession): Promise<void> {
    await session.flush();
    if (session.getState().entry.isUploadPending) this.dependencies.requestUpload();
  }

  private flushBeforeSuspension(): void {
    const saves = this.listSessions().map((session) => this.flushAndUpload(session));
    if (saves.length === 0) return;
    void this.dependencies.lifecycle.runBackgroundTask('saveNotes', () =>
      Promise.allSettled(saves),
    );
  }

  // A session that cannot read the new version keeps its text, and its next save keeps both.
  private readonly followStoredFiles = (): void => {
    void Promise.allSettled(this.listSessions().map((session) => session.followStoredFile()));
  };
}
