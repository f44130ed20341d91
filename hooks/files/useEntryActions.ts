import { useMemo } from 'react';

import { showToast } from '@/hooks/toast';
import { useVault } from '@/hooks/vaults/useVault';
import { formatDirectoryPath } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { getDisplayName } from '@/services/fileOperations/entryNames';
import type { VaultEntry } from '@/services/files/fileStore';
import { getBaseName, getParentPath, joinPath } from '@/services/files/paths';
import type { OpenVault } from '@/services/vaults/openVault';
import { requestMove, requestRename } from '@/store/useFileDialogStore';

import { showFileErrorToast } from './fileErrors';

type Entries = readonly VaultEntry[];

function getEntryIds(entries: Entries): number[] {
  return entries.map((entry) => entry.id);
}

function getTrashedMessage(entries: Entries): string {
  return entries.length === 1 && entries[0]
    ? i18n.t('files.trash.movedNamed', { name: getDisplayName(entries[0]) })
    : i18n.t('files.trash.movedCounted', { count: entries.length });
}

function getRestoredMessage(entries: Entries): string {
  if (entries.length > 1 || !entries[0]) {
    return i18n.t('files.trash.restoredCounted', { count: entries.length });
  }
  const name = getDisplayName(entries[0]);
  const parentPath = getParentPath(entries[0].path);
  return parentPath === ''
    ? i18n.t('files.trash.restoredToRoot', { name })
    : i18n.t('files.trash.restoredTo', { path: formatDirectoryPath(joinPath(parentPath, name)) });
}

function getMovedMessage(entries: Entries, movedEntries: Entries, directoryPath: string): string {
  const oldNames = new Map(entries.map(({ id, path }) => [id, getBaseName(path)]));
  if (movedEntries.some(({ id, path }) => getBaseName(path) !== oldNames.get(id))) {
    return i18n.t('files.moving.doneNumbered');
  }
  return directoryPath === ''
    ? i18n.t('files.moving.doneToRoot')
    : i18n.t('files.moving.done', { directory: getBaseName(directoryPath) });
}

async function copyEntry(vault: OpenVault, entry: VaultEntry) {
  const copy = await vault.operations.copyEntry(entry.id);
  showToast({ message: i18n.t('files.copied', { name: getDisplayName(copy) }) });
}

async function moveEntries(vault: OpenVault, entries: Entries, directoryPath: string) {
  const movedEntries = await vault.operations.moveEntries(getEntryIds(entries), directoryPath);
  showToast({ message: getMovedMessage(entries, movedEntries, directoryPath) });
}

async function restoreEntries(vault: OpenVault, entries: Entries) {
  const restoredEntries = await vault.trash.restoreEntries(getEntryIds(entries));
  showToast({ message: getRestoredMessage(restoredEntries) });
}

async function trashEntries(vault: OpenVault, entries: Entries) {
  await vault.trash.trashEntries(getEntryIds(entries));
  showToast({
    message: getTrashedMessage(entries),
    action: {
      label: i18n.t('common.undo'),
      onPress: () => restoreEntries(vault, entries).catch(showFileErrorToast),
    },
  });
}

/** File commands that report their outcome in a toast, and so never reject. */
export function useEntryActions() {
  const vault = useVault();
  return useMemo(
    () => ({
      requestRename,
      requestMove,
      copyEntry: (entry: VaultEntry) => copyEntry(vault, entry).catch(showFileErrorToast),
      moveEntries: (entries: Entries, directoryPath: string) =>
        moveEntries(vault, entries, directoryPath).catch(showFileErrorToast),
      trashEntries: (entries: Entries) => trashEntries(vault, entries).catch(showFileErrorToast),
      restoreEntries: (entries: Entries) =>
        restoreEntries(vault, entries).catch(showFileErrorToast),
    }),
    [vault],
  );
}
