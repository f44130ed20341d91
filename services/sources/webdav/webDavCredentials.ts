import type { KeyValueStore } from '@/platform/keyValueStore';
import { encodeBase64 } from '@/services/files/base64';
import { encodeText } from '@/services/files/bytes';
import { readKeychainItem } from '@/services/sources/readKeychainItem';

export interface WebDavCredentials {
  username: string;
  password: string;
}

export function saveWebDavCredentials(
  keychain: KeyValueStore,
  credentialKey: string,
  { username, password }: WebDavCredentials,
): Promise<void> {
  return keychain.setItem(credentialKey, JSON.stringify({ username, password }));
}

export async function loadWebDavCredentials(
  keychain: KeyValueStore,
  credentialKey: string,
): Promise<WebDavCredentials | null> {
  const json = await readKeychainItem(keychain, credentialKey);
  return json === null ? null : (JSON.parse(json) as WebDavCredentials);
}

/** Encodes the credentials as UTF-8 (RFC 7617). */
export function formatBasicAuthorization({ username, password }: WebDavCredentials): string {
  return `Basic ${encodeBase64(encodeText(`${username}:${password}`))}`;
}
