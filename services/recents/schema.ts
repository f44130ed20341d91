/** Kept on this device only. Rows follow their note through moves, because its id is stable. */
export const RECENTS_SCHEMA = `
  CREATE TABLE opened_notes (
    entry_id INTEGER PRIMARY KEY REFERENCES entries (id) ON DELETE CASCADE,
    opened_at INTEGER NOT NULL
  );
  CREATE INDEX opened_notes_by_date ON opened_notes (opened_at);

  CREATE TABLE pinned_notes (
    entry_id INTEGER PRIMARY KEY REFERENCES entries (id) ON DELETE CASCADE
  );
`;
