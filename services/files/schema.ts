/**
 * The local tree. `path_key` is not unique, because a case-sensitive source can hold both `a.md`
 * and `A.md`. `path` is unique between transactions, but has no constraint: SQLite checks one per
 * row, which would reject a statement that swaps two paths.
 */
export const FILES_SCHEMA = `
CREATE TABLE entries (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  path TEXT NOT NULL,
  path_key TEXT NOT NULL,
  name_key TEXT NOT NULL,
  parent_path TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('directory', 'note', 'attachment')),
  size_bytes INTEGER NOT NULL,
  modified_at INTEGER NOT NULL,
  revision INTEGER NOT NULL DEFAULT 1
);
CREATE INDEX entries_by_path ON entries (path);
CREATE INDEX entries_by_path_key ON entries (path_key);
CREATE INDEX entries_by_parent_path ON entries (parent_path, kind);

CREATE TABLE contents (
  entry_id INTEGER PRIMARY KEY REFERENCES entries (id) ON DELETE CASCADE,
  bytes BLOB NOT NULL
);
`;
