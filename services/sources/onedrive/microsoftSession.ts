import { z } from 'zod';

import type { AuthBrowser } from '@/platform/authBrowser';
import type { HttpClient, HttpResponse } from '@/platform/http';
import type { KeyValueStore } from '@/platform/keyValueStore';
import { decodeJson } from '@/services/common/json';
import { rethrowTransportError } from '@/services/sources/httpProtocol';
import { readKeychainItem } from '@/services/sources/readKeychainItem';
import { RequestThrottle } from '@/services/sources/requestThrottle';
import { SourceError } from '@/services/sources/sourceError';

/** The `common` tenant accepts personal accounts as well as work and school accounts. */
const OAUTH_URL = 'https://login.microsoftonline.com/common/oauth2/v2.0';
const SCOPES = ['Files.Read', 'Files.ReadWrite', 'offline_access'];
const EARLY_REFRESH_MS = 5 * 60_000;
const TRANSIENT_ERROR_CODES = ['temporarily_unavailable', 'server_error'];

const tokenResponseSchema = z.object({
  access_token: z.string(),
  // The access tokens of personal accounts are not JWTs, so this is the only source of the expiry.
  expires_in: z.coerce.number(),
  refresh_token: z.string().optional(),
});

const errorResponseSchema = z.object({ error: z.string() });

interface MicrosoftSessionDependencies {
  http: HttpClient;
  keychain: KeyValueStore;
  credentialKey: string;
  /** Null when the build has no Microsoft app registration. */
  clientId: string | null;
}

/** One account's tokens. The refresh token is in the keychain, the access token only in memory. */
export class MicrosoftSession {
  private readonly throttle = new RequestThrottle(1);
  private accessToken: { value: string; refreshAt: number } | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(private readonly dependencies: MicrosoftSessionDependencies) {}

  async signIn(authBrowser: AuthBrowser): Promise<'signedIn' | 'cancelled' | 'notConfigured'> {
    const { keychain, credentialKey, clientId } = this.dependencies;
    if (!clientId) return 'notConfigured';
    const grant = await authBrowser.requestAuthorization({
      authorizationEndpoint: `${OAUTH_URL}/authorize`,
      clientId,
      scopes: SCOPES,
    });
    if (!grant) return 'cancelled';

    const tokens = await this.requestTokens({
      client_id: clientId,
      grant_type: 'authorization_code',
      code: grant.code,
      code_verifier: grant.codeVerifier,
      redirect_uri: grant.redirectUri,
    });
    if (!tokens.refresh_token) {
      throw new SourceError('unauthorized', 'Token response has no refresh_token');
    }
    await keychain.setItem(credentialKey, tokens.refresh_token);
    return 'signedIn';
  }

  /** Concurrent callers share one refresh. */
  async getAccessToken(): Promise<string> {
    if (this.accessToken && Date.now() < this.accessToken.refreshAt) return this.accessToken.value;
    this.pendingRefresh ??= this.refreshTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Does nothing when another request has already replaced `rejectedToken`. */
  discardAccessToken(rejectedToken: string): void {
    if (this.accessToken?.value === rejectedToken) this.accessToken = null;
  }

  /** Makes the next request read the keychain again. */
  async clearCredentials(): Promise<void> {
    await Promise.allSettled([this.pendingRefresh]);
    this.accessToken = null;
  }

  private async refreshTokens(): Promise<string> {
    const { keychain, credentialKey, clientId } = this.dependencies;
    if (!clientId) throw new SourceError('unauthorized', 'clientId is not configured');
    const refreshToken = await readKeychainItem(keychain, credentialKey);
    if (refreshToken === null) {
      throw new SourceError('unauthorized', `Keychain item "${credentialKey}" does not exist`);
    }
    const tokens = await this.requestTokens({
      client_id: clientId,
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });
    if (tokens.refresh_token) {
      // Microsoft does not revoke the previous token, so a rejected write loses nothing.
      await this.replaceRefreshToken(refreshToken, tokens.refresh_token).catch(() => undefined);
    }
    return tokens.access_token;
  }

  /** Writes nothing when the user signed out or in again during the refresh. */
  private async replaceRefreshToken(previousToken: string, nextToken: string) {
    const { keychain, credentialKey } = this.dependencies;
    if ((await keychain.getItem(credentialKey)) === previousToken) {
      await keychain.setItem(credentialKey, nextToken);
    }
  }

  private async requestTokens(parameters: Record<string, string>) {
    const request = {
      method: 'POST',
      url: `${OAUTH_URL}/token`,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...parameters, scope: SCOPES.join(' ') }).toString(),
    };
    const response = await this.throttle
      .runRequest(() => this.dependencies.http.sendRequest(request))
      .catch((error: unknown) => rethrowTransportError('POST /token', error));

    const tokens = decodeJson(response.body, tokenResponseSchema);
    if (!tokens) throw createTokenError(response);
    const refreshAt = Date.now() + tokens.expires_in * 1000 - EARLY_REFRESH_MS;
    this.accessToken = { value: tokens.access_token, refreshAt };
    return tokens;
  }
}

/** Only a definite OAuth refusal asks the user to sign in again. An outage does not. */
function createTokenError({ status, body }: HttpResponse): SourceError {
  const oauthCode = decodeJson(body, errorResponseSchema)?.error;
  const isRefusal = oauthCode !== undefined && !TRANSIENT_ERROR_CODES.includes(oauthCode);
  return new SourceError(
    isRefusal ? 'unauthorized' : 'unreachable',
    `POST /token returned status ${status} (${oauthCode ?? 'no error code'})`,
  );
}
