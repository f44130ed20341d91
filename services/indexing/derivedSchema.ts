import { getVisibleCondition } from '@/services/files/pathConditions';

import { TOKENIZER_OPTION } from './tokenizer';

/**
 * Increase it with any change to this schema, the tokenizer or the Markdown syntax. The index of
 * each vault is then rebuilt when the vault opens.
 */
export const INDEX_VERSION = 1;

/** The priority of a queued note is otherwise its modification time, or 0 until it has content. */
export const HIGHEST_PRIORITY = Number.MAX_SAFE_INTEGER;

/** A new `sequence` tells a batch in progress that its copy of the note is out of date. */
function createEnqueueSql(entryId: string, priority: string | number): string {
  return `
    DELETE FROM index_queue WHERE entry_id = ${entryId};
    INSERT INTO index_queue (entry_id, priority) VALUES (${entryId}, ${priority});`;
}

function createContentTrigger(operation: 'insert' | 'update' | 'delete'): string {
  const entryId = operation === 'insert' ? 'new.entry_id' : 'old.entry_id';
  return `
    DROP TRIGGER IF EXISTS enqueue_after_content_${operation};
    CREATE TRIGGER enqueue_after_content_${operation} AFTER ${operation} ON contents
    WHEN (SELECT kind FROM entries WHERE id = ${entryId}) = 'note' BEGIN
      ${createEnqueueSql(entryId, `(SELECT modified_at FROM entries WHERE id = ${entryId})`)}
    END;`;
}

function createRetentionTrigger(operation: 'update' | 'delete'): string {
  return `
    DROP TRIGGER IF EXISTS retain_after_content_${operation};
    CREATE TRIGGER retain_after_content_${operation} AFTER ${operation} ON contents
    WHEN (SELECT size_bytes FROM indexed_notes WHERE entry_id = old.entry_id) > 0
      AND old.entry_id NOT IN (SELECT entry_id FROM replaced_contents) BEGIN
      INSERT INTO replaced_contents (entry_id, bytes) VALUES (old.entry_id, old.bytes);
    END;`;
}

const TABLES_SQL = `
  DROP TABLE IF EXISTS index_queue;
  CREATE TABLE index_queue (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    entry_id INTEGER NOT NULL UNIQUE,
    priority INTEGER NOT NULL
  );
  CREATE INDEX index_queue_by_priority ON index_queue (priority);

  -- Tokens are not stored. To delete a note from an FTS table, they are generated again from the
  -- content that was indexed, and are held in deleted_tokens during the DELETE.
  DROP TABLE IF EXISTS replaced_contents;
  CREATE TABLE replaced_contents (entry_id INTEGER PRIMARY KEY, bytes BLOB NOT NULL);
  DROP TABLE IF EXISTS deleted_tokens;
  CREATE TABLE deleted_tokens (docid INTEGER PRIMARY KEY, body, title, aliases, names);

  -- body is first because a hit in any other column takes two more bytes. automerge spreads the
  -- merging of segments over many commits, so that none blocks the database for seconds.
  DROP TABLE IF EXISTS text_search;
  CREATE VIRTUAL TABLE text_search
    USING fts4(body, title, aliases, content=deleted_tokens, matchinfo=fts3, ${TOKENIZER_OPTION});
  INSERT INTO text_search (text_search) VALUES ('automerge=8');

  -- Serves suggestions and Title only without reading the hits in every body. title and aliases
  -- have the same positions as in text_search.
  DROP TABLE IF EXISTS name_search;
  CREATE VIRTUAL TABLE name_search
    USING fts4(names, title, aliases, content=deleted_tokens, matchinfo=fts3, ${TOKENIZER_OPTION});

  DROP TABLE IF EXISTS indexed_notes;
  CREATE TABLE indexed_notes (
    entry_id INTEGER PRIMARY KEY,
    size_bytes INTEGER NOT NULL,
    sort_key TEXT NOT NULL,
    title TEXT NOT NULL,
    preview TEXT NOT NULL
  );

  -- One row for the title, whose alias is NULL, and one for each alias.
  DROP TABLE IF EXISTS note_names;
  CREATE TABLE note_names (
    entry_id INTEGER NOT NULL,
    match_key TEXT NOT NULL,
    alias TEXT,
    alias_key TEXT
  );
  CREATE INDEX note_names_by_entry ON note_names (entry_id);
  CREATE INDEX note_names_by_alias ON note_names (alias_key) WHERE alias_key IS NOT NULL;

  -- Links are stored as written and resolved when they are read, so a file that is created, moved
  -- or deleted changes no row of another note.
  DROP TABLE IF EXISTS link_paths;
  CREATE TABLE link_paths (
    path_id INTEGER PRIMARY KEY,
    link_name TEXT NOT NULL,
    link_path TEXT NOT NULL,
    UNIQUE (link_name, link_path)
  );

  -- One row for each distinct link path in a note.
  DROP TABLE IF EXISTS note_links;
  CREATE TABLE note_links (
    entry_id INTEGER NOT NULL,
    path_id INTEGER NOT NULL,
    byte_offset INTEGER NOT NULL,
    link_count INTEGER NOT NULL,
    PRIMARY KEY (entry_id, path_id)
  ) WITHOUT ROWID;
  CREATE INDEX note_links_by_path ON note_links (path_id);
  CREATE TRIGGER delete_unused_link_path AFTER DELETE ON note_links
  WHEN NOT EXISTS (SELECT 1 FROM note_links WHERE path_id = old.path_id) BEGIN
    DELETE FROM link_paths WHERE path_id = old.path_id;
  END;

  -- A nested tag also has a row for each of its ancestors.
  DROP TABLE IF EXISTS note_tags;
  CREATE TABLE note_tags (
    entry_id INTEGER NOT NULL,
    tag_key TEXT NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (tag_key, entry_id)
  ) WITHOUT ROWID;
  CREATE INDEX note_tags_by_entry ON note_tags (entry_id);
`;

const TRIGGERS_SQL = `
  DROP TRIGGER IF EXISTS enqueue_after_entry_insert;
  CREATE TRIGGER enqueue_after_entry_insert AFTER INSERT ON entries WHEN new.kind = 'note' BEGIN
    ${createEnqueueSql('new.id', 0)}
  END;

  -- Of a note's path, only the name and whether it is hidden affect the index.
  DROP TRIGGER IF EXISTS enqueue_after_entry_update;
  CREATE TRIGGER enqueue_after_entry_update AFTER UPDATE OF path ON entries
  WHEN 'note' IN (old.kind, new.kind) AND (
    old.name_key <> new.name_key
    OR (${getVisibleCondition('old.path')}) <> (${getVisibleCondition('new.path')})
  ) BEGIN
    ${createEnqueueSql('new.id', HIGHEST_PRIORITY)}
  END;

  DROP TRIGGER IF EXISTS enqueue_after_entry_delete;
  CREATE TRIGGER enqueue_after_entry_delete AFTER DELETE ON entries WHEN old.kind = 'note' BEGIN
    ${createEnqueueSql('old.id', HIGHEST_PRIORITY)}
  END;

  ${createContentTrigger('insert')}
  ${createContentTrigger('update')}
  ${createContentTrigger('delete')}
  ${createRetentionTrigger('update')}
  ${createRetentionTrigger('delete')}
`;

/** Replaces every derived table with an empty one, and queues every note. */
export const RESET_INDEX_SQL = `
  ${TABLES_SQL}
  ${TRIGGERS_SQL}
  INSERT INTO index_queue (entry_id, priority) SELECT id, modified_at FROM entries WHERE kind = 'note';
  UPDATE index_state SET version = ${INDEX_VERSION};
`;
