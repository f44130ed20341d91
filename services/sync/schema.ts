/**
 * `sync_records` relates each entry to the source; `SyncRecord` documents its columns. The upload
 * queue is the set of records with `is_pending`.
 *
 * `sync_snapshots` has a row only while a file has a pending edit or deletion. `base_bytes` is the
 * last content known to be at the source. `sent_bytes` is a write whose outcome is unknown.
 */
export const SYNC_SCHEMA = `
CREATE TABLE sync_records (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  entry_id INTEGER UNIQUE REFERENCES entries (id) ON DELETE SET NULL,
  is_directory INTEGER NOT NULL,
  source_path TEXT,
  source_path_key TEXT,
  source_size_bytes INTEGER NOT NULL DEFAULT 0,
  source_modified_at INTEGER NOT NULL DEFAULT 0,
  validator TEXT,
  item_id TEXT,
  is_stale INTEGER NOT NULL DEFAULT 0,
  is_dirty INTEGER NOT NULL DEFAULT 0,
  is_moved INTEGER NOT NULL DEFAULT 0,
  sent_path TEXT,
  staged_path TEXT,
  copied_record_id INTEGER REFERENCES sync_records (id) ON DELETE SET NULL,
  is_pending INTEGER AS (entry_id IS NULL OR is_dirty OR is_moved)
);
CREATE INDEX sync_records_by_source_path ON sync_records (source_path);
CREATE INDEX sync_records_pending ON sync_records (source_path_key) WHERE is_pending;
CREATE INDEX sync_records_stale ON sync_records (source_modified_at) WHERE is_stale;
CREATE INDEX sync_records_by_copied_record ON sync_records (copied_record_id)
  WHERE copied_record_id IS NOT NULL;

CREATE TABLE sync_snapshots (
  record_id INTEGER PRIMARY KEY REFERENCES sync_records (id) ON DELETE CASCADE,
  base_bytes BLOB,
  sent_bytes BLOB
);

CREATE TABLE sync_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  last_sync_at INTEGER NOT NULL
);
`;
