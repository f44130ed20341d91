/**
 * A `captures` row exists from the start of a recording until its files are in the vault. Its ids
 * have no foreign key, because the audio must outlive a deleted note.
 */
export const RECORDING_SCHEMA = `
CREATE TABLE captures (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  capture_path TEXT NOT NULL,
  note_id INTEGER NOT NULL,
  note_path TEXT NOT NULL,
  started_at INTEGER NOT NULL,
  language TEXT NOT NULL,
  stamps_json TEXT NOT NULL DEFAULT '[]',
  audio_id INTEGER
);

CREATE TABLE transcription_jobs (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  audio_id INTEGER NOT NULL UNIQUE REFERENCES entries (id) ON DELETE CASCADE,
  language TEXT NOT NULL,
  next_offset_ms INTEGER NOT NULL DEFAULT 0,
  progress REAL NOT NULL DEFAULT 0,
  failure TEXT
);

CREATE TABLE transcription_chunks (
  job_id INTEGER NOT NULL REFERENCES transcription_jobs (id) ON DELETE CASCADE,
  start_ms INTEGER NOT NULL,
  words_json TEXT NOT NULL,
  PRIMARY KEY (job_id, start_ms)
);
`;
