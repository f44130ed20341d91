import type { Sandbox, SandboxFile, SandboxPath } from '@/platform/sandbox';
import { areBytesEqual } from '@/services/files/bytes';
import { requireSandboxFile } from '@/services/files/sandboxFiles';
import type { SourceEntry } from '@/services/sources/vaultSource';

import type { SyncContext } from '../syncContext';

const COMPARISON_CHUNK_BYTES = 256 * 1024;

async function isFilePrefix(sandbox: Sandbox, prefix: SandboxFile, path: SandboxPath) {
  for (let offset = 0; offset < prefix.sizeBytes; offset += COMPARISON_CHUNK_BYTES) {
    const length = Math.min(COMPARISON_CHUNK_BYTES, prefix.sizeBytes - offset);
    const expected = await sandbox.readRange(path, offset, length);
    if (!areBytesEqual(await sandbox.readRange(prefix.path, offset, length), expected))
      return false;
  }
  return true;
}

/** Finds out whether `entry` is the result of an upload of `stagedPath` that got no response. */
export async function compareStagedFile(
  { files, sandbox, signal, source }: SyncContext,
  recordId: number,
  entry: SourceEntry,
  stagedPath: SandboxPath,
): Promise<'equal' | 'truncated' | 'different'> {
  const staged = await requireSandboxFile(sandbox, stagedPath);
  if (entry.isDirectory || entry.sizeBytes > staged.sizeBytes) return 'different';

  const downloadPath: SandboxPath = `${files.stagingPath}/comparison-${recordId}`;
  await source.downloadFile(entry.path, downloadPath, signal);
  const download = await requireSandboxFile(sandbox, downloadPath);
  if (download.sizeBytes < staged.sizeBytes) {
    return (await isFilePrefix(sandbox, download, stagedPath)) ? 'truncated' : 'different';
  }
  const isEqual = (await sandbox.hashFile(downloadPath)) === (await sandbox.hashFile(stagedPath));
  return isEqual ? 'equal' : 'different';
}

/** The transaction keeps an import from staging a file between the query and the listing. */
export async function deleteUnusedStagedFiles({ database, files, sandbox }: SyncContext) {
  if ((await sandbox.listFiles(files.stagingPath)).length === 0) return;
  await database.runTransaction(async (transaction) => {
    const rows = await transaction.selectRows<{ path: string }>(
      'SELECT staged_path AS path FROM sync_records WHERE is_pending AND staged_path IS NOT NULL',
    );
    const usedPaths = new Set(rows.map(({ path }) => path));
    for (const { path } of await sandbox.listFiles(files.stagingPath)) {
      if (!usedPaths.has(path)) await sandbox.deleteEntry(path);
    }
  });
}
