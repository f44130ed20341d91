import type { SqlExecutor } from '@/platform/sqlite';
import { encodeText } from '@/services/files/bytes';
import { EXCERPT_BYTES_AFTER, EXCERPT_BYTES_BEFORE } from '@/services/indexing/excerpts';

interface ResultRow {
  entryId: number;
  path: string;
  modifiedAt: number;
  preview: string;
  /** The bytes around the longest term that SQLite finds. Without one, as in NFD, the whole body. */
  excerpt: Uint8Array | null;
}

export function selectResultRows(
  database: SqlExecutor,
  entryIds: readonly number[],
  terms: readonly string[],
): Promise<ResultRow[]> {
  const sortedTerms = [...terms].sort((left, right) => right.length - left.length);
  return database.selectRows<ResultRow>(
    `SELECT entries.id AS entryId, entries.path, modified_at AS modifiedAt, preview,
       ${getExcerptSql(sortedTerms)} AS excerpt
     FROM json_each(?1) AS requested
     CROSS JOIN entries ON entries.id = requested.value
     CROSS JOIN indexed_notes ON indexed_notes.entry_id = entries.id
     LEFT JOIN contents ON contents.entry_id = entries.id AND indexed_notes.size_bytes > 0`,
    [JSON.stringify(entryIds), ...sortedTerms.map(encodeText)],
  );
}

/** The terms are bound from `?2` on. */
function getExcerptSql(terms: readonly string[]): string {
  if (terms.length === 0) return 'NULL';
  const excerpts = terms.map((term, index) => {
    const offset = getOffsetSql(`?${index + 2}`, /[a-z]/.test(term));
    const from = `max(1, ${offset} - ${EXCERPT_BYTES_BEFORE})`;
    return `substr(bytes, ${from}, ${EXCERPT_BYTES_BEFORE + EXCERPT_BYTES_AFTER})`;
  });
  return `coalesce(${excerpts.join()}, bytes)`;
}

/** Evaluates to NULL when the body does not contain the term. */
function getOffsetSql(termSql: string, hasAsciiLetter: boolean): string {
  const exactOffset = `nullif(instr(bytes, ${termSql}), 0)`;
  if (!hasAsciiLetter) return exactOffset;
  // SQLite folds only ASCII case, and only the bytes up to the first exact occurrence need it.
  const prefix = `substr(bytes, 1, coalesce(${exactOffset} + length(${termSql}), length(bytes)))`;
  return `nullif(instr(CAST(lower(${prefix}) AS BLOB), ${termSql}), 0)`;
}
