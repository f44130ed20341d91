import type { KeyValueStore } from '@/platform/keyValueStore';

import { SourceError } from './sourceError';

/** The keychain rejects reads before the first unlock. That must not ask the user to sign in. */
export async function readKeychainItem(keychain: KeyValueStore, key: string) {
  try {
    return await keychain.getItem(key);
  } catch {
    throw new SourceError('unreachable', `Keychain item "${key}" is temporarily unavailable`);
  }
}
