import type { SqlExecutor } from '@/platform/sqlite';
import type { PathMove } from '@/services/files/entryTable';
import type { NoteIndex } from '@/services/indexing/noteIndex';
import type { VaultConfig } from '@/services/vaultConfig/vaultConfig';
import { getExcludedKeyPrefixes } from '@/services/vaultConfig/vaultSettings';

import { type Backlink, createBacklinks, findIncomingLinks } from './backlinks';
import { createLinkText, type NewLink } from './linkFormat';
import { LinkResolver, type ResolvedLink } from './linkResolver';
import { selectCandidates } from './linkTables';
import { findLinkUpdates, type LinkUpdate } from './linkUpdates';
import { findSuggestions, type NoteSuggestion } from './suggestions';

interface LinksDependencies {
  database: SqlExecutor;
  config: Pick<VaultConfig, 'getSettings'>;
  index: Pick<NoteIndex, 'waitForNotes'>;
}

/** Links between the files of a vault. Files in dot directories, such as `.trash`, have none. */
export class Links {
  constructor(private readonly dependencies: LinksDependencies) {}

  /** Omits the `linkPaths` that are unresolved. An empty one targets the note at `sourcePath`. */
  async resolveLinks(
    sourcePath: string,
    linkPaths: readonly string[],
  ): Promise<Map<string, ResolvedLink>> {
    const expandPath = (linkPath: string) => linkPath || `/${sourcePath}`;
    const resolver = await this.createResolver(linkPaths.map(expandPath));
    const targetByLinkPath = new Map<string, ResolvedLink>();
    for (const linkPath of linkPaths) {
      const target = resolver.resolveLink(expandPath(linkPath), sourcePath);
      if (target) targetByLinkPath.set(linkPath, target);
    }
    return targetByLinkPath;
  }

  /** Titles and aliases that match `queryText`, best first; recent notes when it is blank. */
  async suggestNotes(queryText: string): Promise<NoteSuggestion[]> {
    const { database, config } = this.dependencies;
    return findSuggestions(database, queryText, getExcludedKeyPrefixes(await config.getSettings()));
  }

  /** The whole text of a new link, in the vault's link format. */
  async formatLink(link: NewLink): Promise<string> {
    const settings = await this.dependencies.config.getSettings();
    return createLinkText(link, settings, await this.createResolver([link.targetPath]));
  }

  /** The number of other notes that link to the entry. It reads no note body. */
  async countBacklinks(entryId: number): Promise<number> {
    return (await findIncomingLinks(this.dependencies.database, entryId)).length;
  }

  /** One backlink for each linking note, recently modified first. */
  async listBacklinks(entryId: number): Promise<Backlink[]> {
    const { database } = this.dependencies;
    return createBacklinks(database, await findIncomingLinks(database, entryId));
  }

  /** Call before `moves` are made, and outside a transaction. */
  planLinkUpdates(moves: readonly PathMove[]): Promise<LinkUpdate[]> {
    return findLinkUpdates(this.dependencies.database, this.dependencies.index, moves);
  }

  private async createResolver(linkPaths: readonly string[]): Promise<LinkResolver> {
    return new LinkResolver(await selectCandidates(this.dependencies.database, linkPaths));
  }
}
