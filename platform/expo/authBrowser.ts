import { AuthRequest, Prompt } from 'expo-auth-session';

import type { AuthBrowser } from '../authBrowser';

// Must equal the redirect URI of the Microsoft app registration; its scheme is set in app.json.
const REDIRECT_URI = 'galpi://auth/callback';

export const authBrowser: AuthBrowser = {
  async requestAuthorization({ authorizationEndpoint, clientId, scopes }) {
    const request = new AuthRequest({
      clientId,
      scopes: [...scopes],
      redirectUri: REDIRECT_URI,
      prompt: Prompt.SelectAccount,
    });
    const result = await request.promptAsync({ authorizationEndpoint });
    if (result.type === 'error' && result.params.error !== 'access_denied') {
      throw new Error(`Authorization failed with error "${result.error?.code}"`);
    }
    if (result.type !== 'success') return null;

    const { code } = result.params;
    const { codeVerifier } = request;
    if (!code || !codeVerifier) throw new Error('Authorization response has no "code" parameter');
    return { code, codeVerifier, redirectUri: REDIRECT_URI };
  },
};
