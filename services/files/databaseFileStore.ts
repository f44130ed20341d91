import type { Sandbox, SandboxPath } from '@/platform/sandbox';
import type { SqlExecutor } from '@/platform/sqlite';
import type { Database } from '@/services/database/database';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

import { FileReader } from './fileReader';
import type { FileSnapshot, FileStore } from './fileStore';
import { TransactionFileTree } from './transactionFileTree';

interface FileStoreDependencies {
  database: Database;
  events: VaultEvents;
  sandbox: Sandbox;
  /** A durable directory for attachments that wait for their upload. Nothing else may use it. */
  stagingPath: SandboxPath;
}

type TransactionTask<Result> = (
  files: TransactionFileTree,
  transaction: SqlExecutor,
) => Promise<Result>;

export class DatabaseFileStore extends FileReader implements FileStore {
  readonly stagingPath: SandboxPath;

  constructor(private readonly dependencies: FileStoreDependencies) {
    super(dependencies.database);
    this.stagingPath = dependencies.stagingPath;
  }

  runTransaction<Result>(task: TransactionTask<Result>) {
    return this.commitChanges('local', task);
  }

  /** Like `runTransaction`, for changes that come from the source. */
  runSyncTransaction<Result>(task: TransactionTask<Result>) {
    return this.commitChanges('sync', task);
  }

  saveFile(base: FileSnapshot, bytes: Uint8Array) {
    return this.runTransaction((files) => files.saveFile(base, bytes));
  }

  createFile(path: string, bytes: Uint8Array) {
    return this.runTransaction((files) => files.createFile(path, bytes));
  }

  importFile(path: string, sourcePath: SandboxPath) {
    return this.runTransaction((files) => files.importFile(path, sourcePath));
  }

  createDirectory(path: string) {
    return this.runTransaction((files) => files.createDirectory(path));
  }

  moveEntry(entryId: number, destinationPath: string) {
    return this.runTransaction((files) => files.moveEntry(entryId, destinationPath));
  }

  copyEntry(entryId: number, destinationPath: string) {
    return this.runTransaction((files) => files.copyEntry(entryId, destinationPath));
  }

  deleteEntry(entryId: number) {
    return this.runTransaction((files) => files.deleteEntry(entryId));
  }

  private async commitChanges<Result>(origin: 'local' | 'sync', task: TransactionTask<Result>) {
    const { database, events, sandbox, stagingPath } = this.dependencies;
    const { result, entryIds } = await database.runTransaction(async (transaction) => {
      const files = new TransactionFileTree(transaction, sandbox, stagingPath);
      return { result: await task(files, transaction), entryIds: [...files.changedEntryIds] };
    });
    if (entryIds.length > 0) events.emit('entriesChanged', { origin, entryIds });
    return result;
  }
}
