import type { SqlExecutor, SqlValue } from '@/platform/sqlite';
import { VISIBLE_NOTE_CONDITION } from '@/services/files/pathConditions';

import { type IndexMatches, NEWEST_FIRST_SQL } from './indexMatches';

/** The dates of fewer matches than this are cheaper to read than those of the whole vault. */
const MIN_MATCH_COUNT_TO_CACHE = 2000;

/** Visible notes, newest first. */
export interface NoteDates {
  entryIds: number[];
  modifiedTimes: number[];
  /** A note's index in the other two arrays, or -1 for an id that is not in them. */
  indexByEntryId: Int32Array;
}

/** Joining every match with its date in SQL costs as much as finding it, so dates are cached. */
export class NoteDateCache {
  private cached: { changeCount: number; dates: NoteDates } | null = null;

  constructor(private readonly database: SqlExecutor) {}

  /** The current dates of at least the visible notes among `matches`. */
  async getDates({ entryIds, changeCount }: IndexMatches): Promise<NoteDates> {
    if (this.cached?.changeCount === changeCount) return this.cached.dates;
    if (entryIds.length < MIN_MATCH_COUNT_TO_CACHE) {
      const condition = 'id IN (SELECT value FROM json_each(?))';
      return selectNoteDates(this.database, condition, [JSON.stringify(entryIds)]);
    }
    const dates = await selectNoteDates(this.database, 'TRUE', []);
    this.cached = { changeCount, dates };
    return dates;
  }
}

async function selectNoteDates(
  database: SqlExecutor,
  condition: string,
  parameters: readonly SqlValue[],
): Promise<NoteDates> {
  const [row] = await database.selectRows<{ idsJson: string; timesJson: string; maxId: number }>(
    `SELECT json_group_array(id) AS idsJson, json_group_array(modified_at) AS timesJson,
       max(id) AS maxId
     FROM (
       SELECT id, modified_at FROM entries WHERE ${VISIBLE_NOTE_CONDITION} AND ${condition}
       ORDER BY ${NEWEST_FIRST_SQL}
     )`,
    parameters,
  );
  const entryIds = JSON.parse(row?.idsJson ?? '[]') as number[];
  const modifiedTimes = JSON.parse(row?.timesJson ?? '[]') as number[];
  // In Hermes, filling a plain array in descending index order takes quadratic time.
  const indexByEntryId = new Int32Array((row?.maxId ?? 0) + 1).fill(-1);
  entryIds.forEach((entryId, index) => (indexByEntryId[entryId] = index));
  return { entryIds, modifiedTimes, indexByEntryId };
}
