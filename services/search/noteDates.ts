import type { SqlExecutor } from '@/platform/sqlite';
import { VISIBLE_NOTE_CONDITION } from '@/services/files/pathConditions';

export const NEWEST_FIRST_SQL = 'modified_at DESC, id DESC';

/** The visible notes, newest first. */
export interface NoteDates {
  entryIds: number[];
  modifiedTimes: number[];
  /** A note's index in the other two arrays, or -1 for an id that is not in them. */
  indexByEntryId: Int32Array;
}

export async function selectNoteDates(database: SqlExecutor): Promise<NoteDates> {
  const [row] = await database.selectRows<{ idsJson: string; timesJson: string; maxId: number }>(
    `SELECT json_group_array(id) AS idsJson, json_group_array(modified_at) AS timesJson,
       max(id) AS maxId
     FROM (
       SELECT id, modified_at FROM entries WHERE ${VISIBLE_NOTE_CONDITION}
       ORDER BY ${NEWEST_FIRST_SQL}
     )`,
  );
  const entryIds = JSON.parse(row?.idsJson ?? '[]') as number[];
  const modifiedTimes = JSON.parse(row?.timesJson ?? '[]') as number[];
  // In Hermes, filling a plain array in descending index order takes quadratic time.
  const indexByEntryId = new Int32Array((row?.maxId ?? 0) + 1).fill(-1);
  entryIds.forEach((entryId, index) => (indexByEntryId[entryId] = index));
  return { entryIds, modifiedTimes, indexByEntryId };
}
