/**
 * Selects the rows of `entries` that are notes outside dot directories. SQLite uses the partial
 * indexes below only for a query that repeats this exact expression.
 */
export const VISIBLE_NOTE_CONDITION = `kind = 'note' AND instr('/' || path, '/.') = 0`;

export const BROWSING_SCHEMA = `
  CREATE INDEX visible_notes_by_path ON entries (path) WHERE ${VISIBLE_NOTE_CONDITION};
  CREATE INDEX visible_notes_by_date ON entries (modified_at) WHERE ${VISIBLE_NOTE_CONDITION};
`;
