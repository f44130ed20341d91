// The SQL counterparts of the predicates in paths.ts. Each argument is an SQL expression.

/** An index range over the paths below a directory other than the root. `0` follows `/`. */
export function getDescendantCondition(pathSql: string, directoryPathSql: string): string {
  return `(${pathSql} > ${directoryPathSql} || '/' AND ${pathSql} < ${directoryPathSql} || '0')`;
}

/** True when no segment of the path starts with a period. */
export function getVisibleCondition(pathSql: string): string {
  return `instr('/' || ${pathSql}, '/.') = 0`;
}

/**
 * Selects the rows of `entries` that are visible notes. SQLite uses the partial indexes in
 * browsing/schema.ts only for a query that repeats this exact expression.
 */
export const VISIBLE_NOTE_CONDITION = `kind = 'note' AND ${getVisibleCondition('path')}`;
