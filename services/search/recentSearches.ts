import type { SqlExecutor } from '@/platform/sqlite';
import { normalizeText } from '@/services/markdown/normalizeText';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

const MAX_SEARCH_COUNT = 20;

interface RecentSearchesDependencies {
  database: SqlExecutor;
  events: VaultEvents;
}

export class RecentSearches {
  constructor(private readonly dependencies: RecentSearchesDependencies) {}

  /** Newest first. */
  async listSearches(): Promise<string[]> {
    const rows = await this.dependencies.database.selectRows<{ text: string }>(
      `SELECT text FROM recent_searches ORDER BY id DESC LIMIT ${MAX_SEARCH_COUNT}`,
    );
    return rows.map((row) => row.text);
  }

  /** Replaces an earlier search that differs only in letter case or Unicode form. */
  async addSearch(queryText: string): Promise<void> {
    const { database, events } = this.dependencies;
    const text = queryText.trim();
    if (text === '') return;
    await database.runStatement('REPLACE INTO recent_searches (text_key, text) VALUES (?, ?)', [
      normalizeText(text),
      text,
    ]);
    await database.runScript(
      `DELETE FROM recent_searches
       WHERE id NOT IN (SELECT id FROM recent_searches ORDER BY id DESC LIMIT ${MAX_SEARCH_COUNT})`,
    );
    events.emit('metadataChanged');
  }

  async clearSearches(): Promise<void> {
    await this.dependencies.database.runScript('DELETE FROM recent_searches');
    this.dependencies.events.emit('metadataChanged');
  }
}
