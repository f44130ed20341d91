import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import type { LinkUpdate } from '@/services/links/linkUpdates';
import { deleteFromTrash, moveToTrash, restoreFromTrash } from '@/services/trash/trashTasks';

import { planMove } from './destinations';
import { moveWithAssets, rewriteNoteLinks, updateAssetsLinks } from './noteAssets';

/** One atomic change to one entry. It is stored as JSON until it has run. */
export type FileTask =
  | { type: 'move'; entryId: number; destinationPath: string }
  | { type: 'trash' | 'restore' | 'delete'; entryId: number }
  | ({ type: 'updateLinks' } & LinkUpdate);

async function moveEntry(files: FileTree, entry: VaultEntry, plannedPath: string) {
  // A sync may have put another entry at `plannedPath` since the move was planned.
  const move = await planMove(files, entry, plannedPath);
  const movedEntry = await moveWithAssets(files, move);
  await updateAssetsLinks(files, movedEntry, entry.path);
}

function updateLinks(files: FileTree, { entryId, replacements }: LinkUpdate) {
  const newPaths = new Map(replacements.map(({ oldPath, newPath }) => [oldPath, newPath]));
  return rewriteNoteLinks(files, entryId, (linkPath) => newPaths.get(linkPath) ?? null);
}

/** Does nothing when the entry has been deleted since `task` was queued. */
export async function executeFileTask(files: FileTree, task: FileTask): Promise<void> {
  if (task.type === 'updateLinks') return updateLinks(files, task);
  const entry = await files.getEntry(task.entryId);
  if (!entry) return;

  switch (task.type) {
    case 'move':
      return moveEntry(files, entry, task.destinationPath);
    case 'trash':
      return moveToTrash(files, entry);
    case 'restore':
      return restoreFromTrash(files, entry);
    case 'delete':
      return deleteFromTrash(files, entry);
  }
}
