import type { SandboxPath } from '@/platform/sandbox';
import type { SqlExecutor } from '@/platform/sqlite';

import type { StoredStamp } from './sidecar';

export interface NewCapture {
  capturePath: SandboxPath;
  noteId: number;
  notePath: string;
  startedAt: number;
  /** The language to transcribe in. */
  language: string;
}

/** Audio that is not yet completely saved in the vault. */
export interface Capture extends NewCapture {
  id: number;
  stamps: StoredStamp[];
  /** Set once the m4a is in the vault, when only its embed remains to be added. */
  audioId: number | null;
}

export async function insertCapture(executor: SqlExecutor, capture: NewCapture): Promise<number> {
  const { lastInsertRowId } = await executor.runStatement(
    `INSERT INTO captures (capture_path, note_id, note_path, started_at, language)
     VALUES (?, ?, ?, ?, ?)`,
    [capture.capturePath, capture.noteId, capture.notePath, capture.startedAt, capture.language],
  );
  return lastInsertRowId;
}

export async function selectCaptures(executor: SqlExecutor): Promise<Capture[]> {
  const rows = await executor.selectRows<Omit<Capture, 'stamps'> & { stampsJson: string }>(
    `SELECT id, capture_path AS capturePath, note_id AS noteId, note_path AS notePath,
       started_at AS startedAt, language, stamps_json AS stampsJson, audio_id AS audioId
     FROM captures ORDER BY id`,
  );
  return rows.map(({ stampsJson, ...row }) => ({
    ...row,
    stamps: JSON.parse(stampsJson) as StoredStamp[],
  }));
}

export async function setCaptureStamps(
  executor: SqlExecutor,
  captureId: number,
  stamps: readonly StoredStamp[],
) {
  await executor.runStatement('UPDATE captures SET stamps_json = ? WHERE id = ?', [
    JSON.stringify(stamps),
    captureId,
  ]);
}

export async function setCaptureAudio(executor: SqlExecutor, captureId: number, audioId: number) {
  await executor.runStatement('UPDATE captures SET audio_id = ? WHERE id = ?', [
    audioId,
    captureId,
  ]);
}

export async function deleteCapture(executor: SqlExecutor, captureId: number) {
  await executor.runStatement('DELETE FROM captures WHERE id = ?', [captureId]);
}
