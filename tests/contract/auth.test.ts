import { waitForSignInCode } from 'dev/client/inbox';
import { createAccount, createEmail, createGuestClient, expectError, signIn } from './support/api';
import { getTarget } from './support/target';

function requestCode(email: string) {
  return waitForSignInCode(getTarget().inboxUrl, email, () =>
    createGuestClient().post('/auth/code', { email })
  );
}

function verifyCode(email: string, code: string) {
  return createGuestClient().post('/auth/code/verify', { email, code });
}

function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

describe('e-mail sign-in', () => {
  it('returns a token and no profile for a new address', async () => {
    const email = createEmail();

    const { data } = await verifyCode(email, await requestCode(email));

    expect(data).toEqual({ token: expect.any(String), profile: null });
  });

  it('returns the profile of a known address, in any case', async () => {
    const { id, email } = await createAccount();

    const { data } = await verifyCode(email.toUpperCase(), await requestCode(email));

    expect(data.profile.id).toBe(id);
  });

  it('rejects a malformed address and names the field', async () => {
    const request = createGuestClient().post('/auth/code', { email: 'not-an-address' });

    await expectError(request, 400, 'validation_error');
    await expect(request).rejects.toHaveProperty('response.data.fields.email');
  });

  it('rejects a wrong code with 400', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    await expectError(verifyCode(email, getWrongCode(code)), 400, 'invalid_code');
  });

  it('accepts a code only once', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await verifyCode(email, code);

    await expectError(verifyCode(email, code), 400, 'invalid_code');
  });

  it('rejects the right code after five wrong attempts', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
      await expectError(verifyCode(email, getWrongCode(code)), 400, 'invalid_code');
    }

    await expectError(verifyCode(email, code), 400, 'invalid_code');
  });
});

describe('sessions', () => {
  it('returns 401 without a token', async () => {
    await expectError(createGuestClient().get('/me'), 401, 'unauthorized');
  });

  it.each(['/me', '/feed'])('returns 403 for %s before the profile is created', async url => {
    const { http } = await signIn();

    await expectError(http.get(url), 403, 'profile_required');
  });

  it('revokes the token at sign-out', async () => {
    const { http } = await createAccount();

    await http.post('/auth/sign-out');

    await expectError(http.get('/me'), 401, 'unauthorized');
  });
});

it('lists the social providers without a token', async () => {
  const { data } = await createGuestClient().get('/auth/providers');

  expect(data).toEqual({ items: expect.any(Array) });
});
