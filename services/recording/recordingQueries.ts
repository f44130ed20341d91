import type { SqlExecutor } from '@/platform/sqlite';
import { isAudioPath } from '@/services/attachments/attachmentTypes';
import { selectEntries } from '@/services/files/entryTable';
import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import { getAssetsPath, getParentPath, getPathKey } from '@/services/files/paths';
import type { Links } from '@/services/links/links';
import type { NoteSession } from '@/services/notes/noteSession';

import { listAudioEmbeds } from './audioEmbeds';
import type { Recording } from './recording';
import { getSidecarPath, getTranscriptPath, isTranscriptPath } from './recordingPaths';
import { readSidecar } from './sidecar';

interface RecordingQueryDependencies {
  database: SqlExecutor;
  files: FileTree;
  links: Pick<Links, 'resolveLinks'>;
}

/** A conflict copy shares the assets directory of its original, because its own name is temporary. */
export async function getAssetsOwnerPath(executor: SqlExecutor, note: VaultEntry): Promise<string> {
  if (!note.isConflictCopy) return note.path;
  const [original] = await selectEntries(
    executor,
    'id = (SELECT original_entry_id FROM conflicts WHERE copy_entry_id = ?)',
    [note.id],
  );
  return (original ?? note).path;
}

/** The audio that `entry` transcribes, if it is a transcript. */
export async function findTranscribedAudio(
  files: FileTree,
  entry: VaultEntry,
): Promise<VaultEntry | undefined> {
  if (!isTranscriptPath(entry.path)) return undefined;
  return (await files.listDirectory(getParentPath(entry.path))).find(
    ({ path }) =>
      isAudioPath(path) && getPathKey(getTranscriptPath(path)) === getPathKey(entry.path),
  );
}

async function readRecording(
  files: FileTree,
  audio: VaultEntry,
  isOwnedByNote: boolean,
): Promise<Recording> {
  const sidecarEntry = await files.findEntry(getSidecarPath(audio.path));
  const sidecar = sidecarEntry && (await readSidecar(files, sidecarEntry.id));
  return {
    audio,
    sidecar,
    isOwnedByNote,
    startedAt: sidecar ? Date.parse(sidecar.startedAt) : audio.modifiedAt,
    transcript: await files.findEntry(getTranscriptPath(audio.path)),
  };
}

/**
 * Lists the audio in the note's assets directory, oldest first. Also includes embedded audio,
 * because other apps rename a note without renaming that directory. A transcript lists its audio.
 */
export async function listRecordings(
  { database, files, links }: RecordingQueryDependencies,
  session: NoteSession,
): Promise<Recording[]> {
  const note = await files.getEntry(session.getState().entry.id);
  if (!note) return [];

  const directory = await files.findEntry(getAssetsPath(await getAssetsOwnerPath(database, note)));
  const ownedIds = (directory ? await files.listDirectory(directory.path) : [])
    .filter((entry) => entry.kind === 'attachment' && isAudioPath(entry.path))
    .map((entry) => entry.id);
  const linkPaths = listAudioEmbeds(session.document).map((embed) => embed.linkPath);
  const embeddedIds = [...(await links.resolveLinks(note.path, linkPaths)).values()]
    .filter((target) => target.kind === 'attachment')
    .map((target) => target.entryId);

  const audioIds = new Set([...ownedIds, ...embeddedIds]);
  const transcribedAudio = await findTranscribedAudio(files, note);
  if (transcribedAudio) audioIds.add(transcribedAudio.id);

  const audioEntries = await files.getEntries([...audioIds]);
  const recordings = await Promise.all(
    audioEntries.map((audio) => readRecording(files, audio, ownedIds.includes(audio.id))),
  );
  return recordings.sort((left, right) => left.startedAt - right.startedAt);
}
