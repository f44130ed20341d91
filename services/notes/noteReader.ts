import { decodeText } from '@/services/files/bytes';
import type { FileSnapshot, FileTree } from '@/services/files/fileStore';

export class NoteReadError extends Error {
  constructor(
    readonly reason: 'missing' | 'notUtf8',
    message: string,
  ) {
    super(message);
    this.name = 'NoteReadError';
  }
}

export interface StoredNote extends FileSnapshot {
  /** `bytes` as text, with the BOM and the line endings of the file. */
  fileText: string;
}

export interface NoteReaderDependencies {
  files: FileTree;
  downloads: { fetchNote(entryId: number): Promise<FileSnapshot> };
}

/** Reads the local copy of a note, or fetches the note when its content is not on the device. */
export async function readNote(
  { files, downloads }: NoteReaderDependencies,
  entryId: number,
): Promise<StoredNote> {
  const localSnapshot = await files.readFile(entryId);
  if (!localSnapshot && !(await files.getEntry(entryId))) {
    throw new NoteReadError('missing', `Entry ${entryId} does not exist`);
  }
  return decodeNote(localSnapshot ?? (await downloads.fetchNote(entryId)));
}

export function decodeNote(snapshot: FileSnapshot): StoredNote {
  const fileText = decodeText(snapshot.bytes);
  if (fileText === null) {
    throw new NoteReadError('notUtf8', `Note "${snapshot.entry.path}" is not valid UTF-8`);
  }
  return { ...snapshot, fileText };
}
