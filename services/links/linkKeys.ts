import { getNoteTitle, getPathKey, isNotePath } from '@/services/files/paths';

// Every spelling of a name writes these the same way, apart from ASCII case, Unicode form and
// percent-encoding.
const INVARIANT_RUN_PATTERN = /[a-z\d]+|[가-힣]+/g;
// Each fragment costs one pass over the notes that are not yet indexed.
const MAX_FRAGMENT_COUNT = 32;

/** The form in which link paths, file paths and aliases are compared. */
export function getLinkKey(text: string): string {
  return getPathKey(text).replaceAll('\u00a0', ' ').replaceAll('\u202f', ' ');
}

/** The last segment of a key, without `.md`. Links are indexed by this name. */
export function getLinkName(path: string): string {
  return getLinkKey(getNoteTitle(path));
}

/** The names of the links that can target `path`. `[[README.md]]` can target `README.md.md`. */
export function listLinkNames(path: string): string[] {
  const name = getLinkName(path);
  return isNotePath(name) ? [name, getLinkName(name)] : [name];
}

/**
 * A note that links to one of `paths` contains one of the returned strings, ignoring ASCII case.
 * The result can include the empty string, which every note contains.
 */
export function listLinkFragments(paths: readonly string[]): string[] {
  const fragments = new Set<string>();
  for (const path of paths) {
    const runs = getLinkName(path).match(INVARIANT_RUN_PATTERN) ?? [];
    const [longestRun = ''] = [...runs].sort((left, right) => right.length - left.length);
    for (const form of [longestRun, longestRun.normalize('NFD')]) {
      fragments.add(form).add(encodeURIComponent(form).toLowerCase());
    }
    if (fragments.size > MAX_FRAGMENT_COUNT) return [''];
  }
  return [...fragments];
}
