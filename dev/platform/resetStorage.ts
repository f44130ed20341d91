import { promisifyRequest } from 'idb-keyval';

/** Opening the preview with `?reset` acts as reinstalling the app. */
export async function resetStorageIfRequested() {
  if (!new URLSearchParams(location.search).has('reset')) return;
  for (const { name } of await indexedDB.databases()) {
    if (name?.startsWith('galpi-')) await promisifyRequest(indexedDB.deleteDatabase(name));
  }
  history.replaceState(null, '', '/');
}
