import { appendToGroup } from '@/services/common/appendToGroup';
import { getBaseName, getParentPath } from '@/services/files/paths';

import { getLinkKey } from './linkKeys';
import { isExplicitlyRelative, resolveRelativePath } from './relativePaths';

export interface ResolvedLink {
  entryId: number;
  path: string;
  kind: 'note' | 'attachment';
}

/** A file that links may resolve to: by its path, or by an alias when `aliasKey` is set. */
export interface LinkCandidate extends ResolvedLink {
  aliasKey: string | null;
}

/** Resolves link paths among a set of files, in the order that docs/search.md lists. */
export class LinkResolver {
  // Each list is ordered by path length, then by path.
  private readonly filesByPath = new Map<string, ResolvedLink[]>();
  private readonly filesBySuffix = new Map<string, ResolvedLink[]>();
  private readonly filesByAlias = new Map<string, ResolvedLink[]>();

  constructor(candidates: readonly LinkCandidate[] = []) {
    this.addCandidates(candidates);
  }

  /** All the files with one name, or with one alias, must be in the same call. */
  addCandidates(candidates: readonly LinkCandidate[]): void {
    const sortedCandidates = [...candidates].sort(
      (left, right) => left.path.length - right.path.length || (left.path < right.path ? -1 : 1),
    );
    for (const { entryId, path, kind, aliasKey } of sortedCandidates) {
      if (aliasKey === null) this.addFile({ entryId, path, kind });
      else appendToGroup(this.filesByAlias, aliasKey, { entryId, path, kind });
    }
  }

  resolveLink(linkPath: string, sourcePath: string): ResolvedLink | null {
    return (
      this.resolvePath(linkPath, sourcePath) ??
      this.filesByAlias.get(getLinkKey(linkPath))?.[0] ??
      null
    );
  }

  /** Ignores aliases, as Obsidian does. */
  resolvePath(linkPath: string, sourcePath: string): ResolvedLink | null {
    const notePath = `${linkPath}.md`;
    const hasExtension = getBaseName(linkPath).includes('.');
    return (
      this.findFile(hasExtension ? linkPath : notePath, sourcePath) ??
      this.findFile(hasExtension ? notePath : linkPath, sourcePath) ??
      null
    );
  }

  /** True when no other file has the name of the file at `path`. */
  hasUniqueName(path: string): boolean {
    const files = this.filesBySuffix.get(getLinkKey(getBaseName(path))) ?? [];
    return files.every((file) => file.path === path);
  }

  private addFile(file: ResolvedLink): void {
    const key = getLinkKey(file.path);
    appendToGroup(this.filesByPath, key, file);
    let suffixFrom = 0;
    do {
      appendToGroup(this.filesBySuffix, key.slice(suffixFrom), file);
      suffixFrom = key.indexOf('/', suffixFrom) + 1;
    } while (suffixFrom > 0);
  }

  private findFile(filePath: string, sourcePath: string): ResolvedLink | undefined {
    const pathFromRoot = resolveRelativePath('', filePath);
    if (filePath.startsWith('/')) return this.findExactFile(pathFromRoot);

    const pathFromSource = resolveRelativePath(getParentPath(sourcePath), filePath);
    if (isExplicitlyRelative(filePath)) return this.findExactFile(pathFromSource);

    return (
      this.findExactFile(pathFromRoot) ??
      this.findExactFile(pathFromSource) ??
      this.filesBySuffix.get(getLinkKey(pathFromRoot ?? ''))?.[0]
    );
  }

  /** A case-sensitive source can hold both `a.md` and `A.md`; then the spelling decides. */
  private findExactFile(path: string | null): ResolvedLink | undefined {
    if (path === null) return undefined;
    const files = this.filesByPath.get(getLinkKey(path));
    return files?.find((file) => file.path === path.normalize('NFC')) ?? files?.[0];
  }
}
