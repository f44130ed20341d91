import type { SuggestionQuery } from '@/editor/messages';
import { parseEntryName } from '@/services/fileOperations/entryNames';
import { getBaseName, getParentPath } from '@/services/files/paths';
import { createNameMatchKey, findNameMatches, listNameTerms } from '@/services/links/nameMatching';
import type { NoteSuggestion } from '@/services/links/suggestions';
import { parseLinkTarget } from '@/services/markdown/linkTarget';
import { collapseWhiteSpace } from '@/services/markdown/plainText';
import { listHeadings } from '@/services/markdown/sections';
import type { TextRange } from '@/services/markdown/textRange';
import { getNewNoteDirectoryPath } from '@/services/vaultConfig/vaultSettings';
import type { OpenVault } from '@/services/vaults/openVault';

import { createDocument } from './noteBuffer';
import { readNote } from './noteReader';
import type { NoteSession } from './noteSession';

const MAX_SUGGESTION_COUNT = 20;
/** These would end or split a link. Heading lookup treats them as spaces. */
const LINK_DELIMITER_PATTERN = /[#|^\\[\]]|%%/g;

export type EditorSuggestion =
  | { kind: 'tag'; name: string; noteCount: number }
  | ({ kind: 'note' } & NoteSuggestion)
  | { kind: 'heading'; path: string; name: string; level: number; ranges: TextRange[] }
  | { kind: 'newNote'; name: string; directoryPath: string };

function isValidNoteName(name: string): boolean {
  try {
    parseEntryName(name, '.md');
    return true;
  } catch {
    return false;
  }
}

async function suggestTags(vault: OpenVault, text: string): Promise<EditorSuggestion[]> {
  const tags = await vault.tags.suggestTags(text);
  // After an autosave, the unfinished tag itself is indexed for the open note.
  return tags
    .filter(({ name, noteCount }) => name !== text || noteCount > 1)
    .map(({ name, noteCount }) => ({ kind: 'tag', name, noteCount }));
}

/** Ends with a new note when `name` is a valid name that no file has. */
async function suggestNotes(
  vault: OpenVault,
  notePath: string,
  name: string,
): Promise<EditorSuggestion[]> {
  const notes = await vault.links.suggestNotes(name);
  const suggestions = notes
    .filter(({ path }) => path !== notePath)
    .map((note): EditorSuggestion => ({ kind: 'note', ...note }));
  if (!isValidNoteName(getBaseName(name))) return suggestions;
  if (await vault.attachments.findLinkedEntry(notePath, name)) return suggestions;
  const settings = await vault.config.getSettings();
  const directoryPath =
    getParentPath(name) || getNewNoteDirectoryPath(settings, getParentPath(notePath));
  return [...suggestions, { kind: 'newNote', name, directoryPath }];
}

/** The note that `name` resolves to, or else its best match, as in `[[ㅎㅇㄹ#`. */
async function findHeadingSource(vault: OpenVault, notePath: string, name: string) {
  const entry = await vault.attachments.findLinkedEntry(notePath, name);
  if (entry) return entry;
  const [bestMatch] = await vault.links.suggestNotes(name);
  return bestMatch && vault.files.getEntry(bestMatch.entryId);
}

async function suggestHeadings(
  vault: OpenVault,
  session: NoteSession,
  linkText: string,
): Promise<EditorSuggestion[]> {
  const { path, subpath } = parseLinkTarget(linkText);
  const openNote = session.getState().entry;
  const target = await findHeadingSource(vault, openNote.path, path);
  if (target?.kind !== 'note') return [];
  const document =
    target.id === openNote.id
      ? session.document
      : createDocument((await readNote(vault, target.id)).fileText);

  const terms = listNameTerms(subpath);
  const suggestions: EditorSuggestion[] = [];
  for (const { text, level } of listHeadings(document.toString())) {
    const name = collapseWhiteSpace(text.normalize('NFC').replace(LINK_DELIMITER_PATTERN, ' '));
    const matchKey = createNameMatchKey(name);
    if (name === '' || !terms.every((term) => matchKey.includes(term))) continue;
    const ranges = findNameMatches(name, terms);
    suggestions.push({ kind: 'heading', path: target.path, name, level, ranges });
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
  }
  return suggestions;
}

/** The completions of a link or tag that is being typed in the note of `session`. */
export function findEditorSuggestions(
  vault: OpenVault,
  session: NoteSession,
  query: SuggestionQuery,
): Promise<EditorSuggestion[]> {
  const text = query.text.trim();
  if (query.kind === 'tag') return suggestTags(vault, text);
  if (text.includes('#')) return suggestHeadings(vault, session, text);
  return suggestNotes(vault, session.getState().entry.path, text);
}

/** Returns the text that replaces the query. A `newNote` suggestion also creates its note. */
export async function applySuggestion(
  { links, operations }: OpenVault,
  sourcePath: string,
  suggestion: EditorSuggestion,
): Promise<string> {
  switch (suggestion.kind) {
    case 'tag':
      return `#${suggestion.name}`;
    case 'note':
      return links.formatLink({ sourcePath, targetPath: suggestion.path, alias: suggestion.alias });
    case 'heading':
      return links.formatLink({
        sourcePath,
        targetPath: suggestion.path,
        subpath: suggestion.name,
      });
    case 'newNote': {
      const { name, directoryPath } = suggestion;
      const note = await operations.createLinkedNote(
        name,
        getParentPath(sourcePath),
        directoryPath,
      );
      return links.formatLink({ sourcePath, targetPath: note.path });
    }
  }
}
