import { act, fireEvent, screen } from '@testing-library/react-native';
import { createProfile, server } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

const EMAIL = 'robin@example.org';

async function submitEmail(email = EMAIL) {
  const { user } = await renderApp();
  await fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await user.press(screen.getByRole('button', { name: 'Send me a code' }));
  return user;
}

async function enterCode(formatCode = (code: string) => code) {
  const codeField = await screen.findByLabelText('Six-digit code');
  await fireEvent.changeText(codeField, formatCode(server.getSignInCode(EMAIL)));
}

describe('e-mail sign-in', () => {
  it('opens the guide for an existing account', async () => {
    createProfile({ email: EMAIL });
    await submitEmail();

    await enterCode();

    expect(await screen.findByRole('heading', { name: 'Guide' })).toBeOnTheScreen();
  });

  it('accepts a pasted code that contains spaces', async () => {
    await submitEmail();

    await enterCode(code => ` ${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Welcome, spotter')).toBeOnTheScreen();
  });

  it('shows "Code not valid" for a wrong code', async () => {
    await submitEmail();

    await enterCode(code => (code === '000000' ? '111111' : '000000'));

    expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
  });

  it('keeps the code for Retry when the server fails', async () => {
    server.setFault('POST /auth/code/verify', { type: 'fail', status: 500, count: 1 });
    const user = await submitEmail();
    await enterCode();

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Welcome, spotter')).toBeOnTheScreen();
  });

  it('sends no request for a malformed address', async () => {
    await submitEmail('robin@');

    expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/code')).toHaveLength(0);
  });

  it('explains a rate limit', async () => {
    server.setFault('POST /auth/code', { type: 'fail', status: 429, code: 'rate_limited' });

    await submitEmail();

    expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  });

  it('offers a new code once the countdown has ended', async () => {
    await submitEmail();
    await screen.findByText(/You can ask for a new code in/);

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });
});

describe('first sign-in', () => {
  async function fillProfile() {
    const user = await submitEmail();
    await enterCode();
    await fireEvent.changeText(await screen.findByLabelText('Display name'), '  Robin ');
    return user;
  }

  it('requires acceptance of the community rules', async () => {
    const user = await fillProfile();

    await user.press(screen.getByRole('button', { name: 'Start spotting' }));

    expect(await screen.findByText('Accept the community rules to continue')).toBeOnTheScreen();
  });

  it('creates a profile with a trimmed name and no consent to photo reuse', async () => {
    const user = await fillProfile();

    await user.press(screen.getByRole('checkbox', { name: /I accept/ }));
    await user.press(screen.getByRole('button', { name: 'Start spotting' }));

    await screen.findByRole('heading', { name: 'Guide' });
    expect(server.store.profiles).toMatchObject([
      { displayName: 'Robin', allowsPhotoReuse: false },
    ]);
  });
});

describe('a guest', () => {
  it('reaches the camera after the sign-in that the Spot tab asked for', async () => {
    createProfile({ email: EMAIL });
    const { user } = await renderApp({ signedInAs: 'guest' });
    await user.press(screen.getByRole('tab', { name: 'Spot' }));
    await fireEvent.changeText(await screen.findByLabelText('E-mail address'), EMAIL);
    await user.press(screen.getByRole('button', { name: 'Send me a code' }));

    await enterCode();

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('returns to the guide after declining the sign-in prompt', async () => {
    const { user } = await renderApp({ signedInAs: 'guest' });
    await user.press(screen.getByRole('tab', { name: 'Spot' }));

    await user.press(await screen.findByRole('button', { name: 'Not now' }));

    expect(await screen.findByRole('heading', { name: 'Guide' })).toBeOnTheScreen();
  });

  it('follows a link that needs an account after signing in', async () => {
    createProfile({ email: EMAIL });
    const { user, services } = await renderApp({ signedInAs: 'guest' });
    await act(() => services.links.emitUrl('skyfolio://profile'));
    await fireEvent.changeText(await screen.findByLabelText('E-mail address'), EMAIL);
    await user.press(screen.getByRole('button', { name: 'Send me a code' }));

    await enterCode();

    expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  });
});
