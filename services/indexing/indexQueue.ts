import type { SqlExecutor } from '@/platform/sqlite';
import { selectNumber } from '@/services/database/queries';
import { MAX_INDEXED_NOTE_BYTES } from '@/services/files/fileStore';
import { VISIBLE_NOTE_CONDITION } from '@/services/files/pathConditions';

import { HIGHEST_PRIORITY } from './derivedSchema';

const MAX_BATCH_NOTE_COUNT = 100;
const MAX_BATCH_BYTES = 512 * 1024;
const MAX_IMMEDIATE_EDIT_BYTES = 128 * 1024;

const CONDITION_BY_SCOPE = {
  all: 'TRUE',
  // Indexing a large note after every autosave would delay the next autosave.
  exceptLargeEdits: `coalesce(length(replaced_contents.bytes), 0) <= ${MAX_IMMEDIATE_EDIT_BYTES}`,
  highestPriority: `priority = ${HIGHEST_PRIORITY}`,
};

export type QueueScope = keyof typeof CONDITION_BY_SCOPE;

export interface QueuedNote {
  sequence: number;
  entryId: number;
  /** Null when the note is deleted or hidden. */
  path: string | null;
  /** Null when the content is not downloaded or is too large. */
  bytes: Uint8Array | null;
  /** Null when the note is not in the index. */
  indexedTitle: string | null;
  indexedBytes: Uint8Array | null;
}

/** Reads the next batch, ordered by entry id as FTS prefers. */
export function readQueuedNotes(database: SqlExecutor, scope: QueueScope): Promise<QueuedNote[]> {
  return database.selectRows<QueuedNote>(
    `WITH head AS (
       SELECT sequence, entry_id, path, title,
         coalesce(indexed_notes.size_bytes, 0) AS indexed_size,
         iif(path IS NOT NULL AND length(contents.bytes) <= ${MAX_INDEXED_NOTE_BYTES},
           length(contents.bytes), 0) AS size
       FROM index_queue
       LEFT JOIN entries ON id = entry_id AND ${VISIBLE_NOTE_CONDITION}
       LEFT JOIN contents USING (entry_id)
       LEFT JOIN indexed_notes USING (entry_id)
       LEFT JOIN replaced_contents USING (entry_id)
       WHERE ${CONDITION_BY_SCOPE[scope]}
       ORDER BY priority DESC LIMIT ${MAX_BATCH_NOTE_COUNT}
     ), sized AS (
       SELECT *, total(size + indexed_size)
         OVER (ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS preceding_size
       FROM head
     ), batch AS MATERIALIZED (
       SELECT * FROM sized WHERE preceding_size < ${MAX_BATCH_BYTES}
     )
     SELECT sequence, entry_id AS entryId, path, title AS indexedTitle,
       iif(size > 0, contents.bytes, NULL) AS bytes,
       iif(indexed_size > 0, coalesce(replaced_contents.bytes, contents.bytes), NULL) AS indexedBytes
     FROM batch
     LEFT JOIN contents USING (entry_id)
     LEFT JOIN replaced_contents USING (entry_id)
     ORDER BY entry_id`,
  );
}

/**
 * Gives the highest priority to `entryIds`, to edited notes, and to the notes whose bytes contain
 * one of the lowercase `fragments`, ignoring ASCII case.
 */
export async function prioritizeNotes(
  database: SqlExecutor,
  entryIds: readonly number[],
  fragments: readonly string[],
): Promise<void> {
  await database.runStatement(
    `UPDATE index_queue SET priority = ${HIGHEST_PRIORITY}
     WHERE entry_id IN (SELECT value FROM json_each(?) UNION SELECT entry_id FROM replaced_contents)
       OR EXISTS (
         SELECT 1 FROM contents CROSS JOIN json_each(?)
         WHERE contents.entry_id = index_queue.entry_id AND instr(lower(bytes), value) > 0
       )`,
    [JSON.stringify(entryIds), JSON.stringify(fragments)],
  );
}

/** Dequeues the notes that have not changed since they were read, and returns those. */
export async function dequeueNotes<Note extends { sequence: number }>(
  transaction: SqlExecutor,
  notes: readonly Note[],
): Promise<Note[]> {
  const rows = await transaction.selectRows<{ sequence: number }>(
    'DELETE FROM index_queue WHERE sequence IN (SELECT value FROM json_each(?)) RETURNING sequence',
    [JSON.stringify(notes.map((note) => note.sequence))],
  );
  const sequences = new Set(rows.map((row) => row.sequence));
  return notes.filter((note) => sequences.has(note.sequence));
}

export function countQueuedNotes(database: SqlExecutor): Promise<number> {
  return selectNumber(database, 'SELECT count(*) FROM index_queue');
}
