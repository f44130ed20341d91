import assert from 'node:assert/strict';

import { readContent } from '@/services/files/entryTable';
import { getParentPath, isNotePath } from '@/services/files/paths';
import { selectRecords } from '@/services/sync/syncRecords';
import type { InMemoryStorage } from '@/test/fakes/InMemoryVaultSource';
import type { TestDevice } from '@/test/sync/TestDevice';

const decoder = new TextDecoder();

export function readSourceFiles(storage: InMemoryStorage) {
  return [...storage.items.values()].map(({ path, bytes }) => ({
    path,
    text: bytes && decoder.decode(bytes),
  }));
}

/** The device is idle, and has the source's tree and the source's text for every note. */
export async function assertConverged(device: TestDevice) {
  const { state, pendingCount, failures, errorDetail, massDeletion } = device.sync.getStatus();
  assert.deepEqual(
    { state, pendingCount, failures, errorDetail, massDeletion },
    { state: 'ready', pendingCount: 0, failures: [], errorDetail: undefined, massDeletion: null },
  );

  const sourceFiles = readSourceFiles(device.remote.storage);
  const localTexts = new Map<string | null, string | null>();
  for (const { entryId, sourcePath } of await selectRecords(device.database, 'TRUE')) {
    const bytes = entryId === null ? null : await readContent(device.database, entryId);
    localTexts.set(sourcePath, bytes && decoder.decode(bytes));
  }
  const expectedTexts = sourceFiles.map(
    ({ path, text }) => [path, isNotePath(path) ? text : null] as const,
  );
  assert.deepEqual(localTexts, new Map(expectedTexts));

  const localPaths = await device.listPaths();
  const expectedPaths = sourceFiles.map(({ path }) => path.normalize('NFC')).sort();
  assert.equal(new Set(localPaths).size, expectedPaths.length);
  assert(localPaths.every((path) => ['', ...localPaths].includes(getParentPath(path))));
  // A name that the source has in both NFC and NFD gets a numbered local name.
  const hasUniquePaths = new Set(expectedPaths).size === expectedPaths.length;
  if (hasUniquePaths) assert.deepEqual(localPaths, expectedPaths);
}
