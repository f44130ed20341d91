import { Mutex } from 'async-mutex';

import type { AudioEngine } from '@/platform/audio';
import type { Sandbox, SandboxPath } from '@/platform/sandbox';
import type { Database } from '@/services/database/database';
import type { FileStore, VaultEntry } from '@/services/files/fileStore';
import { isHiddenPath } from '@/services/files/paths';
import { findNumberedPath } from '@/services/files/uniquePaths';
import type { Links } from '@/services/links/links';
import type { NoteSessions } from '@/services/notes/noteSessions';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

import { addAudioEmbed } from './audioEmbeds';
import {
  deleteCapture,
  insertCapture,
  selectCaptures,
  setCaptureAudio,
  setCaptureStamps,
  type Capture,
  type NewCapture,
} from './captureTable';
import { getAudioPath, getSidecarPath } from './recordingPaths';
import { getAssetsOwnerPath } from './recordingQueries';
import { encodeSidecar, SIDECAR_VERSION, type StoredStamp } from './sidecar';
import { insertJob } from './transcripts/jobTable';

export interface CaptureDependencies {
  database: Database;
  files: FileStore;
  events: VaultEvents;
  notes: NoteSessions;
  links: Links;
  sandbox: Sandbox;
  audio: AudioEngine;
}

export type SaveResult = 'saved' | 'empty' | 'saveFailed';

function getExportPath(capture: Capture): SandboxPath {
  return `${capture.capturePath}.m4a`;
}

/**
 * Moves captured audio into the vault. Each step can be repeated after a crash, and the capture
 * file is deleted last.
 */
export class Captures {
  private readonly mutex = new Mutex();
  private readonly failedIds = new Set<number>();

  constructor(
    private readonly dependencies: CaptureDependencies,
    private readonly onSaved: () => void,
  ) {}

  addCapture(capture: NewCapture): Promise<number> {
    return insertCapture(this.dependencies.database, capture);
  }

  saveStamps(captureId: number, stamps: readonly StoredStamp[]): Promise<void> {
    return setCaptureStamps(this.dependencies.database, captureId, stamps);
  }

  /** After `saveFailed` the audio remains on the device, and `listFailedCaptures` reports it. */
  async saveCapture(captureId: number): Promise<SaveResult> {
    const result = await this.mutex
      .runExclusive(() => this.moveIntoVault(captureId))
      .catch((): SaveResult => 'saveFailed');
    if (result === 'saveFailed') this.failedIds.add(captureId);
    if (result === 'saved') this.onSaved();
    this.dependencies.events.emit('metadataChanged');
    return result;
  }

  /** Saves the captures that an earlier process did not finish, and returns those it saved. */
  async recoverCaptures(): Promise<Capture[]> {
    const recoveredCaptures: Capture[] = [];
    for (const capture of await selectCaptures(this.dependencies.database)) {
      if ((await this.saveCapture(capture.id)) === 'saved') recoveredCaptures.push(capture);
    }
    return recoveredCaptures;
  }

  async listFailedCaptures(): Promise<Capture[]> {
    if (this.failedIds.size === 0) return [];
    const captures = await selectCaptures(this.dependencies.database);
    return captures.filter((capture) => this.failedIds.has(capture.id));
  }

  async discardCapture(capture: Capture): Promise<void> {
    const { database, events, sandbox } = this.dependencies;
    await sandbox.deleteEntry(getExportPath(capture));
    await sandbox.deleteEntry(capture.capturePath);
    await deleteCapture(database, capture.id);
    this.failedIds.delete(capture.id);
    events.emit('metadataChanged');
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private async moveIntoVault(captureId: number): Promise<SaveResult> {
    const { database, files, sandbox } = this.dependencies;
    const capture = (await selectCaptures(database)).find(({ id }) => id === captureId);
    if (!capture) return 'saved';
    if (capture.audioId === null && !(await sandbox.getFile(capture.capturePath))?.sizeBytes) {
      await this.discardCapture(capture);
      return 'empty';
    }

    const note = await this.findOrCreateNote(capture);
    const audioEntry =
      capture.audioId === null
        ? await this.importAudio(capture, note)
        : await files.getEntry(capture.audioId);
    if (audioEntry) await this.embedAudio(note, audioEntry);
    await this.discardCapture(capture);
    return 'saved';
  }

  /** A note that was deleted during the recording must not take the audio to the trash with it. */
  private async findOrCreateNote({ noteId, notePath }: Capture): Promise<VaultEntry> {
    const { files } = this.dependencies;
    const note = await files.getEntry(noteId);
    if (note && !isHiddenPath(note.path)) return note;
    return (await files.findEntry(notePath)) ?? files.createFile(notePath, new Uint8Array());
  }

  private async importAudio(capture: Capture, note: VaultEntry): Promise<VaultEntry> {
    const { audio, files: fileStore } = this.dependencies;
    const exportPath = getExportPath(capture);
    await audio.exportCapture(capture.capturePath, exportPath);
    const sidecarBytes = encodeSidecar({
      version: SIDECAR_VERSION,
      startedAt: new Date(capture.startedAt).toISOString(),
      durationMs: Math.round(await audio.readDurationMs(exportPath)),
      stamps: capture.stamps,
    });

    return fileStore.runTransaction(async (files, transaction) => {
      const preferredPath = getAudioPath(
        await getAssetsOwnerPath(transaction, note),
        capture.startedAt,
      );
      const path = await findNumberedPath(files, preferredPath);
      const audioEntry = await files.importFile(path, exportPath);
      await files.createFile(getSidecarPath(path), sidecarBytes);
      await insertJob(transaction, audioEntry.id, capture.language);
      await setCaptureAudio(transaction, capture.id, audioEntry.id);
      return audioEntry;
    });
  }

  private async embedAudio(note: VaultEntry, audioEntry: VaultEntry): Promise<void> {
    const { links, notes } = this.dependencies;
    const session = await notes.openSession(note.id);
    try {
      await addAudioEmbed(links, session, audioEntry);
    } finally {
      await notes.releaseSession(session);
    }
  }
}
