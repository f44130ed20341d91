import type { DevicePlatform } from '@/platform/devicePlatform';
import { LocalSource } from '@/services/sources/local/localSource';
import {
  getDriveDirectory,
  type DriveDirectory,
} from '@/services/sources/onedrive/driveDirectories';
import type { VaultSource } from '@/services/sources/vaultSource';
import {
  loadWebDavCredentials,
  saveWebDavCredentials,
  type WebDavCredentials,
} from '@/services/sources/webdav/webDavCredentials';
import { WebDavSource } from '@/services/sources/webdav/webDavSource';
import { getHrefSegments } from '@/services/sources/webdav/webDavUrl';

import { createGraphClient, createMicrosoftSession } from './createSource';
import { registerCredentialKey } from './credentialKeys';
import { hasSyncedNotes } from './hasSyncedNotes';
import type { VaultManager } from './vaultManager';

export interface WebDavConnection extends WebDavCredentials {
  rootUrl: string;
}

type SignInResult =
  { status: 'signedIn'; credentialKey: string } | { status: 'cancelled' | 'notConfigured' };

export type ReconnectResult =
  'reconnected' | 'cancelled' | 'notConfigured' | 'wrongAccount' | 'wrongDirectory';

/** Gives a vault access to its source, renews that access, and withdraws it. */
export class VaultConnector {
  constructor(
    private readonly platform: DevicePlatform,
    private readonly vaults: VaultManager,
  ) {}

  /** The vault is named after its directory, or `fallbackName` when it is the server's root. */
  async addWebDavVault({ rootUrl, ...credentials }: WebDavConnection, fallbackName: string) {
    const credentialKey = await this.createCredentialKey();
    await saveWebDavCredentials(this.platform.keychain, credentialKey, credentials);
    const name = getHrefSegments(rootUrl)?.at(-1) ?? fallbackName;
    return this.vaults.addVault({ source: 'webdav', name, rootRef: rootUrl, credentialKey });
  }

  async signInToOneDrive(): Promise<SignInResult> {
    const credentialKey = await this.createCredentialKey();
    const status = await createMicrosoftSession(this.platform, credentialKey).signIn(
      this.platform.authBrowser,
    );
    return status === 'signedIn' ? { status, credentialKey } : { status };
  }

  addOneDriveVault(credentialKey: string, { id, name }: DriveDirectory) {
    return this.vaults.addVault({ source: 'onedrive', name, rootRef: id, credentialKey });
  }

  /** Resolves with null when the user cancels the picker. */
  async addLocalVault() {
    const directory = await this.platform.directoryAccess.pickDirectory();
    if (!directory) return null;
    const credentialKey = await this.createCredentialKey();
    return this.vaults.addVault({
      source: 'local',
      name: directory.name,
      rootRef: directory.bookmark,
      credentialKey,
    });
  }

  async reconnectWebDavVault(
    vaultId: string,
    credentials: WebDavCredentials,
  ): Promise<ReconnectResult> {
    if (!(await this.isVaultAccount(vaultId, credentials))) return 'wrongAccount';
    const { credentialKey } = this.vaults.getRecord(vaultId);
    await saveWebDavCredentials(this.platform.keychain, credentialKey, credentials);
    await this.restartSync(vaultId);
    return 'reconnected';
  }

  async reconnectOneDriveVault(vaultId: string): Promise<ReconnectResult> {
    const { keychain } = this.platform;
    const { rootRef, credentialKey } = this.vaults.getRecord(vaultId);
    const signIn = await this.signInToOneDrive();
    if (signIn.status !== 'signedIn') return signIn.status;
    try {
      const rootDirectory = await getDriveDirectory(
        createGraphClient(this.platform, signIn.credentialKey),
        rootRef,
      );
      const refreshToken = await keychain.getItem(signIn.credentialKey);
      if (!rootDirectory || !refreshToken) return 'wrongAccount';
      await keychain.setItem(credentialKey, refreshToken);
    } finally {
      await keychain.removeItem(signIn.credentialKey);
    }
    await this.restartSync(vaultId);
    return 'reconnected';
  }

  async reconnectLocalVault(vaultId: string): Promise<ReconnectResult> {
    const directory = await this.platform.directoryAccess.pickDirectory();
    if (!directory) return 'cancelled';
    if (!(await this.isVaultDirectory(vaultId, directory.bookmark))) return 'wrongDirectory';
    await this.vaults.updateRecord(vaultId, { rootRef: directory.bookmark });
    await this.restartSync(vaultId);
    return 'reconnected';
  }

  /** The vault keeps its notes and pending changes, and enters `authError`. */
  async deleteCredentials(vaultId: string) {
    await this.platform.keychain.removeItem(this.vaults.getRecord(vaultId).credentialKey);
    await this.restartSync(vaultId);
  }

  private async createCredentialKey() {
    const credentialKey = `vault-${this.platform.createUuid()}`;
    await registerCredentialKey(this.platform.keychain, credentialKey);
    return credentialKey;
  }

  /** One address can serve each user their own directory, as Synology's `/home` does. */
  private async isVaultAccount(vaultId: string, credentials: WebDavCredentials): Promise<boolean> {
    const { http, keychain, sandbox } = this.platform;
    const record = this.vaults.getRecord(vaultId);
    const storedCredentials = await loadWebDavCredentials(keychain, record.credentialKey);
    if (storedCredentials?.username === credentials.username) return true;

    const credentialKey = await this.createCredentialKey();
    await saveWebDavCredentials(keychain, credentialKey, credentials);
    const rootUrl = record.rootRef;
    const source = new WebDavSource({ http, keychain, sandbox, credentialKey, rootUrl });
    return this.isVaultSource(vaultId, source).finally(() => keychain.removeItem(credentialKey));
  }

  private isVaultDirectory(vaultId: string, bookmark: string): Promise<boolean> {
    const source = new LocalSource({
      directoryAccess: this.platform.directoryAccess,
      getBookmark: () => bookmark,
      onBookmarkRenewed: async () => undefined,
    });
    return this.isVaultSource(vaultId, source).finally(() => source.close());
  }

  /** A sync with another directory would drop the vault's notes and write its edits there. */
  private async isVaultSource(vaultId: string, source: VaultSource): Promise<boolean> {
    const vault = this.vaults.getOpenVault(vaultId);
    return !vault || hasSyncedNotes(source, vault.database);
  }

  private async restartSync(vaultId: string) {
    const vault = this.vaults.getOpenVault(vaultId);
    if (!vault) return;
    vault.sync.cancel();
    await vault.source.close();
    void vault.sync.syncNow();
  }
}
