import type { DevicePlatform } from '@/platform/devicePlatform';
import type { Database } from '@/services/database/database';
import { LocalSource } from '@/services/sources/local/localSource';
import { GraphClient } from '@/services/sources/onedrive/graphClient';
import { MicrosoftSession } from '@/services/sources/onedrive/microsoftSession';
import { OneDriveSource } from '@/services/sources/onedrive/oneDriveSource';
import type { VaultSource } from '@/services/sources/vaultSource';
import { WebDavSource } from '@/services/sources/webdav/webDavSource';

import type { VaultRecord } from './vaultRegistry';

export interface SourceDependencies {
  platform: DevicePlatform;
  /** Returns the current record: a local vault's `rootRef` can change while it is open. */
  getRecord(): VaultRecord;
  onBookmarkRenewed(bookmark: string): Promise<void>;
}

export function createMicrosoftSession(platform: DevicePlatform, credentialKey: string) {
  const { http, keychain, microsoftClientId: clientId } = platform;
  return new MicrosoftSession({ http, keychain, credentialKey, clientId });
}

export function createGraphClient(platform: DevicePlatform, credentialKey: string) {
  return new GraphClient({
    http: platform.http,
    session: createMicrosoftSession(platform, credentialKey),
  });
}

export function createSource(
  { platform, getRecord, onBookmarkRenewed }: SourceDependencies,
  database: Database,
): VaultSource {
  const { http, keychain, sandbox, directoryAccess } = platform;
  const { source, rootRef, credentialKey } = getRecord();
  switch (source) {
    case 'webdav':
      return new WebDavSource({ http, keychain, sandbox, credentialKey, rootUrl: rootRef });
    case 'onedrive': {
      const graph = createGraphClient(platform, credentialKey);
      return new OneDriveSource({ graph, database, sandbox, rootItemId: rootRef });
    }
    case 'local':
      return new LocalSource({
        directoryAccess,
        getBookmark: () => getRecord().rootRef,
        onBookmarkRenewed,
      });
  }
}
