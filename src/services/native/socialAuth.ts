import { authorize } from 'react-native-app-auth';
import type { SocialAuthService } from '@/services/types';

/** AndroidManifest.xml routes this URL, and no other skyfolio:// link, to AppAuth. */
const REDIRECT_URL = 'skyfolio://oauth/callback';

/**
 * The library has no error code for a closed browser, so its messages are matched: AppAuth's
 * OIDErrorCodeUserCanceledAuthorizationFlow (-3) on iOS, in any locale, then the two on Android.
 */
const CANCELLATION_MESSAGE_PATTERN =
  /org\.openid\.appauth\.general\D+-3\b|User cancelled flow|Data intent is null/;

function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const isConsentDeclined = 'code' in error && error.code === 'access_denied';
  return isConsentDeclined || CANCELLATION_MESSAGE_PATTERN.test(error.message);
}

export const socialAuth: SocialAuthService = {
  async authorize(authorizationUrl) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        clientId: 'skyfolio',
        redirectUrl: REDIRECT_URL,
        scopes: [],
        serviceConfiguration: {
          authorizationEndpoint: authorizationUrl,
          // Required by the library, and never called with `skipCodeExchange`.
          tokenEndpoint: authorizationUrl,
        },
        skipCodeExchange: true,
        useNonce: false,
        usePKCE: true,
      });
      if (!codeVerifier) {
        throw new Error('authorization result has no codeVerifier');
      }
      return { code: authorizationCode, codeVerifier };
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
