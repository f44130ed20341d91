/** `entry_id` has no foreign key, because the versions of a deleted note outlive its entry. */
export const HISTORY_SCHEMA = `
CREATE TABLE versions (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  entry_id INTEGER NOT NULL,
  path TEXT NOT NULL,
  reason TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  bytes BLOB NOT NULL
);
CREATE INDEX versions_by_entry ON versions (entry_id, id);
`;
