/** Deleting either note ends the conflict. */
export const CONFLICTS_SCHEMA = `
CREATE TABLE conflicts (
  copy_entry_id INTEGER PRIMARY KEY REFERENCES entries (id) ON DELETE CASCADE,
  original_entry_id INTEGER NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
  created_at INTEGER NOT NULL,
  base_bytes BLOB
);
CREATE INDEX conflicts_by_original_entry ON conflicts (original_entry_id);
`;
