import { authorize, type AppAuthError } from 'react-native-app-auth';
import type {
  AuthorisationGrant,
  IdentityProvider,
  SocialSignIn,
} from '../socialSignIn';

const REDIRECT_URL = 'dohray-auth://callback';

/**
 * The library has no error code for a closed browser. Android's message is
 * fixed; that of iOS is localised, but names AppAuth's domain and its code -3.
 */
const CLOSED_BROWSER_PATTERN =
  /User cancelled flow|(?=.*org\.openid\.appauth\.general).*[-−]3\b/;

function isCancellation({ code, message }: AppAuthError): boolean {
  return code === 'access_denied' || CLOSED_BROWSER_PATTERN.test(message);
}

/** Runs OAuth with PKCE in the system browser, against our server, which brokers both providers. */
export function createNativeSocialSignIn(apiUrl: string): SocialSignIn {
  async function authoriseInBrowser(
    provider: IdentityProvider,
  ): Promise<AuthorisationGrant> {
    const { authorizationCode, codeVerifier } = await authorize({
      serviceConfiguration: {
        authorizationEndpoint: `${apiUrl}/auth/social/${provider}/authorize`,
        tokenEndpoint: `${apiUrl}/auth/social`,
      },
      clientId: 'dohray',
      redirectUrl: REDIRECT_URL,
      scopes: ['email'],
      usePKCE: true,
      useNonce: false,
      skipCodeExchange: true,
    });
    if (!codeVerifier) {
      throw new Error('authorize returned no codeVerifier');
    }
    return { code: authorizationCode, codeVerifier };
  }

  return {
    requestGrant: provider =>
      authoriseInBrowser(provider).catch((error: AppAuthError) => {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }),
  };
}
