import type { SocialAuthService } from '@/services/types';

const POPUP_POLL_INTERVAL_MS = 250;

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const base64 = btoa(String.fromCharCode(...new Uint8Array(digest)));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Resolves to the query of the redirect, or to null when the user closes the popup. */
function waitForRedirect(popup: Window): Promise<URLSearchParams | null> {
  return new Promise(resolve => {
    const timer = setInterval(
      () => popup.closed && finishAuthorization(null),
      POPUP_POLL_INTERVAL_MS
    );

    function handleMessage(event: MessageEvent<{ oauthQuery: string }>) {
      if (event.source === popup && event.origin === window.origin) {
        finishAuthorization(new URLSearchParams(event.data.oauthQuery));
      }
    }

    function finishAuthorization(query: URLSearchParams | null) {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(query);
    }

    window.addEventListener('message', handleMessage);
  });
}

export const socialAuth: SocialAuthService = {
  async authorize(authorizationUrl) {
    const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
    const state = crypto.randomUUID();
    const request = new URLSearchParams({
      redirect_uri: `${window.origin}/preview/oauth-callback.html`,
      state,
      code_challenge: await createCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    const popup = window.open(`${authorizationUrl}?${request}`, '_blank', 'width=420,height=640');
    if (!popup) {
      throw new Error('the browser blocked the sign-in popup');
    }
    const response = await waitForRedirect(popup);
    if (!response || response.get('error') === 'access_denied') {
      return null;
    }
    const code = response.get('code');
    if (!code || response.get('state') !== state) {
      throw new Error(`authorization failed: ${response.get('error') ?? 'state mismatch'}`);
    }
    return { code, codeVerifier };
  },
};
