import mitt, { type Emitter } from 'mitt';

/** Each event is emitted after its transaction commits. */
type VaultEventMap = {
  /** Entries were created, edited, moved, deleted or uploaded. */
  entriesChanged: { origin: 'local' | 'sync'; entryIds: readonly number[] };
  /** Search results, previews, links or tags may have changed. */
  indexChanged: undefined;
  /** Device-only data changed, such as pins, recent searches, settings or transcription jobs. */
  metadataChanged: undefined;
  syncStatusChanged: undefined;
};

export type VaultEvents = Emitter<VaultEventMap>;

export function createVaultEvents(): VaultEvents {
  return mitt<VaultEventMap>();
}
