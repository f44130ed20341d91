import type { SqlExecutor } from '@/platform/sqlite';
import { createNameMatchKey, listNameTerms, NAME_BOUNDARY } from '@/services/links/nameMatching';
import type { VaultConfig } from '@/services/vaultConfig/vaultConfig';
import { getExcludedKeyPrefixes } from '@/services/vaultConfig/vaultSettings';

const MAX_SUGGESTION_COUNT = 20;

interface TagsDependencies {
  database: SqlExecutor;
  config: Pick<VaultConfig, 'getSettings'>;
}

interface TagSummary {
  /** Without `#`, in the first spelling that the vault used. */
  name: string;
  /** Includes the notes of nested tags, so it equals the result count of a `tag:` search. */
  noteCount: number;
}

export class Tags {
  constructor(private readonly dependencies: TagsDependencies) {}

  /** Most used first. */
  async listTags(): Promise<TagSummary[]> {
    const { database, config } = this.dependencies;
    const excludedKeyPrefixes = getExcludedKeyPrefixes(await config.getSettings());
    // `min` makes SQLite take `name` from the row of the oldest entry.
    return database.selectRows<TagSummary>(
      `SELECT name, noteCount FROM (
         SELECT tag_key, name, count(*) AS noteCount, min(entry_id) FROM note_tags
         WHERE entry_id NOT IN (
           SELECT entries.id FROM json_each(?) CROSS JOIN entries
           ON path_key >= value AND path_key < value || char(0x10ffff)
         )
         GROUP BY tag_key
       ) ORDER BY noteCount DESC, tag_key`,
      [JSON.stringify(excludedKeyPrefixes)],
    );
  }

  /** The tags that match `text` as note names do, those that start with it first. */
  async suggestTags(text: string): Promise<TagSummary[]> {
    const [term = ''] = listNameTerms(text);
    const prefixMatches: TagSummary[] = [];
    const innerMatches: TagSummary[] = [];
    for (const tag of await this.listTags()) {
      if (prefixMatches.length === MAX_SUGGESTION_COUNT) break;
      const matchKey = createNameMatchKey(tag.name);
      if (matchKey.includes(NAME_BOUNDARY + term)) prefixMatches.push(tag);
      else if (matchKey.includes(term)) innerMatches.push(tag);
    }
    return [...prefixMatches, ...innerMatches].slice(0, MAX_SUGGESTION_COUNT);
  }
}
