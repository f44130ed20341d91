import { joinPath } from '@/services/files/paths';

/** `0.md`, `1.md` and so on, from oldest to newest. Each holds `text` and its index. */
export function createNoteTexts(
  noteCount: number,
  directoryPath = '',
  text = 'note',
): Record<string, string> {
  return Object.fromEntries(
    Array.from({ length: noteCount }, (_, index) => [
      joinPath(directoryPath, `${index}.md`),
      `${text} ${index}`,
    ]),
  );
}

export function createEmptyTexts(paths: readonly string[]): Record<string, string> {
  return Object.fromEntries(paths.map((path) => [path, '']));
}
