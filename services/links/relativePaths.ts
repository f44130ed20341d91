import { joinPath } from '@/services/files/paths';

export function isExplicitlyRelative(linkPath: string): boolean {
  return linkPath.startsWith('./') || linkPath.startsWith('../');
}

/** Applies `.` and `..` and drops empty segments. Returns null for a path above the vault root. */
export function resolveRelativePath(directoryPath: string, relativePath: string): string | null {
  const segments: string[] = [];
  for (const segment of joinPath(directoryPath, relativePath).split('/')) {
    if (segment === '..') {
      if (segments.pop() === undefined) return null;
    } else if (segment !== '.' && segment !== '') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

export function getRelativePath(directoryPath: string, targetPath: string): string {
  const directorySegments = directoryPath === '' ? [] : directoryPath.split('/');
  const targetSegments = targetPath.split('/');
  while (targetSegments.length > 1 && directorySegments[0] === targetSegments[0]) {
    directorySegments.shift();
    targetSegments.shift();
  }
  return '../'.repeat(directorySegments.length) + targetSegments.join('/');
}
