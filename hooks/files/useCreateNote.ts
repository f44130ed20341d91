import { useTranslation } from 'react-i18next';

import { useOpenNote, usePaneEntryId } from '@/hooks/navigation/useOpenNote';
import { showToast } from '@/hooks/toast';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useVault } from '@/hooks/vaults/useVault';
import type { VaultEntry } from '@/services/files/fileStore';
import { getParentPath } from '@/services/files/paths';
import { getNewNoteDirectoryPath } from '@/services/vaultConfig/vaultSettings';

import { getValidationMessage, showFileErrorToast } from './fileErrors';

/** Commands that create a note and open it ready to type. */
export function useCreateNote() {
  const { t, i18n } = useTranslation();
  const { config, files, operations, templates } = useVault();
  const openNote = useOpenNote();
  const paneEntryId = usePaneEntryId();
  const { mutate: runCommand } = useExclusiveMutation({
    mutationFn: (command: () => Promise<void>) => command(),
    onError: (error) => showFileErrorToast(error),
  });

  function getDateContext() {
    return { now: Date.now(), language: i18n.language };
  }

  /** The vault's location for new notes applies unless the user is browsing a subdirectory. */
  async function getTargetDirectoryPath(browsedPath: string) {
    if (browsedPath !== '') return browsedPath;
    const paneEntry = paneEntryId === null ? null : await files.getEntry(paneEntryId);
    return getNewNoteDirectoryPath(
      await config.getSettings(),
      getParentPath(paneEntry?.path ?? ''),
    );
  }

  async function createUntitledNote(browsedPath: string) {
    const note = await operations.createUntitledNote(
      await getTargetDirectoryPath(browsedPath),
      t('files.createMenu.untitled'),
    );
    openNote({ entryId: note.id, startEditing: true });
  }

  async function createNamedNote(linkPath: string, currentDirectoryPath: string) {
    const defaultPath = getNewNoteDirectoryPath(await config.getSettings(), currentDirectoryPath);
    const note = await operations.createLinkedNote(linkPath, currentDirectoryPath, defaultPath);
    openNote({ entryId: note.id, startEditing: true }, { isFromLink: true });
  }

  async function openDailyNote() {
    const { entry, outcome } = await templates.ensureDailyNote(getDateContext());
    openNote({ entryId: entry.id, startEditing: outcome !== 'found' });
    if (outcome === 'templateMissing') {
      showToast({ message: t('files.templates.dailyTemplateMissing'), tone: 'warning' });
    }
  }

  async function createFromTemplate(template: VaultEntry, browsedPath: string, name: string) {
    const directoryPath = await getTargetDirectoryPath(browsedPath);
    return templates.createFromTemplate(template, directoryPath, name, getDateContext());
  }

  async function validateNoteName(browsedPath: string, name: string) {
    const directoryPath = await getTargetDirectoryPath(browsedPath);
    return getValidationMessage(operations.resolveNewNotePath(directoryPath, name));
  }

  return {
    createUntitledNote: (browsedPath = '') => runCommand(() => createUntitledNote(browsedPath)),
    createNamedNote: (linkPath: string, currentDirectoryPath: string) =>
      runCommand(() => createNamedNote(linkPath, currentDirectoryPath)),
    openDailyNote: () => runCommand(openDailyNote),
    /** Leaves opening the note, and reporting a failure, to the name prompt. */
    createFromTemplate,
    validateNoteName,
  };
}
