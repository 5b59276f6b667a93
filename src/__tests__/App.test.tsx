import { screen } from '@testing-library/react-native';
import { createProfile, server } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

function findSelectedTab(name: RegExp) {
  return screen.findByRole('tab', { name, selected: true });
}

describe('App', () => {
  it('shows Sign-in at the first launch', async () => {
    await renderApp();

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('opens on the guide after a relaunch with the server unreachable', async () => {
    const { services } = await renderApp({ signedInAs: createProfile() });
    server.setFault('*', { type: 'refuse' });

    await renderApp({ services });

    expect(await findSelectedTab(/Guide/)).toBeOnTheScreen();
  });

  it('opens the screen of the link that launched it', async () => {
    await renderApp({ signedInAs: createProfile(), initialUrl: 'skyfolio://collection' });

    expect(await findSelectedTab(/Collection/)).toBeOnTheScreen();
  });

  it('returns to Sign-in when the server answers 401', async () => {
    server.setFault('GET /me', { type: 'fail', status: 401 });

    await renderApp({ signedInAs: createProfile() });

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });
});
