import { MICROSOFT_TEST_CLIENT_ID } from '@/dev/testLogins';
import type { AuthBrowser, AuthorizationGrant, AuthorizationRequest } from '@/platform/authBrowser';
import type { HttpResponse } from '@/platform/http';
import { decodeText } from '@/services/files/bytes';

import { createJsonResponse, GraphError, LOGIN_ORIGIN, type GraphRequest } from './graphHttp';

const OAUTH_PATH = '/common/oauth2/v2.0';
const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

/** The Microsoft identity platform, with a system browser whose user consents at once. */
export class FakeIdentity implements AuthBrowser {
  isSignInCancelled = false;
  private readonly accessTokenExpiries = new Map<string, number>();
  private pendingGrant: AuthorizationGrant | null = null;
  private issueCount = 0;
  private revocationCount = 0;

  async requestAuthorization({ authorizationEndpoint }: AuthorizationRequest) {
    if (authorizationEndpoint !== `${LOGIN_ORIGIN}${OAUTH_PATH}/authorize`) {
      throw new Error(`Unknown authorizationEndpoint ${authorizationEndpoint}`);
    }
    if (this.isSignInCancelled) return null;
    this.pendingGrant = {
      code: `M.C5+code/${this.issueCount}`,
      codeVerifier: `verifier-${this.issueCount}`,
      redirectUri: 'galpi://auth/callback',
    };
    return this.pendingGrant;
  }

  expireAccessTokens(): void {
    this.accessTokenExpiries.clear();
  }

  /** Acts as a password change: only a new sign-in gives access again. */
  revokeTokens(): void {
    this.expireAccessTokens();
    this.revocationCount += 1;
  }

  assertAuthorized({ headers }: GraphRequest): void {
    const accessToken = /^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1] ?? '';
    if (Date.now() >= (this.accessTokenExpiries.get(accessToken) ?? 0)) {
      throw new GraphError(401, 'InvalidAuthenticationToken');
    }
  }

  handleRequest({ method, url, headers, body }: GraphRequest): HttpResponse {
    const isForm = headers['content-type'] === 'application/x-www-form-urlencoded';
    if (method !== 'POST' || url.pathname !== `${OAUTH_PATH}/token` || !isForm) {
      return createJsonResponse(400, { error: 'invalid_request' });
    }
    const form = new URLSearchParams(decodeText(body) ?? '');
    if (form.get('client_id') !== MICROSOFT_TEST_CLIENT_ID) {
      return createJsonResponse(400, { error: 'unauthorized_client' });
    }
    if (!this.redeemGrant(form)) return createJsonResponse(400, { error: 'invalid_grant' });
    return createJsonResponse(200, this.issueTokens(form.get('scope') ?? ''));
  }

  private redeemGrant(form: URLSearchParams): boolean {
    if (form.get('grant_type') === 'refresh_token') {
      // Using a refresh token does not revoke it.
      return form.get('refresh_token')?.startsWith(this.getRefreshTokenPrefix()) ?? false;
    }
    const grant = this.pendingGrant;
    this.pendingGrant = null;
    return (
      form.get('grant_type') === 'authorization_code' &&
      form.get('code') === grant?.code &&
      form.get('code_verifier') === grant.codeVerifier &&
      form.get('redirect_uri') === grant.redirectUri
    );
  }

  private issueTokens(scope: string) {
    this.issueCount += 1;
    // Like that of a personal account, the access token is not a JWT.
    const accessToken = `EwBopaque${this.issueCount}`;
    this.accessTokenExpiries.set(accessToken, Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000);
    const refreshToken = `${this.getRefreshTokenPrefix()}${this.issueCount}`;
    return {
      token_type: 'Bearer',
      scope,
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      access_token: accessToken,
      refresh_token: scope.split(' ').includes('offline_access') ? refreshToken : undefined,
    };
  }

  private getRefreshTokenPrefix(): string {
    return `M.C5_refresh!${this.revocationCount}$`;
  }
}
