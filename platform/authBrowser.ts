export interface AuthorizationRequest {
  authorizationEndpoint: string;
  clientId: string;
  scopes: readonly string[];
}

/** The values that the token endpoint needs to redeem an authorization code. */
export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** The OAuth authorization code flow with PKCE (S256), in the system browser. */
export interface AuthBrowser {
  /** Resolves with null when the user cancels. */
  requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationGrant | null>;
}
