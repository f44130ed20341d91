import type { LockedFileTree, VaultEntry } from '@/services/files/fileStore';
import { listAncestorPaths } from '@/services/files/paths';
import type { LinkUpdate } from '@/services/links/linkUpdates';
import { deleteFromTrash, moveToTrash, restoreFromTrash } from '@/services/trash/trashTasks';

import { planMoves } from './destinations';
import {
  getMovedDirectoryKey,
  moveWithAssets,
  rewriteNoteLinks,
  updateAssetsLinks,
} from './noteAssets';

/** Bounds the text that one batch holds in memory and parses. Its last note may exceed this. */
const MAX_BATCH_NOTE_BYTES = 512 * 1024;

/** One atomic change to one entry. It is stored as JSON until it has run. */
export type FileTask =
  | { type: 'move'; entryId: number; destinationPath: string }
  | { type: 'trash' | 'restore' | 'delete'; entryId: number }
  | ({ type: 'updateLinks' } & LinkUpdate);

type LoadedTask<Type = FileTask['type']> = FileTask & { type: Type; entry: VaultEntry };

/**
 * Executes the leading `tasks` that can run together, and returns their number, which is at least
 * one. A task does nothing when its entry has been deleted since it was queued.
 */
export async function executeTaskBatch(
  files: LockedFileTree,
  tasks: readonly FileTask[],
): Promise<number> {
  const entries = await files.getEntries(tasks.map(({ entryId }) => entryId));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const batch = new TaskBatch();
  let taskCount = 0;
  for (const task of tasks) {
    const entry = entriesById.get(task.entryId);
    if (entry && !batch.addTask({ ...task, entry })) break;
    taskCount++;
  }
  await executeTasks(files, batch.tasks);
  return taskCount;
}

/** Tasks of one type, none of which changes an entry or a destination of another. */
class TaskBatch {
  readonly tasks: LoadedTask[] = [];
  private readonly pathKeys = new Set<string>();
  private readonly ancestorKeys = new Set<string>();
  private noteByteCount = 0;

  /** Returns false when `task` must wait for the next batch. */
  addTask(task: LoadedTask): boolean {
    const { type } = this.tasks[0] ?? task;
    if (task.type !== type || this.noteByteCount >= MAX_BATCH_NOTE_BYTES) return false;

    const { entry } = task;
    const paths = task.type === 'move' ? [entry.path, task.destinationPath] : [entry.path];
    const pathKeys = paths.map((path) => getMovedDirectoryKey({ kind: entry.kind, path }));
    const ancestorKeys = pathKeys.flatMap(listAncestorPaths);
    const hasOverlap =
      pathKeys.some((key) => this.pathKeys.has(key) || this.ancestorKeys.has(key)) ||
      ancestorKeys.some((key) => this.pathKeys.has(key));
    if (hasOverlap) return false;

    this.tasks.push(task);
    for (const key of pathKeys) this.pathKeys.add(key);
    for (const key of ancestorKeys) this.ancestorKeys.add(key);
    if (entry.kind === 'note') this.noteByteCount += entry.sizeBytes;
    return true;
  }
}

async function executeTasks(files: LockedFileTree, tasks: readonly LoadedTask[]): Promise<void> {
  const entries = tasks.map(({ entry }) => entry);
  switch (tasks[0]?.type) {
    case 'move':
      return moveEntries(
        files,
        tasks.filter((task) => task.type === 'move'),
      );
    case 'updateLinks':
      return updateLinks(
        files,
        tasks.filter((task) => task.type === 'updateLinks'),
      );
    case 'trash':
      return moveToTrash(files, entries);
    case 'restore':
      return restoreFromTrash(files, entries);
    case 'delete':
      return deleteFromTrash(files, entries);
  }
}

async function moveEntries(files: LockedFileTree, tasks: readonly LoadedTask<'move'>[]) {
  // A sync may have put another entry at `destinationPath` since the move was planned.
  const requests = tasks.map(({ entry, destinationPath }) => ({
    entry,
    preferredPath: destinationPath,
  }));
  const oldLocations = tasks.map(({ entry }) => entry);
  await moveWithAssets(files, await planMoves(files, requests));
  await updateAssetsLinks(files, oldLocations);
}

function updateLinks(files: LockedFileTree, updates: readonly LinkUpdate[]) {
  const newPathsByNoteId = new Map(
    updates.map(({ entryId, replacements }) => [
      entryId,
      new Map(replacements.map(({ oldPath, newPath }) => [oldPath, newPath])),
    ]),
  );
  return rewriteNoteLinks(
    files,
    [...newPathsByNoteId.keys()],
    (linkPath, note) => newPathsByNoteId.get(note.id)?.get(linkPath) ?? null,
  );
}
