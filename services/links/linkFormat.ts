import { getBaseName, getNoteTitle, getParentPath, joinPath } from '@/services/files/paths';
import { encodeLinkDestination } from '@/services/markdown/linkTarget';
import type { VaultSettings } from '@/services/vaultConfig/vaultSettings';

import type { LinkResolver } from './linkResolver';
import { getRelativePath, isExplicitlyRelative } from './relativePaths';

const WIKI_LINK_DELIMITER_PATTERN = /[#|]|\[\[|\]\]|\]$/;
const WIKI_LABEL_DELIMITER_PATTERN = /\[\[|\]\]|\]$/;

export interface NewLink {
  sourcePath: string;
  targetPath: string;
  /** A heading of the target, without the leading `#`. */
  subpath?: string;
  /** The display text. */
  alias?: string | null;
  isEmbed?: boolean;
}

export interface LinkPathStyle {
  /** `rooted` is `absolute` with a leading `/`; `dotted` is `relative` with a leading `./`. */
  format: VaultSettings['linkFormat'] | 'rooted' | 'dotted';
  hasNoteExtension: boolean;
}

export function canWriteInWikiLink(text: string): boolean {
  return !WIKI_LINK_DELIMITER_PATTERN.test(text);
}

/** The path in `style`, or in another style when that would not resolve to the target. */
export function createLinkPath(
  { sourcePath, targetPath }: NewLink,
  style: LinkPathStyle,
  resolver: LinkResolver,
): string {
  const name = style.hasNoteExtension ? getBaseName(targetPath) : getNoteTitle(targetPath);
  const absolute = joinPath(getParentPath(targetPath), name);
  const relative = getRelativePath(getParentPath(sourcePath), absolute);
  const preferredPaths = {
    shortest: resolver.hasUniqueName(targetPath) ? [name] : [],
    relative: [relative, `./${relative}`],
    dotted: [isExplicitlyRelative(relative) ? relative : `./${relative}`],
    absolute: [],
    rooted: [`/${absolute}`],
  }[style.format];

  const validPaths = [...preferredPaths, absolute, name, relative, targetPath].filter(
    (linkPath) => resolver.resolveLink(linkPath, sourcePath)?.path === targetPath,
  );
  return validPaths.find(canWriteInWikiLink) ?? validPaths[0] ?? preferredPaths[0] ?? absolute;
}

export function createLinkText(
  link: NewLink,
  { linkFormat: format, usesMarkdownLinks }: VaultSettings,
  resolver: LinkResolver,
): string {
  const embedMarker = link.isEmbed ? '!' : '';
  const title = getNoteTitle(link.targetPath);
  const wikiPath = createLinkPath(link, { format, hasNoteExtension: false }, resolver);

  if (
    usesMarkdownLinks ||
    !canWriteInWikiLink(wikiPath) ||
    WIKI_LABEL_DELIMITER_PATTERN.test(link.alias ?? '')
  ) {
    const path = createLinkPath(link, { format, hasNoteExtension: true }, resolver);
    const label = link.alias ?? (link.isEmbed ? '' : title);
    const fragment = link.subpath ? `#${encodeLinkDestination(link.subpath)}` : '';
    const destination = encodeLinkDestination(path) + fragment;
    return `${embedMarker}[${label.replace(/[\\[\]]/g, '\\$&')}](${destination})`;
  }
  const isSameNote = link.targetPath === link.sourcePath;
  const target = link.subpath ? `${isSameNote ? '' : wikiPath}#${link.subpath}` : wikiPath;
  const label = link.alias ?? (link.isEmbed ? wikiPath : title);
  return `${embedMarker}[[${label === wikiPath ? target : `${target}|${label}`}]]`;
}
