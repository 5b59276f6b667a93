import { authorize } from 'react-native-app-auth';
import { socialAuth } from '../socialAuth';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const AUTHORIZATION_URL = 'https://api.example.org/auth/social/apple/authorize';

function stubFailure(code: string, message: string) {
  jest.mocked(authorize).mockRejectedValue(Object.assign(new Error(message), { code }));
}

it('returns the code and its verifier', async () => {
  jest.mocked(authorize).mockResolvedValue({ authorizationCode: 'c', codeVerifier: 'v' } as never);
  expect(await socialAuth.authorize(AUTHORIZATION_URL)).toEqual({ code: 'c', codeVerifier: 'v' });
});

it.each([
  ['authentication_failed', 'Could not be completed. (org.openid.appauth.general error -3.)'],
  ['authentication_failed', 'Nicht abgeschlossen. (org.openid.appauth.general-Fehler -3.)'],
  ['authentication_error', 'User cancelled flow'],
  ['authentication_error', 'Data intent is null'],
  ['access_denied', 'access_denied'],
])('returns null for the cancellation %s: %s', async (code, message) => {
  stubFailure(code, message);
  expect(await socialAuth.authorize(AUTHORIZATION_URL)).toBeNull();
});

it.each([
  ['authentication_failed', 'Could not be completed. (org.openid.appauth.general error -5.)'],
  ['server_error', 'server_error'],
])('rejects for the failure %s: %s', async (code, message) => {
  stubFailure(code, message);
  await expect(socialAuth.authorize(AUTHORIZATION_URL)).rejects.toThrow(message);
});
