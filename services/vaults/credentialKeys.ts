import type { KeyValueStore } from '@/platform/keyValueStore';

// The keychain cannot be enumerated, and its items outlive the app, so it holds its own index.
const KEY_INDEX_KEY = 'credential-keys';

async function readKeyIndex(keychain: KeyValueStore): Promise<string[]> {
  return JSON.parse((await keychain.getItem(KEY_INDEX_KEY)) ?? '[]') as string[];
}

/** Call before storing anything under `credentialKey`. */
export async function registerCredentialKey(keychain: KeyValueStore, credentialKey: string) {
  const credentialKeys = [...(await readKeyIndex(keychain)), credentialKey];
  await keychain.setItem(KEY_INDEX_KEY, JSON.stringify(credentialKeys));
}

/** Deletes the credentials left by an abandoned sign-in or by a previous installation. */
export async function deleteUnusedCredentials(keychain: KeyValueStore, usedKeys: string[]) {
  for (const credentialKey of await readKeyIndex(keychain)) {
    if (!usedKeys.includes(credentialKey)) await keychain.removeItem(credentialKey);
  }
  await keychain.setItem(KEY_INDEX_KEY, JSON.stringify(usedKeys));
}
