export const ONE_DRIVE_SCHEMA = `
  -- The items below the vault root, as of onedrive_delta.delta_link.
  CREATE TABLE onedrive_items (
    id TEXT PRIMARY KEY,
    parent_id TEXT NOT NULL,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('file', 'directory')),
    size_bytes INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    validator TEXT
  ) WITHOUT ROWID;

  CREATE TABLE onedrive_delta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    root_item_id TEXT NOT NULL,
    delta_link TEXT NOT NULL
  );
`;
