import { keepPreviousData } from '@tanstack/react-query';

import type { SuggestionQuery } from '@/editor/messages';
import { showFileErrorToast } from '@/hooks/files/fileErrors';
import { useVault } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { parseEntryName } from '@/services/fileOperations/entryNames';
import { getBaseName, getParentPath } from '@/services/files/paths';
import type { EditorConnection } from '@/services/notes/editorConnection';
import { getNewNoteDirectoryPath } from '@/services/vaultConfig/vaultSettings';
import type { OpenVault } from '@/services/vaults/openVault';

const MAX_SUGGESTION_COUNT = 12;

interface NewNote {
  name: string;
  directoryPath: string;
}

function isValidNoteName(name: string): boolean {
  try {
    parseEntryName(name, '.md');
    return true;
  } catch {
    return false;
  }
}

/** Null when `name` is not a valid name or already names a file. */
async function proposeNewNote(vault: OpenVault, notePath: string, name: string) {
  if (!isValidNoteName(getBaseName(name))) return null;
  if (await vault.attachments.findLinkedEntry(notePath, name)) return null;
  const settings = await vault.config.getSettings();
  const defaultPath = getNewNoteDirectoryPath(settings, getParentPath(notePath));
  return { name, directoryPath: getParentPath(name) || defaultPath };
}

async function findSuggestions(vault: OpenVault, notePath: string, query: SuggestionQuery) {
  const text = query.text.trim();
  const isTag = query.kind === 'tag';
  return {
    tags: isTag ? (await vault.tags.suggestTags(text)).slice(0, MAX_SUGGESTION_COUNT) : [],
    notes: isTag ? [] : (await vault.links.suggestNotes(text)).slice(0, MAX_SUGGESTION_COUNT),
    newNote: isTag ? null : await proposeNewNote(vault, notePath, text),
  };
}

/** Completions for the link or tag at the caret, and the commands that write one into the note. */
export function useSuggestions(editor: EditorConnection, query: SuggestionQuery) {
  const vault = useVault();
  const notePath = editor.session.getState().entry.path;
  const { data: suggestions } = useVaultQuery(
    ['editorSuggestions', notePath, query.kind, query.text],
    () => findSuggestions(vault, notePath, query),
    { placeholderData: keepPreviousData },
  );

  async function writeLink(targetPath: string, alias?: string | null): Promise<void> {
    const text = await vault.links.formatLink({ sourcePath: notePath, targetPath, alias });
    editor.postMessage({ type: 'acceptSuggestion', text });
  }

  async function createLinkedNote({ name, directoryPath }: NewNote): Promise<void> {
    const note = await vault.operations.createLinkedNote(
      name,
      getParentPath(notePath),
      directoryPath,
    );
    await writeLink(note.path);
  }

  return {
    suggestions,
    acceptTag: (name: string) => editor.postMessage({ type: 'acceptSuggestion', text: `#${name}` }),
    acceptNote: (path: string, alias: string | null) =>
      writeLink(path, alias).catch(showFileErrorToast),
    acceptNewNote: (newNote: NewNote) => createLinkedNote(newNote).catch(showFileErrorToast),
  };
}
