import type { SqlExecutor } from '@/platform/sqlite';

/** The value of a query that selects one numeric column, or 0 when it selects no row. */
export async function selectNumber(executor: SqlExecutor, sql: string): Promise<number> {
  const [row = {}] = await executor.selectRows<Record<string, number>>(sql);
  return Object.values(row)[0] ?? 0;
}

export function getDatabaseSizeBytes(executor: SqlExecutor): Promise<number> {
  return selectNumber(
    executor,
    'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size',
  );
}
